import type { Database } from '../../infrastructure/database';

export async function unpublishChefListings(transaction: Database, chefId: string): Promise<void> {
  const lockedListingIds = transaction
    .selectFrom('listings')
    .select('id')
    .where('chefId', '=', chefId)
    .orderBy('id')
    .forNoKeyUpdate();
  await transaction.updateTable('listings').set({ published: false }).where('id', 'in', lockedListingIds).execute();
}
