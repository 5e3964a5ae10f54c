import {
  LIMITS,
  type CreatePickupPointRequest,
  type MoveListingsRequest,
  type Page,
  type PhotoReference,
  type PickupPoint,
  type UpdatePickupPointRequest,
} from '@porchplate/contract';
import { api, CURSOR_PAGING, OFFLINE_RETENTION_SEC, toCursorParams } from './api';

// OrderList keeps a point's openOrderCount current.
const PICKUP_POINT_TAGS = ['PickupPoint', 'OrderList'] as const;

// Listings and orders show their point's label and pin, and the chef's badges depend on its verification.
const PICKUP_POINT_CHANGE_TAGS = ['PickupPoint', 'Listing', 'Discover', 'Order', 'OrderList', 'Chef', 'Me'] as const;

const pickupPointsApi = api.injectEndpoints({
  endpoints: build => ({
    listPickupPoints: build.infiniteQuery<Page<PickupPoint>, void, string>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({
        url: '/pickup-points',
        params: { limit: LIMITS.maxPageSize, ...toCursorParams(pageParam) },
      }),
      providesTags: PICKUP_POINT_TAGS,
      keepUnusedDataFor: OFFLINE_RETENTION_SEC,
    }),
    getPickupPoint: build.query<PickupPoint, string>({
      query: pickupPointId => ({ url: `/pickup-points/${pickupPointId}` }),
      providesTags: PICKUP_POINT_TAGS,
    }),
    createPickupPoint: build.mutation<PickupPoint, CreatePickupPointRequest & { idempotencyKey: string }>({
      query: ({ idempotencyKey, ...data }) => ({
        method: 'POST',
        url: '/pickup-points',
        data,
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
      invalidatesTags: PICKUP_POINT_TAGS,
    }),
    updatePickupPoint: build.mutation<PickupPoint, UpdatePickupPointRequest & { pickupPointId: string }>({
      query: ({ pickupPointId, ...data }) => ({ method: 'PATCH', url: `/pickup-points/${pickupPointId}`, data }),
      invalidatesTags: PICKUP_POINT_CHANGE_TAGS,
    }),
    revokePickupPoint: build.mutation<PickupPoint, string>({
      query: pickupPointId => ({ method: 'POST', url: `/pickup-points/${pickupPointId}/revoke` }),
      invalidatesTags: PICKUP_POINT_CHANGE_TAGS,
    }),
    moveListings: build.mutation<PickupPoint, MoveListingsRequest & { sourcePointId: string }>({
      query: ({ sourcePointId, ...data }) => ({
        method: 'POST',
        url: `/pickup-points/${sourcePointId}/move-listings`,
        data,
      }),
      invalidatesTags: PICKUP_POINT_CHANGE_TAGS,
    }),
    requestVerification: build.mutation<PickupPoint, PhotoReference & { pickupPointId: string }>({
      query: ({ pickupPointId, ...data }) => ({
        method: 'POST',
        url: `/pickup-points/${pickupPointId}/verification`,
        data,
      }),
      invalidatesTags: ['PickupPoint'],
    }),
  }),
});

export const {
  useListPickupPointsInfiniteQuery,
  useGetPickupPointQuery,
  useCreatePickupPointMutation,
  useUpdatePickupPointMutation,
  useRevokePickupPointMutation,
  useMoveListingsMutation,
  useRequestVerificationMutation,
} = pickupPointsApi;
