import { readdir } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { anonymous, getBody } from '../../test/client';
import { createListing, createPickupPoint } from '../../test/factories/listings';
import { createOrderInStatus } from '../../test/factories/orders';
import { createPhoto } from '../../test/factories/photos';
import { insertOrderReport } from '../../test/factories/reportRows';
import { createChef } from '../../test/factories/users';
import { advanceMinutes, listNotificationKinds, photoDirectory, pool } from '../../test/testServer';

const DAY_MINUTES = 24 * 60;

async function countRows(tableName) {
  return (await pool.query(`select from ${tableName}`)).rowCount;
}

async function countPhotoFiles(photoUrl) {
  const photoId = photoUrl.split('/').at(-1);
  return (await readdir(photoDirectory, { recursive: true })).filter(file => file.includes(photoId)).length;
}

describe('retention', () => {
  it.each([
    { tableName: 'sign_in_codes', minutes: 10 },
    { tableName: 'rate_limits', minutes: DAY_MINUTES },
    { tableName: 'sessions', minutes: 90 * DAY_MINUTES },
  ])('empties $tableName after $minutes minutes', async ({ tableName, minutes }) => {
    await createChef();
    await getBody(anonymous.post('/auth/code', { email: 'sam@example.com' }));

    await advanceMinutes(minutes);

    expect(await countRows(tableName)).toBe(0);
  });

  it.each([
    { minutes: DAY_MINUTES, expectedFileCount: 3 },
    { minutes: DAY_MINUTES + 1, expectedFileCount: 0 },
  ])('leaves $expectedFileCount files of an unattached photo after $minutes minutes', async testCase => {
    const photo = await createPhoto(await createChef(), 'listing');

    await advanceMinutes(testCase.minutes);

    expect(await countPhotoFiles(photo.url)).toBe(testCase.expectedFileCount);
  });

  it('keeps the photos of a profile, a listing and a verification', async () => {
    const chef = await createChef();
    const pickupPoint = await createPickupPoint(chef);
    const uploadPhoto = async purpose => ({ photoId: (await createPhoto(chef, purpose)).id });
    await getBody(chef.put('/me', { displayName: 'Priya', isChef: true, ...(await uploadPhoto('avatar')) }));
    await getBody(chef.post(`/pickup-points/${pickupPoint.id}/verification`, await uploadPhoto('verification')));
    await createListing(chef, pickupPoint.id, await uploadPhoto('listing'));

    await advanceMinutes(60 * DAY_MINUTES);

    expect(await countRows('photos')).toBe(3);
  });

  it.each([
    { days: 29, expectedFileCount: 3 },
    { days: 31, expectedFileCount: 0 },
  ])('leaves $expectedFileCount files of a handoff photo after $days days', async ({ days, expectedFileCount }) => {
    const { order } = await createOrderInStatus('completed');

    await advanceMinutes(days * DAY_MINUTES);

    expect(await countPhotoFiles(order.handoffPhotoUrl)).toBe(expectedFileCount);
  });

  it('keeps a handoff photo while its order has an unresolved report', async () => {
    const { customer, chef, order } = await createOrderInStatus('completed');
    await insertOrderReport({ customer, chef, order });

    await advanceMinutes(31 * DAY_MINUTES);

    expect(await countPhotoFiles(order.handoffPhotoUrl)).toBe(3);
  });

  it.each([
    { days: 89, expectedKinds: ['order_requested'] },
    { days: 91, expectedKinds: [] },
  ])('leaves the notifications $expectedKinds after $days days', async ({ days, expectedKinds }) => {
    const { chef } = await createOrderInStatus('completed');

    await advanceMinutes(days * DAY_MINUTES);

    expect(await listNotificationKinds(chef.id)).toEqual(expectedKinds);
  });
});
