import { randomUUID } from 'node:crypto';
import type { PaymentMethod } from '@porchplate/contract';
import { sql, type Insertable, type RawBuilder, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { Database } from '../../infrastructure/database';
import { listPageRows, type PageRequest } from '../../infrastructure/pagination';
import type { Tables } from '../../infrastructure/tables';
import { selectIsChefAvailable } from '../chefs/availability';
import type { PickupPointRow } from '../pickupPoints/tables';
import type { PickupPointLocation } from '../pickupPoints/visibility';
import { selectUserSummary, type UserSummaryRow } from '../users/summary';
import type { ListingRow } from './tables';

export interface ListingDetailRow
  extends ListingRow, PickupPointLocation, Pick<PickupPointRow, 'label' | 'timeZone' | 'verification'> {
  chef: UserSummaryRow;
  paymentMethods: PaymentMethod[];
  isChefFollowed: boolean;
}

/** A condition on listings joined with pickupPoints. */
const isListed = sql<boolean>`(listings.published and pickup_points.revoked_at is null)`;

/** A condition on listings joined with pickupPoints: the listing is listed and has a window that has not ended. */
export function selectIsCurrentListing(now: Date): RawBuilder<boolean> {
  return sql`(${isListed} and exists (select from pickup_windows where listing_id = listings.id and ends_at > ${now}))`;
}

function selectListingDetails(
  database: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, 'listings' | 'pickupPoints' | 'users', ListingDetailRow> {
  return database
    .selectFrom('listings')
    .innerJoin('pickupPoints', 'pickupPoints.id', 'listings.pickupPointId')
    .innerJoin('users', 'users.id', 'listings.chefId')
    .selectAll('listings')
    .select(['label', 'instructions', 'lat', 'lng', 'precisionMode', 'timeZone', 'verification', 'revokedAt'])
    .select([
      'users.paymentMethods',
      selectUserSummary('listings.chefId').as('chef'),
      sql<boolean>`exists (select from follows where follower_id = ${viewerId} and follows.chef_id = listings.chef_id)`.as(
        'isChefFollowed',
      ),
    ]);
}

export function findVisibleListing(
  database: Database,
  viewerId: string,
  id: string,
): Promise<ListingDetailRow | undefined> {
  return selectListingDetails(database, viewerId)
    .where('listings.id', '=', id)
    .where(eb =>
      eb.or([
        eb('listings.chefId', '=', viewerId),
        eb.and([isListed, selectIsChefAvailable(viewerId, 'listings.chefId')]),
      ]),
    )
    .executeTakeFirst();
}

/** Newest first. */
export function listChefListings(database: Database, chefId: string, page: PageRequest): Promise<ListingDetailRow[]> {
  const query = selectListingDetails(database, chefId).where('listings.chefId', '=', chefId);
  return listPageRows(query, ['listings.createdAt', 'listings.id'], 'desc', page);
}

/** Newest first. */
export function listCurrentListings(
  database: Database,
  { viewerId, chefId, now, rowCount }: { viewerId: string; chefId: string; now: Date; rowCount: number },
): Promise<ListingDetailRow[]> {
  return selectListingDetails(database, viewerId)
    .where('listings.chefId', '=', chefId)
    .where(selectIsCurrentListing(now))
    .orderBy('listings.createdAt', 'desc')
    .orderBy('listings.id', 'desc')
    .limit(rowCount)
    .execute();
}

export function lockChefListing(transaction: Database, chefId: string, id: string): Promise<ListingRow | undefined> {
  return transaction
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', id)
    .where('chefId', '=', chefId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Inserts nothing when the chef has already used values.idempotencyKey, and returns the id of the row that has it. */
export async function insertListing(
  database: Database,
  values: Insertable<Tables['listings']>,
): Promise<{ id: string; isRepeated: boolean }> {
  const newId = randomUUID();
  // The update changes nothing. Unlike "do nothing", it makes the statement return the existing row.
  const { id } = await database
    .insertInto('listings')
    .values({ ...values, id: newId })
    .onConflict(conflict =>
      conflict.columns(['chefId', 'idempotencyKey']).doUpdateSet({ createdAt: eb => eb.ref('listings.createdAt') }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, isRepeated: id !== newId };
}

export async function updateListingRow(
  transaction: Database,
  id: string,
  changes: Updateable<Tables['listings']>,
): Promise<void> {
  await transaction.updateTable('listings').set(changes).where('id', '=', id).execute();
}

export async function deleteListingRow(transaction: Database, id: string): Promise<void> {
  await transaction.deleteFrom('listings').where('id', '=', id).execute();
}

export async function unpublishChefListings(transaction: Database, chefId: string): Promise<void> {
  const lockedListingIds = transaction
    .selectFrom('listings')
    .select('id')
    .where('chefId', '=', chefId)
    .orderBy('id')
    .forNoKeyUpdate();
  await transaction.updateTable('listings').set({ published: false }).where('id', 'in', lockedListingIds).execute();
}

export function findChefListing(database: Database, chefId: string, id: string): Promise<ListingRow | undefined> {
  return database
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', id)
    .where('chefId', '=', chefId)
    .executeTakeFirst();
}
