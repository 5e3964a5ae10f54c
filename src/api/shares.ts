import {
  LIMITS,
  type ActiveShare,
  type CreateShareRequest,
  type LocationShare,
  type Page,
  type Position,
} from '@porchplate/contract';
import { api } from './api';

export const sharesApi = api.injectEndpoints({
  endpoints: build => ({
    listShares: build.query<ActiveShare[], void>({
      query: () => ({ url: '/shares', params: { limit: LIMITS.maxPageSize } }),
      transformResponse: (page: Page<ActiveShare>) => page.items,
      providesTags: ['Share'],
    }),
    createShare: build.mutation<LocationShare, CreateShareRequest & { orderId: string }>({
      query: ({ orderId, ...data }) => ({ method: 'POST', url: `/orders/${orderId}/shares`, data }),
      invalidatesTags: (_share, _error, { orderId }) => ['Share', { type: 'Order', id: orderId }],
    }),
    revokeShare: build.mutation<void, LocationShare>({
      query: share => ({ method: 'DELETE', url: `/shares/${share.id}` }),
      invalidatesTags: (_result, _error, { orderId }) => ['Share', { type: 'Order', id: orderId }],
    }),
    updateSharePosition: build.mutation<void, { shareId: string; position: Position }>({
      query: ({ shareId, position }) => ({ method: 'PUT', url: `/shares/${shareId}/position`, data: position }),
      invalidatesTags: (_result, error) => (error?.code === 'share_ended' ? ['Share', 'Order'] : []),
    }),
  }),
});

export const { useListSharesQuery, useCreateShareMutation, useRevokeShareMutation } = sharesApi;
