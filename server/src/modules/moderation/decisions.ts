import type { ModerationDecision, Page, PageQuery } from '@porchplate/contract';
import type { Insertable } from 'kysely';
import type { RequestContext } from '../../context';
import type { Database } from '../../infrastructure/database';
import { createPage, decodeCursor, sequenceCursorSchema } from '../../infrastructure/pagination';
import { selectUserSummary, toUserSummary } from '../users/summary';
import { assertModerator } from './access';
import type { ModerationTables } from './tables';

type NewDecision = Omit<Insertable<ModerationTables['moderationDecisions']>, 'moderatorId' | 'createdAt'>;

/** Appends the caller's decision to the audit log, in the transaction that applies it. */
export async function recordDecision(
  transaction: Database,
  context: RequestContext,
  decision: NewDecision,
): Promise<void> {
  await transaction
    .insertInto('moderationDecisions')
    .values({ ...decision, moderatorId: context.userId, createdAt: context.clock.now() })
    .execute();
}

/** Newest first. */
export async function listDecisions(
  context: RequestContext,
  { cursor, limit }: PageQuery,
): Promise<Page<ModerationDecision>> {
  assertModerator(context);
  const beforeSequenceNumber = decodeCursor(cursor, sequenceCursorSchema)?.[0];
  const query = context.database
    .selectFrom('moderationDecisions')
    .select(['id', 'sequenceNumber', 'action', 'badge', 'reason', 'createdAt'])
    .select([selectUserSummary('moderatorId').as('moderator'), selectUserSummary('subjectId').as('subject')])
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1);
  const rows = await (
    beforeSequenceNumber ? query.where('sequenceNumber', '<', beforeSequenceNumber) : query
  ).execute();
  return createPage(
    rows,
    limit,
    row => [row.sequenceNumber],
    ({ id, action, badge, reason, moderator, subject, createdAt }) => ({
      id,
      action,
      badge,
      reason,
      moderator: toUserSummary(moderator),
      subject: toUserSummary(subject),
      createdAt: createdAt.toISOString(),
    }),
  );
}
