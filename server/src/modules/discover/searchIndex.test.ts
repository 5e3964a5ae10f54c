import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { getPositionNorthOfPin, listDiscoverNames, searchDiscover } from '../../../test/factories/discover';
import { buildWindow, createPickupPoint, createPublishedListing } from '../../../test/factories/listings';
import { createOrderInStatus, postOrder } from '../../../test/factories/orders';
import { createCustomer } from '../../../test/factories/users';
import { advanceMinutes, context, getTimeAfter } from '../../../test/testServer';

const SOLD_OUT = { windowFields: { portions: 2 }, orderFields: { quantity: 2 } };

function buildTomorrowWindow(fields = {}) {
  return buildWindow({ startsAt: '2027-03-02T18:00:00Z', endsAt: '2027-03-02T19:00:00Z', ...fields });
}

describe('a listing leaves Discover', () => {
  it.each([
    ['it is unpublished', ({ chef, listing }) => chef.patch(`/listings/${listing.id}`, { published: false })],
    ['it is deleted', ({ chef, listing }) => chef.delete(`/listings/${listing.id}`)],
    ['its windows are deleted', ({ chef, listing }) => chef.patch(`/listings/${listing.id}`, { windows: [] })],
    ['its cutoff has passed', ({ chef, listing }) => chef.patch(`/listings/${listing.id}`, { orderCutoffMinutes: 60 })],
    ['its point is revoked', ({ chef, pickupPoint }) => chef.post(`/pickup-points/${pickupPoint.id}/revoke`)],
    [
      'its point moves out of the radius',
      ({ chef, pickupPoint }) => chef.patch(`/pickup-points/${pickupPoint.id}`, getPositionNorthOfPin(9000)),
    ],
    ['its chef turns isChef off', ({ chef }) => chef.put('/me', { displayName: 'Priya', isChef: false })],
  ])('when %s', async (_description, sendChange) => {
    const published = await createPublishedListing();

    await getBody(sendChange(published));

    expect(await listDiscoverNames(await createCustomer())).toEqual([]);
  });

  it('when it sells out', async () => {
    const { customer } = await createOrderInStatus('requested', SOLD_OUT);

    expect(await listDiscoverNames(customer)).toEqual([]);
  });

  it('when its window ends, before any job runs', async () => {
    await createPublishedListing();

    context.clock.advance(180 * 60);

    expect(await listDiscoverNames(await createCustomer())).toEqual([]);
  });

  it('when its chef is suspended', async () => {
    const { chef } = await createPublishedListing();

    await context.database
      .updateTable('accounts')
      .set({ suspendedAt: context.clock.now() })
      .where('id', '=', chef.id)
      .execute();

    expect(await listDiscoverNames(await createCustomer())).toEqual([]);
  });

  it.each([
    ['customer', 'chef'],
    ['chef', 'customer'],
  ])('when the %s blocks the %s', async (blockerRole, blockedRole) => {
    const parties = { ...(await createPublishedListing()), customer: await createCustomer() };

    await getBody(parties[blockerRole].put(`/blocks/${parties[blockedRole].id}`));

    expect(await listDiscoverNames(parties.customer)).toEqual([]);
  });

  it('when an excluded allergen is added to it', async () => {
    const { chef, listing } = await createPublishedListing({ listingFields: { allergens: [] } });

    await chef.patch(`/listings/${listing.id}`, { allergens: ['peanuts'] });

    expect(await listDiscoverNames(await createCustomer(), { excludeAllergens: 'peanuts' })).toEqual([]);
  });
});

describe('a listing enters Discover', () => {
  it('when it is published', async () => {
    const { chef, listing } = await createPublishedListing({ listingFields: { published: false } });

    await chef.patch(`/listings/${listing.id}`, { published: true });

    expect(await listDiscoverNames(await createCustomer())).toEqual(['Lasagne']);
  });

  it('when a cancellation releases its portions', async () => {
    const { customer, order } = await createOrderInStatus('requested', SOLD_OUT);

    await customer.post(`/orders/${order.id}/cancel`, {});

    expect(await listDiscoverNames(customer)).toEqual(['Lasagne']);
  });

  it('when it moves from a revoked point to a new one', async () => {
    const { chef, pickupPoint } = await createPublishedListing();
    await chef.post(`/pickup-points/${pickupPoint.id}/revoke`);
    const newPoint = await createPickupPoint(chef);

    await chef.post(`/pickup-points/${pickupPoint.id}/move-listings`, { pickupPointId: newPoint.id });

    expect(await listDiscoverNames(await createCustomer())).toEqual(['Lasagne']);
  });

  it('for tomorrow when its window moves there', async () => {
    const { chef, listing, pickupWindow } = await createPublishedListing();

    await chef.patch(`/listings/${listing.id}`, { windows: [buildTomorrowWindow({ id: pickupWindow.id })] });

    expect(await listDiscoverNames(await createCustomer(), { pickupTime: 'tomorrow' })).toEqual(['Lasagne']);
  });

  it("under its chef's new name", async () => {
    const { chef } = await createPublishedListing();

    await chef.put('/me', { displayName: 'Nonna Rosa', isChef: true });

    expect(await listDiscoverNames(await createCustomer(), { q: 'nonna' })).toEqual(['Lasagne']);
  });

  it('with every one of several simultaneous edits', async () => {
    const { chef, listing, pickupPoint, pickupWindow } = await createPublishedListing();
    const position = getPositionNorthOfPin(9000);
    const customer = await createCustomer();

    const requests = [
      postOrder(customer, listing),
      chef.patch(`/pickup-points/${pickupPoint.id}`, position),
      chef.put('/me', { displayName: 'Rosa', isChef: true }),
      chef.patch(`/listings/${listing.id}`, { name: 'Risotto' }),
      chef.patch(`/listings/${listing.id}`, { windows: [pickupWindow, buildTomorrowWindow()] }),
    ];
    await Promise.all(requests.map(getBody));

    expect(await listDiscoverNames(customer, { ...position, q: 'rosa risotto', pickupTime: 'tomorrow' })).toEqual([
      'Risotto',
    ]);
  });
});

it('shows the next window when the first sells out', async () => {
  const { customer } = await createOrderInStatus('requested', {
    listingFields: { windows: [buildWindow({ portions: 1 }), buildTomorrowWindow()] },
  });

  const response = await searchDiscover(customer);

  expect(response.data.items[0].nextWindow.startsAt).toBe('2027-03-02T18:00:00.000+00:00');
});

describe('pruning the search index', () => {
  it('keeps a listing that has a later window', async () => {
    await createPublishedListing({ listingFields: { windows: [buildWindow(), buildTomorrowWindow()] } });

    await advanceMinutes(200);

    expect(await listDiscoverNames(await createCustomer())).toEqual(['Lasagne']);
  });

  it('removes a listing whose windows have all ended', async () => {
    await createPublishedListing({ windowFields: { endsAt: getTimeAfter(90) } });

    await advanceMinutes(90);

    expect(await context.database.selectFrom('discoverListings').select('listingId').execute()).toEqual([]);
  });
});
