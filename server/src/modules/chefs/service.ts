import type { ChefProfile, FollowedChef, Page, PageQuery } from '@porchplate/contract';
import type { RequestContext } from '../../context';
import { createNotFoundError, createValidationError } from '../../infrastructure/apiError';
import { createPage, parsePageQuery, timeCursorSchema } from '../../infrastructure/pagination';
import { listProfileListings } from '../listings/service';
import { listRecentRatings } from '../ratings/repository';
import { toRating } from '../ratings/service';
import { toUserSummary } from '../users/summary';
import { deleteFollow, findVisibleChef, insertFollow, listFollowedChefs } from './repository';

export async function getChefProfile(context: RequestContext, chefId: string): Promise<ChefProfile> {
  const chef = await findVisibleChef(context.database, context.userId, chefId);
  if (!chef) {
    throw createNotFoundError('chef', chefId);
  }
  const [ratings, listings] = await Promise.all([
    listRecentRatings(context.database, chefId),
    listProfileListings(context, chefId),
  ]);
  return {
    ...toUserSummary(chef, chef.hasVerifiedPoint),
    bio: chef.bio,
    paymentMethods: chef.paymentMethods,
    isFollowed: chef.isFollowed,
    recentRatings: ratings.map(toRating),
    listings,
    createdAt: chef.createdAt.toISOString(),
  };
}

export async function listFollows(context: RequestContext, query: PageQuery): Promise<Page<FollowedChef>> {
  const page = parsePageQuery(query, timeCursorSchema);
  const rows = await listFollowedChefs(context.database, context.userId, page, context.clock.now());
  return createPage(
    rows,
    query.limit,
    row => [row.followedAt, row.id],
    row => ({
      ...toUserSummary(row, row.hasVerifiedPoint),
      bio: row.bio,
      currentListingCount: row.currentListingCount,
    }),
  );
}

export async function followChef(context: RequestContext, chefId: string): Promise<void> {
  if (chefId === context.userId) {
    throw createValidationError('id', "must not be the caller's own id");
  }
  if (!(await findVisibleChef(context.database, context.userId, chefId))) {
    throw createNotFoundError('chef', chefId);
  }
  await insertFollow(context.database, context.userId, chefId, context.clock.now());
}

export function unfollowChef(context: RequestContext, chefId: string): Promise<void> {
  return deleteFollow(context.database, context.userId, chefId);
}
