import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Bounds } from './geometry';

/** Names the build that is in service. Replacing this file switches every server process to a new build. */
export interface RegionManifest {
  buildId: string;
  countryCode: string;
  timeZone: string;
  bounds: Bounds;
  hasRoadTiles: boolean;
}

const MANIFEST_FILE_NAME = 'region.json';

export function getBuildsDirectory(regionDirectory: string): string {
  return path.resolve(regionDirectory, 'builds');
}

export function getBuildDirectory(regionDirectory: string, buildId: string): string {
  return path.join(getBuildsDirectory(regionDirectory), buildId);
}

/** Undefined until a region is imported. */
export async function readManifest(regionDirectory: string): Promise<RegionManifest | undefined> {
  try {
    return JSON.parse(await readFile(path.join(regionDirectory, MANIFEST_FILE_NAME), 'utf8'));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      return undefined;
    }
    throw error;
  }
}

export async function writeManifest(regionDirectory: string, manifest: RegionManifest): Promise<void> {
  const temporaryPath = path.join(getBuildDirectory(regionDirectory, manifest.buildId), MANIFEST_FILE_NAME);
  await writeFile(temporaryPath, JSON.stringify(manifest, null, 2));
  await rename(temporaryPath, path.join(regionDirectory, MANIFEST_FILE_NAME));
}
