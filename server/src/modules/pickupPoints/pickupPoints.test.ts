import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { createPickupPoint, createPublishedListing, PIN } from '../../../test/factories/listings';
import { createOrderInStatus } from '../../../test/factories/orders';
import { createChef, createCustomer } from '../../../test/factories/users';
import { context, listNotificationKinds } from '../../../test/testServer';

const POINT_FIELDS = { label: 'Stall 12', instructions: '', precisionMode: 'always', ...PIN };
const KEY_OPTIONS = { headers: { 'idempotency-key': 'key' } };
const OTHER_PIN = { lat: 51.51, lng: -0.13 };

describe('creating a pickup point', () => {
  it('returns the exact pin and the time zone', async () => {
    const response = await (await createChef()).post('/pickup-points', POINT_FIELDS);

    expect(response).toMatchObject({
      status: 201,
      data: { ...PIN, timeZone: 'Europe/London', verification: 'none', published: true },
    });
  });

  it('applies a repeated Idempotency-Key to the first point', async () => {
    const chef = await createChef();
    const { id } = await getBody(chef.post('/pickup-points', POINT_FIELDS, KEY_OPTIONS));

    await chef.post('/pickup-points', { ...POINT_FIELDS, label: 'Stall 14' }, KEY_OPTIONS);

    expect((await chef.get('/pickup-points')).data.items).toMatchObject([{ id, label: 'Stall 14' }]);
  });

  it('keeps the Idempotency-Key separate for each chef', async () => {
    const otherPoint = await getBody((await createChef()).post('/pickup-points', POINT_FIELDS, KEY_OPTIONS));

    const point = await getBody((await createChef()).post('/pickup-points', POINT_FIELDS, KEY_OPTIONS));

    expect(point.id).not.toBe(otherPoint.id);
  });

  it('refuses a user who is not a chef', async () => {
    const response = await (await createCustomer()).post('/pickup-points', POINT_FIELDS);

    expect(response.status).toBe(403);
  });

  it.each([
    { lat: 90, lng: 180 },
    { lat: -90, lng: -180 },
  ])('accepts the extreme position %j', async position => {
    const response = await (
      await createChef()
    ).post('/pickup-points', { ...POINT_FIELDS, ...position, precisionMode: 'after_accept' });

    expect(response.status).toBe(201);
  });

  it.each([
    ['label', '   '],
    ['label', '🌮'.repeat(61)],
    ['lat', 90.1],
    ['precisionMode', 'never'],
  ])('names the field when %s is invalid', async (field, value) => {
    const response = await (await createChef()).post('/pickup-points', { ...POINT_FIELDS, [field]: value });

    expect(response.data.error).toMatchObject({ code: 'validation_failed', field });
  });
});

describe('reading pickup points', () => {
  it('counts the listings and open orders', async () => {
    const { chef } = await createOrderInStatus('accepted');

    const response = await chef.get('/pickup-points');

    expect(response.data.items).toMatchObject([{ listingCount: 1, openOrderCount: 1 }]);
  });

  it('lists a revoked point only while it has listings', async () => {
    const { chef, pickupPoint } = await createPublishedListing();
    const unusedPoint = await createPickupPoint(chef, { label: 'Unused' });
    await chef.post(`/pickup-points/${pickupPoint.id}/revoke`);
    await chef.post(`/pickup-points/${unusedPoint.id}/revoke`);

    const response = await chef.get('/pickup-points');

    expect(response.data.items).toMatchObject([{ label: 'Side gate', published: false }]);
  });

  it('continues from a cursor', async () => {
    const { chef } = await createPublishedListing();
    context.clock.advance(1);
    await createPickupPoint(chef, { label: 'Newer' });
    const { nextCursor } = await getBody(chef.get('/pickup-points?limit=1'));

    const response = await chef.get('/pickup-points', { params: { cursor: nextCursor } });

    expect(response.data).toMatchObject({ items: [{ label: 'Newer' }], nextCursor: null });
  });

  it("answers 404 for another chef's point", async () => {
    const { pickupPoint } = await createPublishedListing();

    const response = await (await createChef()).get(`/pickup-points/${pickupPoint.id}`);

    expect(response.status).toBe(404);
  });
});

describe('editing a pickup point', () => {
  it('notifies the customers of open orders of new coordinates', async () => {
    const { chef, customer, pickupPoint } = await createOrderInStatus('accepted');

    await chef.patch(`/pickup-points/${pickupPoint.id}`, OTHER_PIN);

    expect(await listNotificationKinds(customer.id)).toEqual(['order_accepted', 'pickup_point_changed']);
  });

  it('shows a new label on open orders', async () => {
    const { chef, customer, pickupPoint, order } = await createOrderInStatus('accepted');

    await chef.patch(`/pickup-points/${pickupPoint.id}`, { label: 'Blue door' });

    expect((await customer.get(`/orders/${order.id}`)).data.pickupLabel).toBe('Blue door');
  });

  it('refuses a revoked point', async () => {
    const { chef, pickupPoint } = await createPublishedListing();
    await chef.post(`/pickup-points/${pickupPoint.id}/revoke`);

    const response = await chef.patch(`/pickup-points/${pickupPoint.id}`, OTHER_PIN);

    expect(response.data.error.code).toBe('pickup_point_revoked');
  });
});

describe('revoking a pickup point', () => {
  it('hides the pin of an accepted order', async () => {
    const { chef, customer, pickupPoint, order } = await createOrderInStatus('accepted');

    await chef.post(`/pickup-points/${pickupPoint.id}/revoke`);

    expect((await customer.get(`/orders/${order.id}`)).data.pickupLocation).toBeNull();
  });

  it('notifies a customer once when it is repeated', async () => {
    const { chef, customer, pickupPoint } = await createOrderInStatus('requested');
    await chef.post(`/pickup-points/${pickupPoint.id}/revoke`);

    await getBody(chef.post(`/pickup-points/${pickupPoint.id}/revoke`));

    expect(await listNotificationKinds(customer.id)).toEqual(['pickup_point_revoked']);
  });
});

describe('moving listings to another point', () => {
  it('gives the open orders of a revoked point the new pin', async () => {
    const { chef, customer, pickupPoint, order } = await createOrderInStatus('accepted');
    await chef.post(`/pickup-points/${pickupPoint.id}/revoke`);
    const newPoint = await createPickupPoint(chef, OTHER_PIN);

    await chef.post(`/pickup-points/${pickupPoint.id}/move-listings`, { pickupPointId: newPoint.id });

    expect((await customer.get(`/orders/${order.id}`)).data.pickupLocation).toMatchObject(OTHER_PIN);
  });

  it('refuses a revoked destination', async () => {
    const { chef, pickupPoint } = await createPublishedListing();
    const destination = await createPickupPoint(chef);
    await getBody(chef.post(`/pickup-points/${destination.id}/revoke`));

    const response = await chef.post(`/pickup-points/${pickupPoint.id}/move-listings`, {
      pickupPointId: destination.id,
    });

    expect(response.data.error.code).toBe('pickup_point_revoked');
  });

  it("refuses another chef's point", async () => {
    const { chef, pickupPoint } = await createPublishedListing();
    const otherPoint = await createPickupPoint(await createChef());

    const response = await chef.post(`/pickup-points/${pickupPoint.id}/move-listings`, {
      pickupPointId: otherPoint.id,
    });

    expect(response.status).toBe(404);
  });
});
