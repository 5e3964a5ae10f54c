import {
  OPEN_ORDER_STATUSES,
  PORTION_RELEASING_STATUSES,
  type Money,
  type Order,
  type PickupSlot,
} from '@porchplate/contract';

export type Group<Item> = [Item, ...Item[]];

/** Groups keep the order of their first items. */
export function groupItems<Item>(items: Item[], getKey: (item: Item) => string): Group<Item>[] {
  const groupByKey = new Map<string, Group<Item>>();
  for (const item of items) {
    const group = groupByKey.get(getKey(item));
    if (group) {
      group.push(item);
    } else {
      groupByKey.set(getKey(item), [item]);
    }
  }
  return [...groupByKey.values()];
}

export function sumValues<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function isHoldingPortions(order: Order): boolean {
  return !PORTION_RELEASING_STATUSES.includes(order.status);
}

export function calculatePortionTotals(orders: Order[]): PickupSlot['portionTotals'] {
  return groupItems(orders.filter(isHoldingPortions), order => order.listingId)
    .map(group => ({
      listingId: group[0].listingId,
      listingName: group[0].listingName,
      portionCount: sumValues(group, order => order.quantity),
    }))
    .sort((first, second) => first.listingName.localeCompare(second.listingName));
}

export function calculateAmountsToCollect(orders: Order[]): Money[] {
  const openOrders = orders.filter(order => OPEN_ORDER_STATUSES.includes(order.status));
  return groupItems(openOrders, order => order.currency).map(group => ({
    currency: group[0].currency,
    amountMinor: sumValues(group, order => order.priceMinor * order.quantity),
  }));
}
