export interface ChefTables {
  follows: { followerId: string; chefId: string; lastNotifiedAt: Date | null; createdAt: Date };
}
