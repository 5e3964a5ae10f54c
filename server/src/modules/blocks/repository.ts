import type { Database } from '../../infrastructure/database';
import { listPageRows, type PageRequest } from '../../infrastructure/pagination';
import { selectUserSummary, type UserSummaryRow } from '../users/summary';

export async function insertBlock(database: Database, blockerId: string, blockedId: string, now: Date): Promise<void> {
  await database
    .insertInto('blocks')
    .values({ blockerId, blockedId, createdAt: now })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function deleteBlock(database: Database, blockerId: string, blockedId: string): Promise<void> {
  await database.deleteFrom('blocks').where('blockerId', '=', blockerId).where('blockedId', '=', blockedId).execute();
}

/** Most recently blocked first. */
export function listBlocks(
  database: Database,
  blockerId: string,
  page: PageRequest,
): Promise<{ user: UserSummaryRow; createdAt: Date }[]> {
  const query = database
    .selectFrom('blocks')
    .select([selectUserSummary('blocks.blockedId').as('user'), 'createdAt'])
    .where('blockerId', '=', blockerId);
  return listPageRows(query, ['createdAt', 'blockedId'], 'desc', page);
}
