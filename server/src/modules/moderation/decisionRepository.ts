import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database';
import { listPageRows, type PageRequest } from '../../infrastructure/pagination';
import { selectUserSummary, type UserSummaryRow } from '../users/summary';
import type { ModerationTables } from './tables';

export type DecisionValues = Insertable<ModerationTables['moderationDecisions']>;

export interface DecisionRow extends Selectable<ModerationTables['moderationDecisions']> {
  moderator: UserSummaryRow;
  subject: UserSummaryRow;
}

export async function insertDecision(transaction: Database, decision: DecisionValues): Promise<void> {
  await transaction.insertInto('moderationDecisions').values(decision).execute();
}

/** Newest first. */
export function listDecisionRows(database: Database, page: PageRequest): Promise<DecisionRow[]> {
  const query = database
    .selectFrom('moderationDecisions')
    .selectAll()
    .select([selectUserSummary('moderatorId').as('moderator'), selectUserSummary('subjectId').as('subject')]);
  return listPageRows(query, ['sequenceNumber'], 'desc', page);
}
