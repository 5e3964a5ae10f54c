import type { AppContext } from '../../context';
import type { TimedRule } from '../../jobs/timedRule';
import { pruneSearchIndex } from './repository';

const BATCH_ROW_COUNT = 500;

/**
 * Removes ended windows from the search index. Results do not depend on it, but speed does: the GiST index knows only
 * the first start and last end of each listing, so an ended window makes a closed listing look open.
 */
async function pruneEndedWindows(context: AppContext): Promise<void> {
  const now = context.clock.now();
  let prunedRowCount: number;
  do {
    prunedRowCount = await pruneSearchIndex(context.database, now, BATCH_ROW_COUNT);
  } while (prunedRowCount === BATCH_ROW_COUNT);
}

export const discoverTimedRules: TimedRule[] = [pruneEndedWindows];
