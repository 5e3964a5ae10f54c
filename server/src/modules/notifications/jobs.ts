import { idParamsSchema, type NotificationKind, type NotificationSettings } from '@porchplate/contract';
import type { TaskList } from 'graphile-worker';
import type { AppContext } from '../../context';
import { addDays } from '../../infrastructure/time';
import type { TimedRule } from '../../jobs/timedRule';
import { DELIVERY_TASK_NAME } from './enqueue';
import { toNotification } from './presenter';
import { deleteNotificationsBefore, findNotification, findRecipient } from './repository';

const RETENTION_DAYS = 90;
const PURGE_BATCH_SIZE = 50_000;

/** The "orders" setting governs every other kind. */
const SETTING_BY_KIND: Partial<Record<NotificationKind, keyof NotificationSettings>> = {
  nearby: 'arrivals',
  checked_in: 'arrivals',
  message: 'messages',
  followed_chef_update: 'followedChefs',
};

async function deliverNotification(context: AppContext, notificationId: string): Promise<void> {
  const row = await findNotification(context.database, notificationId);
  const recipient = row && (await findRecipient(context.database, row.userId));
  if (!row || !recipient?.notificationSettings[SETTING_BY_KIND[row.kind] ?? 'orders']) {
    return;
  }
  const { title, body, target } = toNotification(row, recipient);
  await context.pushSender.send(row.userId, row.kind, { notificationId, title, body, target, orderId: row.orderId });
}

export function createNotificationTasks(context: AppContext): TaskList {
  return { [DELIVERY_TASK_NAME]: payload => deliverNotification(context, idParamsSchema.parse(payload).id) };
}

function purgeNotifications(context: AppContext): Promise<void> {
  return deleteNotificationsBefore(context.database, addDays(context.clock.now(), -RETENTION_DAYS), PURGE_BATCH_SIZE);
}

export const notificationRetentionRules: TimedRule[] = [purgeNotifications];
