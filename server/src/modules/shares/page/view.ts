import { calculateDistanceMeters, LIMITS, type Coordinates, type SharedPosition } from '@porchplate/contract';
import type { AppContext } from '../../../context';
import type { Database } from '../../../infrastructure/database';
import { findAreaName } from '../../geocoding/service';
import { getCellCentre } from '../../pickupPoints/grid';
import type { PickupPointJson } from '../../pickupPoints/pointJson';
import { getVisiblePickupPoint } from '../../pickupPoints/visibility';
import { isShareEnded, toSharedPosition } from '../presenter';
import { findShareByToken, type ShareWithSharer } from '../repository';

const TOKEN_PATTERN = /^[\w-]{43}$/;

// Adjacent rows of the grid are offset against each other by up to half a cell.
const MAX_NEIGHBOUR_OFFSET_METERS = 1.5 * LIMITS.approximateCellSizeMeters;

export type SharePageLocation =
  | { state: 'waiting' }
  | { state: 'concealed'; ageSec: number }
  | { state: 'visible'; ageSec: number; position: SharedPosition; areaName: string | null };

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
  return getVisiblePickupPoint(point, { isOwner: false })?.precision !== 'exact';
}

async function getPageLocation(database: Database, share: ShareWithSharer, now: Date): Promise<SharePageLocation> {
  const position = toSharedPosition(share);
  if (!position) {
    return { state: 'waiting' };
  }
  const ageSec = (now.getTime() - Date.parse(position.recordedAt)) / 1000;
  if (share.pickupPoints.some(point => isPinHidden(point) && isInSameOrAdjacentCell(position, point))) {
    return { state: 'concealed', ageSec };
  }
  return { state: 'visible', ageSec, position, areaName: await findAreaName(database, position) };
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
    location: await getPageLocation(context.database, share, now),
  };
}
