import { sql, type RawBuilder } from 'kysely';
import type { RequestContext } from '../../context';
import { ApiError } from '../../infrastructure/apiError';
import type { Database } from '../../infrastructure/database';
import { isAccountActive } from '../auth/repository';

/** Takes the lock that serializes a user's new orders and messages with their blocks, suspension and deletion. */
export function selectUserLock(userId: string): RawBuilder<unknown> {
  return sql`pg_advisory_xact_lock(hashtextextended(${userId}, 0))`;
}

export async function lockUsers(transaction: Database, userIds: string[]): Promise<void> {
  for (const userId of userIds.toSorted()) {
    await sql`select ${selectUserLock(userId)}`.execute(transaction);
  }
}

/**
 * Runs the write in a transaction that the caller's deletion or suspension waits for. Throws unauthenticated if one of
 * them committed after the request was authenticated, so that the write cannot outlive the account.
 */
export function runForActiveAccount<Result>(
  { database, userId }: RequestContext,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    await lockUsers(transaction, [userId]);
    if (!(await isAccountActive(transaction, userId))) {
      throw new ApiError('unauthenticated', 'the account was suspended or deleted');
    }
    return write(transaction);
  });
}
