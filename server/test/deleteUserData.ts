import { sql } from 'kysely';

/** Empties every table but the gazetteer. One statement needs no order of foreign keys, and is quicker than a truncation. */
export async function deleteUserData(database) {
  const { rows: tables } = await sql`
    select tablename from pg_tables where schemaname = 'public' and tablename !~ '^(gazetteer_|migrations)'
  `.execute(database);
  const deletions = tables.map(({ tablename }) => `deleted_${tablename} as (delete from ${tablename})`);
  await sql.raw(`with ${deletions.join()} delete from graphile_worker._private_jobs`).execute(database);
}
