import type { Page, PageQuery, UserSummary } from '@porchplate/contract';
import type { RequestContext } from '../../context';
import { createNotFoundError, createValidationError } from '../../infrastructure/apiError';
import { createPage, parsePageQuery, timeCursorSchema } from '../../infrastructure/pagination';
import { deleteFollow } from '../chefs/repository';
import { cancelOpenOrders } from '../orders/openOrders';
import { findProfile } from '../users/repository';
import { toUserSummary } from '../users/summary';
import { deleteBlock, insertBlock, listBlocks } from './repository';

export async function listBlockedUsers(context: RequestContext, query: PageQuery): Promise<Page<UserSummary>> {
  const page = parsePageQuery(query, timeCursorSchema);
  const rows = await listBlocks(context.database, context.userId, page);
  return createPage(
    rows,
    query.limit,
    row => [row.createdAt, row.user.id],
    row => toUserSummary(row.user),
  );
}

export async function blockUser(context: RequestContext, blockedId: string): Promise<void> {
  const { userId } = context;
  if (blockedId === userId) {
    throw createValidationError('id', "must not be the caller's own id");
  }
  if (!(await findProfile(context.database, blockedId))) {
    throw createNotFoundError('user', blockedId);
  }

  const now = context.clock.now();
  await context.database.transaction().execute(async transaction => {
    await cancelOpenOrders(transaction, { partyIds: [userId, blockedId] }, 'party_unavailable', now);
    await insertBlock(transaction, userId, blockedId, now);
    await deleteFollow(transaction, userId, blockedId);
    await deleteFollow(transaction, blockedId, userId);
  });
}

export function unblockUser(context: RequestContext, blockedId: string): Promise<void> {
  return deleteBlock(context.database, context.userId, blockedId);
}
