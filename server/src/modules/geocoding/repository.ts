import { toRadians, type Coordinates } from '@porchplate/contract';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database';
import type { AddressRow, GazetteerSource, IntersectionRow, NameRow } from './tables';

// Arrays are passed through a subquery, which hides their length from the planner. Otherwise it plans each call anew,
// and for hundreds of keys chooses a sequential scan or JIT compilation, which take over ten times as long.

const NAMES_PER_PROBE = 24;
const KILOMETERS_PER_DEGREE = 111.2;
/** Score lost for each tenfold increase of the distance from the origin. */
const DISTANCE_PENALTY = 0.5;
/** Without an origin, the caller is taken to be in the region, and so this far from a world town. */
const ASSUMED_WORLD_DISTANCE_KM = 300;
const MAX_HOUSE_NUMBER_GAP = 100;
const AREA_SEARCH_DEGREES = 0.3;

export interface NameProbe {
  source: GazetteerSource;
  /** The search keys from firstKey to lastKey, both included. */
  firstKey: string;
  lastKey: string;
  /** The house number to look up on each street that is found. */
  numericPart: number | undefined;
}

export interface RankedNameRow extends NameRow {
  probeIndex: number;
  /** The weight less the distance penalty. */
  prominence: number;
  /** The street's addresses whose numbers are nearest to the probe's numericPart. */
  addresses: AddressRow[] | null;
}

const nearestAddresses = sql`
  select json_agg(nearest_addresses order by length(house_number)) from (
    select * from gazetteer_addresses
    where street_id = names.entry_id
      and numeric_part between probes.numeric_part - ${sql.lit(MAX_HOUSE_NUMBER_GAP)} and probes.numeric_part + ${sql.lit(MAX_HOUSE_NUMBER_GAP)}
    order by abs(numeric_part - probes.numeric_part)
    fetch first 1 row with ties
  ) as nearest_addresses`;

export async function findNames(
  database: Database,
  probes: NameProbe[],
  origin: Coordinates | undefined,
): Promise<RankedNameRow[]> {
  const distanceKm = origin
    ? sql`${KILOMETERS_PER_DEGREE}::float8 * (point((lng - ${origin.lng}) * ${Math.cos(toRadians(origin.lat))}, lat) <-> point(0, ${origin.lat}))`
    : sql`case source when 'world' then ${ASSUMED_WORLD_DISTANCE_KM}::float8 else 0 end`;
  const isInRange = sql`source = probes.source and search_key between probes.first_key and probes.last_key`;
  // Most probes find nothing, which the index alone tells in a third of the time that ranking them takes.
  const { rows } = await sql<RankedNameRow>`
    select (probes.position - 1)::integer as probe_index, names.*,
      case when names.kind = 'street' then (${nearestAddresses}) end as addresses
    from unnest(
      (select ${probes.map(probe => probe.source)}::text[]),
      (select ${probes.map(probe => probe.firstKey)}::text[]),
      (select ${probes.map(probe => probe.lastKey)}::text[]),
      (select ${probes.map(probe => probe.numericPart)}::integer[])
    ) with ordinality as probes (source, first_key, last_key, numeric_part, position)
    cross join lateral (
      select *, weight - ${DISTANCE_PENALTY} * log(1 + ${distanceKm}) as prominence
      from gazetteer_names
      where ${isInRange}
      order by search_key = probes.first_key desc, prominence desc
      limit ${sql.lit(NAMES_PER_PROBE)}
    ) as names
    where (select min(search_key) from gazetteer_names where ${isInRange}) is not null`.execute(database);
  return rows;
}

export type SimilarWords = Record<GazetteerSource, string[]>;

/** The gazetteer's words that equal one of the words or are one edit from it, and some that are two edits from it. */
export async function findSimilarWords(database: Database, words: string[]): Promise<SimilarWords> {
  const { rows } = await sql<SimilarWords>`
    select
      coalesce(json_agg(word order by word) filter (where source = 'region'), '[]') as region,
      coalesce(json_agg(word order by word) filter (where source = 'world'), '[]') as world
    from gazetteer_words
    where list_word_deletions(word) && array(
      select unnest(list_word_deletions(typed_word)) from unnest((select ${words}::text[])) as typed_word
    )`.execute(database);
  return rows[0]!;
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
