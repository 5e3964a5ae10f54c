import { sql, type RawBuilder } from 'kysely';
import { selectIsAccountActive } from '../auth/repository';
import { selectIsBlocked } from '../blocks/blockCheck';

/** A subquery: whether the chef in the named column is neither deleted, suspended nor in a block with the viewer. */
export function selectIsChefAvailable(viewerId: string, chefIdColumn: string): RawBuilder<boolean> {
  const chefId = sql.ref<string>(chefIdColumn);
  return sql`(${selectIsAccountActive(chefId)} and not ${selectIsBlocked(viewerId, chefId)})`;
}
