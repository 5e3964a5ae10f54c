import type { Allergen, NotificationKind, NotificationSettings, OrderActor } from '@porchplate/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { UserLocale } from '../../i18n/format';
import type { Database } from '../../infrastructure/database';
import { listPageRows, type PageRequest } from '../../infrastructure/pagination';
import type { Tables } from '../../infrastructure/tables';

/** A notification with the current state of its subject. The columns of the other subject types are null. */
export interface NotificationRow {
  id: string;
  sequenceNumber: string;
  userId: string;
  kind: NotificationKind;
  isRead: boolean;
  createdAt: Date;
  orderId: string | null;
  subjectId: string;
  isRecipientChef: boolean | null;
  /** The order's other party or the listing's chef. Null after that account is deleted. */
  counterpartName: string | null;
  listingName: string | null;
  pickupLabel: string | null;
  quantity: number | null;
  startsAt: Date | null;
  endsAt: Date | null;
  readyAt: Date | null;
  timeZone: string | null;
  addedAllergens: Allergen[] | null;
  cancellation: { actor: OrderActor; reason: string | null } | null;
}

interface Recipient extends UserLocale {
  email: string;
  notificationSettings: NotificationSettings;
}

function selectNotifications(database: Database): SelectQueryBuilder<Tables, 'notifications', NotificationRow> {
  return database
    .selectFrom('notifications')
    .leftJoin('orders', 'orders.id', 'notifications.orderId')
    .leftJoin('listings', 'listings.id', 'notifications.listingId')
    .leftJoin('pickupPoints', 'pickupPoints.id', 'notifications.pickupPointId')
    .select(eb => [
      'notifications.id',
      'notifications.sequenceNumber',
      'notifications.userId',
      'notifications.kind',
      'notifications.isRead',
      'notifications.createdAt',
      'notifications.orderId',
      'orders.quantity',
      'orders.startsAt',
      'orders.endsAt',
      'orders.readyAt',
      'orders.timeZone',
      'orders.addedAllergens',
      eb.fn.coalesce('orders.id', 'listings.id', 'pickupPoints.id').$notNull().as('subjectId'),
      eb.fn.coalesce('orders.listingName', 'listings.name').as('listingName'),
      eb.fn.coalesce('orders.pickupLabel', 'pickupPoints.label').as('pickupLabel'),
      sql<boolean | null>`orders.chef_id = notifications.user_id`.as('isRecipientChef'),
      sql<string | null>`(
        select display_name from users
        where users.id = coalesce(nullif(orders.chef_id, notifications.user_id), orders.customer_id, listings.chef_id)
      )`.as('counterpartName'),
      sql<NotificationRow['cancellation']>`(
        select json_build_object('actor', actor, 'reason', reason) from order_status_changes as change
        where notifications.kind = 'order_cancelled' and change.order_id = orders.id and change.status = 'cancelled'
      )`.as('cancellation'),
    ]);
}

/** Newest first. */
export function listUserNotifications(
  database: Database,
  userId: string,
  page: PageRequest,
): Promise<NotificationRow[]> {
  const query = selectNotifications(database).where('notifications.userId', '=', userId);
  return listPageRows(query, ['notifications.sequenceNumber'], 'desc', page);
}

export function findNotification(database: Database, notificationId: string): Promise<NotificationRow | undefined> {
  return selectNotifications(database).where('notifications.id', '=', notificationId).executeTakeFirst();
}

export function countUnreadNotifications(database: Database, userId: string): Promise<{ unreadCount: number }> {
  return database
    .selectFrom('notifications')
    .select(sql<number>`count(*)::integer`.as('unreadCount'))
    .where('userId', '=', userId)
    .where('isRead', '=', false)
    .executeTakeFirstOrThrow();
}

/** Marks the user's notifications that have every value of the filter. */
export async function markNotificationsRead(
  database: Database,
  filter: { userId: string; id?: string; orderId?: string; kind?: NotificationKind },
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ isRead: true })
    .where(eb => eb.and({ ...filter, isRead: false }))
    .execute();
}

/** Undefined for a deleted or suspended account. */
export function findRecipient(database: Database, userId: string): Promise<Recipient | undefined> {
  return database
    .selectFrom('accounts')
    .innerJoin('users', 'users.id', 'accounts.id')
    .select(['email', 'language', 'hourCycle', 'notificationSettings'])
    .where('accounts.id', '=', userId)
    .where('suspendedAt', 'is', null)
    .executeTakeFirst();
}

/** Whether its user got a notification of the same kind and order in the periodMinutes before this one. */
export async function hasRecentPredecessor(
  database: Database,
  notificationId: string,
  periodMinutes: number,
): Promise<boolean> {
  const { rows } = await sql`
    select from notifications as later join notifications as earlier using (user_id, order_id, kind)
    where later.id = ${notificationId} and earlier.sequence_number < later.sequence_number
      and earlier.created_at > later.created_at - make_interval(mins => ${periodMinutes})
    limit 1
  `.execute(database);
  return rows.length > 0;
}

export async function deleteNotificationsBefore(database: Database, cutoff: Date, limit: number): Promise<void> {
  await database
    .deleteFrom('notifications')
    .where('id', 'in', database.selectFrom('notifications').select('id').where('createdAt', '<', cutoff).limit(limit))
    .execute();
}
