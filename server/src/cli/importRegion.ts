import { parseArgs } from 'node:util';
import pg from 'pg';
import { importRegion, loadRegion } from '../region/importRegion';
import { RegionError } from '../region/regionError';

const USAGE = 'usage: region:import -- <extract.osm.pbf> --country <ISO code>, or region:import -- --load-only';
const UNDEFINED_TABLE_CODE = '42P01';

async function runImport(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { country: { type: 'string' }, 'load-only': { type: 'boolean' } },
  });
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new RegionError('DATABASE_URL must hold the address of the PostgreSQL database');
  }
  const target = { databaseUrl, regionDirectory: process.env.REGION_DIRECTORY || '.data/region' };
  const [pbfPath, ...extraArguments] = positionals;

  if (values['load-only'] && !pbfPath) {
    await loadRegion(target);
  } else if (pbfPath && values.country && extraArguments.length === 0 && !values['load-only']) {
    await importRegion({ ...target, pbfPath, countryCode: values.country, onProgress: console.log });
  } else {
    throw new RegionError(USAGE);
  }
  console.log(`The region in ${target.regionDirectory} is in service`);
}

function describeError(error: NodeJS.ErrnoException): string {
  if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_CODE) {
    return 'the database at DATABASE_URL has no gazetteer tables: run the migrations first';
  }
  if (error.code === 'ECONNREFUSED') {
    return 'PostgreSQL does not answer at DATABASE_URL';
  }
  // An error with a code comes from the system, the database or parseArgs, and its message names the cause.
  return error instanceof RegionError || error.code ? error.message : String(error.stack);
}

await runImport().catch(error => {
  console.error(`Import failed: ${describeError(error)}`);
  process.exitCode = 1;
});
