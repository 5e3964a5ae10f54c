import type { Database } from '../../infrastructure/database';

export async function findSuspendedAccountId(database: Database, email: string): Promise<string | undefined> {
  const account = await database
    .selectFrom('accounts')
    .select('id')
    .where('email', '=', email)
    .where('suspendedAt', 'is not', null)
    .executeTakeFirst();
  return account?.id;
}

export async function liftSuspension(database: Database, accountId: string): Promise<void> {
  await database.updateTable('accounts').set({ suspendedAt: null }).where('id', '=', accountId).execute();
}
