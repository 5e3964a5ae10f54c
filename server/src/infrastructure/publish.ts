import type { ServerEvent } from '@porchplate/contract';
import { sql } from 'kysely';
import type { Database } from './database';

export const EVENT_CHANNEL = 'porchplate_events';

/** A NOTIFY payload. Its JSON must stay under PostgreSQL's limit of 8,000 bytes. */
export type BusMessage =
  | { userIds: string[]; event: ServerEvent }
  // Closes the sockets of one session, or of all the user's sessions when endedSessionId is null.
  | { userIds: string[]; endedSessionId: string | null };

/** Delivers the messages to every server process when the surrounding transaction commits. */
export async function publishMessages(database: Database, messages: BusMessage[]): Promise<void> {
  if (messages.length === 0) {
    return;
  }
  const payloads = messages.map(message => JSON.stringify(message));
  await sql`select pg_notify(${EVENT_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(database);
}

export function publishEvent(database: Database, userIds: string[], event: ServerEvent): Promise<void> {
  return publishMessages(database, [{ userIds, event }]);
}
