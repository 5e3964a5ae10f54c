import { getBody } from '../client';
import { createPublishedListing, METERS_PER_LATITUDE_DEGREE, PIN } from './listings';

export function getPositionNorthOfPin(distanceMeters: number) {
  return { lat: PIN.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE, lng: PIN.lng };
}

/** By default within 3 km of PIN. */
export function searchDiscover(user, params = {}) {
  return user.get('/listings', { params: { ...PIN, maxDistanceKm: 3, ...params } });
}

export async function listDiscoverNames(user, params = {}) {
  const page = await getBody(searchDiscover(user, params));
  return page.items.map(card => card.name);
}

/** A published listing whose public pin is distanceMeters north of PIN. */
export function createListingAtDistance(distanceMeters: number, listingFields = {}) {
  const pointFields = { ...getPositionNorthOfPin(distanceMeters), precisionMode: 'always' };
  return createPublishedListing({ pointFields, listingFields });
}
