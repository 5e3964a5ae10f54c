import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { buildWindow, createPublishedListing, PIN } from '../../../test/factories/listings';
import { createOrderInStatus, postOrder, readOrder } from '../../../test/factories/orders';
import { createCustomer, createModerator } from '../../../test/factories/users';
import { context, getTimeAfter } from '../../../test/testServer';

const EXACT_LOCATION = { ...PIN, instructions: 'Ring the top bell' };

/** One customer's orders, created a minute apart: "later", "sooner", and then "cancelled". Each note names its order. */
async function createOrderHistory() {
  const windows = [buildWindow(), buildWindow({ startsAt: getTimeAfter(200), endsAt: getTimeAfter(260) })];
  const { chef, listing } = await createPublishedListing({ listingFields: { windows } });
  const customer = await createCustomer();
  const addOrder = (windowIndex: number, note: string) => {
    context.clock.advance(60);
    return getBody(postOrder(customer, listing, { windowId: listing.windows[windowIndex].id, note }));
  };
  await addOrder(1, 'later');
  await addOrder(0, 'sooner');
  await getBody(customer.post(`/orders/${(await addOrder(0, 'cancelled')).id}/cancel`));
  return { chef, customer };
}

describe('the pin of an order', () => {
  it('is only an area for the customer while requested', async () => {
    const { customer, listing, order } = await createOrderInStatus('requested');
    const { lat, lng } = (await getBody(customer.get(`/listings/${listing.id}`))).location;

    expect(await readOrder(customer, order)).toMatchObject({ pickupLocation: null, approximateLocation: { lat, lng } });
  });

  it.each(['accepted', 'ready', 'handed_over'])('is exact for the customer while %s', async status => {
    const { customer, order } = await createOrderInStatus(status);

    expect(await readOrder(customer, order)).toMatchObject({
      pickupLocation: EXACT_LOCATION,
      approximateLocation: null,
    });
  });

  it('is exact before acceptance when the point is always shown', async () => {
    const { order } = await createOrderInStatus('requested', { pointFields: { precisionMode: 'always' } });

    expect(order.pickupLocation).toEqual(EXACT_LOCATION);
  });

  it.each(['after_accept', 'always'])(
    'is absent, with its area, from a closed order in mode %s',
    async precisionMode => {
      const { customer, order } = await createOrderInStatus('completed', { pointFields: { precisionMode } });

      expect(await readOrder(customer, order)).toMatchObject({
        isPickupPointRevoked: false,
        pickupLocation: null,
        approximateLocation: null,
      });
    },
  );

  it('is absent from the response to a cancellation', async () => {
    const { customer, order } = await createOrderInStatus('accepted');

    const response = await customer.post(`/orders/${order.id}/cancel`, { reason: 'Stuck at work' });

    expect(response.data.pickupLocation).toBeNull();
  });
});

describe('GET /orders/:id', () => {
  it('answers 404 to anyone but the parties, a moderator included', async () => {
    const { order } = await createOrderInStatus('accepted');
    const moderator = await createModerator();

    expect((await moderator.get(`/orders/${order.id}`)).status).toBe(404);
  });

  it('still returns the order after the listing is deleted', async () => {
    const { chef, customer, listing, order } = await createOrderInStatus('completed');

    await getBody(chef.delete(`/listings/${listing.id}`));

    expect((await readOrder(customer, order)).listingName).toBe('Lasagne');
  });

  it('still returns the order, without a name or a location, after the chef deletes their account', async () => {
    const { chef, customer, order } = await createOrderInStatus('handed_over');

    await getBody(chef.delete('/me'));

    expect(await readOrder(customer, order)).toMatchObject({
      chef: { displayName: null },
      pickupLocation: null,
      approximateLocation: null,
    });
  });
});

describe('GET /orders', () => {
  it.each([
    ['customer', 'role=customer', ['cancelled', 'sooner', 'later']],
    ['customer', 'role=customer&state=active', ['sooner', 'later']],
    ['customer', 'role=customer&state=past', ['cancelled']],
    ['customer', 'role=chef', []],
    ['chef', 'role=chef&state=active', ['sooner', 'later']],
  ])('lists for the %s with %s the orders %j', async (role, query, expectedNotes) => {
    const users = await createOrderHistory();

    const { items } = await getBody(users[role].get(`/orders?${query}`));

    expect(items.map(order => order.note)).toEqual(expectedNotes);
  });

  it.each([
    ['limit=2', ['later']],
    ['limit=1&state=active', ['later']],
  ])('continues the first page of %s with %j', async (query, expectedNotes) => {
    const { customer } = await createOrderHistory();
    const { nextCursor } = await getBody(customer.get(`/orders?role=customer&${query}`));

    const page = await getBody(customer.get(`/orders?role=customer&${query}&cursor=${nextCursor}`));

    expect(page).toMatchObject({ items: expectedNotes.map(note => ({ note })), nextCursor: null });
  });
});
