import type { DiscoverFilters, ListingCard } from '@porchplate/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';
import { useDiscoverListingsInfiniteQuery } from '../../../api/discover';
import { listPageItems } from '../../../api/pages';
import type { PagedQuery } from '../../../components/PagedList';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { discoverCacheChanged } from '../discoverCacheSlice';
import { selectOrigin } from '../discoverSearchSlice';
import { filterCachedCards } from '../filterCachedCards';

export interface DiscoverResults extends PagedQuery<ListingCard> {
  /** Undefined until the origin is known. */
  filters: DiscoverFilters | undefined;
}

function useDiscoverFilters(): DiscoverFilters | undefined {
  const origin = useAppSelector(selectOrigin);
  const { pickupTime, query } = useAppSelector(state => state.discoverSearch);
  const { maxDistanceKm, excludedAllergens, dietaryTags } = useAppSelector(state => state.preferences);
  if (!origin) {
    return undefined;
  }
  return {
    lat: origin.lat,
    lng: origin.lng,
    maxDistanceKm,
    pickupTime: pickupTime ?? undefined,
    q: query,
    excludeAllergens: excludedAllergens,
    dietaryTags,
  };
}

/** Undefined when no cached card fits. Only the server can apply a search text or a pickup time. */
function useCachedData(): DiscoverResults['currentData'] {
  const { clock } = useServices();
  const cards = useAppSelector(state => state.discoverCache.cards);
  const preferences = useAppSelector(state => state.preferences);
  const hasServerFilter = useAppSelector(({ discoverSearch }) =>
    Boolean(discoverSearch.query || discoverSearch.pickupTime),
  );

  return useMemo(() => {
    const items = hasServerFilter ? [] : filterCachedCards(cards, preferences, clock.now());
    return items.length > 0 ? { pages: [{ items, nextCursor: null }] } : undefined;
  }, [cards, preferences, hasServerFilter, clock]);
}

/** The cards of the current search. Until the server answers, and offline, they come from the cache. */
export function useDiscoverResults(): DiscoverResults {
  const dispatch = useAppDispatch();
  const filters = useDiscoverFilters();
  const cachedData = useCachedData();
  const search = useDiscoverListingsInfiniteQuery(filters ?? skipToken);
  const cacheableData = filters?.q ? undefined : search.currentData;

  useEffect(() => {
    if (cacheableData) {
      dispatch(discoverCacheChanged({ cards: listPageItems(cacheableData) }));
    }
  }, [dispatch, cacheableData]);

  return {
    ...search,
    filters,
    currentData: search.currentData ?? cachedData,
    // RTK Query throws on a refetch of a skipped query.
    refetch: () => filters && search.refetch(),
  };
}
