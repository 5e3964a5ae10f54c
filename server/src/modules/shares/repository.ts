import type { OrderStatus, Position } from '@porchplate/contract';
import { sql, type Insertable } from 'kysely';
import type { Database } from '../../infrastructure/database';
import { listPageRows, type PageRequest } from '../../infrastructure/pagination';
import { IS_IN_PROGRESS, type OrderCondition } from '../orders/repository';
import type { OrderRow } from '../orders/tables';
import { selectPickupPointJson, type PickupPointJson } from '../pickupPoints/pointJson';
import type { LocationShareRow, ShareTables } from './tables';

export interface ShareWithOrder extends LocationShareRow {
  customerId: string;
  chefId: string;
  orderStatus: OrderStatus;
  nearbyNotified: boolean;
  pickupPoint: PickupPointJson | null;
}

export interface ShareWithRecipient extends LocationShareRow {
  listingName: string;
  recipientName: string | null;
}

export interface ShareWithSharer extends LocationShareRow {
  sharerName: string | null;
  /** The sharer's own points, and those of their orders in progress. */
  pickupPoints: PickupPointJson[];
}

/** A share must match every given field. */
export interface ShareFilter {
  id?: string;
  sharerId?: string;
  expiredAt?: Date;
}

export function insertShare(
  transaction: Database,
  share: Insertable<ShareTables['locationShares']>,
): Promise<LocationShareRow> {
  return transaction.insertInto('locationShares').values(share).returningAll().executeTakeFirstOrThrow();
}

export function findShareWithOrder(database: Database, shareId: string): Promise<ShareWithOrder | undefined> {
  return database
    .selectFrom('locationShares')
    .innerJoin('orders', 'orders.id', 'locationShares.orderId')
    .leftJoin('pickupPoints', 'pickupPoints.id', 'orders.pickupPointId')
    .selectAll('locationShares')
    .select([
      'orders.customerId',
      'orders.chefId',
      'orders.status as orderStatus',
      'orders.nearbyNotified',
      selectPickupPointJson().as('pickupPoint'),
    ])
    .where('locationShares.id', '=', shareId)
    .executeTakeFirst();
}

export function findShareByToken(database: Database, token: string): Promise<ShareWithSharer | undefined> {
  return database
    .selectFrom('locationShares')
    .innerJoin('users', 'users.id', 'locationShares.sharerId')
    .selectAll('locationShares')
    .select([
      'users.displayName as sharerName',
      sql<PickupPointJson[]>`(
        select coalesce(json_agg(${selectPickupPointJson()}), '[]') from pickup_points
        where pickup_points.id in (
          select id from pickup_points where chef_id = location_shares.sharer_id
          union select pickup_point_id from orders
          where customer_id = location_shares.sharer_id and ${IS_IN_PROGRESS}
        )
      )`.as('pickupPoints'),
    ])
    .where('locationShares.token', '=', token)
    .executeTakeFirst();
}

/** Newest first. */
export function listActiveShares(
  database: Database,
  sharerId: string,
  page: PageRequest,
  now: Date,
): Promise<ShareWithRecipient[]> {
  const query = database
    .selectFrom('locationShares')
    .innerJoin('orders', 'orders.id', 'locationShares.orderId')
    .selectAll('locationShares')
    .select([
      'orders.listingName',
      sql<string | null>`(
        select display_name from users where users.id in (orders.customer_id, orders.chef_id) and users.id <> ${sharerId}
      )`.as('recipientName'),
    ])
    .where('sharerId', '=', sharerId)
    .where('endedAt', 'is', null)
    .where('expiresAt', '>', now);
  return listPageRows(query, ['sequenceNumber'], 'desc', page);
}

export function matchOrdersWithExpiredShare(now: Date): OrderCondition {
  return sql`orders.id in (select order_id from location_shares where ended_at is null and expires_at <= ${now})`;
}

/** Returns undefined, and stores nothing, once the share has ended. */
function updateActiveShare(
  transaction: Database,
  shareId: string,
  fields: Partial<Omit<LocationShareRow, 'id'>>,
  now: Date,
): Promise<LocationShareRow | undefined> {
  return transaction
    .updateTable('locationShares')
    .set(fields)
    .where('id', '=', shareId)
    .where('endedAt', 'is', null)
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
}

export function storePosition(
  transaction: Database,
  shareId: string,
  { lat, lng, accuracyMeters }: Position,
  now: Date,
): Promise<LocationShareRow | undefined> {
  const fields = { lastLat: lat, lastLng: lng, lastAccuracyMeters: accuracyMeters, lastAt: now };
  return updateActiveShare(transaction, shareId, fields, now);
}

export function storeEta(
  transaction: Database,
  shareId: string,
  etaSec: number | null,
  now: Date,
): Promise<LocationShareRow | undefined> {
  return updateActiveShare(transaction, shareId, { etaSec }, now);
}

export async function markEtaRequested(transaction: Database, shareId: string, now: Date): Promise<void> {
  await updateActiveShare(transaction, shareId, { etaRequestedAt: now }, now);
}

/** For orders whose pin moved or was revoked. The next position requests a new ETA. */
export async function clearEtas(transaction: Database, orders: OrderRow[]): Promise<void> {
  const orderIds = orders.map(order => order.id);
  await transaction
    .updateTable('locationShares')
    .set({ etaSec: null, etaRequestedAt: null })
    .where(sql<boolean>`order_id = any(${orderIds}::uuid[])`)
    .where('endedAt', 'is', null)
    .execute();
}

/** Erases the position and ETA of the matching shares that had not ended, and returns those shares. */
export function markSharesEnded(
  transaction: Database,
  orderIds: string[],
  { expiredAt, ...columns }: ShareFilter,
  now: Date,
): Promise<LocationShareRow[]> {
  const query = transaction
    .updateTable('locationShares')
    .set({ endedAt: now, lastLat: null, lastLng: null, lastAccuracyMeters: null, lastAt: null, etaSec: null })
    .where(sql<boolean>`order_id = any(${orderIds}::uuid[])`)
    .where('endedAt', 'is', null)
    .where(eb => eb.and(columns))
    .returningAll();
  return (expiredAt ? query.where('expiresAt', '<=', expiredAt) : query).execute();
}
