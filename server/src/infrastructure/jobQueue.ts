import { Logger as WorkerLogger } from 'graphile-worker';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Logger } from 'pino';
import type { Database } from './database';

// graphile-worker waits e^n seconds after attempt n, so the attempts span about 30 minutes.
const MAX_ATTEMPT_COUNT = 8;

/** A table expression that queues one job for each element of the uuid array. A payload is {id} and nothing more. */
export function buildAddJobsCall(taskName: string, ids: Expression<string[]>): RawBuilder<unknown> {
  return sql`graphile_worker.add_jobs(array(
    select (
      ${taskName}::text, json_build_object('id', id), null, null, ${sql.lit(MAX_ATTEMPT_COUNT)}, null, null, null
    )::graphile_worker.job_spec
    from unnest(${ids}) as id
  ))`;
}

/** Queues one graphile-worker job for each id when the surrounding transaction commits. */
export async function enqueueJobs(database: Database, taskName: string, ids: string[]): Promise<void> {
  if (ids.length > 0) {
    await sql`select from ${buildAddJobsCall(taskName, sql`${ids}::uuid[]`)}`.execute(database);
  }
}

/** Forwards graphile-worker's warnings and errors. Its other levels write a line for every job. */
export function createWorkerLogger(logger: Pick<Logger, 'warn'>): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    if (level === 'error' || level === 'warning') {
      logger.warn(message);
    }
  });
}
