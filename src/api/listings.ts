import type {
  CreateListingRequest,
  Listing,
  Page,
  RepeatWindowRequest,
  UpdateListingRequest,
} from '@porchplate/contract';
import { api, CURSOR_PAGING, OFFLINE_RETENTION_SEC, toCursorParams } from './api';

// OrderList covers the dashboard's checklist and the open orders that an edit moves.
const LISTING_CHANGE_TAGS = ['Listing', 'Discover', 'Chef', 'PickupPoint', 'OrderList'] as const;

const listingsApi = api.injectEndpoints({
  endpoints: build => ({
    getListing: build.query<Listing, string>({
      query: listingId => ({ url: `/listings/${listingId}` }),
      providesTags: ['Listing'],
    }),
    listOwnListings: build.infiniteQuery<Page<Listing>, void, string>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/me/listings', params: toCursorParams(pageParam) }),
      // OrderList keeps the count of ordered portions current.
      providesTags: ['Listing', 'OrderList'],
      keepUnusedDataFor: OFFLINE_RETENTION_SEC,
    }),
    createListing: build.mutation<Listing, CreateListingRequest & { idempotencyKey: string }>({
      query: ({ idempotencyKey, ...data }) => ({
        method: 'POST',
        url: '/listings',
        data,
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
      invalidatesTags: LISTING_CHANGE_TAGS,
    }),
    updateListing: build.mutation<Listing, UpdateListingRequest & { listingId: string }>({
      query: ({ listingId, ...data }) => ({ method: 'PATCH', url: `/listings/${listingId}`, data }),
      invalidatesTags: LISTING_CHANGE_TAGS,
    }),
    deleteListing: build.mutation<void, string>({
      query: listingId => ({ method: 'DELETE', url: `/listings/${listingId}` }),
      invalidatesTags: LISTING_CHANGE_TAGS,
    }),
    repeatWindow: build.mutation<Listing, RepeatWindowRequest & { listingId: string; windowId: string }>({
      query: ({ listingId, windowId, ...data }) => ({
        method: 'POST',
        url: `/listings/${listingId}/windows/${windowId}/repeat`,
        data,
      }),
      invalidatesTags: LISTING_CHANGE_TAGS,
    }),
  }),
});

export const {
  useGetListingQuery,
  useLazyGetListingQuery,
  useListOwnListingsInfiniteQuery,
  useCreateListingMutation,
  useUpdateListingMutation,
  useDeleteListingMutation,
  useRepeatWindowMutation,
} = listingsApi;
