import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { createWorkerLogger } from './jobQueue';

/** Safe when several processes call it together: the later ones wait for the advisory lock. */
export async function migrateDatabase(databaseUrl: string, migrationDirectory: string): Promise<void> {
  await runMigrations({ connectionString: databaseUrl, logger: createWorkerLogger(console) });
  await runner({
    databaseUrl,
    dir: migrationDirectory,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: () => {},
  });
}
