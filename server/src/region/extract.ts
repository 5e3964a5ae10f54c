import type { Coordinates, GeocodeKind } from '@porchplate/contract';
import { getBounds, getCentre, type Bounds } from './geometry';
import { readOsmFeatures, type OsmFeature, type OsmTags } from './pbfReader';
import { RegionError } from './regionError';

export interface ExtractRoad {
  name: string;
  alternativeNames: string[];
  highway: string;
  points: Coordinates[];
  nodeIds: number[];
}

export interface ExtractAddress extends Coordinates {
  street: string;
  houseNumber: string;
  postcode: string;
  city: string;
}

export interface Toponym extends Coordinates {
  name: string;
  alternativeNames: string[];
  kind: GeocodeKind;
  /** The value of the OpenStreetMap tag "place". */
  osmPlaceTag?: string;
  population?: number;
  isNotable: boolean;
  /** Names that tell it from its namesakes: its street, and a station's transit network. */
  qualifiers: string[];
}

/** What the gazetteer needs of an OpenStreetMap extract. */
export interface Extract {
  bounds: Bounds;
  roads: ExtractRoad[];
  addresses: ExtractAddress[];
  toponyms: Toponym[];
}

const ALTERNATIVE_NAME_KEYS = ['alt_name', 'short_name', 'official_name', 'loc_name', 'name:en', 'name:es'];
const NON_ROAD_HIGHWAYS = /^(bus_stop|platform|proposed|construction|corridor|elevator|services|rest_area)$/;

/** The first rule that matches gives the kind. A rule without a kind excludes the feature. */
const KIND_RULES: [tagKey: string, tagValue: RegExp, kind?: GeocodeKind][] = [
  ['place', /^(city|town|village|hamlet)$/, 'town'],
  ['place', /^(borough|suburb|quarter|neighbourhood)$/, 'neighbourhood'],
  ['leisure', /^(park|nature_reserve|common)$/, 'park'],
  ['boundary', /^(national_park|protected_area)$/, 'park'],
  ['amenity', /^marketplace$/, 'market'],
  ['railway', /^(station|halt)$/, 'station'],
  ['public_transport', /^station$/, 'station'],
  ['amenity', /^(bus_station|ferry_terminal)$/, 'station'],
  ['amenity', /^(toilets|bicycle_rental|bicycle_parking|parking_entrance|atm|vending_machine|bench|car_sharing)$/],
  ['tourism', /^(information|artwork)$/],
  ['place', /^(square|locality|island)$/, 'landmark'],
  ['natural', /^(beach|peak|water)$/, 'landmark'],
  ['man_made', /^(bridge|pier|tower|lighthouse)$/, 'landmark'],
  ['aeroway', /^(aerodrome|terminal)$/, 'landmark'],
  ['amenity', /./, 'landmark'],
  ['shop', /./, 'landmark'],
  ['tourism', /./, 'landmark'],
  ['leisure', /./, 'landmark'],
  ['historic', /./, 'landmark'],
  ['building', /./, 'landmark'],
];

function listAlternativeNames(tags: OsmTags): string[] {
  return ALTERNATIVE_NAME_KEYS.flatMap(key => tags[key]?.split(';') ?? []);
}

function readToponym({ tags, points }: OsmFeature): Toponym | undefined {
  const kind = tags.name && KIND_RULES.find(([key, value]) => value.test(tags[key] ?? ''))?.[2];
  if (!tags.name || !kind) {
    return undefined;
  }
  return {
    ...getCentre(points),
    name: tags.name,
    alternativeNames: listAlternativeNames(tags),
    kind,
    osmPlaceTag: tags.place,
    population: Number(tags.population) || undefined,
    isNotable: Boolean(tags.wikidata ?? tags.wikipedia),
    qualifiers: ['addr:street', 'network', 'network:short'].flatMap(key => tags[key]?.split(';') ?? []),
  };
}

function readAddresses({ tags, points }: OsmFeature): ExtractAddress[] {
  const street = tags['addr:street'] ?? tags['addr:place'];
  const houseNumbers = tags['addr:housenumber']?.split(/[;,]/);
  if (!street || !houseNumbers) {
    return [];
  }
  const { lat, lng } = getCentre(points);
  const postcode = tags['addr:postcode'] ?? '';
  const city = tags['addr:city'] ?? '';
  return houseNumbers.map(houseNumber => ({ lat, lng, street, houseNumber: houseNumber.trim(), postcode, city }));
}

export async function readExtract(pbfPath: string): Promise<Extract> {
  const roads: ExtractRoad[] = [];
  const addresses: ExtractAddress[] = [];
  const toponyms: Toponym[] = [];

  const headerBounds = await readOsmFeatures(pbfPath, feature => {
    const { tags, points, nodeIds } = feature;
    if (tags.name && tags.highway && nodeIds.length > 1 && !NON_ROAD_HIGHWAYS.test(tags.highway)) {
      roads.push({
        name: tags.name,
        alternativeNames: listAlternativeNames(tags),
        highway: tags.highway,
        points,
        nodeIds,
      });
    }
    const toponym = readToponym(feature);
    if (toponym) {
      toponyms.push(toponym);
    }
    addresses.push(...readAddresses(feature));
  });

  if (roads.length === 0) {
    throw new RegionError(`${pbfPath} holds no named roads: it is filtered, or truncated before its ways`);
  }
  return { bounds: headerBounds ?? getBounds(roads.flatMap(road => road.points)), roads, addresses, toponyms };
}
