import type { Notification, Page, PageQuery } from '@porchplate/contract';
import type { RequestContext } from '../../context';
import { createNotFoundError } from '../../infrastructure/apiError';
import { createPage, decodeCursor, sequenceCursorSchema } from '../../infrastructure/pagination';
import { findNotification, listUserNotifications, markNotificationsRead, type NotificationRow } from './repository';
import { toNotification } from './text';

async function getOwnNotification(context: RequestContext, notificationId: string): Promise<NotificationRow> {
  const row = await findNotification(context.database, notificationId);
  if (row?.userId !== context.userId) {
    throw createNotFoundError('notification', notificationId);
  }
  return row;
}

export async function listNotifications(
  context: RequestContext,
  { cursor, limit }: PageQuery,
): Promise<Page<Notification>> {
  const rows = await listUserNotifications(context.database, context.userId, {
    beforeSequenceNumber: decodeCursor(cursor, sequenceCursorSchema)?.[0],
    limit: limit + 1,
  });
  return createPage(
    rows,
    limit,
    row => [row.sequenceNumber],
    row => toNotification(row, context.language),
  );
}

export async function getNotification(context: RequestContext, notificationId: string): Promise<Notification> {
  return toNotification(await getOwnNotification(context, notificationId), context.language);
}

export async function markNotificationRead(context: RequestContext, notificationId: string): Promise<void> {
  const { id, userId } = await getOwnNotification(context, notificationId);
  await markNotificationsRead(context.database, { id, userId });
}
