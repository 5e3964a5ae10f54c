import { calculateDistanceMeters, LIMITS, type Coordinates, type SharedPosition } from '@porchplate/contract';
import type { AppContext } from '../../../context';
import { getVisiblePoint, type PickupPointJson } from '../../orders/orderPoint';
import { getCellCentre } from '../../pickupPoints/grid';
import { isShareEnded, toSharedPosition } from '../presenter';
import { findShareByToken } from '../repository';

const TOKEN_PATTERN = /^[\w-]{43}$/;

// Adjacent rows of the grid are offset against each other by up to half a cell.
const MAX_NEIGHBOUR_OFFSET_METERS = 1.5 * LIMITS.approximateCellSizeMeters;

export type SharePageLocation =
  | { state: 'waiting' }
  | { state: 'concealed'; ageSec: number }
  | { state: 'visible'; ageSec: number; position: SharedPosition };

/** All that the holder of a link may know. It has nothing of the order: an ETA would help to locate the pin. */
export interface SharePageView {
  sharerName: string;
  remainingSec: number;
  durationSec: number;
  location: SharePageLocation;
}

/** Compares cell centres only, so the edge of the concealed area says nothing of where the pin is in its cell. */
function isInSameOrAdjacentCell(position: Coordinates, pin: Coordinates): boolean {
  const cell = getCellCentre(position);
  const pinCell = getCellCentre(pin);
  const corner = { lat: cell.lat, lng: pinCell.lng };
  return [cell, pinCell].every(centre => calculateDistanceMeters(centre, corner) <= MAX_NEIGHBOUR_OFFSET_METERS);
}

function isPinHidden(point: PickupPointJson): boolean {
  return getVisiblePoint(point, { isOwner: false })?.precision !== 'exact';
}

function getPageLocation(position: SharedPosition | null, points: PickupPointJson[], now: Date): SharePageLocation {
  if (!position) {
    return { state: 'waiting' };
  }
  const ageSec = (now.getTime() - Date.parse(position.recordedAt)) / 1000;
  const isConcealed = points.some(point => isPinHidden(point) && isInSameOrAdjacentCell(position, point));
  return isConcealed ? { state: 'concealed', ageSec } : { state: 'visible', ageSec, position };
}

/** Null for an ended share and an unknown token alike. */
export async function findSharePageView(context: AppContext, token: string): Promise<SharePageView | null> {
  const share = TOKEN_PATTERN.test(token) ? await findShareByToken(context.database, token) : undefined;
  const now = context.clock.now();
  if (!share?.sharerName || isShareEnded(share, now)) {
    return null;
  }
  return {
    sharerName: share.sharerName,
    remainingSec: (share.expiresAt.getTime() - now.getTime()) / 1000,
    durationSec: (share.expiresAt.getTime() - share.createdAt.getTime()) / 1000,
    location: getPageLocation(toSharedPosition(share), share.pickupPoints, now),
  };
}
