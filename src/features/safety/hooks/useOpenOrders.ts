import { OPEN_ORDER_STATUSES, type Order } from '@porchplate/contract';
import { useListOrdersInfiniteQuery } from '../../../api/orders';
import { useAllPages } from '../../../hooks/useAllPages';

export interface OpenOrdersQuery {
  /** Undefined until both roles have loaded. */
  orders: Order[] | undefined;
  hasFailed: boolean;
  refetch(): void;
}

/** The user's open orders, as a customer and as a chef. */
export function useOpenOrders(): OpenOrdersQuery {
  const customerQuery = useListOrdersInfiniteQuery({ role: 'customer', state: 'active' });
  const chefQuery = useListOrdersInfiniteQuery({ role: 'chef', state: 'active' });
  const customerOrders = useAllPages(customerQuery);
  const chefOrders = useAllPages(chefQuery);
  const activeOrders = customerOrders && chefOrders && [...customerOrders, ...chefOrders];
  const queries = [customerQuery, chefQuery];

  return {
    orders: activeOrders?.filter(order => OPEN_ORDER_STATUSES.includes(order.status)),
    hasFailed: queries.some(query => query.isError),
    refetch: () => queries.forEach(query => query.refetch()),
  };
}
