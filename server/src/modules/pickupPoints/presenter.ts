import type { PickupPoint } from '@porchplate/contract';
import { getPhotoUrl } from '../photos/url';
import type { PickupPointUsageRow } from './repository';

/** Holds the exact pin, so it is only for the point's chef and moderators. */
export function toPickupPoint(row: PickupPointUsageRow): PickupPoint {
  return {
    id: row.id,
    label: row.label,
    instructions: row.instructions,
    lat: row.lat,
    lng: row.lng,
    precisionMode: row.precisionMode,
    timeZone: row.timeZone,
    verification: row.verification,
    verificationPhotoUrl: getPhotoUrl(row.verificationPhotoId),
    rejectionReason: row.rejectionReason,
    published: row.revokedAt === null,
    revokedAt: row.revokedAt?.toISOString() ?? null,
    listingCount: row.listingCount,
    openOrderCount: row.openOrderCount,
    createdAt: row.createdAt.toISOString(),
  };
}
