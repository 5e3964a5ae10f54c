import { toRadians, type Coordinates } from '@porchplate/contract';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database';
import type { AddressRow, GazetteerSource, IntersectionRow, NameRow, WordRow } from './tables';

// Long arrays are passed through a subquery, which hides their length from the planner. Given hundreds of keys it
// chooses a sequential scan or JIT compilation, and either takes over ten times as long as the index probes.

const NAMES_PER_RANGE = 24;
const KILOMETERS_PER_DEGREE = 111.2;
/** Score lost for each tenfold increase of the distance from the origin. */
const DISTANCE_PENALTY = 0.5;
/** Without an origin, the caller is taken to be in the region, and so this far from a world town. */
const ASSUMED_WORLD_DISTANCE_KM = 300;
const MAX_HOUSE_NUMBER_GAP = 100;
const ADDRESSES_PER_STREET = 6;
const AREA_SEARCH_DEGREES = 0.3;

/** The search keys from firstKey to lastKey, both included. */
export interface KeyRange {
  source: GazetteerSource;
  firstKey: string;
  lastKey: string;
}

export interface RankedNameRow extends NameRow {
  rangeIndex: number;
  /** The weight less the distance penalty. */
  prominence: number;
}

export async function findNames(
  database: Database,
  ranges: KeyRange[],
  origin: Coordinates | undefined,
): Promise<RankedNameRow[]> {
  const distanceKm = origin
    ? sql`${KILOMETERS_PER_DEGREE}::float8 * (point((lng - ${origin.lng}) * ${Math.cos(toRadians(origin.lat))}, lat) <-> point(0, ${origin.lat}))`
    : sql`case source when 'world' then ${ASSUMED_WORLD_DISTANCE_KM}::float8 else 0 end`;
  const { rows } = await sql<RankedNameRow>`
    select (key_range.position - 1)::integer as range_index, names.*
    from unnest(
      (select ${ranges.map(range => range.source)}::text[]),
      (select ${ranges.map(range => range.firstKey)}::text[]),
      (select ${ranges.map(range => range.lastKey)}::text[])
    ) with ordinality as key_range (source, first_key, last_key, position)
    cross join lateral (
      select *, weight - ${DISTANCE_PENALTY} * log(1 + ${distanceKm}) as prominence
      from gazetteer_names
      where source = key_range.source and search_key between key_range.first_key and key_range.last_key
      order by search_key = key_range.first_key desc, prominence desc
      limit ${sql.lit(NAMES_PER_RANGE)}
    ) as names`.execute(database);
  return rows;
}

/** The words that the gazetteer has, the region's first. */
export async function findKnownWords(database: Database, words: string[]): Promise<WordRow[]> {
  const { rows } = await sql<WordRow>`
    select word, source from gazetteer_words
    where word = any((select ${words}::text[])::text[])
    order by source`.execute(database);
  return rows;
}

export interface AddressRequest {
  streetId: number;
  numericPart: number;
}

/** For each request, the street's addresses with the nearest numbers, nearest first. */
export async function findNearestHouseNumbers(
  database: Database,
  requests: AddressRequest[],
): Promise<(AddressRow & { requestIndex: number })[]> {
  const { rows } = await sql<AddressRow & { requestIndex: number }>`
    select (request.position - 1)::integer as request_index, addresses.*
    from unnest(
      ${requests.map(request => request.streetId)}::integer[],
      ${requests.map(request => request.numericPart)}::integer[]
    ) with ordinality as request (street_id, numeric_part, position)
    cross join lateral (
      select * from gazetteer_addresses
      where street_id = request.street_id
        and numeric_part between request.numeric_part - ${MAX_HOUSE_NUMBER_GAP} and request.numeric_part + ${MAX_HOUSE_NUMBER_GAP}
      order by abs(numeric_part - request.numeric_part), length(house_number)
      limit ${sql.lit(ADDRESSES_PER_STREET)}
    ) as addresses`.execute(database);
  return rows;
}

export function findIntersections(database: Database, streetIds: number[]): Promise<IntersectionRow[]> {
  return database
    .selectFrom('gazetteerIntersections')
    .selectAll()
    .where('streetId', '=', sql<number>`any(${streetIds})`)
    .where('crossStreetId', '=', sql<number>`any(${streetIds})`)
    .execute();
}

export type AreaRow = Pick<NameRow, 'source' | 'kind' | 'label' | 'lat' | 'lng'> & { radiusMeters: number };

export function findAreasNear(database: Database, { lat, lng }: Coordinates): Promise<AreaRow[]> {
  const longitudeDegrees = AREA_SEARCH_DEGREES / Math.cos(toRadians(lat));
  return database
    .selectFrom('gazetteerNames')
    .select(['source', 'kind', 'label', 'lat', 'lng', 'radiusMeters'])
    .where('radiusMeters', 'is not', null)
    .where(row => row.between('lat', lat - AREA_SEARCH_DEGREES, lat + AREA_SEARCH_DEGREES))
    .where(row => row.between('lng', lng - longitudeDegrees, lng + longitudeDegrees))
    .$narrowType<{ radiusMeters: number }>()
    .execute();
}
