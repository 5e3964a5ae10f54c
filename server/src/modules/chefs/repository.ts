import type { PaymentMethod } from '@porchplate/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database';
import { listPageRows, type PageRequest } from '../../infrastructure/pagination';
import type { Tables } from '../../infrastructure/tables';
import { selectIsBlocked } from '../blocks/blockCheck';
import { selectIsCurrentListing } from '../listings/repository';
import { selectHasVerifiedPoint, type UserSummaryRow } from '../users/summary';
import { selectIsChefAvailable } from './availability';

interface ChefRow extends UserSummaryRow {
  bio: string;
  paymentMethods: PaymentMethod[];
  createdAt: Date;
  hasVerifiedPoint: boolean;
}

interface FollowedChefRow extends ChefRow {
  followedAt: Date;
  currentListingCount: number;
}

function selectVisibleChefs(database: Database, viewerId: string): SelectQueryBuilder<Tables, 'users', ChefRow> {
  return database
    .selectFrom('users')
    .select(['id', 'displayName', 'photoId', 'badges', 'ratingCount', 'ratingSum', 'bio', 'paymentMethods'])
    .select(['users.createdAt', selectHasVerifiedPoint('users.id').as('hasVerifiedPoint')])
    .where('isChef', '=', true)
    .where(selectIsChefAvailable(viewerId, 'users.id'));
}

export function findVisibleChef(
  database: Database,
  viewerId: string,
  chefId: string,
): Promise<(ChefRow & { isFollowed: boolean }) | undefined> {
  return selectVisibleChefs(database, viewerId)
    .select(
      sql<boolean>`exists (select from follows where follower_id = ${viewerId} and chef_id = users.id)`.as(
        'isFollowed',
      ),
    )
    .where('id', '=', chefId)
    .executeTakeFirst();
}

/** Most recently followed first. */
export function listFollowedChefs(
  database: Database,
  followerId: string,
  page: PageRequest,
  now: Date,
): Promise<FollowedChefRow[]> {
  const currentListingCount = sql<number>`(
    select count(*)::int from listings join pickup_points on pickup_points.id = listings.pickup_point_id
    where listings.chef_id = users.id and ${selectIsCurrentListing(now)}
  )`;
  const query = selectVisibleChefs(database, followerId)
    .innerJoin('follows', 'follows.chefId', 'users.id')
    .select(['follows.createdAt as followedAt', currentListingCount.as('currentListingCount')])
    .where('followerId', '=', followerId);
  return listPageRows(query, ['follows.createdAt', 'follows.chefId'], 'desc', page);
}

export async function insertFollow(database: Database, followerId: string, chefId: string, now: Date): Promise<void> {
  await database
    .insertInto('follows')
    .values({ followerId, chefId, createdAt: now })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function deleteFollow(database: Database, followerId: string, chefId: string): Promise<void> {
  await database.deleteFrom('follows').where('followerId', '=', followerId).where('chefId', '=', chefId).execute();
}

/** Marks the chef's unblocked followers who were not notified after intervalStart, and returns their ids. */
export async function markFollowersNotified(
  transaction: Database,
  chefId: string,
  intervalStart: Date,
  now: Date,
): Promise<string[]> {
  const follows = await transaction
    .updateTable('follows')
    .set({ lastNotifiedAt: now })
    .where('chefId', '=', chefId)
    .where(eb => eb.or([eb('lastNotifiedAt', 'is', null), eb('lastNotifiedAt', '<=', intervalStart)]))
    .where(eb => eb.not(selectIsBlocked(chefId, eb.ref('follows.followerId'))))
    .returning('followerId')
    .execute();
  return follows.map(follow => follow.followerId);
}
