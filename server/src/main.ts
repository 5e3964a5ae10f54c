import { access, constants, mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import type pg from 'pg';
import { pino, type Logger } from 'pino';
import { createApp } from './app';
import { exitWithError, readServerEnvironment, verifySetting, type ServerEnvironment } from './config';
import type { AppContext } from './context';
import { createMetricsServer } from './http/metrics';
import { systemClock } from './infrastructure/clock';
import { createDatabase, createPool } from './infrastructure/database';
import { describeError } from './infrastructure/errorLog';
import { createSmtpMailer } from './infrastructure/mailer';
import { migrateDatabase } from './infrastructure/migrate';
import { createPhotoStore } from './infrastructure/photoStore';
import { startWorker, WORKER_POOL_SIZE } from './jobs/worker';
import { createEmailPushSender } from './modules/notifications/emailPushSender';
import { createValhallaRouter } from './modules/routing/valhallaRouter';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_SWEEP_INTERVAL_MS = 100;
// Frees the row locks of a process that froze or lost its network.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

async function createWritableDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  await access(directory, constants.W_OK);
}

function createContext(environment: ServerEnvironment, pool: pg.Pool, logger: Logger): AppContext {
  const database = createDatabase(pool);
  const mailer = createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM);
  return {
    config: {
      databaseUrl: environment.DATABASE_URL,
      publicUrl: environment.PUBLIC_URL,
      authSecret: environment.AUTH_SECRET,
      trustedProxies: environment.TRUSTED_PROXIES,
    },
    database,
    clock: systemClock,
    logger,
    mailer,
    pushSender: createEmailPushSender(database, mailer),
    photoStore: createPhotoStore(environment.PHOTO_DIRECTORY),
    router: createValhallaRouter(environment.REGION_DIRECTORY),
  };
}

async function startServer(): Promise<void> {
  const environment = readServerEnvironment(process.env);
  await verifySetting('PHOTO_DIRECTORY', createWritableDirectory(environment.PHOTO_DIRECTORY));
  await verifySetting('DATABASE_URL', migrateDatabase(environment.DATABASE_URL, MIGRATION_DIRECTORY));

  const logger = pino({ level: environment.LOG_LEVEL });
  const pool = createPool(environment.DATABASE_URL, logger, {
    max: environment.DATABASE_POOL_SIZE,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  const workerPool = createPool(environment.DATABASE_URL, logger, { max: WORKER_POOL_SIZE });
  const context = createContext(environment, pool, logger);

  const app = await createApp(context);
  const metricsServer = createMetricsServer(app, pool);
  const worker = await startWorker(context, workerPool);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    if (err) {
      logger.error(describeError(err), 'uncaught error');
    }
    logger.info({ signal }, 'shutting down');
    // close() ends only the keep-alive connections that are idle when it is called.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_SWEEP_INTERVAL_MS);
    await Promise.all([app.close(), metricsServer.close(), worker.stop()]);
    await Promise.all([pool.end(), workerPool.end()]);
  });

  if (environment.METRICS_PORT) {
    const address = { host: environment.METRICS_HOST, port: environment.METRICS_PORT };
    await verifySetting('METRICS_HOST or METRICS_PORT', metricsServer.listen(address));
  }
  await verifySetting('HOST or PORT', app.listen({ host: environment.HOST, port: environment.PORT }));
}

await startServer().catch(exitWithError);
