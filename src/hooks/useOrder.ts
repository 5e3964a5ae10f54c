import type { Order } from '@porchplate/contract';
import { dashboardApi } from '../api/dashboard';
import { ordersApi, useGetOrderQuery } from '../api/orders';
import { listPageItems } from '../api/pages';
import type { RootState } from '../store';
import { useAppSelector } from '../store/hooks';

interface OrderQuery {
  order: Order | undefined;
  error: unknown;
  refetch(): unknown;
}

function findListedOrder(state: RootState, orderId: string): Order | undefined {
  const listedOrders = ordersApi.util
    .selectCachedArgsForQuery(state, 'listOrders')
    .flatMap(filter => listPageItems(ordersApi.endpoints.listOrders.select(filter)(state).data));
  const dashboardOrders = dashboardApi.util
    .selectCachedArgsForQuery(state, 'getDashboard')
    .flatMap(query => dashboardApi.endpoints.getDashboard.select(query)(state).data ?? [])
    .flatMap(dashboard => [...dashboard.requests, ...dashboard.pickupSlots.flatMap(slot => slot.orders)]);
  return [...listedOrders, ...dashboardOrders].find(order => order.id === orderId);
}

/** An order. Until its own request answers, and offline, it is the copy that a cached list holds. */
export function useOrder(orderId: string): OrderQuery {
  const { currentData, error, refetch } = useGetOrderQuery(orderId);
  const order = useAppSelector(state => currentData ?? findListedOrder(state, orderId));
  return { order, error, refetch };
}
