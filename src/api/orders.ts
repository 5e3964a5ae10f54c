import type { CreateOrderRequest, Order, OrderRole, Page } from '@porchplate/contract';
import { api, CURSOR_PAGING, OFFLINE_RETENTION_SEC, toCursorParams } from './api';

export interface OrderListFilter {
  role: OrderRole;
  state: 'active' | 'past';
}

type OrderChange = { orderId: string } & (
  | { action: 'accept' | 'prepare' | 'ready' | 'check-in' | 'confirm' }
  | { action: 'decline' | 'cancel'; reason?: string }
  | { action: 'handoff'; photoId: string }
  | { action: 'ready-time'; readyAt: string }
);

export const ordersApi = api.injectEndpoints({
  endpoints: build => ({
    listOrders: build.infiniteQuery<Page<Order>, OrderListFilter, string>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({ url: '/orders', params: { ...queryArg, ...toCursorParams(pageParam) } }),
      providesTags: ['OrderList'],
      keepUnusedDataFor: OFFLINE_RETENTION_SEC,
    }),
    getOrder: build.query<Order, string>({
      query: orderId => ({ url: `/orders/${orderId}` }),
      providesTags: (_order, _error, orderId) => [{ type: 'Order', id: orderId }],
    }),
    createOrder: build.mutation<Order, CreateOrderRequest & { idempotencyKey: string }>({
      query: ({ idempotencyKey, ...data }) => ({
        method: 'POST',
        url: '/orders',
        data,
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
      // Also after a refusal, which means that the portions or the price on screen are stale.
      invalidatesTags: ['OrderList', 'Listing', 'Discover'],
    }),
    changeOrder: build.mutation<Order, OrderChange>({
      query: ({ orderId, action, ...data }) => ({
        method: action === 'ready-time' ? 'PUT' : 'POST',
        url: `/orders/${orderId}/${action}`,
        data,
      }),
      invalidatesTags: (_order, _error, { orderId }) => [{ type: 'Order', id: orderId }, 'OrderList'],
    }),
  }),
});

export const { useListOrdersInfiniteQuery, useGetOrderQuery, useCreateOrderMutation, useChangeOrderMutation } =
  ordersApi;
