import type { TaskList } from 'graphile-worker';
import type { AppContext } from '../context';
import { authTimedRules } from '../modules/auth/jobs';
import { createNotificationTasks } from '../modules/notifications/jobs';
import { orderTimedRules } from '../modules/orders/jobs';
import { createShareTasks, shareTimedRules } from '../modules/shares/jobs';
import type { TimedRule } from './timedRule';

export const TIMED_RULES: TimedRule[] = [...shareTimedRules, ...orderTimedRules, ...authTimedRules];

export function createTasks(context: AppContext): TaskList {
  return { ...createNotificationTasks(context), ...createShareTasks(context) };
}
