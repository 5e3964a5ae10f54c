import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import {
  createListingAtDistance,
  getPositionNorthOfPin,
  listDiscoverNames,
  searchDiscover,
} from '../../../test/factories/discover';
import { buildWindow, createListing, createPublishedListing, PIN } from '../../../test/factories/listings';
import { createCustomer } from '../../../test/factories/users';
import { getTimeAfter } from '../../../test/testServer';

function buildWindowAt(startMinutes: number) {
  return buildWindow({ startsAt: getTimeAfter(startMinutes), endsAt: getTimeAfter(startMinutes + 60) });
}

async function listPageNames(customer, params) {
  const page = await getBody(searchDiscover(customer, params));
  const laterPages = page.nextCursor ? await listPageNames(customer, { ...params, cursor: page.nextCursor }) : [];
  return [page.items.map(card => card.name), ...laterPages];
}

describe('Discover', () => {
  it('shows a published listing to a customer 2 km away under a 3 km filter', async () => {
    await createPublishedListing();

    const response = await searchDiscover(await createCustomer(), getPositionNorthOfPin(2000));

    expect(response.data.items).toMatchObject([
      {
        name: 'Lasagne',
        priceMinor: 1200,
        chef: { displayName: 'Priya' },
        location: { precision: 'approximate' },
        nextWindow: { startsAt: '2027-03-01T13:00:00.000+00:00', remainingPortions: 5 },
      },
    ]);
  });

  it('measures the distance to a public pin', async () => {
    await createListingAtDistance(2500);

    const response = await searchDiscover(await createCustomer());

    expect(response.data.items[0].distanceMeters).toBeCloseTo(2500, 1);
  });

  it.each([undefined, 'dish'])('omits listings beyond the radius when q is %s', async q => {
    await createListingAtDistance(2990, { name: 'Inside dish' });
    await createListingAtDistance(3010, { name: 'Outside dish' });

    expect(await listDiscoverNames(await createCustomer(), { q })).toEqual(['Inside dish']);
  });

  it('finds a listing across the antimeridian', async () => {
    await createPublishedListing({ pointFields: { lat: -16.8, lng: 179.995 } });

    expect(await listDiscoverNames(await createCustomer(), { lat: -16.8, lng: -179.995 })).toEqual(['Lasagne']);
  });

  it('sorts by distance and then by window start', async () => {
    await createListingAtDistance(900, { name: 'Far', windows: [buildWindowAt(10)] });
    await createListingAtDistance(100, { name: 'Near and late', windows: [buildWindowAt(120)] });
    await createListingAtDistance(100, { name: 'Near and early', windows: [buildWindowAt(60)] });

    expect(await listDiscoverNames(await createCustomer())).toEqual(['Near and early', 'Near and late', 'Far']);
  });

  it('shows a listing once, with its earliest window', async () => {
    await createPublishedListing({ listingFields: { windows: [buildWindowAt(240), buildWindowAt(120)] } });

    const response = await searchDiscover(await createCustomer());

    expect(response.data.items).toMatchObject([{ nextWindow: { startsAt: '2027-03-01T14:00:00.000+00:00' } }]);
  });
});

describe('Discover paging', () => {
  it.each([undefined, 'dish'])('pages through listings at one distance when q is %s', async q => {
    const { chef, pickupPoint } = await createListingAtDistance(100, { name: 'Dish 3', windows: [buildWindowAt(30)] });
    await createListing(chef, pickupPoint.id, { name: 'Dish 1', windows: [buildWindowAt(10)] });
    await createListing(chef, pickupPoint.id, { name: 'Dish 2', windows: [buildWindowAt(20)] });
    await createListingAtDistance(200, { name: 'Dish 4' });
    await createListingAtDistance(300, { name: 'Dish 5' });

    const pages = await listPageNames(await createCustomer(), { q, limit: 2 });

    expect(pages).toEqual([['Dish 1', 'Dish 2'], ['Dish 3', 'Dish 4'], ['Dish 5']]);
  });

  it('repeats no listing after a nearer one is published between pages', async () => {
    const customer = await createCustomer();
    await createListingAtDistance(200, { name: 'First' });
    await createListingAtDistance(300, { name: 'Second' });
    const { nextCursor } = await getBody(searchDiscover(customer, { limit: 1 }));
    await createListingAtDistance(100, { name: 'Nearer' });

    expect(await listDiscoverNames(customer, { cursor: nextCursor })).toEqual(['Second']);
  });

  it('has no next page when the remaining listings are beyond the radius', async () => {
    await createListingAtDistance(100);
    await createListingAtDistance(4000);

    const response = await searchDiscover(await createCustomer(), { limit: 1 });

    expect(response.data.nextCursor).toBeNull();
  });
});

describe('Discover input', () => {
  it('accepts a subnormal longitude next to a pole', async () => {
    const response = await searchDiscover(await createCustomer(), { lat: 89.99999999999999, lng: 3e-322 });

    expect(response.status).toBe(200);
  });

  it.each([
    ['lat', 91],
    ['lng', ''],
    ['maxDistanceKm', 26],
    ['pickupTime', 'yesterday'],
    ['limit', 51],
    ['cursor', 'not-a-cursor'],
    ['q', 'a\u0000b'],
  ])('names the field when %s is %j', async (field, value) => {
    const response = await searchDiscover(await createCustomer(), { [field]: value });

    expect(response.data.error).toMatchObject({ code: 'validation_failed', field });
  });
});

describe('alternatives to an empty Discover', () => {
  async function getAlternatives(params = {}) {
    const customer = await createCustomer();
    return getBody(customer.get('/listings/alternatives', { params: { ...PIN, maxDistanceKm: 1, ...params } }));
  }

  it('offers the smallest distance that has a listing', async () => {
    await createListingAtDistance(4000);

    expect(await getAlternatives()).toEqual({ widerDistanceKm: 5, laterPickupTime: null });
  });

  it.each([
    [3, 'today'],
    [24, 'tomorrow'],
    [72, 'any'],
  ])('offers a window in %i hours as "%s"', async (hourCount, laterPickupTime) => {
    await createListingAtDistance(100, { windows: [buildWindowAt(hourCount * 60)] });

    expect(await getAlternatives({ pickupTime: 'now' })).toEqual({ widerDistanceKm: null, laterPickupTime });
  });

  it('keeps the allergen filter', async () => {
    await createListingAtDistance(4000, { allergens: ['peanuts'] });

    expect(await getAlternatives({ excludeAllergens: 'peanuts' })).toEqual({
      widerDistanceKm: null,
      laterPickupTime: null,
    });
  });
});
