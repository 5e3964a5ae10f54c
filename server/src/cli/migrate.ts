import { fileURLToPath } from 'node:url';
import { exitWithError, readDatabaseUrl, verifySetting } from '../config';
import { migrateDatabase } from '../infrastructure/migrate';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

try {
  await verifySetting('DATABASE_URL', migrateDatabase(readDatabaseUrl(process.env), MIGRATION_DIRECTORY));
  console.log('The database schema is up to date.');
} catch (error) {
  exitWithError(error);
}
