import type { PaymentMethod } from '@porchplate/contract';
import { sql, type Insertable } from 'kysely';
import type { Database } from '../../infrastructure/database';
import { EVENT_CHANNEL, type BusMessage } from '../../infrastructure/publish';
import { selectIsAccountActive } from '../auth/repository';
import { selectIsBlocked } from '../blocks/blockCheck';
import type { ListingRow } from '../listings/tables';
import { selectPickupPointJson, type PickupPointJson } from '../pickupPoints/pointJson';
import { selectUserLock } from '../users/locks';
import { selectUserSummary, type UserSummaryRow } from '../users/summary';
import { selectResponseDeadline } from './deadlines';
import type { OrderRow, OrderTables } from './tables';

/** A window's listing, with all that decides whether the customer may order from it and all that the response shows. */
export interface Offer extends ListingRow {
  startsAt: Date;
  endsAt: Date;
  pickupLabel: string;
  timeZone: string;
  pickupPoint: PickupPointJson | null;
  chef: UserSummaryRow;
  customer: UserSummaryRow;
  paymentMethods: PaymentMethod[];
  isBlocked: boolean;
  isCustomerActive: boolean;
  unansweredRequestCount: number;
}

type InsertedOrder = OrderRow & { responseDeadline: Date | null };

/**
 * Holds off edits of the window's point and listing, and the customer's other requests, until the commit.
 * The aggregate makes the user lock come last, and makes it be taken even when the window does not exist.
 */
export async function lockOffer(transaction: Database, windowId: string, customerId: string): Promise<void> {
  await sql`
    select count(*), ${selectUserLock(customerId)} from (
      select from pickup_points
      join listings on listings.pickup_point_id = pickup_points.id
      where listings.id = (select listing_id from pickup_windows where id = ${windowId})
      for share of pickup_points, listings
    ) as locked_offer
  `.execute(transaction);
}

/** A statement of its own after lockOffer, so that it sees what the previous lock holders committed. */
export function findOffer(transaction: Database, windowId: string, customerId: string): Promise<Offer | undefined> {
  return transaction
    .selectFrom('pickupWindows')
    .innerJoin('listings', 'listings.id', 'pickupWindows.listingId')
    .innerJoin('pickupPoints', 'pickupPoints.id', 'listings.pickupPointId')
    .crossJoin(sql<{ id: string }>`(select ${customerId}::uuid as id)`.as('caller'))
    .selectAll('listings')
    .select([
      'pickupWindows.startsAt',
      'pickupWindows.endsAt',
      'pickupPoints.label as pickupLabel',
      'pickupPoints.timeZone',
      selectPickupPointJson().as('pickupPoint'),
      selectUserSummary('listings.chefId').as('chef'),
      selectUserSummary('caller.id').as('customer'),
      sql<PaymentMethod[]>`(select payment_methods from users where users.id = listings.chef_id)`.as('paymentMethods'),
      selectIsBlocked(customerId, sql.ref('listings.chefId')).as('isBlocked'),
      selectIsAccountActive(customerId).as('isCustomerActive'),
      sql<number>`(select count(*)::int from orders where customer_id = ${customerId} and status = 'requested')`.as(
        'unansweredRequestCount',
      ),
    ])
    .where('pickupWindows.id', '=', windowId)
    .executeTakeFirst();
}

/** Returns undefined when the customer has already used order.idempotencyKey. */
export function insertOrder(
  transaction: Database,
  order: Insertable<OrderTables['orders']>,
): Promise<InsertedOrder | undefined> {
  return transaction
    .insertInto('orders')
    .values(order)
    .onConflict(conflict => conflict.columns(['customerId', 'idempotencyKey']).doNothing())
    .returningAll()
    .returning(selectResponseDeadline(sql.ref('orders.createdAt')).as('responseDeadline'))
    .executeTakeFirst();
}

/**
 * One conditional update, so that simultaneous orders cannot oversell. It also publishes the message, which saves a
 * round trip. Returns false when too few portions remain.
 */
export async function reservePortions(
  transaction: Database,
  { windowId, quantity }: OrderRow,
  message: BusMessage,
): Promise<boolean> {
  const { rows } = await sql`
    update pickup_windows set portions_taken = portions_taken + ${quantity}
    where id = ${windowId} and portions_taken + ${quantity} <= portions
    returning pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(message)})
  `.execute(transaction);
  return rows.length > 0;
}
