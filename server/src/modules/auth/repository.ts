import type { Language } from '@porchplate/contract';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Caller } from '../../context';
import type { Database } from '../../infrastructure/database';

export async function replaceSignInCode(
  database: Database,
  signInCode: { email: string; codeHash: Buffer; expiresAt: Date },
): Promise<void> {
  const values = { ...signInCode, attemptCount: 0 };
  await database
    .insertInto('signInCodes')
    .values(values)
    .onConflict(conflict => conflict.column('email').doUpdateSet(values))
    .execute();
}

/** Counts one attempt. Returns false when the address has no unexpired code with attempts left. */
export async function recordCodeAttempt(
  database: Database,
  email: string,
  maxAttemptCount: number,
  now: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('signInCodes')
    .set(eb => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('attemptCount', '<', maxAttemptCount)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

/** Returns false when the address has no code with this hash. */
export async function deleteSignInCode(database: Database, email: string, codeHash: Buffer): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  return numDeletedRows > 0n;
}

export function upsertAccount(
  database: Database,
  account: { email: string; language?: Language; createdAt: Date },
): Promise<{ id: string; suspendedAt: Date | null }> {
  return database
    .insertInto('accounts')
    .values(account)
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email: account.email, language: account.language }))
    .returning(['id', 'suspendedAt'])
    .executeTakeFirstOrThrow();
}

/** Returns false when no account has the address. */
export async function setModeratorRole(database: Database, email: string, isModerator: boolean): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('accounts')
    .set({ isModerator })
    .where('email', '=', email)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

/** A subquery: whether the user's account exists and is not suspended. */
export function selectIsAccountActive(userId: string | Expression<string>): RawBuilder<boolean> {
  // As an EXISTS, PostgreSQL can choose to hash every account for one page of rows.
  return sql`((select suspended_at is null from accounts where accounts.id = ${userId}) is true)`;
}

export async function isAccountActive(database: Database, accountId: string): Promise<boolean> {
  const row = await database.selectNoFrom(selectIsAccountActive(accountId).as('isActive')).executeTakeFirstOrThrow();
  return row.isActive;
}

export async function insertSession(
  database: Database,
  session: { tokenHash: Buffer; accountId: string; expiresAt: Date },
): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteAccountSessions(database: Database, accountId: string): Promise<void> {
  await database.deleteFrom('sessions').where('accountId', '=', accountId).execute();
}

export function findSessionCaller(database: Database, tokenHash: Buffer, now: Date): Promise<Caller | undefined> {
  return database
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
    .leftJoin('users', 'users.id', 'accounts.id')
    .select(eb => [
      'accounts.id as userId',
      'sessions.id as sessionId',
      'accounts.language',
      'accounts.hourCycle',
      'accounts.isModerator',
      eb('users.id', 'is not', null).$castTo<boolean>().as('hasProfile'),
      eb('users.isChef', 'is', true).$castTo<boolean>().as('isChef'),
    ])
    .where('sessions.tokenHash', '=', tokenHash)
    .where('sessions.expiresAt', '>', now)
    .where('accounts.suspendedAt', 'is', null)
    .executeTakeFirst();
}

/** The sessionIds that are deleted or expired. */
export async function listEndedSessionIds(database: Database, sessionIds: string[], now: Date): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select candidate.id from unnest(${sessionIds}::uuid[]) as candidate (id)
    where not exists (select from sessions where sessions.id = candidate.id and expires_at > ${now})
  `.execute(database);
  return rows.map(row => row.id);
}

export function deleteExpiredSessions(database: Database, now: Date): Promise<{ id: string; accountId: string }[]> {
  return database.deleteFrom('sessions').where('expiresAt', '<=', now).returning(['id', 'accountId']).execute();
}

export async function deleteExpiredSignInCodes(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
}
