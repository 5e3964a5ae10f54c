import { parseArgs } from 'node:util';
import { emailSchema } from '@porchplate/contract';
import { pino } from 'pino';
import { exitWithError, readDatabaseUrl, verifySetting } from '../config';
import { createDatabase, createPool } from '../infrastructure/database';
import { setModeratorRole } from '../modules/auth/repository';

const USAGE = 'usage: grantModerator <e-mail address> [--withdraw]';

function parseArguments(): { email: string; isModerator: boolean } {
  const { values, positionals } = parseArgs({ strict: false, options: { withdraw: { type: 'boolean' } } });
  const { withdraw, ...unknownOptions } = values;
  const email = emailSchema.safeParse(positionals[0]).data;
  if (!email || positionals.length > 1 || Object.keys(unknownOptions).length > 0) {
    exitWithError(USAGE);
  }
  return { email, isModerator: !withdraw };
}

try {
  const { email, isModerator } = parseArguments();
  const pool = createPool(readDatabaseUrl(process.env), pino());
  await verifySetting('DATABASE_URL', pool.query('select from accounts limit 1'));
  const hasAccount = await setModeratorRole(createDatabase(pool), email, isModerator);
  await pool.end();
  if (!hasAccount) {
    exitWithError(`no account has the address ${email}: its owner must sign in once first`);
  }
  console.log(`${email} ${isModerator ? 'has' : 'does not have'} the moderator role.`);
} catch (error) {
  exitWithError(error);
}
