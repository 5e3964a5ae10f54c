import type { Allergen, SystemCancellationReason } from '@porchplate/contract';
import { ApiError } from '../../infrastructure/apiError';
import type { Database } from '../../infrastructure/database';
import { publishMessages } from '../../infrastructure/publish';
import { addMinutes } from '../../infrastructure/time';
import type { PickupWindowRow } from '../listings/tables';
import type { PickupPointRow } from '../pickupPoints/tables';
import { clearEtas } from '../shares/repository';
import { lockUsers } from '../users/locks';
import { getPartyIds } from './access';
import { REMINDER_LEAD_MINUTES } from './deadlines';
import { buildRescheduledReadyTime } from './readyTime';
import {
  buildAddedAllergens,
  findOrder,
  IS_ACTIVE,
  IS_OPEN,
  lockOrders,
  matchNewAllergens,
  matchParty,
  orderExpression,
  type OrderCondition,
} from './repository';
import { notifyCustomers, reviseOrders } from './revision';
import { applyStatusChange } from './statusChange';
import type { OrderRow } from './tables';

// The effects of other modules' changes on open orders. The caller first locks or updates the pickup point or listing
// that it changes: a new order waits for those rows, so none can be missed here.

/** An order must match every given field. partyIds must all be parties, in either role. */
interface OpenOrderFilter {
  chefId?: string;
  partyIds?: string[];
  listingId?: string;
  windowId?: string;
  pickupPointId?: string;
}

function matchOpenOrders({ partyIds = [], ...columns }: OpenOrderFilter): OrderCondition {
  return orderExpression.and([IS_OPEN, orderExpression.and(columns), ...partyIds.map(matchParty)]);
}

export async function lockOpenOrders(transaction: Database, filter: OpenOrderFilter): Promise<OrderRow[]> {
  await lockUsers(transaction, filter.partyIds ?? []);
  return lockOrders(transaction, matchOpenOrders(filter));
}

/** Throws has_open_orders. */
export async function assertNoOpenOrders(transaction: Database, filter: OpenOrderFilter): Promise<void> {
  const order = await findOrder(transaction, matchOpenOrders(filter));
  if (order) {
    throw new ApiError('has_open_orders', `order ${order.id} has status ${order.status}`);
  }
}

/** Cancels as the system: releases portions, ends shares, notifies and publishes. */
export async function cancelOpenOrders(
  transaction: Database,
  filter: OpenOrderFilter,
  reason: SystemCancellationReason,
  now: Date,
): Promise<void> {
  const orders = await lockOpenOrders(transaction, filter);
  await applyStatusChange(transaction, orders, { status: 'cancelled', actor: 'system', reason }, now);
}

/** Points the orders at pickupPoint (another point, or the same one with new coordinates) and notifies the customers. */
export async function moveOpenOrders(
  transaction: Database,
  filter: OpenOrderFilter,
  pickupPoint: PickupPointRow,
  now: Date,
): Promise<void> {
  const orders = await lockOpenOrders(transaction, filter);
  const { id: pickupPointId, label: pickupLabel, timeZone } = pickupPoint;
  await reviseOrders(transaction, orders, { pickupPointId, pickupLabel, timeZone }, now);
  await clearEtas(transaction, orders);
  await notifyCustomers(transaction, orders, 'pickup_point_changed', now);
}

/** After an edit of the label, instructions or visibility only: updates the orders and publishes, with no notification. */
export async function refreshOpenOrders(transaction: Database, pickupPoint: PickupPointRow, now: Date): Promise<void> {
  const orders = await lockOpenOrders(transaction, { pickupPointId: pickupPoint.id });
  await reviseOrders(transaction, orders, { pickupLabel: pickupPoint.label }, now);
}

/** After a revocation: publishes pin.hidden and notifies the customers. */
export async function hideOrderPins(transaction: Database, pickupPointId: string, now: Date): Promise<void> {
  // A handed-over order still shows the pin, so it is included. Its customer needs no notification.
  const orders = await lockOrders(transaction, orderExpression('pickupPointId', '=', pickupPointId).and(IS_ACTIVE));
  await publishMessages(
    transaction,
    orders.map(order => ({
      userIds: getPartyIds(order),
      event: { type: 'pin.hidden', payload: { orderId: order.id } },
    })),
  );
  await reviseOrders(transaction, orders, {}, now);
  await clearEtas(transaction, orders);
  const openOrders = orders.filter(order => order.status !== 'handed_over');
  await notifyCustomers(transaction, openOrders, 'pickup_point_revoked', now);
}

/** After a window's times changed: copies them to its open orders and notifies the customers. */
export async function rescheduleOpenOrders(transaction: Database, window: PickupWindowRow, now: Date): Promise<void> {
  const orders = await lockOpenOrders(transaction, { windowId: window.id });
  const { startsAt, endsAt } = window;
  // Within the reminder's lead time, the notification of the change replaces the reminder.
  const reminderNotified = startsAt <= addMinutes(now, REMINDER_LEAD_MINUTES);
  const update = { startsAt, endsAt, reminderNotified, ...buildRescheduledReadyTime(startsAt, now) };
  await reviseOrders(transaction, orders, update, now);
  await notifyCustomers(transaction, orders, 'pickup_window_changed', now);
}

/** allergens is the listing's new declaration. Notifies the customer of each open order that lacks one of them. */
export async function alertAddedAllergens(
  transaction: Database,
  listingId: string,
  allergens: Allergen[],
  now: Date,
): Promise<void> {
  const condition = orderExpression.and([matchOpenOrders({ listingId }), matchNewAllergens(allergens)]);
  const orders = await lockOrders(transaction, condition);
  await reviseOrders(transaction, orders, buildAddedAllergens(allergens), now);
  await notifyCustomers(transaction, orders, 'allergens_added', now);
}
