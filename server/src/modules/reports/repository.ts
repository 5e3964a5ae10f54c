import { sql, type Insertable } from 'kysely';
import type { Database } from '../../infrastructure/database';
import { selectIsChefAvailable } from '../chefs/availability';
import type { MessageRow } from '../messages/tables';
import { matchParty } from '../orders/repository';
import type { ReportRow, ReportTables } from './tables';

export function insertReport(database: Database, report: Insertable<ReportTables['reports']>): Promise<ReportRow> {
  return database.insertInto('reports').values(report).returningAll().executeTakeFirstOrThrow();
}

/** Finds the message only if viewerId is a party of its order. */
export function findVisibleMessage(database: Database, viewerId: string, id: string): Promise<MessageRow | undefined> {
  return database
    .selectFrom('messages')
    .innerJoin('orders', 'orders.id', 'messages.orderId')
    .selectAll('messages')
    .where('messages.id', '=', id)
    .where(matchParty(viewerId))
    .executeTakeFirst();
}

/** A viewer sees the available chefs and the other parties of their own orders. */
export async function isUserVisible(database: Database, viewerId: string, userId: string): Promise<boolean> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .where(
      sql<boolean>`(
        (is_chef and ${selectIsChefAvailable(viewerId, 'users.id')})
        or exists (select from orders where customer_id = ${viewerId} and chef_id = ${userId})
        or exists (select from orders where customer_id = ${userId} and chef_id = ${viewerId})
      )`,
    )
    .executeTakeFirst();
  return user !== undefined;
}
