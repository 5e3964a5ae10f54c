import type { AppContext } from '../../context';
import type { Database } from '../../infrastructure/database';
import { listOrderIds, lockOrders, matchOrderIds, orderExpression, type OrderCondition } from './repository';
import type { OrderRow } from './tables';

const BATCH_SIZE = 200;

/**
 * Runs the action on every order that meets the condition, one transaction for each batch. The action must make the
 * condition false. The condition is tested again under the lock, so a second process finds nothing left to do.
 */
export async function processDueOrders(
  { database }: AppContext,
  condition: OrderCondition,
  action: (transaction: Database, orders: OrderRow[]) => Promise<void>,
): Promise<void> {
  let orderIds = await listOrderIds(database, condition, BATCH_SIZE);
  while (orderIds.length > 0) {
    const batchCondition = orderExpression.and([matchOrderIds(orderIds), condition]);
    await database.transaction().execute(async transaction => {
      await action(transaction, await lockOrders(transaction, batchCondition));
    });
    orderIds = orderIds.length < BATCH_SIZE ? [] : await listOrderIds(database, condition, BATCH_SIZE);
  }
}
