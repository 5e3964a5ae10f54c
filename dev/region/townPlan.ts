// The plan of Alder Falls, in metres east (x) and north (y) of the centre. Every street coordinate is a multiple of
// LATTICE_METERS, so that crossing streets share a node. generateTown.ts bends the plan into its final shape.

export const LATTICE_METERS = 40;

export type Point = [x: number, y: number];
export type Rectangle = [west: number, south: number, east: number, north: number];

export interface District {
  name: string;
  postcode: string;
  bounds: Rectangle;
  blockSize: Point;
  /** Amplitude of the curve of the streets. Zero gives a straight grid. */
  bendMeters: number;
  /** The name suffixes of the east-west and of the north-south streets. */
  suffixes: [string, string];
}

// prettier-ignore
export const DISTRICTS: District[] = [
  { name: 'Old Town', postcode: '97001', bounds: [-960, -800, 720, 880], blockSize: [120, 120], bendMeters: 0, suffixes: ['Street', 'Avenue'] },
  { name: 'Riverside', postcode: '97002', bounds: [720, -800, 2240, 880], blockSize: [160, 240], bendMeters: 25, suffixes: ['Place', 'Row'] },
  { name: 'Orchard Hill', postcode: '97003', bounds: [-2400, -800, -960, 880], blockSize: [240, 120], bendMeters: 60, suffixes: ['Lane', 'Drive'] },
  { name: 'College Heights', postcode: '97004', bounds: [-960, 880, 720, 2240], blockSize: [280, 120], bendMeters: 45, suffixes: ['Terrace', 'Way'] },
  { name: 'Millbrook', postcode: '97005', bounds: [-960, -2240, 720, -800], blockSize: [120, 240], bendMeters: 30, suffixes: ['Court', 'Road'] },
  { name: 'Fairview', postcode: '97003', bounds: [-2400, 880, -960, 2240], blockSize: [240, 200], bendMeters: 90, suffixes: ['Crescent', 'Rise'] },
  { name: 'Southgate', postcode: '97005', bounds: [-2400, -2240, -960, -800], blockSize: [200, 240], bendMeters: 80, suffixes: ['Loop', 'Close'] },
  { name: 'The Falls', postcode: '97004', bounds: [720, 880, 2240, 2240], blockSize: [280, 240], bendMeters: 70, suffixes: ['Bend', 'Landing'] },
  { name: 'Cannery Flats', postcode: '97002', bounds: [720, -2240, 2240, -800], blockSize: [240, 280], bendMeters: 20, suffixes: ['Alley', 'Crossing'] },
  { name: 'Eastbank', postcode: '97006', bounds: [2240, -800, 3680, 880], blockSize: [240, 200], bendMeters: 85, suffixes: ['Circle', 'Trail'] },
  { name: 'Juniper Ridge', postcode: '97007', bounds: [-3680, -800, -2400, 880], blockSize: [320, 280], bendMeters: 90, suffixes: ['Ridge', 'Path'] },
  { name: 'North Meadows', postcode: '97008', bounds: [-960, 2240, 720, 3520], blockSize: [280, 320], bendMeters: 95, suffixes: ['Meadow', 'Run'] },
  { name: 'Lakeview', postcode: '97009', bounds: [-960, -3520, 720, -2240], blockSize: [280, 240], bendMeters: 90, suffixes: ['Cove', 'Grove'] },
];

export const STREET_NAME_STEMS = (
  'Aspen Birch Cedar Chestnut Dogwood Elm Hawthorn Laurel Magnolia Maple Oak Spruce Willow Heron Kestrel Lark Osprey ' +
  'Quail Wren Clover Foxglove Heather Lupine Sage Yarrow Basalt Granite Jasper Obsidian Harvest Lantern Pioneer Sawyer'
).split(' ');

/** Replacements for generated names, which give the search accents and a compound name to find. */
export const RENAMED_STREETS: Record<string, string> = {
  'Lark Lane': 'Peñasco Lane',
  'Quail Lane': 'Mühlenstraße',
  'Wren Lane': 'Saint Anne Lane',
};

// prettier-ignore
export const MAJOR_ROADS: { name: string; from: Point; to: Point; hasBridge?: boolean }[] = [
  { name: 'Main Street', from: [-4000, -800], to: [4000, -800], hasBridge: true },
  { name: 'Falls Boulevard', from: [-4000, 880], to: [4000, 880], hasBridge: true },
  { name: 'Summit Road', from: [-2400, 2240], to: [2240, 2240] },
  { name: 'Depot Road', from: [-2400, -2240], to: [2240, -2240] },
  { name: 'Western Parkway', from: [-2400, -2240], to: [-2400, 2240] },
  { name: 'Broadway', from: [-960, -4000], to: [-960, 4000] },
  { name: 'Mill Avenue', from: [720, -3520], to: [720, 3520] },
  { name: 'Ferry Road', from: [2240, -3200], to: [2240, 3200] },
  { name: 'Stagecoach Road', from: [-3360, -3200], to: [-960, -800] },
];

export const FOOTBRIDGE = { name: 'Heron Footbridge', from: [1040, 160] as Point, to: [1840, 160] as Point };

export const PARKS: { name: string; bounds: Rectangle }[] = [
  { name: 'Founders Park', bounds: [-600, 160, -240, 520] },
  { name: 'Orchard Commons', bounds: [-1920, -440, -1440, -80] },
  { name: 'College Green', bounds: [-120, 1360, 440, 1720] },
  { name: 'Millbrook Playing Fields', bounds: [0, -1760, 360, -1280] },
  { name: 'Eastbank Woods', bounds: [2720, -200, 3200, 400] },
];

export const LAKE = { name: 'Mirror Lake', centre: [-1500, -3050] as Point, radiusMeters: 380 };

export const LANDMARKS: { position: Point; tags: Record<string, string> }[] = [
  { position: [180, -260], tags: { name: 'Alder Falls Farmers Market', amenity: 'marketplace' } },
  { position: [540, -740], tags: { name: 'Union Station', railway: 'station' } },
  { position: [-220, 300], tags: { name: 'Founders Park Café', amenity: 'cafe' } },
  { position: [-60, 580], tags: { name: 'Alder Falls Library', amenity: 'library' } },
  { position: [160, 1780], tags: { name: 'Alder College', amenity: 'college' } },
  { position: [-1260, 460], tags: { name: 'Orchard Grocery', shop: 'supermarket' } },
];

export function getRiverX(y: number): number {
  return 1450 + 230 * Math.sin(y / 620) + 90 * Math.sin(y / 270);
}
