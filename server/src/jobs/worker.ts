import { setTimeout } from 'node:timers/promises';
import { run } from 'graphile-worker';
import type pg from 'pg';
import type { AppContext } from '../context';
import { RETENTION_RULES, TIMED_RULES } from './registry';
import { createRunnerOptions } from './runnerOptions';
import { applyRules, type TimedRule } from './timedRule';

const JOB_CONCURRENCY = 4;
const TIMED_RULE_INTERVAL_MS = 5_000;
const RETENTION_INTERVAL_MS = 15 * 60_000;

/** One connection for graphile-worker's LISTEN, and the others to claim and complete jobs. Tasks use context.database. */
export const WORKER_POOL_SIZE = JOB_CONCURRENCY + 1;

async function repeatRules(
  context: AppContext,
  rules: TimedRule[],
  intervalMs: number,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await applyRules(context, rules);
    await setTimeout(intervalMs, null, { signal }).catch(() => {});
  }
}

/** Runs the queued jobs and the timed rules until stop is called. Any number of processes may run it. */
export async function startWorker(context: AppContext, pool: pg.Pool): Promise<{ stop(): Promise<void> }> {
  const runner = await run({ ...createRunnerOptions(context), pgPool: pool, concurrency: JOB_CONCURRENCY });
  const stopController = new AbortController();
  const ruleLoops = [
    repeatRules(context, TIMED_RULES, TIMED_RULE_INTERVAL_MS, stopController.signal),
    repeatRules(context, RETENTION_RULES, RETENTION_INTERVAL_MS, stopController.signal),
  ];
  return {
    async stop() {
      stopController.abort();
      await Promise.all([runner.stop(), ...ruleLoops]);
    },
  };
}
