import { randomUUID } from 'node:crypto';
import { upsertAccount } from '../../src/modules/auth/repository';
import { createSession } from '../../src/modules/auth/service';
import { createClient, getBody } from '../client';
import { context } from '../testServer';

/** A signed-in HTTP client with no profile, carrying its id, email and token. */
export async function createAccount() {
  const email = `${randomUUID()}@example.com`;
  const { id } = await upsertAccount(context.database, { email, createdAt: context.clock.now() });
  const token = await createSession(context, id);
  const { get, post, put, patch, delete: remove, request } = createClient(token);
  return { id, email, token, get, post, put, patch, delete: remove, request };
}

export async function createCustomer(profile = {}) {
  const account = await createAccount();
  await getBody(account.put('/me', { displayName: 'Sam', isChef: false, ...profile }));
  return account;
}

export function createChef(profile = {}) {
  return createCustomer({ displayName: 'Priya', isChef: true, ...profile });
}

export async function createModerator(profile = {}) {
  const moderator = await createCustomer({ displayName: 'Morgan', ...profile });
  await context.database.updateTable('accounts').set({ isModerator: true }).where('id', '=', moderator.id).execute();
  return moderator;
}
