import type { Database } from '../../infrastructure/database';
import type { PhotoRow } from './tables';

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
