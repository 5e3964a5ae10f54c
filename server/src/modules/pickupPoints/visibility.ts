import { IN_PROGRESS_STATUSES, type Coordinates, type OrderStatus } from '@porchplate/contract';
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

/** The one rule for what a viewer may see of a pickup point. Null means nothing. */
export function getVisiblePickupPoint(point: PickupPointSecrets, viewer: PickupPointViewer): VisiblePickupPoint | null {
  if (point.revokedAt) {
    return null;
  }
  const hasOrderInProgress = viewer.orderStatus !== undefined && IN_PROGRESS_STATUSES.includes(viewer.orderStatus);
  if (viewer.isOwner || hasOrderInProgress || point.precisionMode === 'always') {
    return { precision: 'exact', lat: point.lat, lng: point.lng, instructions: point.instructions };
  }
  return { precision: 'approximate', ...getCellCentre(point), instructions: null };
}
