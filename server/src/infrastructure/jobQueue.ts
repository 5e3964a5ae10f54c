import { sql } from 'kysely';
import type { Database } from './database';

const MAX_ATTEMPT_COUNT = 8;

/** Queues one graphile-worker job for each id when the surrounding transaction commits. A payload is {id} and nothing more. */
export async function enqueueJobs(database: Database, taskName: string, ids: string[]): Promise<void> {
  await sql`
    select graphile_worker.add_job(${taskName}, json_build_object('id', id), max_attempts => ${MAX_ATTEMPT_COUNT})
    from unnest(${ids}::uuid[]) as id
  `.execute(database);
}
