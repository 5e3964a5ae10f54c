import type { Order, OrderStatusChange } from '@porchplate/contract';
import type { RequestContext } from '../../context';
import { formatZonedTime } from '../../infrastructure/time';
import { getPhotoUrl } from '../photos/url';
import { getVisiblePickupPoint } from '../pickupPoints/visibility';
import { toLocationShare } from '../shares/presenter';
import { toUserSummary } from '../users/summary';
import type { OrderDetails } from './detailsRepository';

type OrderLocation = Pick<Order, 'isPickupPointRevoked' | 'pickupLocation' | 'approximateLocation'>;

function toOrderLocation(row: OrderDetails, viewerId: string): OrderLocation {
  const point = getVisiblePickupPoint(row.pickupPoint, { isOwner: viewerId === row.chefId, orderStatus: row.status });
  return {
    isPickupPointRevoked: !row.pickupPoint || row.pickupPoint.revokedAt !== null,
    pickupLocation:
      point?.precision === 'exact' ? { lat: point.lat, lng: point.lng, instructions: point.instructions } : null,
    approximateLocation: point?.precision === 'approximate' ? { lat: point.lat, lng: point.lng } : null,
  };
}

function toStatusChanges(row: OrderDetails): OrderStatusChange[] {
  const request = { status: 'requested', actor: 'customer', reason: null, createdAt: row.createdAt } as const;
  return [request, ...row.statusChanges].map(change => ({
    ...change,
    createdAt: formatZonedTime(new Date(change.createdAt), row.timeZone),
  }));
}

/** The order as the caller may see it. */
export function toOrder(context: RequestContext, row: OrderDetails): Order {
  const formatTime = (time: Date): string => formatZonedTime(time, row.timeZone);
  const location = toOrderLocation(row, context.userId);
  const shares = row.shares.map(share => toLocationShare(context, share));
  return {
    id: row.id,
    version: row.version,
    status: row.status,
    listingId: row.listingId,
    windowId: row.windowId,
    customer: toUserSummary(row.customer),
    chef: toUserSummary(row.chef, !location.isPickupPointRevoked && row.pickupPoint?.verification === 'verified'),
    listingName: row.listingName,
    photoUrl: getPhotoUrl(row.listingPhotoId),
    priceMinor: row.priceMinor,
    currency: row.currency,
    quantity: row.quantity,
    paymentMethods: row.paymentMethods,
    allergens: row.allergens,
    addedAllergens: row.addedAllergens,
    dietaryTags: row.dietaryTags,
    note: row.note,
    pickupCode: row.pickupCode,
    startsAt: formatTime(row.startsAt),
    endsAt: formatTime(row.endsAt),
    timeZone: row.timeZone,
    pickupPointId: row.pickupPointId,
    pickupLabel: row.pickupLabel,
    ...location,
    responseDeadline: row.responseDeadline && formatTime(row.responseDeadline),
    readyAt: row.readyAt && formatTime(row.readyAt),
    checkedInAt: row.checkedInAt && formatTime(row.checkedInAt),
    customerEtaSec: shares.find(share => share.sharerId === row.customerId)?.etaSec ?? null,
    handoffPhotoUrl: getPhotoUrl(row.handoffPhotoId),
    chefConfirmedAt: row.chefConfirmedAt && formatTime(row.chefConfirmedAt),
    customerConfirmedAt: row.customerConfirmedAt && formatTime(row.customerConfirmedAt),
    statusChanges: toStatusChanges(row),
    shares,
    unreadMessageCount: row.unreadMessageCount,
    ratingStars: row.ratingStars,
    createdAt: formatTime(row.createdAt),
    updatedAt: formatTime(row.updatedAt),
  };
}
