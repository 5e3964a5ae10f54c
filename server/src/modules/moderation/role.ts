import type { Database } from '../../infrastructure/database';

/** Returns false when no account has the address. */
export async function setModeratorRole(database: Database, email: string, isModerator: boolean): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('accounts')
    .set({ isModerator })
    .where('email', '=', email)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}
