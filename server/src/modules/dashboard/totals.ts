import {
  OPEN_ORDER_STATUSES,
  PORTION_RELEASING_STATUSES,
  type Money,
  type Order,
  type PickupSlot,
} from '@porchplate/contract';
import { groupBy } from '../../infrastructure/collections';

export function sumValues<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function isHoldingPortions(order: Order): boolean {
  return !PORTION_RELEASING_STATUSES.includes(order.status);
}

export function calculatePortionTotals(orders: Order[]): PickupSlot['portionTotals'] {
  return [...groupBy(orders.filter(isHoldingPortions), order => order.listingId)]
    .map(([listingId, group]) => ({
      listingId,
      listingName: group[0].listingName,
      portionCount: sumValues(group, order => order.quantity),
    }))
    .sort((first, second) => first.listingName.localeCompare(second.listingName));
}

export function calculateAmountsToCollect(orders: Order[]): Money[] {
  const openOrders = orders.filter(order => OPEN_ORDER_STATUSES.includes(order.status));
  return [...groupBy(openOrders, order => order.currency)].map(([currency, group]) => ({
    currency,
    amountMinor: sumValues(group, order => order.priceMinor * order.quantity),
  }));
}
