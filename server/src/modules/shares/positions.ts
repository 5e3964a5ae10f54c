import { calculateDistanceMeters, LIMITS, type Coordinates, type Position } from '@porchplate/contract';
import type { AppContext, RequestContext } from '../../context';
import { ApiError } from '../../infrastructure/apiError';
import type { Database } from '../../infrastructure/database';
import { enqueueJobs } from '../../infrastructure/jobQueue';
import { publishEvent } from '../../infrastructure/publish';
import { enqueueNotifications } from '../notifications/enqueue';
import { getPartyIds } from '../orders/access';
import { lockOrders, orderExpression, updateOrders } from '../orders/repository';
import { getVisiblePickupPoint } from '../pickupPoints/visibility';
import { isShareEnded, toSharedPosition } from './presenter';
import { findShareWithOrder, markEtaRequested, storeEta, storePosition, type ShareWithOrder } from './repository';
import { getOwnShare } from './service';
import type { LocationShareRow } from './tables';

export const ETA_TASK_NAME = 'refreshShareEta';

/** The pin that the sharer is travelling to. Null for the chef, and while the customer may not see the pin. */
function getDestination(share: ShareWithOrder): Coordinates | null {
  const point = getVisiblePickupPoint(share.pickupPoint, { isOwner: false, orderStatus: share.orderStatus });
  const hasDestination = share.sharerId === share.customerId && point?.precision === 'exact';
  return hasDestination ? { lat: point.lat, lng: point.lng } : null;
}

function isNearby(position: Position, destination: Coordinates): boolean {
  return (
    position.accuracyMeters <= LIMITS.nearbyRadiusMeters &&
    calculateDistanceMeters(position, destination) <= LIMITS.nearbyRadiusMeters
  );
}

function isEtaDue({ etaRequestedAt }: LocationShareRow, now: Date): boolean {
  return etaRequestedAt === null || now.getTime() - etaRequestedAt.getTime() >= LIMITS.etaRefreshIntervalSec * 1000;
}

async function notifyNearbyOnce(transaction: Database, orderId: string, now: Date): Promise<void> {
  const orders = await lockOrders(transaction, orderExpression.and({ id: orderId, nearbyNotified: false }));
  await updateOrders(transaction, orders, { nearbyNotified: true });
  await enqueueNotifications(
    transaction,
    orders.flatMap(getPartyIds).map(userId => ({ userId, kind: 'nearby', orderId })),
    now,
  );
}

async function publishPosition(transaction: Database, partyIds: string[], share: LocationShareRow): Promise<void> {
  const position = toSharedPosition(share);
  if (position) {
    await publishEvent(transaction, partyIds, {
      type: 'share.position',
      payload: { shareId: share.id, orderId: share.orderId, position, etaSec: share.etaSec },
    });
  }
}

export async function updatePosition(context: RequestContext, shareId: string, position: Position): Promise<void> {
  const share = await getOwnShare(context, shareId);
  const destination = getDestination(share);

  await context.database.transaction().execute(async transaction => {
    const now = context.clock.now();
    // The order is locked before the share. If the share turns out to have ended, the rollback undoes this.
    if (destination && !share.nearbyNotified && isNearby(position, destination)) {
      await notifyNearbyOnce(transaction, share.orderId, now);
    }
    const updatedShare = await storePosition(transaction, shareId, position, now);
    if (!updatedShare) {
      throw new ApiError('share_ended', `share ${shareId} has ended`);
    }
    if (destination && isEtaDue(updatedShare, now)) {
      await markEtaRequested(transaction, shareId, now);
      await enqueueJobs(transaction, ETA_TASK_NAME, [shareId]);
    }
    await publishPosition(transaction, getPartyIds(share), updatedShare);
  });
}

/** Null when routing fails. The job is not retried then: the next minute's position requests a new ETA. */
async function calculateEtaSec(context: AppContext, share: ShareWithOrder): Promise<number | null> {
  const position = toSharedPosition(share);
  const destination = getDestination(share);
  if (!position || !destination) {
    return null;
  }
  try {
    const route = await context.router.calculateRoute({
      from: { lat: position.lat, lng: position.lng },
      to: destination,
      mode: share.travelMode,
      language: 'en',
      departureTime: context.clock.now(),
    });
    return Math.round(route.durationSec);
  } catch (error) {
    if (error instanceof ApiError) {
      return null;
    }
    throw error;
  }
}

export async function refreshEta(context: AppContext, shareId: string): Promise<void> {
  const share = await findShareWithOrder(context.database, shareId);
  if (!share || isShareEnded(share, context.clock.now())) {
    return;
  }
  const etaSec = await calculateEtaSec(context, share);
  if (etaSec === share.etaSec) {
    return;
  }
  await context.database.transaction().execute(async transaction => {
    const updatedShare = await storeEta(transaction, shareId, etaSec, context.clock.now());
    if (updatedShare) {
      await publishPosition(transaction, getPartyIds(share), updatedShare);
    }
  });
}
