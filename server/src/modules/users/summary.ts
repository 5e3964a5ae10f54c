import type { GrantableBadge, UserSummary } from '@porchplate/contract';
import { sql, type RawBuilder } from 'kysely';
import { getPhotoUrl } from '../photos/url';

const MIN_RATING_COUNT = 3;

export interface UserSummaryRow {
  id: string;
  displayName: string | null;
  photoId: string | null;
  badges: GrantableBadge[];
  ratingCount: number;
  ratingSum: number;
}

/** A subquery for the user whose id is in the named column, such as "orders.chefId". */
export function selectUserSummary(userIdColumn: string): RawBuilder<UserSummaryRow> {
  return sql`(
    select to_json(summary) from (
      select id, display_name, photo_id, badges, rating_count, rating_sum
      from users as summarized_user where summarized_user.id = ${sql.ref(userIdColumn)}
    ) as summary
  )`;
}

/**
 * A subquery: whether the user in the named column has any verified point in service.
 * "offset 0" keeps PostgreSQL from hashing every verified point for one page of users.
 */
export function selectHasVerifiedPoint(userIdColumn: string): RawBuilder<boolean> {
  return sql`exists (
    select from pickup_points as verified_point
    where verified_point.chef_id = ${sql.ref(userIdColumn)}
      and verified_point.verification = 'verified' and verified_point.revoked_at is null
    offset 0
  )`;
}

/** On a listing or an order, isLocationVerified is about that one's own pickup point. */
export function toUserSummary(row: UserSummaryRow, isLocationVerified = false): UserSummary {
  return {
    id: row.id,
    displayName: row.displayName,
    photoUrl: getPhotoUrl(row.photoId),
    badges: isLocationVerified ? [...row.badges, 'verified_location'] : row.badges,
    rating:
      row.ratingCount >= MIN_RATING_COUNT
        ? { average: Math.round((10 * row.ratingSum) / row.ratingCount) / 10, count: row.ratingCount }
        : null,
  };
}
