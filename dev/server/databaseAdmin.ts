import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

export const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../server/migrations', import.meta.url));

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? `postgresql://${encodeURIComponent(userInfo().username)}@localhost/porchplate_dev`;

/** The address of another database on the server that DEV_DATABASE_URL names. */
export function getSiblingDatabaseUrl(databaseName: string, databaseUrl = DEV_DATABASE_URL): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runMaintenanceQuery(databaseUrl: string, text: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client(getSiblingDatabaseUrl('postgres', databaseUrl));
  await client.connect();
  return client.query(text, values).finally(() => client.end());
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(databaseUrl, 'select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      databaseUrl,
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    databaseUrl,
    `drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`,
  );
}
