import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { z } from 'zod';
import { DEMO_TOWN } from '../region/demoTown';
import { DEMO_ACCOUNTS } from '../seed/demoAccounts';
import { addCurrentWindows } from '../seed/pickupWindows';
import { seedDemoData } from '../seed/seedDemoData';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './databaseAdmin';
import { prepareRegion } from './prepareRegion';
import { startDevServer } from './startDevServer';

const DATA_DIRECTORY = fileURLToPath(new URL('../../.data/dev', import.meta.url));
const WINDOW_REFRESH_INTERVAL_MS = 60_000;

const environmentSchema = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    REGION_PBF: z.string().optional(),
    REGION_COUNTRY: z.string().optional(),
    SEED_PHOTO_DIRECTORY: z.string().optional(),
  })
  .refine(values => !values.REGION_PBF || values.REGION_COUNTRY, 'REGION_PBF requires REGION_COUNTRY, such as US');

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Starts the dev server as the environment describes it, with the demo data. Resolves to its address. */
export async function startSeededServer(): Promise<string> {
  const { data: environment, error } = environmentSchema.safeParse(process.env);
  if (error) {
    exitWithMessage(z.prettifyError(error));
  }
  await createDatabaseIfMissing(DEV_DATABASE_URL).catch((cause: NodeJS.ErrnoException) =>
    exitWithMessage(
      `Cannot use PostgreSQL at ${new URL(DEV_DATABASE_URL).host} (${cause.message || cause.code}): start it, or set DATABASE_URL.`,
    ),
  );

  const { PORT, REGION_PBF, REGION_COUNTRY, SEED_PHOTO_DIRECTORY } = environment;
  const region = REGION_PBF && REGION_COUNTRY ? { pbfPath: REGION_PBF, countryCode: REGION_COUNTRY } : DEMO_TOWN;
  const server = await startDevServer({
    databaseUrl: DEV_DATABASE_URL,
    port: PORT,
    dataDirectory: DATA_DIRECTORY,
    pbfPath: region.pbfPath,
    prepareRegion: () => prepareRegion(region, DATA_DIRECTORY, DEV_DATABASE_URL),
  });
  server.context.mailer.onSend = mail => console.log(`Mail to ${mail.to}: ${mail.subject}`);
  // A restart sets an advanced clock back, and so revives windows that the search index has pruned.
  await sql`select refresh_discover_listing(id) from listings`.execute(server.context.database);
  await seedDemoData(server, SEED_PHOTO_DIRECTORY);
  setInterval(() => addCurrentWindows(server.context).catch(console.error), WINDOW_REFRESH_INTERVAL_MS);

  console.log(`\nAPI      ${server.url}`);
  console.log(`Accounts ${DEMO_ACCOUNTS.map(account => account.email).join(', ')} (sign-in codes print here)`);
  return server.url;
}
