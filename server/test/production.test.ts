import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from '../../dev/server/databaseAdmin';
import { createClient } from './client';
import { createCustomer } from './factories/users';
import { BUILT_ENTRY, buildEnvironment, findFreePort, runNode, startServerProcess } from './serverProcess';
import { startSmtpServer } from './smtpServer';
import { openSocket } from './socket';
import { context, photoDirectory, START_TIME } from './testServer';

function createEnvironment(variables = {}) {
  const { databaseUrl } = context.config;
  const dataDirectory = path.dirname(photoDirectory);
  return { ...buildEnvironment({ databaseUrl, smtpUrl: 'smtp://127.0.0.1:1', dataDirectory }), ...variables };
}

async function startBuiltServer(variables = {}) {
  const server = await startServerProcess(BUILT_ENTRY, createEnvironment(variables));
  onTestFinished(() => server.stop('SIGKILL'));
  return { ...server, client: createClient(undefined, server.url) };
}

async function createEmptyDatabase() {
  const databaseUrl = getSiblingDatabaseUrl(`porchplate_test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

beforeAll(() => runNode(['build.js']));

describe('the built server', () => {
  it('holds no code from dev/', async () => {
    const bundle = await readFile(new URL('../dist/main.js', import.meta.url), 'utf8');

    expect(bundle).not.toMatch(/^\/\/ \.\.\/dev\/|["'`]\/dev\//m);
  });

  it('exits with the name of a weak setting', async () => {
    const run = runNode(BUILT_ENTRY, createEnvironment({ AUTH_SECRET: 'secret' }));

    await expect(run).rejects.toMatchObject({ code: 1, stderr: expect.stringMatching(/^AUTH_SECRET must be/) });
  });

  it('signs a user in with the code that it sent by SMTP', async () => {
    const smtpServer = await startSmtpServer();
    onTestFinished(smtpServer.stop);
    const { client } = await startBuiltServer({ SMTP_URL: smtpServer.url });
    await client.post('/auth/code', { email: 'sam@example.com' });
    const [code] = smtpServer.mails[0].text.match(/\d{6}/);

    const response = await client.post('/auth/verify', { email: 'sam@example.com', code });

    expect(response.status).toBe(200);
  });

  it('migrates an empty database when two processes start together', async () => {
    const variables = { DATABASE_URL: await createEmptyDatabase() };

    const servers = await Promise.all([startBuiltServer(variables), startBuiltServer(variables)]);

    const responses = await Promise.all(servers.map(server => server.client.get('/health')));
    expect(responses.map(response => response.status)).toEqual([200, 200]);
  });

  it('migrates from the command line', async () => {
    const { stdout } = await runNode(['dist/cli/migrate.js'], { DATABASE_URL: await createEmptyDatabase() });

    expect(stdout).toBe('The database schema is up to date.\n');
  });

  it('serves metrics by route pattern on the metrics port alone', async () => {
    const metricsPort = await findFreePort();
    const { client } = await startBuiltServer({ METRICS_PORT: String(metricsPort) });
    await client.get(`/orders/${randomUUID()}`);

    const [publicResponse, privateResponse] = [
      await client.get('/metrics'),
      await client.get(`http://127.0.0.1:${metricsPort}/metrics`),
    ];

    expect(publicResponse.status).toBe(404);
    expect(privateResponse.data).toContain('_count{method="GET",route="/orders/:id",status_code="401"} 1');
  });

  it.each([
    { route: '/health', expectedStatus: 503 },
    { route: '/health/live', expectedStatus: 200 },
    { route: '/me', expectedStatus: 503 },
  ])('answers $expectedStatus on $route while the database is gone', async ({ route, expectedStatus }) => {
    const databaseUrl = await createEmptyDatabase();
    const { url } = await startBuiltServer({ DATABASE_URL: databaseUrl });
    await dropDatabase(databaseUrl);

    const response = await createClient('token', url).get(route);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('graceful shutdown', () => {
  it('exits with code 0 while a socket is open', async () => {
    const server = await startBuiltServer();
    context.clock.advance((Date.now() - START_TIME.getTime()) / 1000);
    await openSocket(await createCustomer(), { baseUrl: server.url });

    expect(await server.stop()).toBe(0);
  });

  it('finishes a request that is in progress', async () => {
    const onRcptTo = vi.fn();
    const smtpServer = await startSmtpServer({ onRcptTo });
    onTestFinished(smtpServer.stop);
    const server = await startBuiltServer({ SMTP_URL: smtpServer.url });
    const request = server.client.post('/auth/code', { email: 'sam@example.com' });
    const [, , acceptRecipient] = await vi.waitUntil(() => onRcptTo.mock.lastCall, 15_000);

    const exitCode = server.stop();
    await expect.poll(() => server.client.get('/health/live').catch(error => error.code)).toBe('ECONNREFUSED');
    acceptRecipient();

    expect([(await request).status, await exitCode]).toEqual([204, 0]);
  });
});
