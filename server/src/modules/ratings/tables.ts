import type { Generated } from 'kysely';

export interface RatingTables {
  ratings: {
    id: Generated<string>;
    orderId: string;
    customerId: string;
    chefId: string;
    stars: number;
    comment: string;
    removedAt: Date | null;
    createdAt: Date;
  };
}
