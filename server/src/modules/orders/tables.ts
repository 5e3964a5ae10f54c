import type { Allergen, DietaryTag, OrderActor, OrderStatus } from '@porchplate/contract';
import type { Generated, Selectable } from 'kysely';

export interface OrderTables {
  orders: {
    id: Generated<string>;
    version: Generated<number>;
    status: OrderStatus;
    customerId: string;
    chefId: string;
    idempotencyKey: string | null;
    requestHash: Buffer | null;
    listingId: string;
    listingName: string;
    listingPhotoId: string | null;
    priceMinor: number;
    currency: string;
    allergens: Allergen[] | null;
    addedAllergens: Generated<Allergen[]>;
    dietaryTags: DietaryTag[];
    windowId: string;
    startsAt: Date;
    endsAt: Date;
    pickupPointId: string;
    pickupLabel: string;
    timeZone: string;
    quantity: number;
    note: string;
    pickupCode: string;
    readyAt: Date | null;

    delayIdempotencyKey: string | null;
    checkedInAt: Date | null;
    handoffPhotoId: string | null;
    chefConfirmedAt: Date | null;
    customerConfirmedAt: Date | null;
    nearbyNotified: Generated<boolean>;
    almostReadyNotified: Generated<boolean>;
    reminderNotified: Generated<boolean>;
    createdAt: Date;
    updatedAt: Date;
  };
  orderStatusChanges: {
    id: Generated<number>;
    orderId: string;
    status: OrderStatus;
    actor: OrderActor;
    reason: string | null;
    createdAt: Date;
  };
}

export type OrderRow = Selectable<OrderTables['orders']>;
