import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database';
import { listPageRows, type PageRequest } from '../../infrastructure/pagination';
import type { Tables } from '../../infrastructure/tables';
import { selectIsAccountActive } from '../auth/repository';
import type { MessageRow } from '../messages/tables';
import type { ReportRow } from '../reports/tables';
import { selectUserSummary, type UserSummaryRow } from '../users/summary';

const MAX_EVIDENCE_MESSAGE_COUNT = 500;

export interface ReportCaseRow extends ReportRow {
  reporter: UserSummaryRow;
  reportedUser: UserSummaryRow;
  isReportedUserActive: boolean;
  /** The reporter, the reported user and, for a rating, the chef whose average it affects. */
  involvedUserIds: string[];
}

const INVOLVED_USER_IDS = sql<string[]>`(
  array[reporter_id, reported_user_id]
  || array(select chef_id from ratings where target_type = 'rating' and ratings.id = target_id)
)`;

function selectReportCases(database: Database): SelectQueryBuilder<Tables, 'reports', ReportCaseRow> {
  return database
    .selectFrom('reports')
    .selectAll()
    .select([
      selectUserSummary('reports.reporterId').as('reporter'),
      selectUserSummary('reports.reportedUserId').as('reportedUser'),
      selectIsAccountActive(sql.ref('reports.reportedUserId')).as('isReportedUserActive'),
      INVOLVED_USER_IDS.as('involvedUserIds'),
    ]);
}

export function findReportCase(database: Database, id: string): Promise<ReportCaseRow | undefined> {
  return selectReportCases(database).where('id', '=', id).executeTakeFirst();
}

/** Oldest first, without the reports that involve moderatorId. */
export function listOpenReportCases(
  database: Database,
  moderatorId: string,
  page: PageRequest,
): Promise<ReportCaseRow[]> {
  const query = selectReportCases(database)
    .where('resolvedAt', 'is', null)
    .where(sql<boolean>`${moderatorId} <> all(${INVOLVED_USER_IDS})`);
  return listPageRows(query, ['createdAt', 'id'], 'asc', page);
}

/** Returns false when the report was already resolved. */
export async function markReportResolved(transaction: Database, id: string, now: Date): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('reports')
    .set({ resolvedAt: now })
    .where('id', '=', id)
    .where('resolvedAt', 'is', null)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

/** The messages nearest in time to the report, oldest first. A flood of later messages cannot displace them. */
export async function listEvidenceMessages(database: Database, report: ReportRow): Promise<MessageRow[]> {
  const reportedAt = sql`coalesce((select created_at from messages where id = ${report.targetId}), ${report.createdAt})`;
  const nearestMessages = database
    .selectFrom('messages')
    .selectAll()
    .where('orderId', '=', report.orderId)
    .orderBy(sql`abs(extract(epoch from created_at - ${reportedAt}))`)
    .limit(MAX_EVIDENCE_MESSAGE_COUNT);
  return database.selectFrom(nearestMessages.as('nearest')).selectAll().orderBy('sequenceNumber').execute();
}
