import { context } from '../testServer';

/** The customer's unresolved report of the order, written straight to the database. */
export function insertOrderReport({ customer, chef, order }) {
  return context.database
    .insertInto('reports')
    .values({
      reporterId: customer.id,
      reportedUserId: chef.id,
      targetType: 'order',
      targetId: order.id,
      orderId: order.id,
      category: 'food_safety',
      details: '',
      createdAt: context.clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
}
