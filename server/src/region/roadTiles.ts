import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import escapeHtml from 'escape-html';
import { getCountryName } from '../modules/geocoding/countries';
import { RegionError } from './regionError';
import { createValhallaConfig } from './valhalla';

const runProgram = promisify(execFile);

/** Each thread of the tile build holds its own copy of a tile. */
const MAX_THREAD_COUNT = 4;

/** Valhalla takes the driving side from the country's name. These left-hand countries have another name in Intl. */
// prettier-ignore
const VALHALLA_COUNTRY_NAMES: Partial<Record<string, string>> = {
  AG: 'Antigua and Barbuda', BN: 'Brunei Darussalam', BS: 'The Bahamas', FJ: 'Viti', GB: 'England', HK: 'Hong Kong',
  KN: 'Saint Kitts and Nevis', LC: 'Saint Lucia', MO: 'Macao', MZ: 'Moçambique', NR: 'Naoero', PG: 'Papua Niugini',
  SC: 'Sesel', SZ: 'Swatini', TC: 'Turks and Caicos Islands', TL: 'East Timor', TT: 'Trinidad and Tobago',
  VC: 'Saint Vincent and the Grenadines', VI: 'United States Virgin Islands',
};

/** A city extract lacks its country's border, without which Valhalla assumes left-hand traffic. This one spans the globe. */
function createBoundaryXml(countryCode: string): string {
  const countryName = VALHALLA_COUNTRY_NAMES[countryCode] ?? getCountryName(countryCode, 'en');
  // The name tag holds the code, because Valhalla drops a level 2 boundary that is named "France".
  return `<osm version="0.6">
    <node id="1" lat="-89" lon="-180"/><node id="2" lat="-89" lon="180"/>
    <node id="3" lat="89" lon="180"/><node id="4" lat="89" lon="-180"/>
    <way id="1"><nd ref="1"/><nd ref="2"/><nd ref="3"/><nd ref="4"/><nd ref="1"/></way>
    <relation id="1">
      <member type="way" ref="1" role="outer"/>
      <tag k="type" v="boundary"/><tag k="boundary" v="administrative"/><tag k="admin_level" v="2"/>
      <tag k="name" v="${countryCode}"/><tag k="name:en" v="${escapeHtml(countryName)}"/>
      <tag k="ISO3166-1:alpha2" v="${countryCode}"/>
    </relation>
  </osm>`;
}

/** The package's own launcher exits with 0 when a tool crashes, so it only supplies the tools' directory. */
async function getToolDirectory(): Promise<string> {
  const packageDirectory = path.dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
  const launcherPath = path.join(packageDirectory, 'bin', 'valhalla-cli.js');
  const { stdout } = await runProgram(process.execPath, [launcherPath, 'print_bin_path']);
  return stdout.trim();
}

interface RoadTileOptions {
  pbfPath: string;
  buildDirectory: string;
  countryCode: string;
  signal?: AbortSignal;
}

async function runTool(toolName: string, toolArguments: string[], options: RoadTileOptions): Promise<void> {
  const toolPath = path.join(await getToolDirectory(), toolName);
  const config = JSON.stringify(createValhallaConfig(options.buildDirectory));
  await runProgram(toolPath, ['--inline-config', config, ...toolArguments], { signal: options.signal }).catch(error => {
    throw new RegionError(`${toolName} failed (${error.signal ?? error.code}): ${error.stderr}`.trim());
  });
}

export async function buildAdminDatabase(options: RoadTileOptions): Promise<void> {
  const boundaryPath = path.join(options.buildDirectory, 'boundary.osm');
  await writeFile(boundaryPath, createBoundaryXml(options.countryCode));
  await runTool('valhalla_build_admins', [boundaryPath], options);
}

/** Reads the admin database of the same build directory. */
export async function buildRoadTiles(options: RoadTileOptions): Promise<void> {
  const threadCount = Math.min(availableParallelism(), MAX_THREAD_COUNT);
  await runTool('valhalla_build_tiles', ['--concurrency', String(threadCount), path.resolve(options.pbfPath)], options);
}
