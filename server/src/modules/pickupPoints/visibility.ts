import {
  CLOSED_ORDER_STATUSES,
  IN_PROGRESS_STATUSES,
  type Coordinates,
  type OrderStatus,
  type VisibleLocation,
} from '@porchplate/contract';
import { getCellCentre } from './grid';
import type { PickupPointRow } from './tables';

/** The columns that decide what a viewer sees. revokedAt is a string when the point was read as JSON. */
export interface PickupPointLocation extends Pick<PickupPointRow, 'lat' | 'lng' | 'instructions' | 'precisionMode'> {
  revokedAt: Date | string | null;
}

type VisiblePickupPoint =
  | (Coordinates & { precision: 'exact'; instructions: string })
  | (Coordinates & { precision: 'approximate'; instructions: null });

interface PickupPointViewer {
  isOwner: boolean;
  /** The status of the order through which the viewer reads the point. */
  orderStatus?: OrderStatus;
}

/** What a stranger sees of a point that is not revoked. */
export function getPublicLocation(point: Pick<PickupPointRow, 'lat' | 'lng' | 'precisionMode'>): VisibleLocation {
  return point.precisionMode === 'always'
    ? { precision: 'exact', lat: point.lat, lng: point.lng }
    : { precision: 'approximate', ...getCellCentre(point) };
}

/** The one rule for what a viewer may see of a pickup point. Null means nothing. point is null once it is deleted. */
export function getVisiblePickupPoint(
  point: PickupPointLocation | null,
  { isOwner, orderStatus }: PickupPointViewer,
): VisiblePickupPoint | null {
  if (!point || point.revokedAt) {
    return null;
  }
  // A closed order outlives blocks and unpublished listings, so it would show a former customer every later move of the pin.
  if (!isOwner && orderStatus && CLOSED_ORDER_STATUSES.includes(orderStatus)) {
    return null;
  }
  const hasOrderInProgress = orderStatus !== undefined && IN_PROGRESS_STATUSES.includes(orderStatus);
  const { precision, lat, lng } = getPublicLocation(point);
  if (isOwner || hasOrderInProgress || precision === 'exact') {
    return { precision: 'exact', lat: point.lat, lng: point.lng, instructions: point.instructions };
  }
  return { precision, lat, lng, instructions: null };
}
