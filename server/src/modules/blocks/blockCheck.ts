import { sql, type Expression, type RawBuilder } from 'kysely';

/** A subquery: whether either user has blocked the other. */
export function selectIsBlocked(userId: string, otherUserId: Expression<string>): RawBuilder<boolean> {
  return sql`exists (
    select from blocks
    where (blocker_id = ${userId} and blocked_id = ${otherUserId}) or (blocker_id = ${otherUserId} and blocked_id = ${userId})
  )`;
}
