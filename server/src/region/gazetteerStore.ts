import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import pg from 'pg';
import type { GazetteerSource } from '../modules/geocoding/tables';
import type { Gazetteer } from './gazetteer';
import { createNameRows, listEntryWords, type GazetteerEntry } from './nameRows';
import { readWorldTowns } from './worldTowns';

// Bulk loads use their own connection: they outlast the statement timeout of the server's pool.

const GAZETTEER_FILE_NAME = 'gazetteer.json.gz';
const BATCH_ROW_COUNT = 10_000;

export async function writeGazetteerFile(buildDirectory: string, gazetteer: Gazetteer): Promise<void> {
  await writeFile(path.join(buildDirectory, GAZETTEER_FILE_NAME), await promisify(gzip)(JSON.stringify(gazetteer)));
}

export async function readGazetteerFile(buildDirectory: string): Promise<Gazetteer> {
  const content = await promisify(gunzip)(await readFile(path.join(buildDirectory, GAZETTEER_FILE_NAME)));
  return JSON.parse(content.toString());
}

/** Runs the callback on a new connection that holds the source's lock, so that its imports run one at a time. */
export async function withGazetteerLock<Result>(
  databaseUrl: string,
  source: GazetteerSource,
  callback: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(databaseUrl);
  // A lost connection also rejects the next query, which reports it.
  client.on('error', () => {});
  await client.connect();
  try {
    await client.query('select pg_advisory_lock(hashtext($1))', [`gazetteer:${source}`]);
    return await callback(client);
  } finally {
    // Closing the connection releases the lock and rolls back an unfinished transaction.
    await client.end();
  }
}

async function insertRows(client: pg.Client, tableName: string, rows: object[]): Promise<void> {
  const properties = Object.keys(rows[0] ?? {});
  const columns = properties.map(property => property.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`));
  const { rows: types } = await client.query<{ name: string; type: string }>(
    'select attname as name, atttypid::regtype as type from pg_attribute where attrelid = $1::regclass',
    [tableName],
  );
  const definitions = columns.map(
    (column, index) => `"${properties[index]}" ${types.find(({ name }) => name === column)?.type}`,
  );
  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    await client.query(
      `insert into ${tableName} (${columns}) select * from json_to_recordset($1) as batch (${definitions})`,
      [JSON.stringify(rows.slice(offset, offset + BATCH_ROW_COUNT))],
    );
  }
}

async function replaceEntries(client: pg.Client, source: GazetteerSource, entries: GazetteerEntry[]): Promise<void> {
  // Rows in key order put a prefix scan on few pages.
  const nameRows = entries
    .flatMap(entry => createNameRows(entry, source))
    .sort((first, second) => (first.searchKey < second.searchKey ? -1 : 1));
  const words = [...new Set(entries.flatMap(listEntryWords))].sort();
  await client.query('delete from gazetteer_names where source = $1', [source]);
  await client.query('delete from gazetteer_words where source = $1', [source]);
  await insertRows(client, 'gazetteer_names', nameRows);
  await client.query('insert into gazetteer_words select unnest($1::text[]), $2', [words, source]);
  await client.query('analyze gazetteer_names, gazetteer_words');
}

/** Call it in a transaction, so that searches see the previous region until the commit. */
export async function replaceRegionRows(client: pg.Client, gazetteer: Gazetteer): Promise<void> {
  await replaceEntries(client, 'region', gazetteer.entries);
  await client.query('delete from gazetteer_addresses; delete from gazetteer_intersections');
  await insertRows(client, 'gazetteer_addresses', gazetteer.addresses);
  await insertRows(client, 'gazetteer_intersections', gazetteer.intersections);
  await client.query('analyze gazetteer_addresses, gazetteer_intersections');
}

/** Loads the world's towns unless the database has them. Call it from a command, not from a serving process. */
export function importWorldTowns(databaseUrl: string): Promise<void> {
  return withGazetteerLock(databaseUrl, 'world', async client => {
    const { rowCount } = await client.query(`select from gazetteer_names where source = 'world' limit 1`);
    if (rowCount === 0) {
      await client.query('begin');
      await replaceEntries(client, 'world', await readWorldTowns());
      await client.query('commit');
    }
  });
}
