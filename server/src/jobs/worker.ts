import { addAbortListener } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { run } from 'graphile-worker';
import type pg from 'pg';
import type { AppContext } from '../context';
import { describeError } from '../infrastructure/errorLog';
import { RETENTION_RULES, TIMED_RULES } from './registry';
import { createRunnerOptions } from './runnerOptions';
import { applyRules } from './timedRule';

const JOB_CONCURRENCY = 4;
const RUNNER_RESTART_DELAY_MS = 1_000;
const TIMED_RULE_INTERVAL_MS = 5_000;
const RETENTION_INTERVAL_MS = 15 * 60_000;

/** One connection for graphile-worker's LISTEN, and the others to claim and complete jobs. Tasks use context.database. */
export const WORKER_POOL_SIZE = JOB_CONCURRENCY + 1;

/**
 * Resolves when signal is aborted or the runner needs replacing. After a lost connection, a runner may stop itself,
 * or cache the failed lookup of its tasks and claim no further job.
 */
async function runJobs(context: AppContext, pool: pg.Pool, signal: AbortSignal): Promise<void> {
  const runner = await run({ ...createRunnerOptions(context), pgPool: pool, concurrency: JOB_CONCURRENCY });
  // stop() rejects if the runner is already stopping.
  const stopRunner = (): Promise<void> => runner.stop().catch(() => {});
  runner.events.once('worker:getJob:error', stopRunner);
  const abortListener = addAbortListener(signal, stopRunner);
  await runner.promise.finally(() => abortListener[Symbol.dispose]());
}

/** Runs the queued jobs and the timed rules until stop is called. Any number of processes may run it. */
export async function startWorker(context: AppContext, pool: pg.Pool): Promise<{ stop(): Promise<void> }> {
  const stopController = new AbortController();
  const { signal } = stopController;

  async function repeatUntilStopped(runPass: () => Promise<void>, delayMs: number): Promise<void> {
    while (!signal.aborted) {
      await runPass().catch(error => context.logger.error(describeError(error), 'worker failed'));
      await setTimeout(delayMs, null, { signal }).catch(() => {});
    }
  }

  const loops = [
    repeatUntilStopped(() => runJobs(context, pool, signal), RUNNER_RESTART_DELAY_MS),
    repeatUntilStopped(() => applyRules(context, TIMED_RULES), TIMED_RULE_INTERVAL_MS),
    repeatUntilStopped(() => applyRules(context, RETENTION_RULES), RETENTION_INTERVAL_MS),
  ];
  return {
    async stop() {
      stopController.abort();
      await Promise.all(loops);
    },
  };
}
