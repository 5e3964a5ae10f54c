import type { Notification, Page, PageQuery, UnreadCount } from '@porchplate/contract';
import type { RequestContext } from '../../context';
import { createNotFoundError } from '../../infrastructure/apiError';
import { createPage, parsePageQuery, sequenceCursorSchema } from '../../infrastructure/pagination';
import { toNotification } from './presenter';
import {
  countUnreadNotifications,
  findNotification,
  listUserNotifications,
  markNotificationsRead,
  type NotificationRow,
} from './repository';

async function getOwnNotification(context: RequestContext, notificationId: string): Promise<NotificationRow> {
  const row = await findNotification(context.database, notificationId);
  if (row?.userId !== context.userId) {
    throw createNotFoundError('notification', notificationId);
  }
  return row;
}

export async function listNotifications(context: RequestContext, query: PageQuery): Promise<Page<Notification>> {
  const rows = await listUserNotifications(
    context.database,
    context.userId,
    parsePageQuery(query, sequenceCursorSchema),
  );
  return createPage(
    rows,
    query.limit,
    row => [row.sequenceNumber],
    row => toNotification(row, context),
  );
}

export async function getNotification(context: RequestContext, notificationId: string): Promise<Notification> {
  return toNotification(await getOwnNotification(context, notificationId), context);
}

export async function markNotificationRead(context: RequestContext, notificationId: string): Promise<void> {
  const { id, userId } = await getOwnNotification(context, notificationId);
  await markNotificationsRead(context.database, { id, userId });
}

export function markAllNotificationsRead(context: RequestContext): Promise<void> {
  return markNotificationsRead(context.database, { userId: context.userId });
}

export function getUnreadCount(context: RequestContext): Promise<UnreadCount> {
  return countUnreadNotifications(context.database, context.userId);
}
