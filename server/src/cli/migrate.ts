import { fileURLToPath } from 'node:url';
import { exitWithError, readDatabaseUrl, verifySetting } from '../config';
import { migrateDatabase } from '../infrastructure/migrate';
import { importWorldTowns } from '../region/gazetteerStore';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

try {
  const databaseUrl = readDatabaseUrl(process.env);
  await verifySetting('DATABASE_URL', migrateDatabase(databaseUrl, MIGRATION_DIRECTORY));
  await importWorldTowns(databaseUrl);
  console.log('The database schema is up to date.');
} catch (error) {
  exitWithError(error);
}
