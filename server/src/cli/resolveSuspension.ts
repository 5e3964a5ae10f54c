import { parseArgs } from 'node:util';
import { emailSchema } from '@porchplate/contract';
import { pino } from 'pino';
import { exitWithError, readServerEnvironment } from '../config';
import { systemClock } from '../infrastructure/clock';
import { createDatabase, createPool } from '../infrastructure/database';
import { createPhotoStore } from '../infrastructure/photoStore';
import { deleteAccount } from '../modules/accountDeletion/service';
import { findSuspendedAccountId, liftSuspension } from '../modules/moderation/suspensionRepository';

// A suspended user cannot sign in, so the operator acts on their appeal or their request for deletion.

const USAGE = 'usage: resolveSuspension <lift | delete-account> <e-mail address>';

try {
  const [action, address] = parseArgs({ allowPositionals: true }).positionals;
  const email = emailSchema.safeParse(address).data;
  if (!email || (action !== 'lift' && action !== 'delete-account')) {
    exitWithError(USAGE);
  }
  const environment = readServerEnvironment(process.env);
  const pool = createPool(environment.DATABASE_URL, pino());
  const database = createDatabase(pool);

  const userId = await findSuspendedAccountId(database, email);
  if (!userId) {
    exitWithError(`no suspended account has the address ${email}`);
  }
  if (action === 'lift') {
    await liftSuspension(database, userId);
  } else {
    await deleteAccount({
      userId,
      database,
      clock: systemClock,
      photoStore: createPhotoStore(environment.PHOTO_DIRECTORY),
    });
  }
  await pool.end();
  console.log(`${email} ${action === 'lift' ? 'can sign in again' : 'is deleted'}.`);
} catch (error) {
  exitWithError(error);
}
