import { DEMO_TOWN } from '../../../dev/region/demoTown';
import { replaceRegion } from '../../src/region/importRegion';
import { context, regionDirectory } from '../testServer';

/** Takes seconds, and the region outlives each test: call it once, in beforeAll. The world's towns are left out. */
export function importDemoTown(overrides = {}) {
  return replaceRegion({ ...DEMO_TOWN, regionDirectory, databaseUrl: context.config.databaseUrl, ...overrides });
}
