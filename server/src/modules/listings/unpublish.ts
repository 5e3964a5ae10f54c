import type { Database } from '../../infrastructure/database';

export async function unpublishChefListings(transaction: Database, chefId: string): Promise<void> {
  await transaction.updateTable('listings').set({ published: false }).where('chefId', '=', chefId).execute();
}
