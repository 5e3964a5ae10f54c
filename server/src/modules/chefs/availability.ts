import { sql, type RawBuilder } from 'kysely';
import { selectIsBlocked } from '../blocks/blockCheck';

/** A subquery: whether the chef in the named column is neither deleted, suspended nor in a block with the viewer. */
export function selectIsChefAvailable(viewerId: string, chefIdColumn: string): RawBuilder<boolean> {
  return sql`(
    exists (select from accounts where accounts.id = ${sql.ref(chefIdColumn)} and accounts.suspended_at is null)
    and not ${selectIsBlocked(viewerId, sql.ref(chefIdColumn))}
  )`;
}
