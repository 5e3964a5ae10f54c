import type { Generated, Selectable } from 'kysely';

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

export type RatingRow = Selectable<RatingTables['ratings']>;
