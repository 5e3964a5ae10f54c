import { DEMO_TOWN } from '../../../dev/region/demoTown';
import { importRegion } from '../../src/region/importRegion';
import { context, regionDirectory } from '../testServer';

/** Takes several seconds, and the region outlives each test: call it once, in beforeAll. */
export function importDemoTown(overrides = {}) {
  return importRegion({ ...DEMO_TOWN, regionDirectory, databaseUrl: context.config.databaseUrl, ...overrides });
}
