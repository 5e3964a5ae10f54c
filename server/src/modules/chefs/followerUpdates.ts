import type { Database } from '../../infrastructure/database';
import { addMinutes } from '../../infrastructure/time';
import { selectIsBlocked } from '../blocks/blockCheck';
import { enqueueNotifications } from '../notifications/enqueue';

const UPDATE_INTERVAL_MINUTES = 24 * 60;

/** Announces the listing to each follower whom this chef has not notified in the last 24 hours. */
export async function notifyFollowers(
  transaction: Database,
  listing: { id: string; chefId: string },
  now: Date,
): Promise<void> {
  const intervalStart = addMinutes(now, -UPDATE_INTERVAL_MINUTES);
  const follows = await transaction
    .updateTable('follows')
    .set({ lastNotifiedAt: now })
    .where('chefId', '=', listing.chefId)
    .where(eb => eb.or([eb('lastNotifiedAt', 'is', null), eb('lastNotifiedAt', '<=', intervalStart)]))
    .where(eb => eb.not(selectIsBlocked(listing.chefId, eb.ref('follows.followerId'))))
    .returning('followerId')
    .execute();
  await enqueueNotifications(
    transaction,
    follows.map(follow => ({ userId: follow.followerId, kind: 'followed_chef_update', listingId: listing.id })),
    now,
  );
}
