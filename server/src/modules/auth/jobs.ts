import type { AppContext } from '../../context';
import { publishMessages } from '../../infrastructure/publish';
import type { TimedRule } from '../../jobs/timedRule';
import { deleteExpiredSessions, deleteExpiredSignInCodes } from './repository';

async function endExpiredSessions(context: AppContext): Promise<void> {
  const sessions = await deleteExpiredSessions(context.database, context.clock.now());
  await publishMessages(
    context.database,
    sessions.map(session => ({ userIds: [session.accountId], endedSessionId: session.id })),
  );
}

function purgeSignInCodes(context: AppContext): Promise<void> {
  return deleteExpiredSignInCodes(context.database, context.clock.now());
}

export const authTimedRules: TimedRule[] = [endExpiredSessions, purgeSignInCodes];
