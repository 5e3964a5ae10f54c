import { toRadians, type Coordinates } from '@porchplate/contract';
import { sql } from 'kysely';
import type { Database } from '../../server/src/infrastructure/database';
import { findAreaName } from '../../server/src/modules/geocoding/service';

interface SampleAddress extends Coordinates {
  street: string;
  houseNumber: string;
  neighbourhood: string;
}

/** About 1.5 km. */
const CENTRE_RADIUS_DEGREES = 0.0135;

/** The centre of the loaded region's neighbourhood or town that has the most addresses around it. */
export async function findRegionCentre(database: Database): Promise<Coordinates> {
  const { rows } = await sql<Coordinates>`
    with cells as (
      select avg(lat) as lat, avg(lng) as lng, count(*) as address_count
      from gazetteer_addresses
      group by round(lat * 500), round(lng * 500)
    ), centres as (
      select lat, lng from gazetteer_names where source = 'region' and radius_meters is not null
      union all
      select avg(lat), avg(lng) from cells
    )
    select centres.lat, centres.lng
    from centres
    join cells
      on point((cells.lng - centres.lng) * cosd(centres.lat), cells.lat) <-> point(0, centres.lat) < ${CENTRE_RADIUS_DEGREES}
    group by centres.lat, centres.lng
    order by sum(address_count) desc
    limit 1`.execute(database);
  if (!rows[0]) {
    throw new Error('the database holds no addresses: import a region first');
  }
  return rows[0];
}

export async function findNearestAddress(database: Database, position: Coordinates): Promise<SampleAddress> {
  const longitudeScale = Math.cos(toRadians(position.lat));
  const { streetId, ...address } = await database
    .selectFrom('gazetteerAddresses')
    .select(['streetId', 'houseNumber', 'lat', 'lng'])
    .orderBy(sql`point((lng - ${position.lng}) * ${longitudeScale}, lat) <-> point(0, ${position.lat})`)
    .limit(1)
    .executeTakeFirstOrThrow();
  const street = await database
    .selectFrom('gazetteerNames')
    .select('label')
    .where('source', '=', 'region')
    .where('entryId', '=', streetId)
    .limit(1)
    .executeTakeFirstOrThrow();
  return { ...address, street: street.label, neighbourhood: (await findAreaName(database, address)) ?? street.label };
}
