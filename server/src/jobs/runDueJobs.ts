import { setTimeout } from 'node:timers/promises';
import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import type { AppContext } from '../context';
import { createTasks, RETENTION_RULES, TIMED_RULES } from './registry';
import { createRunnerOptions } from './runnerOptions';
import { applyRules } from './timedRule';

const POLL_INTERVAL_MS = 10;

// graphile-worker schedules by the database's clock. A lock older than 10 seconds may be that of a killed process.
async function getQueueState(context: AppContext): Promise<{ hasDueJob: boolean; hasRunningJob: boolean }> {
  const { rows } = await sql<{ hasDueJob: boolean; hasRunningJob: boolean }>`
    select
      count(*) filter (where locked_at is null and run_at <= now() and attempts < max_attempts) > 0 as has_due_job,
      count(*) filter (where locked_at > now() - interval '10 seconds') > 0 as has_running_job
    from graphile_worker.jobs where task_identifier = any(${Object.keys(createTasks(context))})
  `.execute(context.database);
  return rows[0]!;
}

/** Applies every timed rule at context.clock.now(), and resolves when no job is due or running in any worker. */
export async function runDueJobs(context: AppContext): Promise<void> {
  await applyRules(context, [...TIMED_RULES, ...RETENTION_RULES]);
  while (true) {
    const { hasDueJob, hasRunningJob } = await getQueueState(context);
    if (hasDueJob) {
      await runOnce({ ...createRunnerOptions(context), connectionString: context.config.databaseUrl });
    } else if (hasRunningJob) {
      await setTimeout(POLL_INTERVAL_MS);
    } else {
      return;
    }
  }
}
