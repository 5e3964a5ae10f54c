import { isReadyTimeEditable } from '@porchplate/contract';
import { sql } from 'kysely';
import { addMinutes } from '../../infrastructure/time';
import { NO_SHOW_TIMEOUT_MINUTES } from './deadlines';
import type { OrderUpdate } from './repository';
import type { OrderRow } from './tables';

/** After this time the order would be a no-show before it is ready. */
export function getLatestReadyTime(order: OrderRow): Date {
  return addMinutes(order.endsAt, NO_SHOW_TIMEOUT_MINUTES);
}

/** readyAt is the listing's preparationMinutes from now, and not before the window's start. Null without preparationMinutes. */
export function buildInitialReadyTime(now: Date): OrderUpdate {
  return {
    readyAt: sql`(
      select greatest(orders.starts_at, ${now}::timestamptz + make_interval(mins => preparation_minutes))
      from listings where listings.id = orders.listing_id and preparation_minutes is not null
    )`,
  };
}

/** A delay counts from readyAt, or from the window's start without one, and from now once that time has passed. */
export function buildDelayedReadyTime(delayMinutes: number, now: Date): OrderUpdate {
  return { readyAt: sql`greatest(coalesce(ready_at, starts_at), ${now}) + make_interval(mins => ${delayMinutes})` };
}

/** Whether the order takes a new ready time, and that of buildDelayedReadyTime is within getLatestReadyTime. */
export function isDelayAllowed(order: OrderRow, delayMinutes: number, now: Date): boolean {
  const expectedTime = order.readyAt ?? order.startsAt;
  const delayedTime = addMinutes(expectedTime > now ? expectedTime : now, delayMinutes);
  return isReadyTimeEditable(order.status) && delayedTime <= getLatestReadyTime(order);
}

/** The ready time keeps its offset from the window's start, unless the order is already ready. */
export function buildRescheduledReadyTime(startsAt: Date, now: Date): OrderUpdate {
  return {
    readyAt: sql`case when status in ('accepted', 'preparing') and ready_at is not null and starts_at <> ${startsAt}
      then greatest(ready_at + (${startsAt} - starts_at), ${now}) else ready_at end`,
  };
}
