// Rewrites town.osm.pbf from townPlan.ts. Needs osmium-tool: npx tsx dev/region/generateTown.ts
import { execFileSync } from 'node:child_process';
import { toRadians } from '@porchplate/contract';
import { DEMO_TOWN } from './demoTown';
import * as plan from './townPlan';
import type { District, Point, Rectangle } from './townPlan';

type Tags = Record<string, string>;

const METERS_PER_DEGREE = 111_195;
const RIVER_CLEARANCE_METERS = 70;
const ORDINAL_SUFFIXES = ['st', 'nd', 'rd'];

const nodeElements: string[] = [];
const wayElements: string[] = [];
const nodeIdByPoint = new Map<string, number>();

function listSteps(start: number, end: number, step: number): number[] {
  return Array.from({ length: Math.ceil((end - start) / step) }, (_, index) => start + index * step);
}

function isInside([x, y]: Point, [west, south, east, north]: Rectangle): boolean {
  return x > west && x < east && y > south && y < north;
}

/** Curves each district by a wave that is zero on its border, then shears and curves the whole town. */
function bendPoint([x, y]: Point): Point {
  const district = plan.DISTRICTS.find(({ bounds }) => isInside([x, y], bounds));
  if (district) {
    const [west, south, east, north] = district.bounds;
    const [xPhase, yPhase] = [(Math.PI * (x - west)) / (east - west), (Math.PI * (y - south)) / (north - south)];
    x += district.bendMeters * Math.sin(xPhase) * Math.sin(3 * yPhase);
    y += district.bendMeters * Math.sin(yPhase) * Math.sin(2 * xPhase);
  }
  return [x + 0.1 * y + 170 * Math.sin(y / 1500) ** 3, y - 0.1 * x + 220 * Math.sin(x / 1700) ** 3];
}

function formatTags(tags: Tags): string {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join('');
}

function addNode(point: Point, tags: Tags = {}): number {
  const [x, y] = bendPoint(point);
  const lat = DEMO_TOWN.centre.lat + y / METERS_PER_DEGREE;
  const lng = DEMO_TOWN.centre.lng + x / METERS_PER_DEGREE / Math.cos(toRadians(DEMO_TOWN.centre.lat));
  const position = `lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}"`;
  return nodeElements.push(`<node id="${nodeElements.length + 1}" ${position}>${formatTags(tags)}</node>`);
}

function addWay(points: Point[], tags: Tags): void {
  const references = points.map(point => {
    const nodeId = nodeIdByPoint.get(String(point)) ?? addNode(point);
    nodeIdByPoint.set(String(point), nodeId);
    return `<nd ref="${nodeId}"/>`;
  });
  wayElements.push(`<way id="${wayElements.length + 1}">${references.join('')}${formatTags(tags)}</way>`);
}

function listLinePoints([fromX, fromY]: Point, [toX, toY]: Point): Point[] {
  const length = Math.max(Math.abs(toX - fromX), Math.abs(toY - fromY));
  return listSteps(0, length + 1, plan.LATTICE_METERS).map(offset => [
    fromX + Math.sign(toX - fromX) * offset,
    fromY + Math.sign(toY - fromY) * offset,
  ]);
}

function isBuildable(point: Point): boolean {
  const isInRiver = Math.abs(point[0] - plan.getRiverX(point[1])) < RIVER_CLEARANCE_METERS;
  return !isInRiver && !plan.PARKS.some(park => isInside(point, park.bounds));
}

/** Adds the parts of a street that lie outside the river and the parks. */
function addStreet(points: Point[], tags: Tags): void {
  const parts: Point[][] = [[]];
  for (const point of points) {
    if (isBuildable(point)) {
      parts.at(-1)?.push(point);
    } else {
      parts.push([]);
    }
  }
  parts.filter(part => part.length > 2).forEach(part => addWay(part, tags));
}

