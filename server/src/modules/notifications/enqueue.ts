import type { NotificationKind } from '@porchplate/contract';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database';
import { buildAddJobsCall } from '../../infrastructure/jobQueue';
import { EVENT_CHANNEL } from '../../infrastructure/publish';

export const DELIVERY_TASK_NAME = 'deliverNotification';

/** Order and chat kinds name the order, verification kinds the point, and the others the listing. */
export type NewNotification = { userId: string; kind: NotificationKind } & (
  { orderId: string } | { listingId: string } | { pickupPointId: string }
);

/** Stores the notifications, queues their delivery and publishes their events, in one statement. */
export async function enqueueNotifications(
  transaction: Database,
  notifications: NewNotification[],
  now: Date,
): Promise<void> {
  if (notifications.length === 0) {
    return;
  }
  await sql`
    with stored as (
      insert into notifications (user_id, kind, order_id, listing_id, pickup_point_id, created_at)
      select *, ${now}::timestamptz from json_to_recordset(${JSON.stringify(notifications)})
        as input ("userId" uuid, kind text, "orderId" uuid, "listingId" uuid, "pickupPointId" uuid)
      returning id, user_id, kind
    )
    select pg_notify(${EVENT_CHANNEL}, json_build_object(
      'userIds', array[user_id],
      'event', json_build_object('type', 'notification', 'payload', json_build_object('notificationId', id, 'kind', kind))
    )::text)
    from stored, (select count(*) from ${buildAddJobsCall(DELIVERY_TASK_NAME, sql`array(select id from stored)`)}) as jobs
  `.execute(transaction);
}
