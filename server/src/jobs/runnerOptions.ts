import type { RunnerOptions } from 'graphile-worker';
import type { AppContext } from '../context';
import { createWorkerLogger } from '../infrastructure/jobQueue';
import { createTasks } from './registry';

export function createRunnerOptions(context: AppContext): RunnerOptions {
  return {
    taskList: createTasks(context),
    parsedCronItems: [],
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    // With batching, graphile-worker retries the write of a job's outcome. Without it, a failed write is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}
