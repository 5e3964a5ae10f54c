import type { VerificationStatus } from '@porchplate/contract';
import { sql, type RawBuilder } from 'kysely';
import {
  getVisiblePickupPoint,
  type PickupPointSecrets,
  type PickupPointViewer,
  type VisiblePickupPoint,
} from '../pickupPoints/visibility';

/** A pickup point as JSON, in which a time is a string. */
export interface PickupPointJson extends Omit<PickupPointSecrets, 'revokedAt'> {
  revokedAt: string | null;
  verification: VerificationStatus;
}

/** The pickup_points row of the surrounding query. Null when an outer join found none. */
export function selectPickupPointJson(): RawBuilder<PickupPointJson | null> {
  return sql`case when pickup_points.id is not null then json_build_object(
    'lat', pickup_points.lat, 'lng', pickup_points.lng, 'instructions', pickup_points.instructions,
    'precisionMode', pickup_points.precision_mode, 'revokedAt', pickup_points.revoked_at,
    'verification', pickup_points.verification
  ) end`;
}

/** point is null once its chef has deleted their account. */
export function getVisiblePoint(point: PickupPointJson | null, viewer: PickupPointViewer): VisiblePickupPoint | null {
  if (!point) {
    return null;
  }
  return getVisiblePickupPoint({ ...point, revokedAt: point.revokedAt ? new Date(point.revokedAt) : null }, viewer);
}
