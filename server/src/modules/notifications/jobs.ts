import type { NotificationKind, NotificationSettings } from '@porchplate/contract';
import type { TaskList } from 'graphile-worker';
import type { AppContext } from '../../context';
import { DELIVERY_TASK_NAME } from './enqueue';
import { findNotification, findRecipient } from './repository';
import { toNotification } from './text';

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
  const { title, body, target } = toNotification(row, recipient.language);
  await context.pushSender.send(row.userId, row.kind, { notificationId, title, body, target, orderId: row.orderId });
}

export function createNotificationTasks(context: AppContext): TaskList {
  return { [DELIVERY_TASK_NAME]: payload => deliverNotification(context, (payload as { id: string }).id) };
}
