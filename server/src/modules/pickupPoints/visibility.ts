import { IN_PROGRESS_STATUSES, type Coordinates, type OrderStatus, type VisibleLocation } from '@porchplate/contract';
import { getCellCentre } from './grid';
import type { PickupPointRow } from './tables';

export type PickupPointSecrets = Pick<PickupPointRow, 'lat' | 'lng' | 'instructions' | 'precisionMode' | 'revokedAt'>;

export type VisiblePickupPoint =
  | (Coordinates & { precision: 'exact'; instructions: string })
  | (Coordinates & { precision: 'approximate'; instructions: null });

export interface PickupPointViewer {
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

/** The one rule for what a viewer may see of a pickup point. Null means nothing. */
export function getVisiblePickupPoint(point: PickupPointSecrets, viewer: PickupPointViewer): VisiblePickupPoint | null {
  if (point.revokedAt) {
    return null;
  }
  const hasOrderInProgress = viewer.orderStatus !== undefined && IN_PROGRESS_STATUSES.includes(viewer.orderStatus);
  const { precision, lat, lng } = getPublicLocation(point);
  if (viewer.isOwner || hasOrderInProgress || precision === 'exact') {
    return { precision: 'exact', lat: point.lat, lng: point.lng, instructions: point.instructions };
  }
  return { precision, lat, lng, instructions: null };
}
