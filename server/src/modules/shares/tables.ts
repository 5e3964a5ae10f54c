import type { TravelMode } from '@porchplate/contract';
import type { Generated, Selectable } from 'kysely';

export interface ShareTables {
  locationShares: {
    id: Generated<string>;
    sequenceNumber: Generated<string>;
    orderId: string;
    sharerId: string;
    token: string;
    travelMode: TravelMode;
    lastLat: number | null;
    lastLng: number | null;
    lastAccuracyMeters: number | null;
    lastAt: Date | null;
    etaSec: number | null;
    etaRequestedAt: Date | null;
    createdAt: Date;
    expiresAt: Date;
    endedAt: Date | null;
  };
}

export type LocationShareRow = Selectable<ShareTables['locationShares']>;
