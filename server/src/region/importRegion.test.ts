import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { DEMO_TOWN } from '../../../dev/region/demoTown';
import { importDemoTown, requestRoute, resolveQuery } from '../../test/factories/region';
import { context, pool, regionDirectory } from '../../test/testServer';
import * as gazetteerStore from './gazetteerStore';
import { loadRegion } from './importRegion';
import * as roadTiles from './roadTiles';
import * as valhalla from './valhalla';

const demoTownBytes = await readFile(DEMO_TOWN.pbfPath);

async function writeExtract(content: string | Buffer) {
  const pbfPath = path.join(regionDirectory, '..', 'extract.osm.pbf');
  await writeFile(pbfPath, content);
  return pbfPath;
}

/** Fails after the gazetteer is built. In Germany, that gazetteer would write "Oak Street 114". */
async function failGermanImport() {
  vi.spyOn(roadTiles, 'buildRoadTiles').mockRejectedValueOnce(new Error('no space left'));
  await expect(importDemoTown({ countryCode: 'DE' })).rejects.toThrow('no space left');
}

it('answers routing_unavailable before any import', async () => {
  await rm(regionDirectory, { recursive: true, force: true });

  const { status, data } = await requestRoute();

  expect([status, data.error.code]).toEqual([503, 'routing_unavailable']);
});

describe('a failed import', () => {
  beforeAll(() => importDemoTown());

  it.each([
    ['an empty file', '', 'is not an OpenStreetMap PBF file'],
    ['an XML extract', '<?xml version="1.0"?><osm version="0.6"></osm>', 'is not an OpenStreetMap PBF file'],
    ['a truncated file', demoTownBytes.subarray(0, -1000), 'is truncated'],
    ['a damaged file', Buffer.from(demoTownBytes).fill(0, 5000, 6000), 'is damaged'],
  ])('names the cause for %s', async (_, content, expectedMessage) => {
    const pbfPath = await writeExtract(content);

    await expect(importDemoTown({ pbfPath })).rejects.toThrow(expectedMessage);
  });

  it('names a missing file', async () => {
    await expect(importDemoTown({ pbfPath: 'missing.osm.pbf' })).rejects.toThrow(
      'cannot read the extract missing.osm.pbf (ENOENT)',
    );
  });

  it.each(['USA', 'XX', 'ZZ', ''])('names the invalid country code "%s"', async countryCode => {
    await expect(importDemoTown({ countryCode })).rejects.toThrow('must be an ISO 3166-1 alpha-2 code');
  });

  it('leaves the previous gazetteer in service', async () => {
    await failGermanImport();

    expect((await resolveQuery('114 Oak Street'))[0].label).toBe('114 Oak Street');
  });

  it('leaves the previous roads in service', async () => {
    await failGermanImport();

    expect((await requestRoute()).status).toBe(200);
  });

  it('leaves no build directory', async () => {
    await failGermanImport();

    expect(await readdir(path.join(regionDirectory, 'builds'))).toHaveLength(1);
  });
});

describe('a later import', () => {
  beforeAll(() => importDemoTown());

  it('replaces the gazetteer', async () => {
    await importDemoTown({ countryCode: 'de' });

    expect(await resolveQuery('114 Oak Street')).toMatchObject([{ label: 'Oak Street 114' }]);
  });

  it('is served by a router that has routed on the previous one', async () => {
    await importDemoTown();
    await requestRoute();

    await importDemoTown();

    expect((await requestRoute({ mode: 'drive' })).status).toBe(200);
  });

  it("keeps the operator's drive-time factors", async () => {
    const factorsPath = path.join(regionDirectory, 'driveTimeFactors.json');
    await writeFile(factorsPath, '{"edited": true}');
    onTestFinished(() => rm(factorsPath));

    await importDemoTown();

    expect(await readFile(factorsPath, 'utf8')).toBe('{"edited": true}');
  });

  it('skips the road tiles on a platform without Valhalla', async () => {
    vi.spyOn(valhalla, 'loadValhalla').mockResolvedValue(undefined);
    const onProgress = vi.fn();

    await importDemoTown({ onProgress });

    expect(onProgress).toHaveBeenCalledWith(expect.stringContaining('Skipping the road tiles'));
  });

  it('can be loaded into an empty database from the region directory', async () => {
    vi.spyOn(gazetteerStore, 'importWorldTowns').mockResolvedValue();
    await pool.query('truncate gazetteer_names, gazetteer_addresses');

    await loadRegion({ regionDirectory, databaseUrl: context.config.databaseUrl });

    expect((await resolveQuery('114 Oak Street'))[0].kind).toBe('address');
  });
});
