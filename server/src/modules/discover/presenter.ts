import type { ListingCard, Page } from '@porchplate/contract';
import { createPage } from '../../infrastructure/pagination';
import { toListingSummary, toPickupWindow } from '../listings/presenter';
import { getPublicLocation } from '../pickupPoints/visibility';
import type { ListingCardRow } from './repository';

function toListingCard(row: ListingCardRow): ListingCard {
  const { windowId: id, startsAt, endsAt, portions, portionsTaken } = row;
  return {
    ...toListingSummary(row),
    distanceMeters: row.distanceMeters,
    location: getPublicLocation(row),
    nextWindow: toPickupWindow({ id, startsAt, endsAt, portions, portionsTaken }, row),
  };
}

export function createCardPage(rows: ListingCardRow[], limit: number): Page<ListingCard> {
  return createPage(rows, limit, row => [row.distanceMeters, row.startsAt, row.id], toListingCard);
}
