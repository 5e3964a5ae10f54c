import type { Database } from '../../infrastructure/database';
import { endAllSessions } from '../auth/service';
import { unpublishChefListings, updateListingRow } from '../listings/repository';
import type { ListingRow } from '../listings/tables';
import { enqueueNotifications } from '../notifications/enqueue';
import { cancelOpenOrders } from '../orders/openOrders';
import { markAccountSuspended } from './suspensionRepository';

export async function removeListing(transaction: Database, listing: ListingRow, now: Date): Promise<void> {
  const { id: listingId, chefId } = listing;
  await updateListingRow(transaction, listingId, { published: false, removedAt: now });
  await cancelOpenOrders(transaction, { listingId }, 'listing_removed', now);
  await enqueueNotifications(transaction, [{ userId: chefId, kind: 'listing_removed', listingId }], now);
}

export async function suspendUser(transaction: Database, userId: string, now: Date): Promise<void> {
  await unpublishChefListings(transaction, userId);
  await cancelOpenOrders(transaction, { partyIds: [userId] }, 'party_unavailable', now);
  await markAccountSuspended(transaction, userId, now);
  await endAllSessions(transaction, userId);
}
