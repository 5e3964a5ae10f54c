import type { GrantableBadge } from '@porchplate/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database';
import { listPageRows, type PageRequest } from '../../infrastructure/pagination';
import type { Tables } from '../../infrastructure/tables';
import { selectIsAccountActive } from '../auth/repository';
import { selectHasVerifiedPoint, type UserSummaryRow } from '../users/summary';

// The partial index of the candidates in 0006_trust.sql repeats these two values.
const TOP_RATED_MIN_RATER_COUNT = 10;
const TOP_RATED_MIN_AVERAGE = 4.7;

export interface BadgeHolderRow extends UserSummaryRow {
  createdAt: Date;
  hasVerifiedPoint: boolean;
}

type UserQuery = SelectQueryBuilder<Tables, 'users', BadgeHolderRow>;

function selectUsers(database: Database): UserQuery {
  return database
    .selectFrom('users')
    .select(['id', 'displayName', 'photoId', 'badges', 'ratingCount', 'ratingSum', 'createdAt'])
    .select(selectHasVerifiedPoint('users.id').as('hasVerifiedPoint'))
    .where('deletedAt', 'is', null);
}

/** Without moderatorId and suspended users. */
function selectOtherActiveUsers(database: Database, moderatorId: string): UserQuery {
  return selectUsers(database)
    .where('id', '<>', moderatorId)
    .where(selectIsAccountActive(sql.ref('users.id')));
}

export function lockBadgeHolder(transaction: Database, userId: string): Promise<BadgeHolderRow | undefined> {
  return selectUsers(transaction).where('id', '=', userId).forNoKeyUpdate().executeTakeFirst();
}

export async function updateBadges(transaction: Database, userId: string, badges: GrantableBadge[]): Promise<void> {
  await transaction.updateTable('users').set({ badges }).where('id', '=', userId).execute();
}

/** searchText is part of a display name, with or without its accents, or a whole e-mail address. */
export function listMatchingUsers(
  database: Database,
  moderatorId: string,
  searchText: string,
  page: PageRequest,
): Promise<BadgeHolderRow[]> {
  const namePattern = sql`'%' || regexp_replace(fold_display_name(${searchText}), '[\\\\%_]', '\\\\\\&', 'g') || '%'`;
  const query = selectOtherActiveUsers(database, moderatorId).where(
    sql<boolean>`id in (
        select id from users where fold_display_name(display_name) like ${namePattern}
        union select id from accounts where email = lower(${searchText})
      )`,
  );
  return listPageRows(query, ['createdAt', 'id'], 'asc', page);
}

/**
 * The average must hold both as the app shows it and with each rater counted once, so that one repeat customer
 * cannot decide it. A chef whose badge a moderator withdrew is not proposed again.
 */
export function listTopRatedCandidates(
  database: Database,
  moderatorId: string,
  page: PageRequest,
): Promise<(BadgeHolderRow & { raterCount: number })[]> {
  const raters = sql<{ raterCount: number; average: number }>`lateral (
    select count(*)::int as rater_count, avg(rater_average) as average from (
      select avg(stars) as rater_average from ratings
      where chef_id = users.id and removed_at is null group by customer_id
    ) as rater
  )`;
  const query = selectOtherActiveUsers(database, moderatorId)
    .crossJoin(raters.as('raters'))
    .select('raters.raterCount')
    .where(sql<boolean>`is_chef and not badges @> '{top_rated}'`)
    .where('ratingCount', '>=', sql.lit(TOP_RATED_MIN_RATER_COUNT))
    .where(sql<boolean>`rating_sum >= rating_count * ${sql.lit(TOP_RATED_MIN_AVERAGE)}`)
    .where('raters.raterCount', '>=', TOP_RATED_MIN_RATER_COUNT)
    .where('raters.average', '>=', TOP_RATED_MIN_AVERAGE)
    .where(
      sql<boolean>`not exists (
        select from moderation_decisions where subject_id = users.id and action = 'withdraw_badge' and badge = 'top_rated'
      )`,
    );
  return listPageRows(query, ['createdAt', 'id'], 'asc', page);
}
