import type { Coordinates } from '@porchplate/contract';
import { groupBy } from '../infrastructure/collections';
import type { AddressRow, IntersectionRow } from '../modules/geocoding/tables';
import { EXPANSIONS, GENERIC_WORDS } from '../modules/geocoding/vocabulary';
import { joinSearchKey, parseNumericPart, splitFoldedWords } from '../modules/geocoding/words';
import type { Extract, ExtractAddress, ExtractRoad } from './extract';
import { clusterPoints, getCentralPoint } from './geometry';
import type { LocalityFinder } from './localities';
import { listLocalityKeys, type GazetteerEntry } from './nameRows';

/** The roads and addresses of one name that lie together. */
export interface Street {
  id: number;
  name: string;
  roads: ExtractRoad[];
  addresses: ExtractAddress[];
  points: Coordinates[];
}

const STREET_CELL_DEGREES = 0.008;
/** A building and the shops in it repeat one address. */
const ADDRESS_CELL_DEGREES = 0.002;
const MAX_EXPANDED_RANGE = 20;

const MAJOR_HIGHWAYS = /^(trunk|primary|secondary|tertiary)$/;
const MINOR_HIGHWAYS = /^(footway|path|steps|cycleway|track|bridleway|service|motorway.*)$/;
const STREET_WEIGHTS = { major: 6.3, ordinary: 6, minor: 4.6 };
const MIN_ORDINARY_ADDRESS_COUNT = 10;

const NUMBER_FIRST_COUNTRIES = new Set(
  'AU CA DZ FR GB HK IE IN KE LK LU MA MY NG NZ PH PK SG TH TN US VN ZA'.split(' '),
);

/** Equal for "Valencia St" and "Valencia Street", which both occur in map data. */
function createStreetKey(name: string): string {
  return joinSearchKey(splitFoldedWords(name).map(word => EXPANSIONS.get(word)?.find(isGenericWord) ?? word));
}

function isGenericWord(word: string): boolean {
  return GENERIC_WORDS.has(word);
}

function findMostFrequentName(members: { name: string }[]): string {
  const groups = [...groupBy(members, member => member.name)];
  return groups.reduce((commonest, group) => (group[1].length > commonest[1].length ? group : commonest))[0];
}

export function groupStreets({ roads, addresses }: Extract): Street[] {
  const members: (Coordinates & { name: string; road?: ExtractRoad; address?: ExtractAddress })[] = [
    ...roads.flatMap(road => road.points.map(({ lat, lng }) => ({ lat, lng, name: road.name, road }))),
    ...addresses.map(address => ({ lat: address.lat, lng: address.lng, name: address.street, address })),
  ];
  const membersByName = groupBy(members, member => member.name);
  const namesByKey = groupBy(membersByName.keys(), createStreetKey);

  return [...namesByKey.values()]
    .flatMap(names =>
      clusterPoints(
        names.flatMap(name => membersByName.get(name) ?? []),
        STREET_CELL_DEGREES,
      ),
    )
    .map((cluster, index) => {
      const roadMembers = cluster.filter(member => member.road);
      const points = roadMembers.length > 0 ? roadMembers : cluster;
      return {
        id: index,
        name: findMostFrequentName(points),
        roads: [...new Set(cluster.flatMap(member => member.road ?? []))],
        addresses: cluster.flatMap(member => member.address ?? []),
        points,
      };
    });
}

function getStreetWeight({ roads, addresses }: Street): number {
  if (roads.some(road => MAJOR_HIGHWAYS.test(road.highway))) {
    return STREET_WEIGHTS.major;
  }
  const isMinor =
    addresses.length < MIN_ORDINARY_ADDRESS_COUNT && roads.every(road => MINOR_HIGHWAYS.test(road.highway));
  return isMinor ? STREET_WEIGHTS.minor : STREET_WEIGHTS.ordinary;
}

export function createStreetEntry(street: Street, findLocality: LocalityFinder): GazetteerEntry {
  const { lat, lng } = getCentralPoint(street.points);
  const localities = new Set([...street.points, ...street.addresses].map(findLocality));
  const postalNames = new Set(street.addresses.flatMap(({ city, postcode }) => [city, postcode]));
  const contextKeys = [
    ...[...localities].flatMap(locality => locality.contextKeys),
    ...[...postalNames].flatMap(listLocalityKeys),
  ];
  return {
    id: street.id,
    kind: 'street',
    name: street.name,
    alternativeNames: [...new Set(street.roads.flatMap(road => road.alternativeNames))],
    weight: getStreetWeight(street),
    areaLabel: findLocality({ lat, lng }).label,
    contextKeys,
    lat,
    lng,
  };
}

/** "10-14" stands for 10, 12 and 14. */
function listNumericParts(houseNumber: string): number[] {
  const [first, last] = houseNumber.split(/[-–]/).map(parseNumericPart);
  if (first === undefined || last === undefined) {
    return first === undefined ? [] : [first];
  }
  const isRange = last > first && last - first <= MAX_EXPANDED_RANGE && (last - first) % 2 === 0;
  return isRange ? Array.from({ length: (last - first) / 2 + 1 }, (_, index) => first + 2 * index) : [first, last];
}

export function createAddressRows(street: Street, countryCode: string, findLocality: LocalityFinder): AddressRow[] {
  const isNumberFirst = NUMBER_FIRST_COUNTRIES.has(countryCode);
  return [...groupBy(street.addresses, address => address.houseNumber.toLowerCase()).values()]
    .flatMap(duplicates => clusterPoints(duplicates, ADDRESS_CELL_DEGREES))
    .flatMap(duplicates => {
      const { houseNumber, lat, lng } = getCentralPoint(duplicates);
      const label = isNumberFirst ? `${houseNumber} ${street.name}` : `${street.name} ${houseNumber}`;
      const areaLabel = findLocality({ lat, lng }).label;
      const postcode = duplicates.find(address => address.postcode)?.postcode ?? '';
      return listNumericParts(houseNumber).map(numericPart => ({
        streetId: street.id,
        numericPart,
        houseNumber,
        label,
        areaLabel,
        postcode,
        lat,
        lng,
      }));
    });
}

/** One row for each ordered pair of streets that share a node. */
export function createIntersectionRows(streets: Street[], findLocality: LocalityFinder): IntersectionRow[] {
  const streetIdsByNode = new Map<number, number[]>();
  const rowsByPair = new Map<string, IntersectionRow>();

  function addRow(streetId: number, crossStreetId: number, position: Coordinates): void {
    const areaLabel = findLocality(position).label;
    rowsByPair.set(`${streetId},${crossStreetId}`, { streetId, crossStreetId, areaLabel, ...position });
  }

  for (const street of streets) {
    for (const { nodeIds, points } of street.roads) {
      points.forEach((position, index) => {
        const nodeId = nodeIds[index]!;
        const otherIds = (streetIdsByNode.get(nodeId) ?? []).filter(id => id !== street.id);
        for (const otherId of otherIds) {
          addRow(street.id, otherId, position);
          addRow(otherId, street.id, position);
        }
        streetIdsByNode.set(nodeId, [...otherIds, street.id]);
      });
    }
  }
  return [...rowsByPair.values()];
}
