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
    // Without batching, a failed write of a job's outcome is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}
