import type { NotificationKind, OrderStatus, SystemCancellationReason } from '@porchplate/contract';
import type { AppContext } from '../../context';
import type { TimedRule } from '../../jobs/timedRule';
import {
  matchAlmostReadyOrders,
  matchMissingHandoffs,
  matchNoShows,
  matchOrdersWithoutPoint,
  matchUnansweredRequests,
  matchUnconfirmedHandoffs,
  matchUpcomingPreOrders,
} from './dueConditions';
import { processDueOrders } from './dueOrders';
import { updateOrders, type OrderCondition, type OrderUpdate } from './repository';
import { notifyCustomers } from './revision';
import { applyStatusChange } from './statusChange';

type DueCondition = (now: Date) => OrderCondition;

function closeDueOrders(
  context: AppContext,
  matchDueOrders: DueCondition,
  change: { status: OrderStatus; reason?: SystemCancellationReason },
): Promise<void> {
  const now = context.clock.now();
  return processDueOrders(context, matchDueOrders(now), (transaction, orders) =>
    applyStatusChange(transaction, orders, { ...change, actor: 'system' }, now),
  );
}

/** sentFlag takes the order out of matchDueOrders, so that the notification is stored once. */
function notifyDueCustomers(
  context: AppContext,
  matchDueOrders: DueCondition,
  { kind, sentFlag }: { kind: NotificationKind; sentFlag: OrderUpdate },
): Promise<void> {
  const now = context.clock.now();
  return processDueOrders(context, matchDueOrders(now), async (transaction, orders) => {
    await updateOrders(transaction, orders, sentFlag);
    await notifyCustomers(transaction, orders, kind, now);
  });
}

function cancelOrdersWithoutPoint(context: AppContext): Promise<void> {
  return closeDueOrders(context, matchOrdersWithoutPoint, { status: 'cancelled', reason: 'pickup_point_revoked' });
}

function cancelUnansweredRequests(context: AppContext): Promise<void> {
  return closeDueOrders(context, matchUnansweredRequests, { status: 'cancelled', reason: 'request_unanswered' });
}

function markNoShows(context: AppContext): Promise<void> {
  return closeDueOrders(context, matchNoShows, { status: 'no_show' });
}

function cancelMissingHandoffs(context: AppContext): Promise<void> {
  return closeDueOrders(context, matchMissingHandoffs, { status: 'cancelled', reason: 'handoff_missing' });
}

function completeUnconfirmedHandoffs(context: AppContext): Promise<void> {
  return closeDueOrders(context, matchUnconfirmedHandoffs, { status: 'completed' });
}

function sendPickupReminders(context: AppContext): Promise<void> {
  return notifyDueCustomers(context, matchUpcomingPreOrders, {
    kind: 'pickup_reminder',
    sentFlag: { reminderNotified: true },
  });
}

function sendAlmostReadyNotifications(context: AppContext): Promise<void> {
  return notifyDueCustomers(context, matchAlmostReadyOrders, {
    kind: 'almost_ready',
    sentFlag: { almostReadyNotified: true },
  });
}

/** The closing rules come first, so that after downtime no reminder is sent for an order that is due to close. */
export const orderTimedRules: TimedRule[] = [
  cancelOrdersWithoutPoint,
  cancelUnansweredRequests,
  markNoShows,
  cancelMissingHandoffs,
  completeUnconfirmedHandoffs,
  sendPickupReminders,
  sendAlmostReadyNotifications,
];
