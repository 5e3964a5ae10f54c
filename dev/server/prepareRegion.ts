import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { importRegion, loadRegion } from '../../server/src/region/importRegion';
import { readManifest } from '../../server/src/region/manifest';

interface RegionSource {
  pbfPath: string;
  countryCode: string;
}

/** Each extract has its own directory, named by its content, so that a restart does not import it again. */
export async function prepareRegion(source: RegionSource, dataDirectory: string, databaseUrl: string): Promise<string> {
  const extractHash = createHash('sha256')
    .update(await readFile(source.pbfPath))
    .update(source.countryCode)
    .digest('hex');
  const regionDirectory = path.join(dataDirectory, 'regions', extractHash.slice(0, 12));

  if (await readManifest(regionDirectory)) {
    await loadRegion({ regionDirectory, databaseUrl });
  } else {
    await importRegion({ ...source, regionDirectory, databaseUrl, onProgress: console.log });
  }
  return regionDirectory;
}
