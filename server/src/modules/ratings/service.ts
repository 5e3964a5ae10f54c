import type { CreateRatingRequest, Rating } from '@porchplate/contract';
import type { RequestContext } from '../../context';
import { ApiError, createNotFoundError } from '../../infrastructure/apiError';
import type { Database } from '../../infrastructure/database';
import { assertPartyRole, lockOwnOrder } from '../orders/access';
import { reviseOrders } from '../orders/revision';
import { runForActiveAccount } from '../users/locks';
import { findRating, insertRating, markRatingRemoved, updateRatingTotals, type RatingDetailRow } from './repository';

export function toRating({ id, stars, comment, authorName, listingName, createdAt }: RatingDetailRow): Rating {
  return { id, stars, comment, authorName, listingName, createdAt: createdAt.toISOString() };
}

export async function getRatingRow(database: Database, id: string): Promise<RatingDetailRow> {
  const row = await findRating(database, id);
  if (!row) {
    throw createNotFoundError('rating', id);
  }
  return row;
}

export function createRating(
  context: RequestContext,
  orderId: string,
  { stars, comment = '' }: CreateRatingRequest,
): Promise<Rating> {
  const now = context.clock.now();
  return runForActiveAccount(context, async transaction => {
    const order = await lockOwnOrder(transaction, orderId, context.userId);
    assertPartyRole(order, context.userId, 'customer');
    if (order.status !== 'completed') {
      throw new ApiError('invalid_transition', `a rating requires status completed, the order has ${order.status}`);
    }

    const { customerId, chefId } = order;
    const rating = await insertRating(transaction, { orderId, customerId, chefId, stars, comment, createdAt: now });
    if (!rating) {
      throw new ApiError('already_rated', `order ${orderId} already has a rating`);
    }
    await updateRatingTotals(transaction, rating, 1);
    await reviseOrders(transaction, [order], {}, now);
    return toRating(await getRatingRow(transaction, rating.id));
  });
}

/** The row stays, so that the order cannot be rated again. */
export async function removeRating(transaction: Database, id: string, now: Date): Promise<void> {
  const rating = await markRatingRemoved(transaction, id, now);
  if (rating) {
    await updateRatingTotals(transaction, rating, -1);
  }
}
