import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { describe, expect, it } from 'vitest';
import { getBody } from '../../test/client';
import { createCustomer, createModerator } from '../../test/factories/users';
import { context } from '../../test/testServer';

const COMMAND_PATH = fileURLToPath(new URL('grantModerator.ts', import.meta.url));

function runCommand(...commandArguments: string[]) {
  return spawnSync(process.execPath, ['--import', 'tsx', COMMAND_PATH, ...commandArguments], {
    env: { ...process.env, DATABASE_URL: context.config.databaseUrl },
    encoding: 'utf8',
  });
}

describe('grantModerator', () => {
  it('grants the role to an address in any letter case', async () => {
    const user = await createCustomer();

    runCommand(user.email.toUpperCase());

    expect((await getBody(user.get('/me'))).isModerator).toBe(true);
  });

  it('withdraws the role from a signed-in moderator', async () => {
    const moderator = await createModerator();

    runCommand(moderator.email, '--withdraw');

    expect((await moderator.get('/moderation/reports')).status).toBe(403);
  });

  it.each([
    [['nobody@example.com'], 'no account has the address nobody@example.com'],
    [['nobody@example.com', '--revoke'], 'usage:'],
  ])('fails for the arguments %j', (commandArguments, expectedMessage) => {
    expect(runCommand(...commandArguments)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});
