import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createCustomer } from '../../test/factories/users';
import { buildEnvironment, runNode } from '../../test/serverProcess';
import { context, photoDirectory } from '../../test/testServer';

function runCommand(...commandArguments: string[]) {
  const { databaseUrl } = context.config;
  const environment = buildEnvironment({
    databaseUrl,
    smtpUrl: 'smtp://localhost',
    dataDirectory: path.dirname(photoDirectory),
  });
  return runNode(['--import', 'tsx', 'src/cli/resolveSuspension.ts', ...commandArguments], environment);
}

async function createSuspendedUser() {
  const user = await createCustomer();
  await context.database.updateTable('accounts').set({ suspendedAt: context.clock.now() }).execute();
  return user;
}

describe('resolveSuspension', () => {
  it('lifts a suspension', async () => {
    const user = await createSuspendedUser();

    await runCommand('lift', user.email);

    expect((await user.get('/me')).status).toBe(200);
  });

  it('deletes a suspended account', async () => {
    const user = await createSuspendedUser();

    await runCommand('delete-account', user.email);

    expect(await context.database.selectFrom('accounts').select('email').execute()).toEqual([]);
  });

  it('refuses to delete an account that is not suspended', async () => {
    const user = await createCustomer();

    await expect(runCommand('delete-account', user.email)).rejects.toThrow('no suspended account has the address');
  });
});
