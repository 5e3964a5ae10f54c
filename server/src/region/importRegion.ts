import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { getCountryName } from '../modules/geocoding/countries';
import { writeDefaultDriveTimeFactors } from '../modules/routing/driveTimeFactors';
import { readExtract } from './extract';
import { buildGazetteer } from './gazetteer';
import { loadGazetteerFile, loadWorldTowns, withGazetteerLock, writeGazetteerFile } from './gazetteerStore';
import { getBoundsCentre } from './geometry';
import { getBuildDirectory, getBuildsDirectory, readManifest, writeManifest, type RegionManifest } from './manifest';
import { RegionError } from './regionError';
import { buildRoadTiles } from './roadTiles';
import { loadValhalla } from './valhalla';
import { readWorldTowns } from './worldTowns';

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

const BUILD_ID_PATTERN = /^[\da-f-]{36}$/;

function parseCountryCode(text: string): string {
  const upperCaseText = text.trim().toUpperCase();
  const countryCode = upperCaseText === 'UK' ? 'GB' : upperCaseText;
  if (!/^[A-Z]{2}$/.test(countryCode) || getCountryName(countryCode, 'en') === countryCode) {
    throw new RegionError(`the country must be an ISO 3166-1 alpha-2 code such as US, received "${text}"`);
  }
  return countryCode;
}

/** Writes the road tiles and the gazetteer file into a new build, which nothing serves yet. */
async function createBuild(options: Required<ImportRegionOptions>): Promise<RegionManifest> {
  const { pbfPath, countryCode, regionDirectory, onProgress } = options;
  onProgress(`Reading ${pbfPath}`);
  const extract = await readExtract(pbfPath);
  const { bounds } = extract;

  const buildId = randomUUID();
  const buildDirectory = getBuildDirectory(regionDirectory, buildId);
  await mkdir(buildDirectory, { recursive: true });

  const gazetteer = buildGazetteer(extract, countryCode, await readWorldTowns());
  onProgress(`Found ${gazetteer.entries.length} names and ${gazetteer.addresses.length} addresses`);
  await writeGazetteerFile(buildDirectory, gazetteer);

  const hasRoadTiles = (await loadValhalla()) !== undefined;
  if (hasRoadTiles) {
    onProgress('Building the road tiles');
    await buildRoadTiles({ pbfPath, buildDirectory, bounds, countryCode });
  } else {
    onProgress(`Skipping the road tiles: Valhalla does not load on ${process.platform} ${process.arch}`);
  }
  const centre = getBoundsCentre(bounds);
  return { buildId, countryCode, timeZone: lookUpTimeZone(centre.lat, centre.lng), bounds, hasRoadTiles };
}

async function removeUnusedBuilds(regionDirectory: string): Promise<void> {
  const manifest = await readManifest(regionDirectory);
  const buildIds = await readdir(getBuildsDirectory(regionDirectory));
  for (const buildId of buildIds.filter(id => BUILD_ID_PATTERN.test(id) && id !== manifest?.buildId)) {
    await rm(getBuildDirectory(regionDirectory, buildId), { recursive: true });
  }
}

/** Replaces the region. The previous one stays in service until the last step, and so after any failure. */
export async function importRegion({ onProgress = () => {}, ...options }: ImportRegionOptions): Promise<void> {
  const { regionDirectory, databaseUrl } = options;
  const countryCode = parseCountryCode(options.countryCode);
  await mkdir(getBuildsDirectory(regionDirectory), { recursive: true });

  await withGazetteerLock(databaseUrl, async client => {
    try {
      const manifest = await createBuild({ ...options, countryCode, onProgress });
      await writeDefaultDriveTimeFactors(regionDirectory);
      onProgress('Loading the gazetteer into the database');
      await loadWorldTowns(client);
      await loadGazetteerFile(client, getBuildDirectory(regionDirectory, manifest.buildId));
      await writeManifest(regionDirectory, manifest);
    } finally {
      await removeUnusedBuilds(regionDirectory);
    }
  });
}

/** Loads a region directory that was built earlier, or on another machine, into the database. */
export async function loadRegion({ regionDirectory, databaseUrl }: RegionTarget): Promise<void> {
  await withGazetteerLock(databaseUrl, async client => {
    const manifest = await readManifest(regionDirectory);
    if (!manifest) {
      throw new RegionError(`${regionDirectory} holds no imported region`);
    }
    await loadWorldTowns(client);
    await loadGazetteerFile(client, getBuildDirectory(regionDirectory, manifest.buildId));
  });
}
