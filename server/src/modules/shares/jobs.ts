import type { TaskList } from 'graphile-worker';
import type { AppContext } from '../../context';
import type { TimedRule } from '../../jobs/timedRule';

// PLACEHOLDER
export const shareTimedRules: TimedRule[] = [];

export function createShareTasks(_context: AppContext): TaskList {
  return {};
}
