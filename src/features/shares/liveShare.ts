import { LIMITS, type LocationShare, type Order } from '@porchplate/contract';

/** What the events have reported about a share since the app started. */
export type ShareUpdate = Pick<LocationShare, 'isEnded' | 'position' | 'etaSec'>;

export interface LiveShare extends LocationShare {
  /** "waiting": no position has arrived yet. "paused": the latest one is older than sharePausedAfterSec. */
  state: 'waiting' | 'live' | 'paused' | 'ended';
}

export const ENDED_SHARE_UPDATE: ShareUpdate = { isEnded: true, position: null, etaSec: null };

export function findShare(order: Order, sharerId: string): LocationShare | undefined {
  return order.shares.find(share => share.sharerId === sharerId);
}

function getRecordedTimeMs({ position }: ShareUpdate): number {
  return position ? Date.parse(position.recordedAt) : 0;
}

/** An ending is final. On equal times `next` wins, because a new ETA is published with the previous position. */
export function getNewestUpdate(current: ShareUpdate, next: ShareUpdate = current): ShareUpdate {
  if (current.isEnded || next.isEnded) {
    return ENDED_SHARE_UPDATE;
  }
  return getRecordedTimeMs(next) >= getRecordedTimeMs(current) ? next : current;
}

export function isShareExpired(share: LocationShare, now: Date): boolean {
  return Date.parse(share.expiresAt) <= now.getTime();
}

export function toLiveShare(share: LocationShare, update: ShareUpdate | undefined, now: Date): LiveShare {
  const { isEnded, position, etaSec } = getNewestUpdate(share, update);
  if (isEnded || isShareExpired(share, now)) {
    return { ...share, ...ENDED_SHARE_UPDATE, state: 'ended' };
  }
  if (!position) {
    return { ...share, state: 'waiting' };
  }
  const isPaused = now.getTime() - Date.parse(position.recordedAt) >= LIMITS.sharePausedAfterSec * 1000;
  return { ...share, position, etaSec, state: isPaused ? 'paused' : 'live' };
}
