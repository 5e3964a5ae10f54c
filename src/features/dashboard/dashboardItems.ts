import {
  AWAITING_HANDOFF_STATUSES,
  OPEN_ORDER_STATUSES,
  type Dashboard,
  type Order,
  type PickupSlot,
  type PickupSlotKey,
} from '@porchplate/contract';

const COLLAPSED_REQUEST_COUNT = 2;

type ItemContent =
  | { type: 'requestHeader'; requestCount: number }
  /** The requests of one pickup slot, which one tap accepts. */
  | { type: 'requestGroup'; orders: [Order, ...Order[]] }
  | { type: 'slotHeader'; slot: PickupSlot; date: string }
  | { type: 'order'; order: Order }
  | { type: 'moreRequests' | 'finishedOrders'; orderCount: number };

type KeyedItem = ItemContent & { key: string };

/** One row of the virtualized list. Consecutive rows draw one card. */
export type DashboardItem = KeyedItem & { isCardStart: boolean; isCardEnd: boolean };

interface ItemOptions {
  searchText: string;
  /** Keys of the moreRequests and finishedOrders items that the chef opened. */
  expandedKeys: string[];
  /** Orders whose customer is here or on the way, first arrival first. */
  arrivingOrderIds: string[];
}

function getSlotKey({ pickupPointId, startsAt, endsAt }: PickupSlotKey): string {
  return `${pickupPointId} ${startsAt} ${endsAt}`;
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s#]/g, '')
    .toLowerCase();
}

function matchesSearch(order: Order, searchText: string): boolean {
  const query = normalizeText(searchText);
  return [order.pickupCode, order.customer.displayName ?? ''].some(text => normalizeText(text).includes(query));
}

function toOrderItem(order: Order): KeyedItem {
  return { type: 'order', key: order.id, order };
}

function groupBySlot(orders: Order[]): [Order, ...Order[]][] {
  const groupByKey = new Map<string, [Order, ...Order[]]>();
  for (const order of orders) {
    const group = groupByKey.get(getSlotKey(order));
    groupByKey.set(getSlotKey(order), group ? [...group, order] : [order]);
  }
  return [...groupByKey.values()];
}

/** A request with a note is never collapsed. */
function buildRequestGroup(orders: [Order, ...Order[]], expandedKeys: string[]): KeyedItem[] {
  const slotKey = getSlotKey(orders[0]);
  const expanderKey = `moreRequests ${slotKey}`;
  const notedOrders = orders.filter(order => order.note !== '');
  const sortedOrders = [...notedOrders, ...orders.filter(order => order.note === '')];
  const shownCount = expandedKeys.includes(expanderKey)
    ? orders.length
    : Math.max(COLLAPSED_REQUEST_COUNT, notedOrders.length);

  const items: KeyedItem[] = [
    { type: 'requestGroup', key: `requestGroup ${slotKey}`, orders },
    ...sortedOrders.slice(0, shownCount).map(toOrderItem),
  ];
  return orders.length > shownCount
    ? [...items, { type: 'moreRequests', key: expanderKey, orderCount: orders.length - shownCount }]
    : items;
}

/** Single requests come before the groups, so that none appears under another slot's "Accept all". */
function buildRequestCard(requests: Order[], { searchText, expandedKeys }: ItemOptions): KeyedItem[] {
  const groups = groupBySlot(requests);
  const rows = searchText
    ? requests.filter(order => matchesSearch(order, searchText)).map(toOrderItem)
    : [
        ...groups.filter(group => group.length === 1).map(([order]) => toOrderItem(order)),
        ...groups.filter(group => group.length > 1).flatMap(group => buildRequestGroup(group, expandedKeys)),
      ];
  return rows.length > 0
    ? [{ type: 'requestHeader', key: 'requestHeader', requestCount: requests.length }, ...rows]
    : [];
}

function buildSlotCard(
  slot: PickupSlot,
  date: string,
  { searchText, expandedKeys, arrivingOrderIds }: ItemOptions,
): KeyedItem[] {
  const header: KeyedItem = { type: 'slotHeader', key: `slotHeader ${getSlotKey(slot)}`, slot, date };
  const expanderKey = `finishedOrders ${getSlotKey(slot)}`;
  const arrivingOrders = arrivingOrderIds.flatMap(id => slot.orders.find(order => order.id === id) ?? []);
  const awaitingOrders = [
    ...arrivingOrders,
    ...slot.orders.filter(order => AWAITING_HANDOFF_STATUSES.includes(order.status) && !arrivingOrders.includes(order)),
  ];
  const finishedOrders = slot.orders.filter(order => !OPEN_ORDER_STATUSES.includes(order.status));

  if (searchText) {
    const matches = [...awaitingOrders, ...finishedOrders].filter(order => matchesSearch(order, searchText));
    return matches.length > 0 ? [header, ...matches.map(toOrderItem)] : [];
  }
  const finishedItems: KeyedItem[] =
    finishedOrders.length === 0 || expandedKeys.includes(expanderKey)
      ? finishedOrders.map(toOrderItem)
      : [{ type: 'finishedOrders', key: expanderKey, orderCount: finishedOrders.length }];
  return [header, ...awaitingOrders.map(toOrderItem), ...finishedItems];
}

/** Slots with an arriving customer come first and finished slots last, each in the order of their start. */
function sortSlots(slots: PickupSlot[], arrivingOrderIds: string[]): PickupSlot[] {
  const getRank = ({ orders }: PickupSlot): number => {
    if (orders.some(order => arrivingOrderIds.includes(order.id))) {
      return 0;
    }
    return orders.some(order => OPEN_ORDER_STATUSES.includes(order.status)) ? 1 : 2;
  };
  return [...slots].sort((first, second) => getRank(first) - getRank(second));
}

export function buildDashboardItems(dashboard: Dashboard, options: ItemOptions): DashboardItem[] {
  const cards = [
    buildRequestCard(dashboard.requests, options),
    ...sortSlots(dashboard.pickupSlots, options.arrivingOrderIds).map(slot =>
      buildSlotCard(slot, dashboard.date, options),
    ),
  ];
  return cards.flatMap(card =>
    card.map((item, index) => ({ ...item, isCardStart: index === 0, isCardEnd: index === card.length - 1 })),
  );
}
