import { sql, type Insertable } from 'kysely';
import type { Database } from '../../infrastructure/database';
import { listPageRows, type PageRequest } from '../../infrastructure/pagination';
import { selectIsAccountActive } from '../auth/repository';
import { selectIsBlocked } from '../blocks/blockCheck';
import type { MessageRow, MessageTables } from './tables';

export function insertMessages(
  transaction: Database,
  messages: Insertable<MessageTables['messages']>[],
): Promise<MessageRow[]> {
  return transaction.insertInto('messages').values(messages).returningAll().execute();
}

export function listMessagesByKey(
  database: Database,
  { senderId, orderIds, idempotencyKey }: { senderId: string; orderIds: string[]; idempotencyKey: string },
): Promise<MessageRow[]> {
  return database
    .selectFrom('messages')
    .selectAll()
    .where('senderId', '=', senderId)
    .where(sql<boolean>`order_id = any(${orderIds}::uuid[])`)
    .where('idempotencyKey', '=', idempotencyKey)
    .execute();
}

/** Newest first. */
export function listOrderMessages(database: Database, orderId: string, page: PageRequest): Promise<MessageRow[]> {
  const query = database.selectFrom('messages').selectAll().where('orderId', '=', orderId);
  return listPageRows(query, ['sequenceNumber'], 'desc', page);
}

export async function markReceivedMessagesRead(database: Database, orderId: string, readerId: string): Promise<void> {
  await database
    .updateTable('messages')
    .set({ isRead: true })
    .where('orderId', '=', orderId)
    .where('senderId', '<>', readerId)
    .where('isRead', '=', false)
    .execute();
}

/** Those of userIds that senderId may write to: both accounts are active, and neither has blocked the other. */
export async function listReachableUserIds(database: Database, senderId: string, userIds: string[]): Promise<string[]> {
  const recipientId = sql.ref<string>('recipient.id');
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${userIds}::uuid[]) as recipient (id)
    where ${selectIsAccountActive(senderId)} and ${selectIsAccountActive(recipientId)}
      and not ${selectIsBlocked(senderId, recipientId)}
  `.execute(database);
  return rows.map(row => row.id);
}
