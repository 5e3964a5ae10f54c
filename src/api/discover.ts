import type { DiscoverAlternatives, DiscoverFilters, ListingCard, Page } from '@porchplate/contract';
import { api, CURSOR_PAGING, toCursorParams } from './api';

function toFilterParams({ excludeAllergens, dietaryTags, q, ...filters }: DiscoverFilters): object {
  return {
    ...filters,
    q: q || undefined,
    excludeAllergens: excludeAllergens?.join(',') || undefined,
    dietaryTags: dietaryTags?.join(',') || undefined,
  };
}

export const discoverApi = api.injectEndpoints({
  endpoints: build => ({
    discoverListings: build.infiniteQuery<Page<ListingCard>, DiscoverFilters, string>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/listings',
        params: { ...toFilterParams(queryArg), ...toCursorParams(pageParam) },
      }),
      providesTags: ['Discover'],
    }),
    getDiscoverAlternatives: build.query<DiscoverAlternatives, DiscoverFilters>({
      query: filters => ({ url: '/listings/alternatives', params: toFilterParams(filters) }),
      providesTags: ['Discover'],
    }),
  }),
});

export const { useDiscoverListingsInfiniteQuery, useGetDiscoverAlternativesQuery } = discoverApi;
