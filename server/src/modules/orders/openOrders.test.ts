import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { buildWindow, createPickupPoint, createPublishedListing } from '../../../test/factories/listings';
import { createOrderInStatus, getRemainingPortions, postOrder, readOrder } from '../../../test/factories/orders';
import { createCustomer } from '../../../test/factories/users';
import { openSocket } from '../../../test/socket';
import { getTimeAfter, listNotificationKinds } from '../../../test/testServer';

function revokePoint({ chef, pickupPoint }) {
  return getBody(chef.post(`/pickup-points/${pickupPoint.id}/revoke`));
}

describe('revoking a point', () => {
  it('removes the pin from an accepted order', async () => {
    const scenario = await createOrderInStatus('accepted');

    await revokePoint(scenario);

    expect(await readOrder(scenario.customer, scenario.order)).toMatchObject({
      isPickupPointRevoked: true,
      pickupLocation: null,
      approximateLocation: null,
    });
  });

  it('sets the response deadline of an accepted order', async () => {
    const scenario = await createOrderInStatus('accepted');

    await revokePoint(scenario);

    expect((await readOrder(scenario.customer, scenario.order)).responseDeadline).toBe('2027-03-01T13:00:00.000+00:00');
  });

  it.each(['accepted', 'handed_over'])('publishes pin.hidden for an order that is %s', async status => {
    const scenario = await createOrderInStatus(status);
    const socket = await openSocket(scenario.customer);

    await revokePoint(scenario);

    expect(await socket.listEvents('pin.hidden')).toEqual([
      { type: 'pin.hidden', payload: { orderId: scenario.order.id } },
    ]);
  });

  it('notifies the customer', async () => {
    const scenario = await createOrderInStatus('requested');

    await revokePoint(scenario);

    expect(await listNotificationKinds(scenario.customer.id)).toEqual(['pickup_point_revoked']);
  });

  it('refuses an acceptance', async () => {
    const scenario = await createOrderInStatus('requested');
    await revokePoint(scenario);

    const response = await scenario.chef.post(`/orders/${scenario.order.id}/accept`);

    expect(response.data.error.code).toBe('pickup_point_revoked');
  });
});

describe('edits that reach open orders', () => {
  it('moves an order to its listing’s new point', async () => {
    const { chef, customer, listing, order } = await createOrderInStatus('accepted');
    const point = await createPickupPoint(chef, { label: 'Stall 12', lat: 51.52 });

    await getBody(chef.patch(`/listings/${listing.id}`, { pickupPointId: point.id }));

    expect(await readOrder(customer, order)).toMatchObject({ pickupLabel: 'Stall 12', pickupLocation: { lat: 51.52 } });
  });

  it('notifies the customer of an accepted order’s new point', async () => {
    const { chef, customer, listing } = await createOrderInStatus('accepted');
    const point = await createPickupPoint(chef, { label: 'Stall 12', lat: 51.52 });

    await getBody(chef.patch(`/listings/${listing.id}`, { pickupPointId: point.id }));

    expect(await listNotificationKinds(customer.id)).toEqual(['order_accepted', 'pickup_point_changed']);
  });

  it('copies a new label', async () => {
    const { chef, customer, pickupPoint, order } = await createOrderInStatus('requested');

    await getBody(chef.patch(`/pickup-points/${pickupPoint.id}`, { label: 'Front door' }));

    expect(await readOrder(customer, order)).toMatchObject({ pickupLabel: 'Front door', version: 2 });
  });

  it('sends no notification for a new label', async () => {
    const { chef, customer, pickupPoint } = await createOrderInStatus('requested');

    await getBody(chef.patch(`/pickup-points/${pickupPoint.id}`, { label: 'Front door' }));

    expect(await listNotificationKinds(customer.id)).toEqual([]);
  });

  it.each([
    [20, '2027-03-01T14:00:00.000+00:00'],
    [null, null],
  ])(
    'moves an order with its window: with preparationMinutes %s, readyAt is %s',
    async (preparationMinutes, readyAt) => {
      const { chef, customer, listing, pickupWindow, order } = await createOrderInStatus('accepted', {
        listingFields: { preparationMinutes },
      });
      const windows = [buildWindow({ id: pickupWindow.id, startsAt: getTimeAfter(120) })];

      await getBody(chef.patch(`/listings/${listing.id}`, { windows }));

      expect(await readOrder(customer, order)).toMatchObject({ startsAt: '2027-03-01T14:00:00.000+00:00', readyAt });
    },
  );

  it('notifies the customer of a moved window', async () => {
    const { chef, customer, listing, pickupWindow } = await createOrderInStatus('accepted');
    const windows = [buildWindow({ id: pickupWindow.id, startsAt: getTimeAfter(120) })];

    await getBody(chef.patch(`/listings/${listing.id}`, { windows }));

    expect(await listNotificationKinds(customer.id)).toEqual(['order_accepted', 'pickup_window_changed']);
  });

  it.each([
    [['milk'], ['peanuts']],
    [null, ['milk', 'peanuts']],
  ])('alerts an order created with the allergens %j once to %j', async (allergens, addedAllergens) => {
    const { chef, customer, listing, order } = await createOrderInStatus('requested', { listingFields: { allergens } });
    await getBody(chef.patch(`/listings/${listing.id}`, { allergens: ['milk', 'peanuts'] }));

    await getBody(chef.patch(`/listings/${listing.id}`, { allergens: ['peanuts'] }));

    expect(await readOrder(customer, order)).toMatchObject({ allergens, addedAllergens });
    expect(await listNotificationKinds(customer.id)).toEqual(['allergens_added']);
  });

  it('refuses to delete a listing with an open order', async () => {
    const { chef, listing } = await createOrderInStatus('ready');

    expect((await chef.delete(`/listings/${listing.id}`)).data.error.code).toBe('has_open_orders');
  });
});

describe.each([
  ['chef', 'customer'],
  ['customer', 'chef'],
])('a block by the %s of the %s', (blockerRole, blockedRole) => {
  const blockOtherParty = users => getBody(users[blockerRole].put(`/blocks/${users[blockedRole].id}`));

  it('refuses a new order', async () => {
    const scenario = { ...(await createPublishedListing()), customer: await createCustomer() };
    await blockOtherParty(scenario);

    expect((await postOrder(scenario.customer, scenario.listing)).status).toBe(404);
  });

  it('leaves no order open that raced it', async () => {
    const scenario = { ...(await createPublishedListing()), customer: await createCustomer() };
    const sendOrder = () => postOrder(scenario.customer, scenario.listing);

    await Promise.all([sendOrder(), sendOrder(), blockOtherParty(scenario), sendOrder(), sendOrder()]);

    expect(await getRemainingPortions(scenario.pickupWindow.id)).toBe(5);
  });
});
