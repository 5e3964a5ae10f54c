import type { VerificationStatus } from '@porchplate/contract';
import { sql, type RawBuilder } from 'kysely';
import type { PickupPointLocation } from './visibility';

export interface PickupPointJson extends PickupPointLocation {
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
