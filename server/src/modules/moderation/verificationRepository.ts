import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database';
import type { TimeCursor } from '../../infrastructure/pagination';
import { selectIsAccountActive } from '../orders/repository';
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
  cursor: TimeCursor | undefined,
  rowCount: number,
): Promise<PendingPointRow[]> {
  return database
    .selectFrom('pickupPoints')
    .selectAll()
    .select(selectUserSummary('pickupPoints.chefId').as('chef'))
    .where('verification', '=', 'pending')
    .where('chefId', '<>', moderatorId)
    .where(selectIsAccountActive(sql.ref('pickupPoints.chefId')))
    .where(sql<boolean>`${cursor ? sql`(verification_requested_at, id) > (${sql.join(cursor)})` : true}`)
    .orderBy('verificationRequestedAt')
    .orderBy('id')
    .limit(rowCount)
    .$narrowType<{ verificationPhotoId: string; verificationRequestedAt: Date }>()
    .execute();
}

export function lockPickupPoint(transaction: Database, id: string): Promise<PickupPointRow | undefined> {
  return transaction.selectFrom('pickupPoints').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
}
