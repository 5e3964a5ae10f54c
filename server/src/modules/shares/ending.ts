import type { Database } from '../../infrastructure/database';
import { publishMessages, type BusMessage } from '../../infrastructure/publish';
import { getPartyIds } from '../orders/access';
import type { OrderRow } from '../orders/tables';
import { markSharesEnded, type ShareFilter } from './repository';

/** Ends the matching shares of the locked orders and publishes share.ended. Returns the orders that had one. */
export async function endShares(
  transaction: Database,
  orders: OrderRow[],
  filter: ShareFilter,
  now: Date,
): Promise<OrderRow[]> {
  const orderIds = orders.map(order => order.id);
  const shares = await markSharesEnded(transaction, orderIds, filter, now);
  const buildMessages = (order: OrderRow): BusMessage[] =>
    shares
      .filter(share => share.orderId === order.id)
      .map(share => ({
        userIds: getPartyIds(order),
        event: { type: 'share.ended', payload: { shareId: share.id, orderId: order.id } },
      }));
  await publishMessages(transaction, orders.flatMap(buildMessages));
  return orders.filter(order => shares.some(share => share.orderId === order.id));
}
