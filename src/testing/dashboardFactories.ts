import type { Dashboard, PickupSlot } from '@porchplate/contract';
import { buildOrder, buildPage, buildUserSummary, NOW, POSITION } from './factories';
import { mockServer } from './mockServer';

/** An accepted order whose ID is the customer's name. */
export function buildCustomerOrder(displayName: string, fields = {}) {
  return buildOrder({
    id: displayName,
    customer: buildUserSummary({ id: `user-${displayName}`, displayName }),
    ...fields,
  });
}

/** A preparing order whose customer shares a live position, in the share `share-<displayName>`. */
export function buildSharingOrder(displayName: string, etaSec: number) {
  const share = {
    id: `share-${displayName}`,
    orderId: displayName,
    sharerId: `user-${displayName}`,
    travelMode: 'walk',
    url: null,
    expiresAt: '2027-01-15T17:30:00-08:00',
    isEnded: false,
    position: { ...POSITION, recordedAt: NOW.toISOString() },
    etaSec,
  };
  return buildCustomerOrder(displayName, { status: 'preparing', shares: [share] });
}

export function buildSlot(orders, fields = {}): PickupSlot {
  const { pickupPointId, pickupLabel, startsAt, endsAt, timeZone } = buildOrder();
  return { pickupPointId, pickupLabel, startsAt, endsAt, timeZone, portionTotals: [], orders, ...fields };
}

export function buildDashboard(fields = {}): Dashboard {
  return {
    date: '2027-01-15',
    today: '2027-01-15',
    orderCount: 0,
    portionCount: 0,
    amountsToCollect: [],
    requests: [],
    pickupSlots: [],
    openOrderCounts: [],
    checklist: { hasPickupPoint: true, hasListing: true, hasPublishedListing: true },
    ...fields,
  };
}

export function serveDashboard(fields = {}, points = []) {
  mockServer.onGet('/dashboard').reply(200, buildDashboard(fields));
  mockServer.onGet('/pickup-points').reply(200, buildPage(points));
}

/** Serves a day with one slot that holds the orders. */
export function serveSlot(orders) {
  serveDashboard({ pickupSlots: [buildSlot(orders)], requests: orders.filter(order => order.status === 'requested') });
}
