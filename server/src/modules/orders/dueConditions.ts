import { AWAITING_HANDOFF_STATUSES } from '@porchplate/contract';
import { sql, type Expression } from 'kysely';
import { addMinutes } from '../../infrastructure/time';
import {
  ALMOST_READY_LEAD_MINUTES,
  CONFIRMATION_TIMEOUT_MINUTES,
  HANDOFF_TIMEOUT_MINUTES,
  NO_SHOW_TIMEOUT_MINUTES,
  REMINDER_LEAD_MINUTES,
  selectResponseDeadline,
} from './deadlines';
import { IS_OPEN, orderExpression, type OrderCondition } from './repository';

const IS_AWAITING_HANDOFF = orderExpression('status', 'in', AWAITING_HANDOFF_STATUSES);
const REVOCATION_TIME = sql<Date | null>`(select revoked_at from pickup_points where id = orders.pickup_point_id)`;

// In the next two functions the test of starts_at is implied by the other one. It lets the query use that column's index.

function matchPastResponseDeadline(triggerTime: Expression<Date | null>, now: Date): OrderCondition {
  return sql`starts_at <= ${now} and ${selectResponseDeadline(triggerTime)} <= ${now}`;
}

function matchPastWindowEnd(timeoutMinutes: number, now: Date): OrderCondition {
  const latestEnd = addMinutes(now, -timeoutMinutes);
  return sql`starts_at < ${latestEnd} and ends_at <= ${latestEnd}`;
}

export function matchUnansweredRequests(now: Date): OrderCondition {
  return sql`status = 'requested' and ${matchPastResponseDeadline(sql.ref('orders.createdAt'), now)}`;
}

export function matchOrdersWithoutPoint(now: Date): OrderCondition {
  return sql`${IS_OPEN} and ${matchPastResponseDeadline(REVOCATION_TIME, now)}`;
}

/** Excludes orders on a revoked point, which matchOrdersWithoutPoint cancels. */
export function matchNoShows(now: Date): OrderCondition {
  return sql`${IS_AWAITING_HANDOFF} and checked_in_at is null and ${REVOCATION_TIME} is null
    and ${matchPastWindowEnd(NO_SHOW_TIMEOUT_MINUTES, now)}`;
}

export function matchMissingHandoffs(now: Date): OrderCondition {
  return sql`${IS_AWAITING_HANDOFF} and checked_in_at is not null
    and ${matchPastWindowEnd(HANDOFF_TIMEOUT_MINUTES, now)}`;
}

export function matchUnconfirmedHandoffs(now: Date): OrderCondition {
  return sql`status = 'handed_over' and chef_confirmed_at <= ${addMinutes(now, -CONFIRMATION_TIMEOUT_MINUTES)}`;
}

export function matchAlmostReadyOrders(now: Date): OrderCondition {
  return sql`status in ('accepted', 'preparing') and not almost_ready_notified
    and ready_at <= ${addMinutes(now, ALMOST_READY_LEAD_MINUTES)}`;
}

/** A pre-order was created before the time of its reminder. No reminder is sent after the window starts. */
export function matchUpcomingPreOrders(now: Date): OrderCondition {
  return sql`${IS_AWAITING_HANDOFF} and not reminder_notified
    and starts_at > ${now} and starts_at <= ${addMinutes(now, REMINDER_LEAD_MINUTES)}
    and created_at < starts_at - make_interval(mins => ${REMINDER_LEAD_MINUTES})`;
}
