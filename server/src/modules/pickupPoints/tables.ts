import type { PrecisionMode, VerificationStatus } from '@porchplate/contract';
import type { Generated, Selectable } from 'kysely';

export interface PickupPointTables {
  pickupPoints: {
    id: Generated<string>;
    chefId: string;
    label: string;
    instructions: string;
    lat: number;
    lng: number;
    publicLat: number;
    publicLng: number;
    precisionMode: PrecisionMode;
    timeZone: string;
    verification: Generated<VerificationStatus>;
    verificationPhotoId: string | null;
    verificationRequestedAt: Date | null;
    rejectionReason: string | null;
    revokedAt: Date | null;
    idempotencyKey: string | null;
    createdAt: Date;
  };
}

export type PickupPointRow = Selectable<PickupPointTables['pickupPoints']>;
