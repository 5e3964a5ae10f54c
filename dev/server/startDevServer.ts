import path from 'node:path';
import { pino } from 'pino';
import { createApp } from '../../server/src/app';
import { systemClock } from '../../server/src/infrastructure/clock';
import { createDatabase, createPool } from '../../server/src/infrastructure/database';
import { migrateDatabase } from '../../server/src/infrastructure/migrate';
import { createPhotoStore } from '../../server/src/infrastructure/photoStore';
import { startWorker } from '../../server/src/jobs/worker';
import { createValhallaRouter } from '../../server/src/modules/routing/valhallaRouter';
import { createDatabaseIfMissing, MIGRATION_DIRECTORY } from './databaseAdmin';
import type { DevContext } from './devContext';
import { devRoutes } from './devRoutes';
import { FakeClock } from './fakeClock';
import { FakeMailer } from './fakeMailer';
import { FakePushSender } from './fakePushSender';

interface DevServerOptions {
  databaseUrl: string;
  /** 0 takes any free port. */
  port: number;
  dataDirectory: string;
  pbfPath: string;
  /** Loads the extract into the migrated database, and resolves to its region directory. */
  prepareRegion(): Promise<string>;
}

export interface DevServer {
  url: string;
  context: DevContext;
  stop(): Promise<void>;
}

/** The real server with fakes for mail, push and the clock. It listens on loopback only, since /dev signs anyone in. */
export async function startDevServer({
  databaseUrl,
  port,
  dataDirectory,
  pbfPath,
  prepareRegion,
}: DevServerOptions): Promise<DevServer> {
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl, MIGRATION_DIRECTORY);
  const regionDirectory = await prepareRegion();

  const logger = pino({ level: 'warn' });
  const pool = createPool(databaseUrl, logger);
  const context: DevContext = {
    config: { databaseUrl, publicUrl: '', authSecret: 'dev-secret', trustedProxies: [] },
    database: createDatabase(pool),
    clock: new FakeClock(systemClock),
    logger,
    mailer: new FakeMailer(),
    pushSender: new FakePushSender(),
    photoStore: createPhotoStore(path.join(dataDirectory, 'photos')),
    router: createValhallaRouter(regionDirectory),
  };

  const app = await createApp(context);
  await app.register(devRoutes, { context, pbfPath });
  const url = await app.listen({ host: '127.0.0.1', port });
  context.config.publicUrl = url;
  const workerPool = createPool(databaseUrl, logger);
  const worker = await startWorker(context, workerPool);

  return {
    url,
    context,
    async stop() {
      await Promise.all([app.close(), worker.stop()]);
      await Promise.all([pool.end(), workerPool.end()]);
    },
  };
}
