import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getBody, repeatRequest } from '../../../test/client';
import { createPublishedListing, TOKYO } from '../../../test/factories/listings';
import { createOrderInStatus, getRemainingPortions, postOrder, readOrder } from '../../../test/factories/orders';
import { createCustomer } from '../../../test/factories/users';
import { openSocket } from '../../../test/socket';
import { context, listNotificationKinds } from '../../../test/testServer';

async function createOffer(options = {}) {
  return { ...(await createPublishedListing(options)), customer: await createCustomer() };
}

function countOutcomes(responses) {
  const outcomes = responses.map(response => response.data.error?.code ?? 'created');
  return Object.fromEntries(outcomes.map(outcome => [outcome, outcomes.filter(other => other === outcome).length]));
}

describe('POST /orders', () => {
  it('answers with the order that a later read returns', async () => {
    const { customer, listing } = await createOffer();

    const response = await postOrder(customer, listing, { quantity: 2, note: ' No basil ' });

    expect(response.status).toBe(201);
    expect(response.data).toMatchObject({ status: 'requested', quantity: 2, note: 'No basil', priceMinor: 1200 });
    expect(response.data).toEqual(await readOrder(customer, response.data));
  });

  it('reserves the portions', async () => {
    const { pickupWindow } = await createOrderInStatus('requested', { orderFields: { quantity: 2 } });

    expect(await getRemainingPortions(pickupWindow.id)).toBe(3);
  });

  it('notifies the chef', async () => {
    const { chef } = await createOrderInStatus('requested');

    expect(await listNotificationKinds(chef.id)).toEqual(['order_requested']);
  });

  it('publishes the order to the chef', async () => {
    const { chef, customer, listing } = await createOffer();
    const socket = await openSocket(chef);

    const order = await getBody(postOrder(customer, listing));

    expect(await socket.listEvents('order.status')).toEqual([
      { type: 'order.status', payload: { orderId: order.id, status: 'requested', version: 1 } },
    ]);
  });

  it('gives a pickup code without look-alike characters', async () => {
    const { order } = await createOrderInStatus('requested');

    expect(order.pickupCode).toMatch(/^[^0O1IL5S2Z8B]{4}$/);
  });

  it('writes times with the UTC offset of the pickup point', async () => {
    const { order } = await createOrderInStatus('requested', { pointFields: TOKYO });

    expect(order.startsAt).toBe('2027-03-01T22:00:00.000+09:00');
  });

  it('keeps the name, price and allergens that it was created with', async () => {
    const { chef, customer, listing, order } = await createOrderInStatus('requested', {
      listingFields: { allergens: ['milk'] },
    });

    await getBody(chef.patch(`/listings/${listing.id}`, { name: 'Moussaka', priceMinor: 1500, allergens: [] }));

    expect(await readOrder(customer, order)).toMatchObject({
      listingName: 'Lasagne',
      priceMinor: 1200,
      allergens: ['milk'],
    });
  });

  it.each([
    ['sold_out', { quantity: 6 }, {}],
    ['price_changed', { expectedPriceMinor: 1100 }, {}],
    ['price_changed', { expectedCurrency: 'EUR' }, {}],
    ['quantity_limit_exceeded', { quantity: 3 }, { maxQuantity: 2 }],
    ['ordering_closed', {}, { published: false }],
    ['ordering_closed', {}, { orderCutoffMinutes: 60 }],
    ['not_found', { windowId: randomUUID() }, {}],
    ['validation_failed', { quantity: 0 }, {}],
    ['validation_failed', { note: 'a\u0000b' }, {}],
  ])('answers %s to the fields %j for the listing %j', async (code, fields, listingFields) => {
    const { customer, listing } = await createOffer({ listingFields });

    const response = await postOrder(customer, listing, fields);

    expect(response.data.error.code).toBe(code);
  });

  it.each([
    [179, 201],
    [180, 409],
  ])('answers after %i minutes, of 180 until the window ends, with %i', async (minutes, status) => {
    const { customer, listing } = await createOffer();
    context.clock.advance(minutes * 60);

    expect((await postOrder(customer, listing)).status).toBe(status);
  });

  it('refuses the chef’s own listing', async () => {
    const { chef, listing } = await createPublishedListing();

    expect((await postOrder(chef, listing)).data.error.code).toBe('own_listing');
  });

  it('refuses a listing whose point is revoked', async () => {
    const { chef, customer, listing, pickupPoint } = await createOffer();
    await getBody(chef.post(`/pickup-points/${pickupPoint.id}/revoke`));

    expect((await postOrder(customer, listing)).data.error.code).toBe('ordering_closed');
  });

  it('does not notify the chef of a refused order', async () => {
    const { chef, customer, listing } = await createOffer();

    await postOrder(customer, listing, { quantity: 6 });

    expect(await listNotificationKinds(chef.id)).toEqual([]);
  });

  it('allows 10 unanswered requests, also when they arrive at once', async () => {
    const { customer, listing } = await createOffer({ windowFields: { portions: 50 } });

    const responses = await repeatRequest(14, () => postOrder(customer, listing));

    expect(countOutcomes(responses)).toEqual({ created: 10, request_limit_exceeded: 4 });
  });

  it('sells exactly 50 portions to 200 simultaneous orders', async () => {
    const { listing, pickupWindow } = await createPublishedListing({ windowFields: { portions: 50 } });
    const customers = await repeatRequest(25, () => createCustomer());

    const responses = await repeatRequest(200, index => postOrder(customers[index % 25], listing));

    expect(countOutcomes(responses)).toEqual({ created: 50, sold_out: 150 });
    expect(await getRemainingPortions(pickupWindow.id)).toBe(0);
  });
});

describe('Idempotency-Key', () => {
  it('gives simultaneous repeats one order', async () => {
    const { customer, listing, pickupWindow } = await createOffer();

    const orders = await repeatRequest(5, () => getBody(postOrder(customer, listing, {}, 'key')));

    expect(new Set(orders.map(order => order.id)).size).toBe(1);
    expect(await getRemainingPortions(pickupWindow.id)).toBe(4);
  });

  it('returns the first order after the price has changed', async () => {
    const { chef, customer, listing } = await createOffer();
    const order = await getBody(postOrder(customer, listing, {}, 'key'));
    await getBody(chef.patch(`/listings/${listing.id}`, { priceMinor: 1500 }));

    expect((await postOrder(customer, listing, {}, 'key')).data.id).toBe(order.id);
  });

  it('refuses another body', async () => {
    const { customer, listing } = await createOffer();
    await getBody(postOrder(customer, listing, {}, 'key'));

    expect((await postOrder(customer, listing, { quantity: 2 }, 'key')).data.error.code).toBe('idempotency_key_reused');
  });

  it('is separate for each customer', async () => {
    const { customer, listing, pickupWindow } = await createOffer();
    await getBody(postOrder(customer, listing, {}, 'key'));

    await postOrder(await createCustomer(), listing, {}, 'key');

    expect(await getRemainingPortions(pickupWindow.id)).toBe(3);
  });
});
