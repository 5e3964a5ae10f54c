import { OPEN_ORDER_STATUSES } from '@porchplate/contract';
import { runDueJobs } from '../../server/src/jobs/runDueJobs';
import type { DevServer } from '../server/startDevServer';
import { getDemoEmail } from './demoAccounts';
import { createDemoOrder, CURRENT_ORDERS, PAST_ORDERS } from './demoOrders';
import { DEMO_CUSTOMER_NAMES, signInDemoWorld, type DemoWorld } from './demoWorld';
import { addCurrentWindows } from './pickupWindows';
import { moveChefsIntoRegion, seedChefs } from './seedChefs';
import { seedTrust } from './seedTrust';

const HISTORY_AGE_SEC = 6 * 24 * 3600;

/** Runs with the clock set back, so that its orders are in the past. */
async function seedHistory(
  { context }: DevServer,
  world: DemoWorld,
  photoDirectory: string | undefined,
): Promise<void> {
  context.clock.advance(-HISTORY_AGE_SEC);
  await Promise.all(
    DEMO_CUSTOMER_NAMES.map(displayName => world.getUser(displayName).api.put('/me', { displayName, isChef: false })),
  );
  await world.getUser('Morgan').api.post('/dev/moderators', { email: getDemoEmail('Morgan') });
  await seedChefs(context.database, world, photoDirectory);
  await addCurrentWindows(context);
  await seedTrust(world, context.clock.now(), photoDirectory);
  for (const demoOrder of PAST_ORDERS) {
    await createDemoOrder(world, demoOrder, context.clock.now());
  }
  context.clock.advance(HISTORY_AGE_SEC);
  await runDueJobs(context);
  await context.database
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', 'in', world.userIds)
    .execute();
}

/** Creates the demo neighbourhood once. On later starts it adds only current windows, and orders when none is open. */
export async function seedDemoData(server: DevServer, photoDirectory: string | undefined): Promise<void> {
  const { database, clock } = server.context;
  const world = await signInDemoWorld(server.url);
  const demoUsers = await database.selectFrom('users').select('id').where('id', 'in', world.userIds).execute();
  if (demoUsers.length === 0) {
    await seedHistory(server, world, photoDirectory);
  } else {
    await moveChefsIntoRegion(database, world);
  }
  await runDueJobs(server.context);
  await addCurrentWindows(server.context);

  const openOrder = await database
    .selectFrom('orders')
    .select('id')
    .where('chefId', '=', world.getUser('Priya').id)
    .where('status', 'in', OPEN_ORDER_STATUSES)
    .executeTakeFirst();
  if (!openOrder) {
    for (const demoOrder of CURRENT_ORDERS) {
      // What was done in the app since the first start, such as a block or a deletion, can refuse a demo order.
      await createDemoOrder(world, demoOrder, clock.now()).catch(error =>
        console.warn(`Skipped a demo order: ${error.message}`),
      );
    }
  }
}
