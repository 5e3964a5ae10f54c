import type { Listing, ListingSummary, PickupWindow } from '@porchplate/contract';
import { formatZonedTime } from '../../infrastructure/time';
import { getPhotoUrl } from '../photos/url';
import { getVisiblePickupPoint } from '../pickupPoints/visibility';
import { toUserSummary } from '../users/summary';
import { getOrderingClosesAt } from './orderingDeadline';
import type { ListingDetailRow } from './repository';
import type { PickupWindowRow } from './tables';

export type ListingSummaryRow = Pick<
  ListingDetailRow,
  | 'id'
  | 'name'
  | 'description'
  | 'photoId'
  | 'priceMinor'
  | 'currency'
  | 'allergens'
  | 'dietaryTags'
  | 'orderCutoffMinutes'
  | 'chef'
  | 'label'
  | 'timeZone'
  | 'verification'
>;

export function toListingSummary(row: ListingSummaryRow): ListingSummary {
  return {
    id: row.id,
    name: row.name,
    description: row.description,
    photoUrl: getPhotoUrl(row.photoId),
    priceMinor: row.priceMinor,
    currency: row.currency,
    allergens: row.allergens,
    dietaryTags: row.dietaryTags,
    chef: toUserSummary(row.chef, row.verification === 'verified'),
    pickupLabel: row.label,
    timeZone: row.timeZone,
  };
}

export function toPickupWindow(window: Omit<PickupWindowRow, 'listingId'>, listing: ListingSummaryRow): PickupWindow {
  return {
    id: window.id,
    startsAt: formatZonedTime(window.startsAt, listing.timeZone),
    endsAt: formatZonedTime(window.endsAt, listing.timeZone),
    orderingClosesAt: formatZonedTime(getOrderingClosesAt(window, listing.orderCutoffMinutes), listing.timeZone),
    portions: window.portions,
    remainingPortions: window.portions - window.portionsTaken,
  };
}

/** windows may also hold the windows of other listings. */
export function toListing(row: ListingDetailRow, windows: PickupWindowRow[], viewerId: string): Listing {
  const point = getVisiblePickupPoint(row, { isOwner: row.chefId === viewerId });
  return {
    ...toListingSummary(row),
    photoId: row.photoId,
    published: row.published,
    isRemoved: row.removedAt !== null,
    pickupPointId: row.pickupPointId,
    location: point && { precision: point.precision, lat: point.lat, lng: point.lng },
    pickupInstructions: point?.instructions ?? null,
    orderCutoffMinutes: row.orderCutoffMinutes,
    preparationMinutes: row.preparationMinutes,
    maxQuantity: row.maxQuantity,
    paymentMethods: row.paymentMethods,
    isChefFollowed: row.isChefFollowed,
    windows: windows.filter(window => window.listingId === row.id).map(window => toPickupWindow(window, row)),
    createdAt: row.createdAt.toISOString(),
  };
}
