import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import lookUpTimeZone from '@photostructure/tz-lookup';
import type pg from 'pg';
import { getCountryName } from '../modules/geocoding/countries';
import { writeDefaultDriveTimeFactors } from '../modules/routing/driveTimeFactors';
import { readExtract } from './extract';
import { buildGazetteer } from './gazetteer';
import {
  importWorldTowns,
  readGazetteerFile,
  replaceRegionRows,
  withGazetteerLock,
  writeGazetteerFile,
} from './gazetteerStore';
import { getBoundsCentre, type Bounds } from './geometry';
import { getBuildDirectory, getBuildsDirectory, readManifest, writeManifest, type RegionManifest } from './manifest';
import { RegionError } from './regionError';
import { buildAdminDatabase, buildRoadTiles } from './roadTiles';
import { loadValhalla } from './valhalla';

interface RegionTarget {
  regionDirectory: string;
  /** A migrated database. */
  databaseUrl: string;
}

interface ImportRegionOptions extends RegionTarget {
  pbfPath: string;
  /** ISO 3166-1 alpha-2, in either case. */
  countryCode: string;
  onProgress?: (message: string) => void;
}

type BuildOptions = Required<ImportRegionOptions>;

const BUILD_ID_PATTERN = /^[\da-f-]{36}$/;

function parseCountryCode(text: string): string {
  const upperCaseText = text.trim().toUpperCase();
  const countryCode = upperCaseText === 'UK' ? 'GB' : upperCaseText;
  if (!/^[A-Z]{2}$/.test(countryCode) || [countryCode, 'Unknown Region'].includes(getCountryName(countryCode, 'en'))) {
    throw new RegionError(`the country must be an ISO 3166-1 alpha-2 code such as US, received "${text}"`);
  }
  return countryCode;
}

async function importGazetteer(client: pg.Client, buildDirectory: string, options: BuildOptions): Promise<Bounds> {
  const { pbfPath, countryCode, onProgress } = options;
  onProgress(`Reading ${pbfPath}`);
  const extract = await readExtract(pbfPath);
  const gazetteer = await buildGazetteer(extract, countryCode);
  onProgress(`Indexing ${gazetteer.entries.length} names and ${gazetteer.addresses.length} addresses`);
  await Promise.all([writeGazetteerFile(buildDirectory, gazetteer), replaceRegionRows(client, gazetteer)]);
  return extract.bounds;
}

/** Builds the road tiles and the gazetteer side by side, in a new directory and in the client's open transaction. */
async function createBuild(client: pg.Client, options: BuildOptions): Promise<RegionManifest> {
  const { pbfPath, countryCode, regionDirectory, onProgress } = options;
  const buildId = randomUUID();
  const buildDirectory = getBuildDirectory(regionDirectory, buildId);
  await mkdir(buildDirectory);

  const hasRoadTiles = (await loadValhalla()) !== undefined;
  onProgress(
    hasRoadTiles
      ? 'Building the road tiles'
      : `Skipping the road tiles: Valhalla does not load on ${process.platform} ${process.arch}`,
  );
  const abortController = new AbortController();
  const tileOptions = { pbfPath, buildDirectory, countryCode, signal: abortController.signal };
  const tileBuild = hasRoadTiles ? buildAdminDatabase(tileOptions).then(() => buildRoadTiles(tileOptions)) : undefined;
  const tileBuildEnd = Promise.allSettled([tileBuild]);
  try {
    // A damaged extract fails both steps, and this one has the clearer message.
    const bounds = await importGazetteer(client, buildDirectory, options);
    await tileBuild;
    const centre = getBoundsCentre(bounds);
    return { buildId, countryCode, timeZone: lookUpTimeZone(centre.lat, centre.lng), bounds, hasRoadTiles };
  } finally {
    abortController.abort();
    await tileBuildEnd;
  }
}

async function removeUnusedBuilds(regionDirectory: string): Promise<void> {
  const manifest = await readManifest(regionDirectory);
  const buildIds = await readdir(getBuildsDirectory(regionDirectory));
  for (const buildId of buildIds.filter(id => BUILD_ID_PATTERN.test(id) && id !== manifest?.buildId)) {
    await rm(getBuildDirectory(regionDirectory, buildId), { recursive: true, maxRetries: 3 });
  }
}

/** The previous region stays in service until the last step, and so after any failure. */
export async function replaceRegion({ onProgress = () => {}, ...options }: ImportRegionOptions): Promise<void> {
  const { regionDirectory, databaseUrl } = options;
  const countryCode = parseCountryCode(options.countryCode);
  await mkdir(getBuildsDirectory(regionDirectory), { recursive: true });

  await withGazetteerLock(databaseUrl, 'region', async client => {
    try {
      await client.query('begin');
      const manifest = await createBuild(client, { ...options, countryCode, onProgress });
      await writeDefaultDriveTimeFactors(regionDirectory);
      await client.query('commit');
      await writeManifest(regionDirectory, manifest);
    } finally {
      await removeUnusedBuilds(regionDirectory);
    }
  });
}

/** Replaces the region, and adds the world's towns to a database that lacks them. */
export async function importRegion(options: ImportRegionOptions): Promise<void> {
  const steps = [replaceRegion(options), importWorldTowns(options.databaseUrl)];
  // Both end before a failure is reported, so that no work outlives the call.
  await Promise.allSettled(steps);
  await Promise.all(steps);
}

/** Loads a region directory that was built earlier, or on another machine, into the database. */
export async function loadRegion({ regionDirectory, databaseUrl }: RegionTarget): Promise<void> {
  await withGazetteerLock(databaseUrl, 'region', async client => {
    const manifest = await readManifest(regionDirectory);
    if (!manifest) {
      throw new RegionError(`${regionDirectory} holds no imported region`);
    }
    await client.query('begin');
    await replaceRegionRows(client, await readGazetteerFile(getBuildDirectory(regionDirectory, manifest.buildId)));
    await client.query('commit');
  });
  await importWorldTowns(databaseUrl);
}
