import { idSchema, type Allergen, type Coordinates, type DietaryTag } from '@porchplate/contract';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../infrastructure/database';
import { selectIsBlocked } from '../blocks/blockCheck';
import type { ListingSummaryRow } from '../listings/presenter';
import type { PickupWindowRow } from '../listings/tables';
import type { PickupPointRow } from '../pickupPoints/tables';
import { selectUserSummary } from '../users/summary';
import type { TimeRange } from './timeRange';

/** How many of the nearest listings a search by text or tag reads before it changes to the GIN index. */
const NEAREST_SCAN_ROW_COUNT = 1500;

/** The sort key of Discover: distanceMeters, the start of the next window, and the listing's id. */
export const discoverCursorSchema = z.tuple([
  z.coerce.number<string>().min(0),
  z.iso.datetime().transform(text => new Date(text)),
  idSchema,
]);

export interface ListingSearch {
  viewerId: string;
  origin: Coordinates;
  maxDistanceMeters: number;
  now: Date;
  timeRange: TimeRange;
  text: string;
  excludedAllergens: Allergen[];
  dietaryTags: DietaryTag[];
  cursor: z.infer<typeof discoverCursorSchema> | undefined;
  rowCount: number;
}

export interface ListingCardRow
  extends
    ListingSummaryRow,
    Pick<PickupPointRow, 'lat' | 'lng' | 'precisionMode'>,
    Omit<PickupWindowRow, 'id' | 'listingId'> {
  windowId: string;
  distanceMeters: number;
}

function joinConditions(conditions: (RawBuilder<unknown> | false | undefined)[]): RawBuilder<unknown> {
  return sql.join([sql`true`, ...conditions.filter(Boolean)], sql` and `);
}

/** The conditions that the GIN index of discover_listings answers. */
function listContentConditions({ text, dietaryTags }: ListingSearch): RawBuilder<unknown>[] {
  return [
    // The subquery makes PostgreSQL build the tsquery once, not for each row.
    text !== '' && sql`search_vector @@ (select to_search_query(${text}))`,
    dietaryTags.length > 0 && sql`dietary_tags @> ${dietaryTags}`,
  ].filter(condition => condition !== false);
}

// public_position is the grid cell centre of a hidden pin: exact distances from three origins would locate the pin.
function selectDistance({ origin }: ListingSearch): RawBuilder<number> {
  return sql`public_position <-> to_earth_position(${origin.lat}, ${origin.lng})`;
}

function selectHasPickupTime({ timeRange }: ListingSearch): RawBuilder<boolean> {
  return sql`pickup_times && tstzrange(${timeRange.from}, ${timeRange.to})`;
}

/**
 * Reads the GiST index outwards from the origin, so the cost follows the page size. The radius is no condition here:
 * PostgreSQL estimates it as highly selective at any size, and would then read and sort everything inside it.
 */
function selectNearestCandidates(search: ListingSearch): RawBuilder<unknown> {
  const contentConditions = listContentConditions(search);
  const openListings = sql`
    select *, ${selectDistance(search)} as distance_meters from discover_listings where ${selectHasPickupTime(search)}`;
  if (contentConditions.length === 0) {
    return openListings;
  }
  return sql`
    select * from (
      ${openListings} order by distance_meters fetch first ${sql.lit(NEAREST_SCAN_ROW_COUNT)} rows with ties
    ) as nearest
    where ${joinConditions(contentConditions)}`;
}

/** Reads every match from the GIN index, so the cost follows the match count. "offset 0" keeps the GiST index out. */
function selectContentCandidates(search: ListingSearch): RawBuilder<unknown> {
  return sql`
    select *, ${selectDistance(search)} as distance_meters
    from (select * from discover_listings where ${joinConditions(listContentConditions(search))} offset 0) as matching
    where ${selectHasPickupTime(search)} and ${selectDistance(search)} <= ${search.maxDistanceMeters}
    order by distance_meters`;
}

/** The earliest window of the candidate that overlaps timeRange and can still be ordered. */
function selectNextWindow({ timeRange, now }: ListingSearch): RawBuilder<unknown> {
  return sql`
    select id as window_id, starts_at, ends_at, portions, portions_taken from pickup_windows
    where listing_id = candidate.listing_id and portions_taken < portions
      and ends_at > ${timeRange.from} and starts_at < ${timeRange.to ?? 'infinity'}
      and coalesce(starts_at - make_interval(mins => candidate.order_cutoff_minutes), ends_at) > ${now}
    order by starts_at, id
    limit 1`;
}

async function listCardRows(
  database: Database,
  search: ListingSearch,
  candidates: RawBuilder<unknown>,
): Promise<ListingCardRow[]> {
  const { cursor, excludedAllergens, rowCount } = search;
  const conditions = joinConditions([
    sql`not ${selectIsBlocked(search.viewerId, sql.ref('candidate.chef_id'))}`,
    // An undeclared listing has null allergens, which this condition also excludes.
    excludedAllergens.length > 0 && sql`not allergens && ${excludedAllergens}`,
    cursor && sql`distance_meters >= ${cursor[0]} and (distance_meters, starts_at, listing_id) > (${sql.join(cursor)})`,
  ]);
  // The index orders by distance alone, and the listings of one grid cell share a distance. "with ties" reads all of
  // the last cell, which the outer query then sorts by window start.
  const { rows } = await sql<ListingCardRow>`
    select
      listings.id, name, description, photo_id, price_minor, currency, allergens, dietary_tags, order_cutoff_minutes,
      label, lat, lng, precision_mode, time_zone, verification, ${selectUserSummary('listings.chefId')} as chef,
      distance_meters, window_id, starts_at, ends_at, portions, portions_taken
    from (
      select * from (
        select listing_id, distance_meters, next_window.*
        from (${candidates}) as candidate, lateral (${selectNextWindow(search)}) as next_window
        where ${conditions}
        order by distance_meters
        fetch first ${sql.lit(rowCount)} rows with ties
      ) as nearest_cells
      order by distance_meters, starts_at, listing_id
      limit ${sql.lit(rowCount)}
    ) as page
    join listings on listings.id = page.listing_id
    join pickup_points on pickup_points.id = listings.pickup_point_id
    order by distance_meters, starts_at, listing_id
  `.execute(database);
  return rows;
}

/** Up to rowCount listings after the cursor, by distance and then window start. Makes one or two queries. */
export async function searchListings(database: Database, search: ListingSearch): Promise<ListingCardRow[]> {
  const nearestRows = await listCardRows(database, search, selectNearestCandidates(search));
  const isScanComplete = nearestRows.length === search.rowCount || listContentConditions(search).length === 0;
  return isScanComplete
    ? nearestRows.filter(row => row.distanceMeters <= search.maxDistanceMeters)
    : listCardRows(database, search, selectContentCandidates(search));
}

/** Returns the number of rows pruned. Skips locked rows, so that it never waits for a chef's edit or another server. */
export async function pruneSearchIndex(database: Database, now: Date, maxRowCount: number): Promise<number> {
  const { rows } = await sql`
    with due as (
      select listing_id, pickup_times * multirange(tstzrange(${now}, null)) as remaining_times from discover_listings
      where get_first_end(pickup_times) <= ${now}
      limit ${maxRowCount}
      for update skip locked
    ), deleted as (
      delete from discover_listings where listing_id in (select listing_id from due where isempty(remaining_times))
    ), updated as (
      update discover_listings set pickup_times = remaining_times from due
      where discover_listings.listing_id = due.listing_id and not isempty(remaining_times)
    )
    select from due
  `.execute(database);
  return rows.length;
}
