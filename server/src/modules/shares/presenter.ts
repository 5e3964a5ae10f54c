import type { LocationShare, SharedPosition } from '@porchplate/contract';
import type { RequestContext } from '../../context';
import type { LocationShareRow } from './tables';

type TimeColumn = 'expiresAt' | 'endedAt' | 'lastAt';

/** A share row. Its times are strings when it was read as JSON. */
export interface ShareFields extends Omit<LocationShareRow, TimeColumn | 'createdAt' | 'etaRequestedAt'> {
  expiresAt: Date | string;
  endedAt: Date | string | null;
  lastAt: Date | string | null;
}

/** Expiry holds before the timed rule has recorded it. */
export function isShareEnded(share: ShareFields, now: Date): boolean {
  return share.endedAt !== null || new Date(share.expiresAt) <= now;
}

export function toSharedPosition({ lastLat, lastLng, lastAccuracyMeters, lastAt }: ShareFields): SharedPosition | null {
  if (lastLat === null || lastLng === null || lastAccuracyMeters === null || lastAt === null) {
    return null;
  }
  return { lat: lastLat, lng: lastLng, accuracyMeters: lastAccuracyMeters, recordedAt: new Date(lastAt).toISOString() };
}

export function toLocationShare(context: RequestContext, share: ShareFields): LocationShare {
  const isEnded = isShareEnded(share, context.clock.now());
  return {
    id: share.id,
    orderId: share.orderId,
    sharerId: share.sharerId,
    travelMode: share.travelMode,
    url: share.sharerId === context.userId ? `${context.config.publicUrl}/live/${share.token}` : null,
    expiresAt: new Date(share.expiresAt).toISOString(),
    isEnded,
    position: isEnded ? null : toSharedPosition(share),
    etaSec: isEnded ? null : share.etaSec,
  };
}
