import type { TaskList } from 'graphile-worker';
import type { AppContext } from '../context';
import { authTimedRules } from '../modules/auth/jobs';
import { discoverTimedRules } from '../modules/discover/jobs';
import { createNotificationTasks, notificationRetentionRules } from '../modules/notifications/jobs';
import { orderTimedRules } from '../modules/orders/jobs';
import { photoRetentionRules } from '../modules/photos/jobs';
import { createShareTasks, shareTimedRules } from '../modules/shares/jobs';
import { purgeFailedJobs, purgeRateLimits, unlockAbandonedJobs } from './maintenance';
import type { TimedRule } from './timedRule';

export const TIMED_RULES: TimedRule[] = [
  ...shareTimedRules,
  ...orderTimedRules,
  ...authTimedRules,
  ...discoverTimedRules,
  unlockAbandonedJobs,
];

export const RETENTION_RULES: TimedRule[] = [
  ...photoRetentionRules,
  ...notificationRetentionRules,
  purgeRateLimits,
  purgeFailedJobs,
];

export function createTasks(context: AppContext): TaskList {
  return { ...createNotificationTasks(context), ...createShareTasks(context) };
}
