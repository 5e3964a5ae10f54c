import type { Coordinates, GeocodeQuery, GeocodeResult, Page, ReverseGeocodeResult } from '@porchplate/contract';
import type { RequestContext } from '../../context';
import type { Database } from '../../infrastructure/database';
import { consumeRateLimit } from '../../infrastructure/rateLimit';
import { findEnclosingArea } from './areas';
import { findAreasNear } from './repository';
import { searchGazetteer } from './search';

export async function geocodeQuery(context: RequestContext, query: GeocodeQuery): Promise<Page<GeocodeResult>> {
  await consumeRateLimit(context.database, 'lookups', context.userId, context.clock.now());
  return { items: await searchGazetteer(context.database, query, context.language), nextCursor: null };
}

/** The name of the neighbourhood at position, or else of the town. The region's own names come first. */
export async function findAreaName(database: Database, position: Coordinates): Promise<string | null> {
  const areas = await findAreasNear(database, position);
  const neighbourhoods = areas.filter(area => area.source === 'region' && area.kind === 'neighbourhood');
  const area = findEnclosingArea(neighbourhoods, position) ?? findEnclosingArea(areas, position);
  return area?.label ?? null;
}

export async function reverseGeocode(context: RequestContext, position: Coordinates): Promise<ReverseGeocodeResult> {
  await consumeRateLimit(context.database, 'lookups', context.userId, context.clock.now());
  return { label: await findAreaName(context.database, position) };
}
