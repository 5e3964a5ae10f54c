import { DEMO_TOWN } from '../../../dev/region/demoTown';
import { replaceRegion } from '../../src/region/importRegion';
import { getBody } from '../client';
import { context, regionDirectory } from '../testServer';
import { createCustomer } from './users';

/** Takes seconds, and the region outlives each test: call it once, in beforeAll. The world's towns are left out. */
export function importDemoTown(overrides = {}) {
  return replaceRegion({ ...DEMO_TOWN, regionDirectory, databaseUrl: context.config.databaseUrl, ...overrides });
}

/** The results that a new customer gets for the query. */
export async function resolveQuery(query: string, params = {}) {
  const customer = await createCustomer();
  const { items } = await getBody(customer.get('/geo/resolve', { params: { q: query, ...params } }));
  return items;
}

/** By default a walk from the centre of the demo town to the far bank of its river, 2.2 km in a straight line. */
export async function requestRoute(params = {}) {
  const customer = await createCustomer();
  return customer.get('/route/eta', { params: { from: '44,-120', to: '44.002,-119.973', mode: 'walk', ...params } });
}

/** Puts every rate limit that has counted a request past its maximum. */
export async function exhaustRateLimits() {
  await context.database.updateTable('rateLimits').set({ requestCount: 1_000_000 }).execute();
}
