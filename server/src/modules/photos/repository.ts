import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database';
import type { Tables } from '../../infrastructure/tables';
import type { PhotoRow } from './tables';

export type PhotoIdQuery = SelectQueryBuilder<Tables, 'photos', { id: string }>;

export async function insertPhoto(database: Database, photo: PhotoRow): Promise<void> {
  await database.insertInto('photos').values(photo).execute();
}

export function findPhoto(database: Database, photoId: string): Promise<PhotoRow | undefined> {
  return database.selectFrom('photos').selectAll().where('id', '=', photoId).executeTakeFirst();
}

export async function isHandoffCustomer(database: Database, photoId: string, userId: string): Promise<boolean> {
  const order = await database
    .selectFrom('orders')
    .select('id')
    .where('handoffPhotoId', '=', photoId)
    .where('customerId', '=', userId)
    .executeTakeFirst();
  return order !== undefined;
}

export async function isHandoffReported(database: Database, photoId: string): Promise<boolean> {
  const report = await database
    .selectFrom('reports')
    .innerJoin('orders', 'orders.id', 'reports.orderId')
    .select('reports.id')
    .where('orders.handoffPhotoId', '=', photoId)
    .where('reports.resolvedAt', 'is', null)
    .executeTakeFirst();
  return report !== undefined;
}

/** Photos uploaded before the cutoff that no row refers to. */
export function selectUnattachedPhotoIds(database: Database, cutoff: Date): PhotoIdQuery {
  return database
    .selectFrom('photos')
    .select('id')
    .where('createdAt', '<', cutoff)
    .where(
      sql<boolean>`
        not exists (select from users where photo_id = photos.id)
        and not exists (select from listings where photo_id = photos.id)
        and not exists (select from pickup_points where verification_photo_id = photos.id)
        and not exists (select from orders where listing_photo_id = photos.id)
        and not exists (select from orders where handoff_photo_id = photos.id)
      `,
    );
}

/** Handoff photos uploaded before the cutoff, except those that an unresolved report opens to moderators. */
export function selectOldHandoffPhotoIds(database: Database, cutoff: Date): PhotoIdQuery {
  return database
    .selectFrom('photos')
    .select('id')
    .where('purpose', '=', 'handoff')
    .where('createdAt', '<', cutoff)
    .where(
      sql<boolean>`not exists (
        select from orders join reports on reports.order_id = orders.id
        where orders.handoff_photo_id = photos.id and reports.resolved_at is null
      )`,
    );
}

export function deletePhotos(database: Database, photoIds: PhotoIdQuery): Promise<{ id: string }[]> {
  return database.deleteFrom('photos').where('id', 'in', photoIds).returning('id').execute();
}
