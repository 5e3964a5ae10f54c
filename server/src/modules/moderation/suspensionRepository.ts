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

export async function markAccountSuspended(transaction: Database, accountId: string, now: Date): Promise<void> {
  await transaction.updateTable('accounts').set({ suspendedAt: now }).where('id', '=', accountId).execute();
}

export async function liftSuspension(database: Database, accountId: string): Promise<void> {
  await database.updateTable('accounts').set({ suspendedAt: null }).where('id', '=', accountId).execute();
}
