import {
  DISTANCE_OPTIONS_KM,
  type DiscoverAlternatives,
  type DiscoverFilters,
  type DiscoverQuery,
  type ListingCard,
  type Page,
  type PickupTimeFilter,
} from '@porchplate/contract';
import type { RequestContext } from '../../context';
import { decodeCursor } from '../../infrastructure/pagination';
import { createCardPage } from './presenter';
import { discoverCursorSchema, searchListings, type ListingCardRow, type ListingSearch } from './repository';
import { getPickupTimeRange } from './timeRange';

type LaterPickupTime = DiscoverAlternatives['laterPickupTime'];

const LATER_PICKUP_TIMES: Record<PickupTimeFilter, NonNullable<LaterPickupTime>[]> = {
  now: ['today', 'tomorrow', 'any'],
  today: ['tomorrow', 'any'],
  tomorrow: ['any'],
};

function searchWithFilters(
  context: RequestContext,
  filters: DiscoverFilters,
  page: Pick<ListingSearch, 'cursor' | 'rowCount'>,
): Promise<ListingCardRow[]> {
  const now = context.clock.now();
  const origin = { lat: filters.lat, lng: filters.lng };
  return searchListings(context.database, {
    ...page,
    viewerId: context.userId,
    origin,
    maxDistanceMeters: filters.maxDistanceKm * 1000,
    now,
    timeRange: getPickupTimeRange(filters.pickupTime, origin, now),
    text: filters.q ?? '',
    excludedAllergens: filters.excludeAllergens ?? [],
    dietaryTags: filters.dietaryTags ?? [],
  });
}

export async function discoverListings(context: RequestContext, query: DiscoverQuery): Promise<Page<ListingCard>> {
  const cursor = decodeCursor(query.cursor, discoverCursorSchema);
  return createCardPage(await searchWithFilters(context, query, { cursor, rowCount: query.limit + 1 }), query.limit);
}

async function findNearestListing(
  context: RequestContext,
  filters: DiscoverFilters,
): Promise<ListingCardRow | undefined> {
  const [row] = await searchWithFilters(context, filters, { cursor: undefined, rowCount: 1 });
  return row;
}

async function findWiderDistanceKm(context: RequestContext, filters: DiscoverFilters): Promise<number | null> {
  const nearest = await findNearestListing(context, { ...filters, maxDistanceKm: Math.max(...DISTANCE_OPTIONS_KM) });
  if (!nearest) {
    return null;
  }
  return DISTANCE_OPTIONS_KM.find(km => km > filters.maxDistanceKm && km * 1000 >= nearest.distanceMeters) ?? null;
}

async function findLaterPickupTime(context: RequestContext, filters: DiscoverFilters): Promise<LaterPickupTime> {
  for (const laterTime of filters.pickupTime ? LATER_PICKUP_TIMES[filters.pickupTime] : []) {
    if (await findNearestListing(context, { ...filters, pickupTime: laterTime === 'any' ? undefined : laterTime })) {
      return laterTime;
    }
  }
  return null;
}

export async function findAlternatives(
  context: RequestContext,
  filters: DiscoverFilters,
): Promise<DiscoverAlternatives> {
  const [widerDistanceKm, laterPickupTime] = await Promise.all([
    findWiderDistanceKm(context, filters),
    findLaterPickupTime(context, filters),
  ]);
  return { widerDistanceKm, laterPickupTime };
}
