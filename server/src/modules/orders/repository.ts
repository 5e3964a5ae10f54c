import {
  IN_PROGRESS_STATUSES,
  OPEN_ORDER_STATUSES,
  type Allergen,
  type OrderActor,
  type OrderStatus,
} from '@porchplate/contract';
import { expressionBuilder, sql, type Expression, type RawBuilder, type SqlBool, type UpdateObject } from 'kysely';
import type { Database } from '../../infrastructure/database';
import type { Tables } from '../../infrastructure/tables';
import type { OrderRow } from './tables';

// Lock order, in every transaction: pickup point, listing, users (advisory), orders by id, windows by id, shares.

export type OrderCondition = Expression<SqlBool>;
export type OrderUpdate = UpdateObject<Tables, 'orders'>;

/** Builds conditions on the orders table. */
export const orderExpression = expressionBuilder<Tables, 'orders'>();

export const IS_OPEN: OrderCondition = orderExpression('orders.status', 'in', OPEN_ORDER_STATUSES);

export const IS_IN_PROGRESS: OrderCondition = orderExpression('orders.status', 'in', IN_PROGRESS_STATUSES);

export const IS_ACTIVE: OrderCondition = orderExpression('orders.status', 'in', ['requested', ...IN_PROGRESS_STATUSES]);

export function matchOrderIds(orderIds: string[]): OrderCondition {
  return sql`orders.id = any(${orderIds}::uuid[])`;
}

export function matchParty(userId: string): OrderCondition {
  return orderExpression.or([
    orderExpression('orders.customerId', '=', userId),
    orderExpression('orders.chefId', '=', userId),
  ]);
}

export function findOrder(database: Database, condition: OrderCondition): Promise<OrderRow | undefined> {
  return database.selectFrom('orders').selectAll().where(condition).limit(1).executeTakeFirst();
}

export async function listOrderIds(database: Database, condition: OrderCondition, limit: number): Promise<string[]> {
  const rows = await database.selectFrom('orders').select('id').where(condition).limit(limit).execute();
  return rows.map(row => row.id);
}

/** An order that another transaction changes meanwhile is returned only if it still meets the condition. */
export function lockOrders(transaction: Database, condition: OrderCondition): Promise<OrderRow[]> {
  return transaction.selectFrom('orders').selectAll().where(condition).orderBy('id').forNoKeyUpdate().execute();
}

export function updateOrders(transaction: Database, orders: OrderRow[], update: OrderUpdate): Promise<OrderRow[]> {
  return transaction
    .updateTable('orders')
    .set(update)
    .where(matchOrderIds(orders.map(order => order.id)))
    .returningAll()
    .execute();
}

export async function insertStatusChanges(
  transaction: Database,
  orders: OrderRow[],
  change: { status: OrderStatus; actor: OrderActor; reason: string | null; createdAt: Date },
): Promise<void> {
  await transaction
    .insertInto('orderStatusChanges')
    .values(orders.map(order => ({ ...change, orderId: order.id })))
    .execute();
}

export async function releasePortions(transaction: Database, orders: OrderRow[]): Promise<void> {
  await sql`
    with locked_window as materialized (
      select id from pickup_windows where id = any(${orders.map(order => order.windowId)}::uuid[])
      order by id for no key update
    )
    update pickup_windows
    set portions_taken = portions_taken - (
      select sum(quantity) from orders
      where ${matchOrderIds(orders.map(order => order.id))} and orders.window_id = pickup_windows.id
    )
    from locked_window where locked_window.id = pickup_windows.id
  `.execute(transaction);
}

/** Those of allergens that the order holds neither from its creation nor from an earlier alert. */
function selectNewAllergens(allergens: Allergen[]): RawBuilder<Allergen[]> {
  return sql`array(
    select unnest(${allergens}::text[]) except select unnest(orders.allergens || orders.added_allergens) order by 1
  )`;
}

export function matchNewAllergens(allergens: Allergen[]): OrderCondition {
  return sql`cardinality(${selectNewAllergens(allergens)}) > 0`;
}

export function buildAddedAllergens(allergens: Allergen[]): OrderUpdate {
  return { addedAllergens: sql`added_allergens || ${selectNewAllergens(allergens)}` };
}
