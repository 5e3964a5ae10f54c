import { sql } from 'kysely';
import { addMinutes } from '../../infrastructure/time';
import { ALMOST_READY_LEAD_MINUTES, NO_SHOW_TIMEOUT_MINUTES } from './deadlines';
import type { OrderUpdate } from './repository';
import type { OrderRow } from './tables';

/** After this time the order would be a no-show before it is ready. */
export function getLatestReadyTime(order: OrderRow): Date {
  return addMinutes(order.endsAt, NO_SHOW_TIMEOUT_MINUTES);
}

/**
 * readyAt is the end of the listing's preparationMinutes, and never before the window's start. With no preparationMinutes
 * and a window that is open or about to open, it is no estimate, so "almost ready" waits for the chef.
 */
export function buildInitialReadyTime(now: Date): OrderUpdate {
  const preparationMinutes = sql`(select preparation_minutes from listings where listings.id = orders.listing_id)`;
  return {
    readyAt: sql`greatest(starts_at, ${now}::timestamptz + make_interval(mins => coalesce(${preparationMinutes}, 0)))`,
    hasReadyEstimate: sql`${preparationMinutes} is not null or starts_at > ${addMinutes(now, ALMOST_READY_LEAD_MINUTES)}`,
  };
}

/** A ready time that has passed is delayed from now. */
export function buildDelayedReadyTime(delayMinutes: number, now: Date): OrderUpdate {
  return {
    readyAt: sql`greatest(ready_at, ${now}) + make_interval(mins => ${delayMinutes})`,
    hasReadyEstimate: true,
  };
}

/** The ready time keeps its distance from the window's start, unless the order is already ready. */
export function buildRescheduledReadyTime(startsAt: Date, now: Date): OrderUpdate {
  return {
    readyAt: sql`case when status in ('accepted', 'preparing') and starts_at <> ${startsAt}
      then greatest(ready_at + (${startsAt} - starts_at), ${now}) else ready_at end`,
  };
}
