import { randomUUID } from 'node:crypto';
import { sql, type Insertable, type SelectQueryBuilder, type Updateable } from 'kysely';
import type { Database } from '../../infrastructure/database';
import { listPageRows, type PageRequest } from '../../infrastructure/pagination';
import type { Tables } from '../../infrastructure/tables';
import { IS_OPEN } from '../orders/repository';
import type { PickupPointRow } from './tables';

export interface PickupPointUsageRow extends PickupPointRow {
  listingCount: number;
  openOrderCount: number;
}

const listingCount = sql<number>`(select count(*)::int from listings where pickup_point_id = pickup_points.id)`;

const openOrderCount = sql<number>`(select count(*)::int from orders where pickup_point_id = pickup_points.id and ${IS_OPEN})`;

function selectPickupPoints(database: Database): SelectQueryBuilder<Tables, 'pickupPoints', PickupPointUsageRow> {
  return database
    .selectFrom('pickupPoints')
    .selectAll()
    .select([listingCount.as('listingCount'), openOrderCount.as('openOrderCount')]);
}

export function findPickupPoint(database: Database, id: string): Promise<PickupPointUsageRow | undefined> {
  return selectPickupPoints(database).where('id', '=', id).executeTakeFirst();
}

/** Oldest first. A revoked point is included only while a listing still uses it. */
export function listChefPickupPoints(
  database: Database,
  chefId: string,
  page: PageRequest,
): Promise<PickupPointUsageRow[]> {
  const query = selectPickupPoints(database)
    .where('chefId', '=', chefId)
    .where(eb => eb.or([eb('revokedAt', 'is', null), eb(listingCount, '>', 0)]));
  return listPageRows(query, ['createdAt', 'id'], 'asc', page);
}

/** Locks those of the ids that belong to the chef, in id order. */
export function lockChefPickupPoints(transaction: Database, chefId: string, ids: string[]): Promise<PickupPointRow[]> {
  return transaction
    .selectFrom('pickupPoints')
    .selectAll()
    .where('id', 'in', ids)
    .where('chefId', '=', chefId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Inserts nothing when the chef has already used values.idempotencyKey, and returns the id of the row that has it. */
export async function insertPickupPoint(
  database: Database,
  values: Insertable<Tables['pickupPoints']>,
): Promise<{ id: string; isRepeated: boolean }> {
  const newId = randomUUID();
  // The update changes nothing. Unlike "do nothing", it makes the statement return the existing row.
  const { id } = await database
    .insertInto('pickupPoints')
    .values({ ...values, id: newId })
    .onConflict(conflict =>
      conflict.columns(['chefId', 'idempotencyKey']).doUpdateSet({ createdAt: eb => eb.ref('pickupPoints.createdAt') }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, isRepeated: id !== newId };
}

export function updatePickupPointRow(
  transaction: Database,
  id: string,
  changes: Updateable<Tables['pickupPoints']>,
): Promise<PickupPointRow> {
  return transaction
    .updateTable('pickupPoints')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function reassignListings(transaction: Database, sourceId: string, destinationId: string): Promise<void> {
  const lockedListingIds = transaction
    .selectFrom('listings')
    .select('id')
    .where('pickupPointId', '=', sourceId)
    .orderBy('id')
    .forNoKeyUpdate();
  await transaction
    .updateTable('listings')
    .set({ pickupPointId: destinationId })
    .where('id', 'in', lockedListingIds)
    .execute();
}

/** True also for a deleted point. */
export async function isPickupPointRevoked(database: Database, pickupPointId: string): Promise<boolean> {
  const point = await database
    .selectFrom('pickupPoints')
    .select('revokedAt')
    .where('id', '=', pickupPointId)
    .executeTakeFirst();
  return point?.revokedAt !== null;
}

export async function isOwnPickupPoint(database: Database, pickupPointId: string, chefId: string): Promise<boolean> {
  const point = await database
    .selectFrom('pickupPoints')
    .select('id')
    .where('id', '=', pickupPointId)
    .where('chefId', '=', chefId)
    .executeTakeFirst();
  return point !== undefined;
}

export function lockPickupPoint(transaction: Database, id: string): Promise<PickupPointRow | undefined> {
  return transaction.selectFrom('pickupPoints').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
}
