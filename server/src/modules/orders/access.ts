import type { OrderRole } from '@porchplate/contract';
import { ApiError, createNotFoundError } from '../../infrastructure/apiError';
import type { Database } from '../../infrastructure/database';
import { findOrder, lockOrders, matchParty, orderExpression, type OrderCondition } from './repository';
import type { OrderRow } from './tables';

type OrderParties = Pick<OrderRow, 'customerId' | 'chefId'>;

export function getPartyIds(order: OrderParties): string[] {
  return [order.customerId, order.chefId];
}

export function getOtherPartyId(order: OrderParties, userId: string): string {
  return userId === order.chefId ? order.customerId : order.chefId;
}

export function getPartyRole(order: OrderParties, userId: string): OrderRole {
  return userId === order.chefId ? 'chef' : 'customer';
}

export function assertPartyRole(order: OrderRow, userId: string, role: OrderRole): void {
  if (getPartyRole(order, userId) !== role) {
    throw new ApiError('forbidden', `only the ${role} of order ${order.id} may call this route`);
  }
}

export function matchOwnOrder(orderId: string, userId: string): OrderCondition {
  return orderExpression.and([orderExpression('orders.id', '=', orderId), matchParty(userId)]);
}

/** Throws not_found unless userId is a party. */
export async function getOwnOrder(database: Database, orderId: string, userId: string): Promise<OrderRow> {
  const order = await findOrder(database, matchOwnOrder(orderId, userId));
  if (!order) {
    throw createNotFoundError('order', orderId);
  }
  return order;
}

/** Throws not_found unless userId is a party. */
export async function lockOwnOrder(transaction: Database, orderId: string, userId: string): Promise<OrderRow> {
  const [order] = await lockOrders(transaction, matchOwnOrder(orderId, userId));
  if (!order) {
    throw createNotFoundError('order', orderId);
  }
  return order;
}
