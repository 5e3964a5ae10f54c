import type { ModerationDecision, Page, PageQuery } from '@porchplate/contract';
import type { RequestContext } from '../../context';
import type { Database } from '../../infrastructure/database';
import { createPage, parsePageQuery, sequenceCursorSchema } from '../../infrastructure/pagination';
import { toUserSummary } from '../users/summary';
import { assertModerator } from './access';
import { insertDecision, listDecisionRows, type DecisionRow, type DecisionValues } from './decisionRepository';

function toDecision({ id, action, badge, reason, moderator, subject, createdAt }: DecisionRow): ModerationDecision {
  return {
    id,
    action,
    badge,
    reason,
    moderator: toUserSummary(moderator),
    subject: toUserSummary(subject),
    createdAt: createdAt.toISOString(),
  };
}

/** Appends the caller's decision to the audit log, in the transaction that applies it. */
export function recordDecision(
  transaction: Database,
  context: RequestContext,
  decision: Omit<DecisionValues, 'moderatorId' | 'createdAt'>,
): Promise<void> {
  return insertDecision(transaction, { ...decision, moderatorId: context.userId, createdAt: context.clock.now() });
}

export async function listDecisions(context: RequestContext, query: PageQuery): Promise<Page<ModerationDecision>> {
  assertModerator(context);
  const rows = await listDecisionRows(context.database, parsePageQuery(query, sequenceCursorSchema));
  return createPage(rows, query.limit, row => [row.sequenceNumber], toDecision);
}
