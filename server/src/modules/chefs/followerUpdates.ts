import type { Database } from '../../infrastructure/database';
import { addMinutes } from '../../infrastructure/time';
import { enqueueNotifications } from '../notifications/enqueue';
import { markFollowersNotified } from './repository';

const UPDATE_INTERVAL_MINUTES = 24 * 60;

/** Announces the listing to each follower whom this chef has not notified in the last 24 hours. */
export async function notifyFollowers(
  transaction: Database,
  listing: { id: string; chefId: string },
  now: Date,
): Promise<void> {
  const intervalStart = addMinutes(now, -UPDATE_INTERVAL_MINUTES);
  const followerIds = await markFollowersNotified(transaction, listing.chefId, intervalStart, now);
  await enqueueNotifications(
    transaction,
    followerIds.map(userId => ({ userId, kind: 'followed_chef_update', listingId: listing.id })),
    now,
  );
}
