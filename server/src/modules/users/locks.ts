import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database';

/** Takes the lock that serializes a user's new orders and messages with their blocks, suspension and deletion. */
export function selectUserLock(userId: string): RawBuilder<unknown> {
  return sql`pg_advisory_xact_lock(hashtextextended(${userId}, 0))`;
}

export async function lockUsers(transaction: Database, userIds: string[]): Promise<void> {
  for (const userId of userIds.toSorted()) {
    await sql`select ${selectUserLock(userId)}`.execute(transaction);
  }
}
