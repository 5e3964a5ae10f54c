import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { afterAll, beforeEach } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getSiblingDatabaseUrl,
  MIGRATION_DIRECTORY,
} from '../../dev/server/databaseAdmin';
import { FakeClock } from '../../dev/server/fakeClock';
import { FakeMailer } from '../../dev/server/fakeMailer';
import { FakePushSender } from '../../dev/server/fakePushSender';
import { createApp } from '../src/app';
import { createDatabase, createPool } from '../src/infrastructure/database';
import { migrateDatabase } from '../src/infrastructure/migrate';
import { createPhotoStore } from '../src/infrastructure/photoStore';
import { addMinutes } from '../src/infrastructure/time';
import { runDueJobs } from '../src/jobs/runDueJobs';
import { createValhallaRouter } from '../src/modules/routing/valhallaRouter';
import { deleteUserData } from './deleteUserData';

// Importing this module gives the test file its own server and database. Each test starts with no accounts.

/** A Monday. The clock stands still until a test advances it. */
export const START_TIME = new Date('2027-03-01T12:00:00Z');

const databaseUrl = getSiblingDatabaseUrl(`porchplate_test_${randomUUID().slice(0, 8)}`);
await createDatabaseIfMissing(databaseUrl);
await migrateDatabase(databaseUrl, MIGRATION_DIRECTORY);

const dataDirectory = await mkdtemp(path.join(tmpdir(), 'porchplate-test-'));
export const photoDirectory = path.join(dataDirectory, 'photos');
export const regionDirectory = path.join(dataDirectory, 'region');

export const logLines: string[] = [];
const logger = pino({}, { write: line => logLines.push(line) });
export const pool = createPool(databaseUrl, logger);

export const context = {
  config: {
    databaseUrl,
    publicUrl: 'https://porchplate.example',
    authSecret: 'test-secret',
    trustedProxies: ['127.0.0.1'],
  },
  database: createDatabase(pool),
  clock: new FakeClock({ now: () => START_TIME }),
  logger,
  mailer: new FakeMailer(),
  pushSender: new FakePushSender(),
  photoStore: createPhotoStore(photoDirectory),
  router: createValhallaRouter(regionDirectory),
};

export const app = await createApp(context);
export const serverUrl = await app.listen({ host: '127.0.0.1', port: 0 });

/** The ISO time that is this many minutes after the clock's current time. */
export function getTimeAfter(minutes: number) {
  return addMinutes(context.clock.now(), minutes).toISOString();
}

/** Advances the clock and runs the jobs that became due. */
export async function advanceMinutes(minutes: number) {
  context.clock.advance(minutes * 60);
  await runDueJobs(context);
}

/** The kinds of the user's stored notifications, oldest first. */
export async function listNotificationKinds(userId: string) {
  const rows = await context.database
    .selectFrom('notifications')
    .select('kind')
    .where('userId', '=', userId)
    .orderBy('sequenceNumber')
    .execute();
  return rows.map(row => row.kind);
}

beforeEach(async () => {
  await deleteUserData(context.database);
  context.clock.offsetSec = 0;
  context.mailer.mails = [];
  context.pushSender.pushes = [];
  logLines.length = 0;
});

afterAll(async () => {
  await app.close();
  await pool.end();
  await dropDatabase(databaseUrl);
  await rm(dataDirectory, { recursive: true });
});
