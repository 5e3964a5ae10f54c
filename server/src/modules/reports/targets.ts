import type { ReportTargetType } from '@porchplate/contract';
import { createNotFoundError } from '../../infrastructure/apiError';
import type { Database } from '../../infrastructure/database';
import { findVisibleChef } from '../chefs/repository';
import { findVisibleListing } from '../listings/repository';
import { getOtherPartyId, getOwnOrder } from '../orders/access';
import { getRatingRow } from '../ratings/service';
import { findVisibleMessage, isUserVisible } from './repository';
import type { ReportRow } from './tables';

type ReportTarget = Pick<ReportRow, 'reportedUserId' | 'orderId'>;

/** Throws not_found unless the reporter can see the target. */
type TargetLoader = (database: Database, reporterId: string, targetId: string) => Promise<ReportTarget>;

export const TARGET_LOADERS: Record<ReportTargetType, TargetLoader> = {
  async listing(database, reporterId, listingId) {
    const listing = await findVisibleListing(database, reporterId, listingId);
    if (!listing) {
      throw createNotFoundError('listing', listingId);
    }
    return { reportedUserId: listing.chefId, orderId: null };
  },

  async user(database, reporterId, userId) {
    if (!(await isUserVisible(database, reporterId, userId))) {
      throw createNotFoundError('user', userId);
    }
    return { reportedUserId: userId, orderId: null };
  },

  // orderId stays null: anyone can report a rating, and that must not open the order's chat to moderators.
  async rating(database, reporterId, ratingId) {
    const rating = await getRatingRow(database, ratingId);
    if (rating.removedAt || !(await findVisibleChef(database, reporterId, rating.chefId))) {
      throw createNotFoundError('rating', ratingId);
    }
    return { reportedUserId: rating.customerId, orderId: null };
  },

  async message(database, reporterId, messageId) {
    const message = await findVisibleMessage(database, reporterId, messageId);
    if (!message) {
      throw createNotFoundError('message', messageId);
    }
    return { reportedUserId: message.senderId, orderId: message.orderId };
  },

  async order(database, reporterId, orderId) {
    const order = await getOwnOrder(database, orderId, reporterId);
    return { reportedUserId: getOtherPartyId(order, reporterId), orderId };
  },
};