/** Numbers run from 100 at the west or south end, even on the south or west side. */
function addHouses(points: Point[], street: string, isEastWest: boolean, postcode: string): void {
  points.slice(0, -1).forEach(([x, y], index) => {
    const side = index % 2 === 0 ? -14 : 14;
    const position: Point = isEastWest ? [x + 20, y + side] : [x + side, y + 20];
    if (isBuildable(position)) {
      const houseNumber = String(100 + index * 7);
      addNode(position, { 'addr:housenumber': houseNumber, 'addr:street': street, 'addr:postcode': postcode });
    }
  });
}

function addDistrict({ name, postcode, bounds, blockSize, suffixes }: District, districtIndex: number): void {
  const [west, south, east, north] = bounds;
  const isDowntown = districtIndex === 0;
  const getStem = (index: number): string | undefined =>
    plan.STREET_NAME_STEMS[(districtIndex * 5 + index) % plan.STREET_NAME_STEMS.length];
  addNode([(west + east) / 2, (south + north) / 2], { place: 'neighbourhood', name });

  listSteps(south + blockSize[1], north - 60, blockSize[1]).forEach((y, index) => {
    const generatedName = `${getStem(index)} ${suffixes[0]}`;
    const street = plan.RENAMED_STREETS[generatedName] ?? generatedName;
    const points = listLinePoints([west, y], [east, y]);
    addStreet(points, { highway: 'residential', name: street });
    addHouses(points, street, true, postcode);
  });
  listSteps(west + blockSize[0], east - 60, blockSize[0]).forEach((x, index) => {
    const stem = isDowntown ? `${index + 1}${ORDINAL_SUFFIXES[index] ?? 'th'}` : getStem(index + 16);
    const street = `${stem} ${suffixes[1]}`;
    const points = listLinePoints([x, south], [x, north]);
    // Downtown avenues are one-way, in alternating directions.
    const tags = { highway: 'residential', name: street, oneway: isDowntown ? 'yes' : 'no' };
    addStreet(index % 2 === 0 ? points : points.toReversed(), tags);
    addHouses(points, street, false, postcode);
  });
}

function addPark(name: string, [west, south, east, north]: Rectangle): void {
  const outline = [
    ...listLinePoints([west, south], [east, south]),
    ...listLinePoints([east, south], [east, north]).slice(1),
    ...listLinePoints([east, north], [west, north]).slice(1),
    ...listLinePoints([west, north], [west, south]).slice(1),
  ];
  addWay(outline, { leisure: 'park', name });
  const side = Math.min(east - west, north - south);
  addWay(listLinePoints([west, south], [west + side, south + side]), { highway: 'footway' });
  addWay(listLinePoints([east, south], [east - side, south + side]), { highway: 'footway' });
}

function addWater(): void {
  const riverPoints = listSteps(-4200, 4200, 50).map((y): Point => [plan.getRiverX(y), y]);
  addWay(riverPoints, { waterway: 'river', name: 'Alder River' });
  const { name, centre, radiusMeters } = plan.LAKE;
  const shore = listSteps(0, 361, 10).map((degrees): Point => {
    const angle = toRadians(degrees % 360);
    const radius = radiusMeters * (1 + 0.15 * Math.sin(3 * angle));
    return [centre[0] + radius * Math.cos(angle), centre[1] + radius * Math.sin(angle)];
  });
  addWay(shore, { natural: 'water', name });
}

addNode([0, 0], { place: 'town', name: 'Alder Falls', population: '42000' });
plan.DISTRICTS.forEach(addDistrict);
for (const { name, from, to, hasBridge } of plan.MAJOR_ROADS) {
  (hasBridge ? addWay : addStreet)(listLinePoints(from, to), { highway: 'secondary', name, maxspeed: '30 mph' });
}
addWay(listLinePoints(plan.FOOTBRIDGE.from, plan.FOOTBRIDGE.to), { highway: 'footway', name: plan.FOOTBRIDGE.name });
plan.PARKS.forEach(({ name, bounds }) => addPark(name, bounds));
plan.LANDMARKS.forEach(({ position, tags }) => addNode(position, tags));
addWater();

execFileSync('osmium', ['cat', '-F', 'osm', '-f', 'pbf,add_metadata=false', '-O', '-o', DEMO_TOWN.pbfPath, '-'], {
  input: `<osm version="0.6">${nodeElements.join('\n')}${wayElements.join('\n')}</osm>`,
});
