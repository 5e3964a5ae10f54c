import { sql } from 'kysely';
import type { AppContext } from '../../context';
import type { Database } from '../../infrastructure/database';
import type { TimedRule } from '../../jobs/timedRule';

const BATCH_ROW_COUNT = 500;

/** Returns the number of rows pruned. Skips locked rows, so that it never waits for a chef's edit or another server. */
async function pruneBatch(database: Database, now: Date): Promise<number> {
  const { rows } = await sql`
    with due as (
      select listing_id, pickup_times * multirange(tstzrange(${now}, null)) as remaining_times from discover_listings
      where get_first_end(pickup_times) <= ${now}
      limit ${BATCH_ROW_COUNT}
      for update skip locked
    ), deleted as (
      delete from discover_listings where listing_id in (select listing_id from due where isempty(remaining_times))
    ), updated as (
      update discover_listings set pickup_times = remaining_times from due
      where discover_listings.listing_id = due.listing_id and not isempty(remaining_times)
    )
    select from due
  `.execute(database);
  return rows.length;
}

/**
 * Removes ended windows from the search index. Results do not depend on it, but speed does: the GiST index knows only
 * the first start and last end of each listing, so an ended window makes a closed listing look open.
 */
async function pruneEndedWindows(context: AppContext): Promise<void> {
  const now = context.clock.now();
  let prunedRowCount: number;
  do {
    prunedRowCount = await pruneBatch(context.database, now);
  } while (prunedRowCount === BATCH_ROW_COUNT);
}

export const discoverTimedRules: TimedRule[] = [pruneEndedWindows];
