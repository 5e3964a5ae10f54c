import type { Database } from '../../infrastructure/database';
import type { PickupWindowRow } from './tables';

export type WindowValues = Pick<PickupWindowRow, 'startsAt' | 'endsAt' | 'portions'>;

/** Earliest first. */
export async function listWindows(
  database: Database,
  listingIds: string[],
  endsAfter: Date,
): Promise<PickupWindowRow[]> {
  return database
    .selectFrom('pickupWindows')
    .selectAll()
    .where(eb => eb('listingId', '=', eb.fn.any(eb.val(listingIds))))
    .where('endsAt', '>', endsAfter)
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
}

/** The listing's windows that have not ended, and those of its past windows whose id is in pastIds. */
export function listEditableWindows(
  database: Database,
  listingId: string,
  pastIds: string[],
  now: Date,
): Promise<PickupWindowRow[]> {
  return database
    .selectFrom('pickupWindows')
    .selectAll()
    .where('listingId', '=', listingId)
    .where(eb => eb.or([eb('endsAt', '>', now), eb('id', '=', eb.fn.any(eb.val(pastIds)))]))
    .execute();
}

export async function insertWindows(transaction: Database, listingId: string, windows: WindowValues[]): Promise<void> {
  if (windows.length > 0) {
    await transaction
      .insertInto('pickupWindows')
      .values(windows.map(window => ({ ...window, listingId })))
      .execute();
  }
}

/** Returns false, and changes nothing, when portions is below the window's portionsTaken. */
export async function updateWindow(
  transaction: Database,
  { id, startsAt, endsAt, portions }: PickupWindowRow,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('pickupWindows')
    .set({ startsAt, endsAt, portions })
    .where('id', '=', id)
    .where('portionsTaken', '<=', portions)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

export async function deleteWindows(transaction: Database, ids: string[]): Promise<void> {
  if (ids.length > 0) {
    await transaction.deleteFrom('pickupWindows').where('id', 'in', ids).execute();
  }
}
