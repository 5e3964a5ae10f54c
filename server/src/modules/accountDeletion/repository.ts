import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database';
import { matchParty } from '../orders/repository';

export async function lockAllPickupPoints(transaction: Database, chefId: string): Promise<void> {
  await transaction
    .selectFrom('pickupPoints')
    .select('id')
    .where('chefId', '=', chefId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/**
 * Deletes both sides of the user's chats, since the other side addresses the user too. Only the messages that are
 * evidence in an open report against their sender stay.
 */
export async function deleteChats(transaction: Database, userId: string): Promise<void> {
  await sql`
    delete from messages using orders
    where orders.id = messages.order_id and ${matchParty(userId)}
      and (sender_id = ${userId} or not exists (
        select from reports where order_id = orders.id and reported_user_id = sender_id and resolved_at is null
      ))
  `.execute(transaction);
}

function buildWholeWordPattern(text: string): string {
  return `(?<!\\w)${text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}(?!\\w)`;
}

/** The other party keeps the dish, price, times and statuses. A dish name loses the chef's name if it holds it. */
export async function anonymizeOrders(transaction: Database, userId: string, displayName: string): Promise<void> {
  await transaction
    .updateTable('orders')
    .set({ note: '', idempotencyKey: null, requestHash: null, version: sql`version + 1` })
    .where('customerId', '=', userId)
    .execute();
  await transaction
    .updateTable('orders')
    .set({
      listingName: sql`regexp_replace(listing_name, ${buildWholeWordPattern(displayName)}, '…', 'gi')`,
      pickupLabel: '',
      note: '',
      delayIdempotencyKey: null,
      version: sql`version + 1`,
    })
    .where('chefId', '=', userId)
    .execute();
  await sql`
    update order_status_changes set reason = null from orders
    where orders.id = order_id and ${matchParty(userId)} and actor <> 'system' and reason is not null
  `.execute(transaction);
}

/** Erases the text by and about the user. Stars stay in the chefs' averages, and decisions stay in the audit log. */
export async function anonymizeTrustRecords(transaction: Database, userId: string, now: Date): Promise<void> {
  await transaction
    .updateTable('ratings')
    .set({ comment: '' })
    .where(eb => eb.or({ customerId: userId, chefId: userId }))
    .execute();
  await transaction.updateTable('reports').set({ details: '' }).where('reporterId', '=', userId).execute();
  await transaction
    .updateTable('reports')
    .set({ details: '', resolvedAt: sql`coalesce(resolved_at, ${now})` })
    .where('reportedUserId', '=', userId)
    .execute();
  await sql`
    update pickup_points set rejection_reason = null from moderation_decisions
    where pickup_points.id = pickup_point_id and moderator_id = ${userId} and rejection_reason = reason
  `.execute(transaction);
  await transaction
    .updateTable('moderationDecisions')
    .set({ reason: null })
    .where(eb => eb.or({ subjectId: userId, moderatorId: userId }))
    .execute();
}

export async function deleteOwnRows(transaction: Database, userId: string): Promise<void> {
  await transaction.deleteFrom('listings').where('chefId', '=', userId).execute();
  await transaction.deleteFrom('pickupPoints').where('chefId', '=', userId).execute();
  await transaction.deleteFrom('locationShares').where('sharerId', '=', userId).execute();
  await transaction.deleteFrom('notifications').where('userId', '=', userId).execute();
  await transaction
    .deleteFrom('follows')
    .where(eb => eb.or({ followerId: userId, chefId: userId }))
    .execute();
  await transaction
    .deleteFrom('blocks')
    .where(eb => eb.or({ blockerId: userId, blockedId: userId }))
    .execute();
}

export async function anonymizeUser(transaction: Database, userId: string, now: Date): Promise<void> {
  await transaction
    .updateTable('users')
    .set({
      displayName: null,
      photoId: null,
      isChef: false,
      bio: '',
      paymentMethods: [],
      badges: [],
      ratingCount: 0,
      ratingSum: 0,
      notificationSettings: sql`default`,
      deletedAt: now,
    })
    .where('id', '=', userId)
    .execute();
}

/** Returns the ids of the account's photos, whose files remain to be removed. */
export async function deleteAccountRows(transaction: Database, userId: string): Promise<string[]> {
  // The lock makes a concurrent upload wait, so the list of photos is complete.
  const emailQuery = transaction.selectFrom('accounts').select('email').where('id', '=', userId);
  await emailQuery.forUpdate().execute();
  const photos = await transaction.deleteFrom('photos').where('ownerId', '=', userId).returning('id').execute();
  await transaction.deleteFrom('signInCodes').where('email', 'in', emailQuery).execute();
  await transaction.deleteFrom('accounts').where('id', '=', userId).execute();
  return photos.map(photo => photo.id);
}
