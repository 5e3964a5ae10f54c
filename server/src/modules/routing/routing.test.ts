import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { calculateDistanceMeters } from '@porchplate/contract';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { exhaustRateLimits, importDemoTown, requestRoute } from '../../../test/factories/region';
import { createCustomer } from '../../../test/factories/users';
import { context, regionDirectory, START_TIME } from '../../../test/testServer';
import { writeDefaultDriveTimeFactors } from './driveTimeFactors';

const FACTORS_PATH = path.join(regionDirectory, 'driveTimeFactors.json');
const SHORT_WALK_PATH = '/route/eta?from=44,-120&to=44.002,-120&mode=walk';

/** Sets the factor of Monday 04:00, the demo town's local time at START_TIME. */
async function setCurrentFactor(factor: unknown) {
  const factors = JSON.parse(await readFile(FACTORS_PATH, 'utf8'));
  factors.monday[4] = factor;
  await writeFile(FACTORS_PATH, JSON.stringify(factors));
}

beforeAll(() => importDemoTown());

afterEach(async () => {
  await rm(FACTORS_PATH);
  await writeDefaultDriveTimeFactors(regionDirectory);
});

describe('a route', () => {
  it('uses the footbridge in walk mode', async () => {
    const { maneuvers } = await getBody(requestRoute());

    expect(maneuvers.map(maneuver => maneuver.instruction)).toContain('Continue on Heron Footbridge.');
  });

  it.each([
    ['walk', 2.4],
    ['drive', 3.9],
  ])('to the far bank by %s is %d km long', async (mode, expectedKm) => {
    const { distanceMeters } = await getBody(requestRoute({ mode }));

    expect(distanceMeters / 1000).toBeCloseTo(expectedKm, 1);
  });

  it('has a geometry that ends at the destination', async () => {
    const { geometry } = await getBody(requestRoute());

    expect(calculateDistanceMeters(geometry.at(-1), { lat: 44.002, lng: -119.973 })).toBeLessThan(80);
  });

  it('types each maneuver', async () => {
    const { maneuvers } = await getBody(requestRoute({ mode: 'drive' }));

    expect(maneuvers.map(maneuver => maneuver.type)).toEqual(['depart', 'left', 'left', 'right', 'right', 'arrive']);
  });

  it('is empty from a point to itself', async () => {
    const route = await getBody(requestRoute({ to: '44,-120' }));

    expect(route).toMatchObject({ distanceMeters: 0, durationSec: 0 });
  });

  it('has instructions in the requested language', async () => {
    const { maneuvers } = await getBody(requestRoute({ language: 'es' }));

    expect(maneuvers[1].instruction).toBe('Gire a la derecha hacia Laurel Street.');
  });

  it("has instructions in the caller's language by default", async () => {
    const customer = await createCustomer();
    await getBody(customer.patch('/me/settings', { language: 'es' }));

    const { data } = await customer.get(SHORT_WALK_PATH);

    expect(data.maneuvers[0].instruction).toBe('Camine hacia el norte por 8th Avenue.');
  });

  it.each([
    ['in another city', '37.76,-122.42'],
    ['just past the edge of the region, near a road', '44.0375,-120.005'],
    ['in the region but far from any road', '44.033,-120.045'],
  ])('is not found from a point %s', async (_, from) => {
    const { status, data } = await requestRoute({ from });

    expect([status, data.error.code]).toEqual([422, 'route_not_found']);
  });
});

describe('drive-time factors', () => {
  it("multiply a drive by the factor of the region's weekday and hour", async () => {
    await setCurrentFactor(1);
    const freeFlowRoute = await getBody(requestRoute({ mode: 'drive' }));
    await setCurrentFactor(3);

    const { durationSec } = await getBody(requestRoute({ mode: 'drive' }));

    expect(durationSec / freeFlowRoute.durationSec).toBeCloseTo(3, 1);
  });

  it('leave a walk unchanged', async () => {
    await setCurrentFactor(3);

    const { durationSec } = await getBody(requestRoute());

    expect(Math.round(durationSec / 60)).toBe(29);
  });

  it('name an invalid value', async () => {
    await setCurrentFactor('slow');

    const { data } = await requestRoute({ mode: 'drive' });

    expect(data.error).toMatchObject({ code: 'routing_unavailable', message: expect.stringContaining('monday[4]') });
  });
});

describe('under load', () => {
  it('refuses the routes that exceed the queue', async () => {
    const [from, to] = [
      { lat: 44, lng: -120 },
      { lat: 44.002, lng: -120 },
    ];
    const request = { from, to, mode: 'walk', language: 'en', departureTime: START_TIME } as const;

    const results = await Promise.allSettled(Array.from({ length: 40 }, () => context.router.calculateRoute(request)));

    expect([results[0], results[39]]).toMatchObject([
      { status: 'fulfilled' },
      { reason: { code: 'routing_unavailable', details: { retryAfterSec: 2 } } },
    ]);
  });

  it('refuses a user who is past the rate limit', async () => {
    const customer = await createCustomer();
    await getBody(customer.get(SHORT_WALK_PATH));
    await exhaustRateLimits();

    const { status } = await customer.get(SHORT_WALK_PATH);

    expect(status).toBe(429);
  });
});
