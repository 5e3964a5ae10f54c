import type { Allergen, DietaryTag } from '@porchplate/contract';
import type { Generated, Selectable } from 'kysely';

export interface ListingTables {
  listings: {
    id: Generated<string>;
    chefId: string;
    pickupPointId: string;
    name: string;
    description: string;
    photoId: string | null;
    priceMinor: number;
    currency: string;
    published: boolean;
    allergens: Allergen[] | null;
    dietaryTags: Generated<DietaryTag[]>;
    orderCutoffMinutes: number | null;
    preparationMinutes: number | null;
    maxQuantity: number | null;
    removedAt: Date | null;
    idempotencyKey: string | null;
    createdAt: Date;
  };
  pickupWindows: {
    id: Generated<string>;
    listingId: string;
    startsAt: Date;
    endsAt: Date;
    portions: number;
    portionsTaken: Generated<number>;
  };
}

export type ListingRow = Selectable<ListingTables['listings']>;
export type PickupWindowRow = Selectable<ListingTables['pickupWindows']>;
