import { sql } from 'kysely';
import type { AppContext } from '../context';

// graphile-worker keeps its times by the database's clock, so these rules do too.

/** Releases the jobs that a killed process held. graphile-worker itself waits 4 hours. */
export async function unlockAbandonedJobs(context: AppContext): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by)) from graphile_worker.jobs
    where locked_at < now() - interval '2 minutes' having count(*) > 0
  `.execute(context.database);
}

/** A job that used all its attempts stays a week, for the operator to inspect or reschedule. */
export async function purgeFailedJobs(context: AppContext): Promise<void> {
  await sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts and run_at < now() - interval '7 days'
    ))
  `.execute(context.database);
}

export async function purgeRateLimits(context: AppContext): Promise<void> {
  await context.database.deleteFrom('rateLimits').where('resetsAt', '<=', context.clock.now()).execute();
}
