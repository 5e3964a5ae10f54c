import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database';
import { listPageRows, type PageRequest } from '../../infrastructure/pagination';
import { selectIsAccountActive } from '../auth/repository';
import type { PickupPointRow } from '../pickupPoints/tables';
import { selectUserSummary, type UserSummaryRow } from '../users/summary';

interface PendingPointRow extends PickupPointRow {
  verificationPhotoId: string;
  verificationRequestedAt: Date;
  chef: UserSummaryRow;
}

/** Oldest request first, without the points of moderatorId and of suspended chefs. */
export function listPendingPoints(
  database: Database,
  moderatorId: string,
  page: PageRequest,
): Promise<PendingPointRow[]> {
  const query = database
    .selectFrom('pickupPoints')
    .selectAll()
    .select(selectUserSummary('pickupPoints.chefId').as('chef'))
    .where('verification', '=', 'pending')
    .where('chefId', '<>', moderatorId)
    .where(selectIsAccountActive(sql.ref('pickupPoints.chefId')))

    .$narrowType<{ verificationPhotoId: string; verificationRequestedAt: Date }>();
  return listPageRows(query, ['verificationRequestedAt', 'id'], 'asc', page);
}
