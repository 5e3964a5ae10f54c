import { describe, expect, it, onTestFinished } from 'vitest';
import { createCustomer } from '../../../test/factories/users';
import { openSocket } from '../../../test/socket';
import { advanceMinutes, context, pool } from '../../../test/testServer';
import { createApp } from '../../app';
import { publishEvent } from '../../infrastructure/publish';
import { createSession, endAllSessions } from '../auth/service';

const EVENT = { type: 'pin.hidden', payload: { orderId: 'order-1' } } as const;

async function startSecondServer() {
  const app = await createApp(context);
  onTestFinished(() => app.close());
  return app.listen({ host: '127.0.0.1', port: 0 });
}

function dropListenConnections() {
  return pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'porchplate-events'
  `);
}

describe('event delivery', () => {
  it("sends an event to each of the user's sockets, on every server", async () => {
    const user = await createCustomer();
    const clients = [await openSocket(user), await openSocket(user, { baseUrl: await startSecondServer() })];

    await publishEvent(context.database, [user.id], EVENT);

    expect(await Promise.all(clients.map(client => client.waitForEvent('pin.hidden')))).toEqual([EVENT, EVENT]);
  });

  it("sends nothing to another user's socket", async () => {
    const user = await createCustomer();
    const strangerClient = await openSocket(await createCustomer());

    await publishEvent(context.database, [user.id], EVENT);

    expect(await strangerClient.listEvents()).toEqual([]);
  });

  it('sends nothing for a transaction that rolls back', async () => {
    const user = await createCustomer();
    const client = await openSocket(user);
    const transaction = await context.database.startTransaction().execute();
    await publishEvent(transaction, [user.id], EVENT);

    await transaction.rollback().execute();

    expect(await client.listEvents()).toEqual([]);
  });

  it('sends resync and then new events after PostgreSQL drops the LISTEN connection', async () => {
    const user = await createCustomer();
    const client = await openSocket(user);

    await dropListenConnections();
    await client.waitForEvent('resync');
    await publishEvent(context.database, [user.id], EVENT);

    expect(await client.listEvents()).toEqual([{ type: 'resync', payload: null }, EVENT]);
  });
});

describe('frames from the client', () => {
  it('answers a ping', async () => {
    const client = await openSocket(await createCustomer());

    client.sendPing();

    expect(await client.waitForEvent('pong')).toEqual({ type: 'pong', payload: null });
  });

  it('closes on a frame over 4 KiB', async () => {
    const client = await openSocket(await createCustomer());

    client.socket.send('x'.repeat(4097));

    expect(await client.waitForClose()).toBe(1009);
  });
});

describe('socket sessions', () => {
  it('refuses an unknown token', async () => {
    await expect(openSocket({ token: 'unknown' })).rejects.toThrow('Unexpected server response: 401');
  });

  it('refuses an upgrade of another route', async () => {
    const user = await createCustomer();

    await expect(openSocket(user, { path: '/me' })).rejects.toThrow('Unexpected server response: 400');
  });

  it('closes at sign-out', async () => {
    const user = await createCustomer();
    const client = await openSocket(user);

    await user.post('/auth/sign-out');

    expect(await client.waitForClose()).toBe(4401);
  });

  it("keeps the user's other session open at sign-out", async () => {
    const user = await createCustomer();
    const otherClient = await openSocket({ id: user.id, token: await createSession(context, user.id) });

    await user.post('/auth/sign-out');
    await publishEvent(context.database, [user.id], EVENT);

    expect(await otherClient.listEvents()).toEqual([EVENT]);
  });

  it('closes when all sessions of the user end', async () => {
    const user = await createCustomer();
    const client = await openSocket(user);

    await endAllSessions(context.database, user.id);

    expect(await client.waitForClose()).toBe(4401);
  });

  it('closes when the session expires', async () => {
    const client = await openSocket(await createCustomer());

    await advanceMinutes(90 * 24 * 60);

    expect(await client.waitForClose()).toBe(4401);
  });

  it('closes a session that ended while the LISTEN connection was down', async () => {
    const client = await openSocket(await createCustomer());
    await context.database.deleteFrom('sessions').execute();

    await dropListenConnections();

    expect(await client.waitForClose()).toBe(4401);
  });
});
