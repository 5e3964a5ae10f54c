import path from 'node:path';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createClient } from '../client';
import { buildEnvironment, SOURCE_ENTRY, startServerProcess } from '../serverProcess';
import { startSmtpServer } from '../smtpServer';
import { context, photoDirectory, pool, START_TIME } from '../testServer';
import { createWorkload } from './workload';

const APPLICATION_NAME = 'porchplate-under-test';
const WAIT_OPTIONS = { timeout: 60_000, interval: 5 };

const smtpServer = await startSmtpServer();
const environment = {
  ...buildEnvironment({
    databaseUrl: context.config.databaseUrl,
    smtpUrl: smtpServer.url,
    dataDirectory: path.dirname(photoDirectory),
  }),
  DATABASE_POOL_SIZE: '5',
  PGAPPNAME: APPLICATION_NAME,
};
const servers = await Promise.all([0, 1].map(() => startServerProcess(SOURCE_ENTRY, environment)));

async function killAndRestartServer(index) {
  await servers[index].stop('SIGKILL');
  servers[index] = await startServerProcess(SOURCE_ENTRY, environment, servers[index].port);
}

function dropDatabaseConnections() {
  return pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name in ($1, 'porchplate-events')`,
    [APPLICATION_NAME],
  );
}

/** Each fault starts in its own round, once that many more writes have been answered. */
const FAULTS = [
  { afterWriteCount: 3, inject: () => killAndRestartServer(0) },
  { afterWriteCount: 3, inject: dropDatabaseConnections },
  { afterWriteCount: 20, inject: smtpServer.stop },
  { afterWriteCount: 25, inject: () => killAndRestartServer(1) },
  { afterWriteCount: 25, inject: dropDatabaseConnections },
  { afterWriteCount: 10, inject: smtpServer.start },
];

async function listValues(query) {
  return (await pool.query({ text: query, rowMode: 'array' })).rows.flat();
}

// Skips the retry delays, and the 2 minutes after which the jobs of a killed process are released.
async function expediteJobs() {
  await pool.query(`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < now() - interval '5 seconds'
    ));
    select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs where run_at > now()), now())
  `);
  return listValues('select id from graphile_worker.jobs');
}

async function runWorkloadWithFaults() {
  context.clock.advance((Date.now() - START_TIME.getTime()) / 1000);
  const { record, runRound } = await createWorkload(servers.map(server => server.url));
  for (const [seed, { afterWriteCount, inject }] of FAULTS.entries()) {
    const faultWriteCount = record.statuses.length + afterWriteCount;
    const fault = vi.waitUntil(() => record.statuses.length >= faultWriteCount, WAIT_OPTIONS).then(inject);
    await Promise.all([runRound(seed), fault]);
  }
  await vi.waitUntil(async () => (await expediteJobs()).length === 0, { ...WAIT_OPTIONS, interval: 200 });

  return Object.freeze({
    ...record,
    storedOrderIds: await listValues('select id from orders'),
    storedMessageIds: await listValues('select id from messages'),
    unbalancedWindowIds: await listValues(`
      select id from pickup_windows where portions_taken <> (
        select coalesce(sum(quantity), 0) from orders
        where window_id = pickup_windows.id and status not in ('declined', 'cancelled')
      )
    `),
    repeatedKinds: await listValues(
      "select kind from notifications where kind <> 'message' group by kind, user_id, order_id having count(*) > 1",
    ),
  });
}

describe('after process kills, dropped database connections and an SMTP outage', () => {
  let outcome;
  beforeAll(async () => {
    outcome = await runWorkloadWithFaults();
  }, 240_000);
  afterAll(() => Promise.all([...servers.map(server => server.stop('SIGKILL')), smtpServer.stop()]));

  it('some writes had to be retried', () => {
    expect(outcome.retryCount).toBeGreaterThan(0);
  });

  it('every write ended in success or a conflict', () => {
    expect([...new Set(outcome.statuses)].sort()).toEqual([200, 201, 204, 409]);
  });

  it('the stored orders are exactly the acknowledged ones', () => {
    expect(outcome.storedOrderIds.toSorted()).toEqual(outcome.orderIds.toSorted());
  });

  it('the stored messages are exactly the acknowledged ones', () => {
    expect(outcome.storedMessageIds.toSorted()).toEqual(outcome.messageIds.toSorted());
  });

  it("each window's portions balance", () => {
    expect(outcome.unbalancedWindowIds).toEqual([]);
  });

  it('no once-only notification is stored twice', () => {
    expect(outcome.repeatedKinds).toEqual([]);
  });

  it('the chefs have a mail for every order', () => {
    const requestMails = smtpServer.mails.filter(mail => mail.subject === 'New order from Sam');

    expect(requestMails.length).toBeGreaterThanOrEqual(outcome.orderIds.length);
  });

  it('both processes serve', async () => {
    const responses = await Promise.all(servers.map(server => createClient(undefined, server.url).get('/health')));

    expect(responses.map(response => response.status)).toEqual([200, 200]);
  });
});
