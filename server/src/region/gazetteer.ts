import type { GeocodeKind } from '@porchplate/contract';
import { groupBy } from '../infrastructure/collections';
import { listCountryKeys } from '../modules/geocoding/countries';
import type { AddressRow, IntersectionRow } from '../modules/geocoding/tables';
import { hasDigit } from '../modules/geocoding/words';
import type { Extract, Toponym } from './extract';
import { clusterPoints, getBoundsCentre, getCentralPoint } from './geometry';
import { createLocalityFinder, getPopulation, getRadiusMeters, type LocalityFinder } from './localities';
import { getTownWeight, listLocalityKeys, type GazetteerEntry } from './nameRows';
import { createAddressRows, createIntersectionRows, createStreetEntry, groupStreets } from './streets';
import { findNearestTown, type WorldTown } from './worldTowns';

/** The content of a region's gazetteer file. */
export interface Gazetteer {
  entries: GazetteerEntry[];
  addresses: AddressRow[];
  intersections: IntersectionRow[];
}

type UnnumberedEntry = Omit<GazetteerEntry, 'id'>;

const WEIGHTS: Partial<Record<GeocodeKind, number>> = { neighbourhood: 7, park: 5.8, station: 5.6, market: 5.6 };
/** What people add to a name that lacks it, as in "Powell station". */
const KIND_WORDS: Partial<Record<GeocodeKind, string[]>> = {
  station: ['station', 'trainstation', 'metro', 'subway', 'estacion', 'bahnhof', 'gare'],
  park: ['park', 'parque', 'parc'],
  market: ['market', 'mercado', 'markt', 'marche'],
};
const POSTCODE_WEIGHT = 6;
const LANDMARK_WEIGHT = 3.8;
const MIN_TOWN_WEIGHT = 7;
/** For a toponym with an encyclopedia article. */
const NOTABLE_BONUS = 0.9;
/** A toponym is often mapped as both a node and an outline. */
const DUPLICATE_CELL_DEGREES = 0.003;
const DUPLICATE_AREA_CELL_DEGREES = 0.015;

function getToponymWeight(toponym: Toponym): number {
  if (toponym.kind === 'town') {
    return Math.max(getTownWeight(getPopulation(toponym)), MIN_TOWN_WEIGHT);
  }
  return (WEIGHTS[toponym.kind] ?? LANDMARK_WEIGHT) + (toponym.isNotable ? NOTABLE_BONUS : 0);
}

function mergeDuplicateToponyms(toponyms: Toponym[]): Toponym[] {
  return [...groupBy(toponyms, toponym => `${toponym.kind} ${toponym.name}`).values()]
    .flatMap(group =>
      clusterPoints(group, group.some(getRadiusMeters) ? DUPLICATE_AREA_CELL_DEGREES : DUPLICATE_CELL_DEGREES),
    )
    .map(cluster =>
      cluster.reduce((best, toponym) => (getToponymWeight(toponym) > getToponymWeight(best) ? toponym : best)),
    );
}

function createToponymEntry(toponym: Toponym, findLocality: LocalityFinder): UnnumberedEntry {
  const { name, alternativeNames, kind, lat, lng } = toponym;
  const { label, townName, contextKeys } = findLocality(toponym);
  return {
    kind,
    name,
    alternativeNames,
    weight: getToponymWeight(toponym),
    areaLabel: kind === 'neighbourhood' ? townName : label,
    contextKeys: [...contextKeys, ...(KIND_WORDS[kind] ?? []), ...toponym.qualifiers.flatMap(listLocalityKeys)],
    radiusMeters: getRadiusMeters(toponym),
    lat,
    lng,
  };
}

function createPostcodeEntries({ addresses }: Extract, findLocality: LocalityFinder): UnnumberedEntry[] {
  // A ZIP+4 code belongs to its five-digit postcode.
  const addressesByPostcode = groupBy(addresses, ({ postcode }) =>
    postcode.toUpperCase().replace(/^(\d{5})-\d{4}$/, '$1'),
  );
  return [...addressesByPostcode]
    .filter(([postcode]) => hasDigit(postcode) && /^[A-Z\d -]{3,10}$/.test(postcode))
    .map(([postcode, members]) => {
      // The largest cluster leaves out addresses whose postcode is mistyped.
      const cluster = clusterPoints(members, DUPLICATE_CELL_DEGREES).reduce((largest, other) =>
        other.length > largest.length ? other : largest,
      );
      const { lat, lng } = getCentralPoint(cluster);
      const { label, contextKeys } = findLocality({ lat, lng });
      const entry = { name: postcode, alternativeNames: [], areaLabel: label, contextKeys, lat, lng };
      return { ...entry, kind: 'postcode', weight: POSTCODE_WEIGHT };
    });
}

/** The fallback town of an extract that is cut so tightly that it lacks the town's own node. */
function toToponym({ name, population, lat, lng }: WorldTown): Toponym {
  return { name, alternativeNames: [], kind: 'town', population, isNotable: false, qualifiers: [], lat, lng };
}

export async function buildGazetteer(extract: Extract, countryCode: string): Promise<Gazetteer> {
  const toponyms = mergeDuplicateToponyms(extract.toponyms);
  const nearestTown = await findNearestTown(getBoundsCentre(extract.bounds), countryCode);
  const hasTown = toponyms.some(toponym => toponym.kind === 'town');
  const findLocality = createLocalityFinder(hasTown || !nearestTown ? toponyms : [...toponyms, toToponym(nearestTown)]);
  const regionKeys = [...(nearestTown?.contextKeys ?? []), ...listCountryKeys(countryCode)];

  const streets = groupStreets(extract);
  const otherEntries = [
    ...toponyms.map(toponym => createToponymEntry(toponym, findLocality)),
    ...createPostcodeEntries(extract, findLocality),
  ];
  const entries = [
    ...streets.map(street => createStreetEntry(street, findLocality)),
    ...otherEntries.map((entry, index) => ({ ...entry, id: streets.length + index })),
  ];
  return {
    entries: entries.map(entry => ({
      ...entry,
      ...(entry.kind === 'town' && { areaLabel: nearestTown?.areaLabel ?? '', countryCode }),
      contextKeys: [...new Set([...entry.contextKeys, ...regionKeys])],
    })),
    addresses: streets.flatMap(street => createAddressRows(street, countryCode, findLocality)),
    intersections: createIntersectionRows(streets, findLocality),
  };
}
