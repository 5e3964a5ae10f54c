import { calculateDistanceMeters } from '@porchplate/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { searchDiscover } from '../../../test/factories/discover';
import { createListing, createPublishedListing, PIN } from '../../../test/factories/listings';
import { createCustomer } from '../../../test/factories/users';
import { getCellCentre } from './grid';

const SEED = 20270301;

// Half of a cell is at least this many degrees on each axis, at any latitude.
const HALF_CELL_DEGREES = 0.00224;

function createDegreesArbitrary(maxDegrees: number) {
  const maxMicrodegrees = Math.floor(maxDegrees * 1e6);
  return fc.noBias(fc.integer({ min: -maxMicrodegrees, max: maxMicrodegrees })).map(value => value / 1e6);
}

function createCoordinatesArbitrary(maxLat: number, maxLng: number) {
  return fc.record({ lat: createDegreesArbitrary(maxLat), lng: createDegreesArbitrary(maxLng) });
}

const offsetInCell = createCoordinatesArbitrary(HALF_CELL_DEGREES, HALF_CELL_DEGREES);

function addOffset(position, offset) {
  return { lat: position.lat + offset.lat, lng: position.lng + offset.lng };
}

describe('a hidden pin', () => {
  it('shows a stranger the label and the cell centre, with no instructions', async () => {
    const { listing } = await createPublishedListing();

    const response = await (await createCustomer()).get(`/listings/${listing.id}`);

    expect(response.data).toMatchObject({
      pickupLabel: 'Side gate',
      location: { precision: 'approximate', ...getCellCentre(PIN) },
      pickupInstructions: null,
    });
  });

  it('is within 355 m of its cell centre', () => {
    const property = fc.property(createCoordinatesArbitrary(85, 180), pin => {
      expect(calculateDistanceMeters(pin, getCellCentre(pin))).toBeLessThan(355);
    });

    fc.assert(property, { seed: SEED, numRuns: 1000 });
  });

  it('changes no byte that a stranger receives when it moves inside its cell', async () => {
    const { chef, pickupPoint, listing } = await createPublishedListing();
    await createListing(chef, pickupPoint.id, { name: 'Second lasagne' });
    const stranger = await createCustomer();

    async function readAfterMove(pin, filters) {
      await getBody(chef.patch(`/pickup-points/${pickupPoint.id}`, pin));
      const requests = [
        searchDiscover(stranger, { ...filters, limit: 1 }),
        searchDiscover(stranger, { ...filters, q: 'lasagne' }),
        stranger.get('/listings/alternatives', { params: filters }),
        stranger.get(`/listings/${listing.id}`),
        stranger.get(`/chefs/${chef.id}`),
      ];
      return JSON.stringify(await Promise.all(requests.map(getBody)));
    }

    const property = fc.asyncProperty(
      createCoordinatesArbitrary(75, 179),
      fc.tuple(offsetInCell, offsetInCell),
      createCoordinatesArbitrary(0.01, 0.01),
      fc.noBias(fc.integer({ min: 100, max: 1500 })),
      async (position, [firstOffset, secondOffset], originOffset, radiusMeters) => {
        const centre = getCellCentre(position);
        const filters = { ...addOffset(centre, originOffset), maxDistanceKm: radiusMeters / 1000 };
        const firstBodies = await readAfterMove(addOffset(centre, firstOffset), filters);

        expect(await readAfterMove(addOffset(centre, secondOffset), filters)).toBe(firstBodies);
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: 25 });
  });

  it.each([-7.0316, -7.031])(
    'has the time zone of its cell centre at longitude %d, next to a zone border',
    async lng => {
      const { listing } = await createPublishedListing({ pointFields: { lat: 38.88, lng } });

      expect(listing.timeZone).toBe('Europe/Lisbon');
    },
  );

  it('no longer decides the Discover distance after a change from "always"', async () => {
    const { chef, pickupPoint } = await createPublishedListing({ pointFields: { precisionMode: 'always' } });

    await chef.patch(`/pickup-points/${pickupPoint.id}`, { precisionMode: 'after_accept' });

    const response = await searchDiscover(await createCustomer(), getCellCentre(PIN));
    expect(response.data.items[0].distanceMeters).toBe(0);
  });
});

it('shows a stranger the pin and instructions in "always" mode', async () => {
  const { listing } = await createPublishedListing({ pointFields: { precisionMode: 'always' } });

  const response = await (await createCustomer()).get(`/listings/${listing.id}`);

  expect(response.data).toMatchObject({
    location: { precision: 'exact', ...PIN },
    pickupInstructions: 'Ring the top bell',
  });
});
