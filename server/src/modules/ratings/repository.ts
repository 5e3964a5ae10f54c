import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database';
import type { Tables } from '../../infrastructure/tables';
import type { RatingRow, RatingTables } from './tables';

const RECENT_RATING_COUNT = 10;

export interface RatingDetailRow extends RatingRow {
  authorName: string | null;
  listingName: string;
}

/** Returns undefined when the order already has a rating. */
export function insertRating(
  transaction: Database,
  rating: Insertable<RatingTables['ratings']>,
): Promise<RatingRow | undefined> {
  return transaction
    .insertInto('ratings')
    .values(rating)
    .onConflict(conflict => conflict.column('orderId').doNothing())
    .returningAll()
    .executeTakeFirst();
}

function selectRatingDetails(
  database: Database,
): SelectQueryBuilder<Tables, 'ratings' | 'users' | 'orders', RatingDetailRow> {
  return database
    .selectFrom('ratings')
    .innerJoin('users', 'users.id', 'ratings.customerId')
    .innerJoin('orders', 'orders.id', 'ratings.orderId')
    .selectAll('ratings')
    .select(['users.displayName as authorName', 'orders.listingName']);
}

export function findRating(database: Database, id: string): Promise<RatingDetailRow | undefined> {
  return selectRatingDetails(database).where('ratings.id', '=', id).executeTakeFirst();
}

/** The chef's newest ratings that have a comment and are not removed. */
export function listRecentRatings(database: Database, chefId: string): Promise<RatingDetailRow[]> {
  return selectRatingDetails(database)
    .where('ratings.chefId', '=', chefId)
    .where('removedAt', 'is', null)
    .where('comment', '<>', '')
    .orderBy('ratings.createdAt', 'desc')
    .limit(RECENT_RATING_COUNT)
    .execute();
}

/** Returns undefined when the rating was already removed. */
export function markRatingRemoved(transaction: Database, id: string, now: Date): Promise<RatingRow | undefined> {
  return transaction
    .updateTable('ratings')
    .set({ removedAt: now })
    .where('id', '=', id)
    .where('removedAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
}

/** Adds the rating to its chef's totals, or subtracts it when countDelta is -1. */
export async function updateRatingTotals(transaction: Database, rating: RatingRow, countDelta: 1 | -1): Promise<void> {
  await transaction
    .updateTable('users')
    .set({ ratingCount: sql`rating_count + ${countDelta}`, ratingSum: sql`rating_sum + ${countDelta * rating.stars}` })
    .where('id', '=', rating.chefId)
    .execute();
}
