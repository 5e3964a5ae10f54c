import { LIMITS, type Dashboard, type PickupSlotKey } from '@porchplate/contract';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database';
import { addMinutes } from '../../infrastructure/time';
import { IS_OPEN, lockOrders, orderExpression, type OrderCondition } from '../orders/repository';
import type { OrderRow } from '../orders/tables';

// UTC offsets run from -12 to +14 hours.
const EARLIEST_START_HOURS = -14 - LIMITS.maxWindowDurationHours;
const LATEST_START_HOURS = 24 + 12;

export interface ChefOverview {
  /** Of the chef's newest point, preferring those in service. Null without a point. */
  timeZone: string | null;
  checklist: Dashboard['checklist'];
}

export interface OpenSlotRow {
  pickupPointId: string;
  startsAt: Date;
  endsAt: Date;
  timeZone: string;
  orderCount: number;
}

export async function getChefOverview(database: Database, chefId: string): Promise<ChefOverview> {
  const { timeZone, ...checklist } = await database
    .selectNoFrom([
      sql<string | null>`(
        select time_zone from pickup_points where chef_id = ${chefId} order by revoked_at is null desc, created_at desc limit 1
      )`.as('timeZone'),
      sql<boolean>`exists (select from pickup_points where chef_id = ${chefId} and revoked_at is null)`.as(
        'hasPickupPoint',
      ),
      sql<boolean>`exists (select from listings where chef_id = ${chefId})`.as('hasListing'),
      sql<boolean>`exists (select from listings where chef_id = ${chefId} and published)`.as('hasPublishedListing'),
    ])
    .executeTakeFirstOrThrow();
  return { timeZone, checklist };
}

/** The pickup slots that have open orders, by start. */
export function listOpenSlots(database: Database, chefId: string): Promise<OpenSlotRow[]> {
  return database
    .selectFrom('orders')
    .select(['pickupPointId', 'startsAt', 'endsAt', 'timeZone', sql<number>`count(*)::int`.as('orderCount')])
    .where('chefId', '=', chefId)
    .where(IS_OPEN)
    .groupBy(['pickupPointId', 'startsAt', 'endsAt', 'timeZone'])
    .orderBy('startsAt')
    .execute();
}

/** The chef's requests, the orders that start with an overdue slot, and those that overlap the date in some time zone. */
export function matchDashboardOrders(chefId: string, date: string, overdueSlots: OpenSlotRow[]): OrderCondition {
  const midnight = new Date(`${date}T00:00:00Z`);
  return sql`orders.chef_id = ${chefId} and (
    orders.status = 'requested'
    or orders.starts_at = any(${overdueSlots.map(slot => slot.startsAt)}::timestamptz[])
    or orders.starts_at between ${addMinutes(midnight, EARLIEST_START_HOURS * 60)}
      and ${addMinutes(midnight, LATEST_START_HOURS * 60)}
  )`;
}

export function lockOpenSlotOrders(transaction: Database, chefId: string, slot: PickupSlotKey): Promise<OrderRow[]> {
  const isInSlot = orderExpression.and({
    chefId,
    pickupPointId: slot.pickupPointId,
    startsAt: new Date(slot.startsAt),
    endsAt: new Date(slot.endsAt),
  });
  return lockOrders(transaction, orderExpression.and([isInSlot, IS_OPEN]));
}
