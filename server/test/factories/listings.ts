import { getBody } from '../client';
import { getTimeAfter } from '../testServer';
import { createChef } from './users';

/** In Europe/London, which is at UTC on the test clock's start date. */
export const PIN = { lat: 51.501234, lng: -0.123456 };

export const TOKYO = { lat: 35.68, lng: 139.76 };
export const METERS_PER_LATITUDE_DEGREE = 111_195;

export function createPickupPoint(chef, fields = {}) {
  return getBody(
    chef.post('/pickup-points', {
      label: 'Side gate',
      instructions: 'Ring the top bell',
      precisionMode: 'after_accept',
      ...PIN,
      ...fields,
    }),
  );
}

/** By default from 60 to 180 minutes after the clock's current time. */
export function buildWindow(fields = {}) {
  return { startsAt: getTimeAfter(60), endsAt: getTimeAfter(180), portions: 5, ...fields };
}

export function buildListing(pickupPointId: string, fields = {}) {
  return {
    pickupPointId,
    name: 'Lasagne',
    description: 'Slow ragù and fresh pasta.',
    priceMinor: 1200,
    currency: 'GBP',
    published: true,
    windows: [buildWindow()],
    ...fields,
  };
}

export function createListing(chef, pickupPointId: string, fields = {}) {
  return getBody(chef.post('/listings', buildListing(pickupPointId, fields)));
}

/** A new chef with one point and one published listing that has one window. */
export async function createPublishedListing({
  chefFields = {},
  pointFields = {},
  listingFields = {},
  windowFields = {},
} = {}) {
  const chef = await createChef(chefFields);
  const pickupPoint = await createPickupPoint(chef, pointFields);
  const listing = await createListing(chef, pickupPoint.id, { windows: [buildWindow(windowFields)], ...listingFields });
  return { chef, pickupPoint, listing, pickupWindow: listing.windows[0] };
}
