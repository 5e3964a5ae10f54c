import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import {
  buildListing,
  createListing,
  createPickupPoint,
  createPublishedListing,
} from '../../../test/factories/listings';
import { createOrderInStatus } from '../../../test/factories/orders';
import { createPhoto } from '../../../test/factories/photos';
import { createChef, createCustomer } from '../../../test/factories/users';
import { context, listNotificationKinds } from '../../../test/testServer';

describe('creating a listing', () => {
  it('leaves the allergens undeclared when none are sent', async () => {
    const { listing } = await createPublishedListing();

    expect(listing.allergens).toBeNull();
  });

  it('stores a repeated allergen once', async () => {
    const { listing } = await createPublishedListing({ listingFields: { allergens: ['milk', 'eggs', 'milk'] } });

    expect(listing.allergens).toEqual(['milk', 'eggs']);
  });

  it.each([
    ['name', 'x'],
    ['priceMinor', 2.5],
    ['currency', 'pounds'],
  ])('names the field when %s is %j', async (field, value) => {
    const { chef, pickupPoint } = await createPublishedListing();

    const response = await chef.post('/listings', buildListing(pickupPoint.id, { [field]: value }));

    expect(response.data.error).toMatchObject({ code: 'validation_failed', field });
  });

  it("refuses another chef's point", async () => {
    const { pickupPoint } = await createPublishedListing();

    const response = await (await createChef()).post('/listings', buildListing(pickupPoint.id));

    expect(response.status).toBe(404);
  });

  it("refuses another chef's photo", async () => {
    const { chef, pickupPoint } = await createPublishedListing();
    const photo = await createPhoto(await createChef(), 'listing');

    const response = await chef.post('/listings', buildListing(pickupPoint.id, { photoId: photo.id }));

    expect(response.data.error.field).toBe('photoId');
  });

  it('applies a repeated Idempotency-Key to the first listing', async () => {
    const chef = await createChef();
    const request = buildListing((await createPickupPoint(chef)).id);
    const options = { headers: { 'idempotency-key': 'key' } };
    const { id } = await getBody(chef.post('/listings', request, options));

    await chef.post('/listings', { ...request, priceMinor: 900 }, options);

    expect((await chef.get('/me/listings')).data.items).toMatchObject([
      { id, priceMinor: 900, windows: [{ portions: 5 }] },
    ]);
  });

  it('refuses a revoked point', async () => {
    const { chef, pickupPoint } = await createPublishedListing();
    await chef.post(`/pickup-points/${pickupPoint.id}/revoke`);

    const response = await chef.post('/listings', buildListing(pickupPoint.id));

    expect(response.data.error.code).toBe('pickup_point_revoked');
  });
});

describe('reading a listing', () => {
  it.each([
    ['it is unpublished', ({ chef, listing }) => chef.patch(`/listings/${listing.id}`, { published: false })],
    ['its point is revoked', ({ chef, pickupPoint }) => chef.post(`/pickup-points/${pickupPoint.id}/revoke`)],
    ['its chef blocks the customer', ({ chef }, customer) => chef.put(`/blocks/${customer.id}`)],
  ])('answers 404 to a customer when %s', async (_description, sendChange) => {
    const published = await createPublishedListing();
    const customer = await createCustomer();
    await getBody(sendChange(published, customer));

    const response = await customer.get(`/listings/${published.listing.id}`);

    expect(response.status).toBe(404);
  });

  it('gives its chef no location while the point is revoked', async () => {
    const { chef, pickupPoint, listing } = await createPublishedListing();
    await chef.post(`/pickup-points/${pickupPoint.id}/revoke`);

    const response = await chef.get(`/listings/${listing.id}`);

    expect(response.data).toMatchObject({ name: 'Lasagne', location: null });
  });

  it("pages through the chef's own listings, newest first", async () => {
    const { chef, pickupPoint } = await createPublishedListing({ listingFields: { name: 'Draft', published: false } });
    context.clock.advance(1);
    await createListing(chef, pickupPoint.id, { name: 'Newer' });
    const { nextCursor } = await getBody(chef.get('/me/listings?limit=1'));

    const response = await chef.get('/me/listings', { params: { cursor: nextCursor } });

    expect(response.data.items).toMatchObject([{ name: 'Draft', windows: [{ portions: 5 }] }]);
  });
});

describe('editing a listing', () => {
  it.each([{}, { priceMinor: 900 }])('changes only the fields in %j', async changes => {
    const { chef, listing } = await createPublishedListing({ listingFields: { allergens: ['milk'], maxQuantity: 2 } });

    const response = await chef.patch(`/listings/${listing.id}`, changes);

    expect(response.data).toEqual({ ...listing, ...changes });
  });

  it("answers 404 for another chef's listing", async () => {
    const { listing } = await createPublishedListing();

    const response = await (await createChef()).patch(`/listings/${listing.id}`, { priceMinor: 1 });

    expect(response.status).toBe(404);
  });

  it('notifies the customers of open orders of a new point', async () => {
    const { chef, customer, listing } = await createOrderInStatus('requested');
    const newPoint = await createPickupPoint(chef);

    await chef.patch(`/listings/${listing.id}`, { pickupPointId: newPoint.id });

    expect(await listNotificationKinds(customer.id)).toEqual(['pickup_point_changed']);
  });

  it('alerts open orders to an added allergen', async () => {
    const { chef, customer, listing } = await createOrderInStatus('requested', { listingFields: { allergens: [] } });

    await chef.patch(`/listings/${listing.id}`, { allergens: ['peanuts'] });

    expect(await listNotificationKinds(customer.id)).toEqual(['allergens_added']);
  });

  it('notifies nobody when the whole form is resent unchanged', async () => {
    const listingFields = { allergens: ['milk'] };
    const { chef, customer, listing } = await createOrderInStatus('requested', { listingFields });

    await getBody(chef.patch(`/listings/${listing.id}`, listing));

    expect(await listNotificationKinds(customer.id)).toEqual([]);
  });

  it('refuses a move to a revoked point', async () => {
    const { chef, listing } = await createPublishedListing();
    const revokedPoint = await createPickupPoint(chef);
    await getBody(chef.post(`/pickup-points/${revokedPoint.id}/revoke`));

    const response = await chef.patch(`/listings/${listing.id}`, { pickupPointId: revokedPoint.id });

    expect(response.data.error.code).toBe('pickup_point_revoked');
  });

  it("refuses another chef's photo", async () => {
    const { chef, listing } = await createPublishedListing();
    const photo = await createPhoto(await createChef(), 'listing');

    const response = await chef.patch(`/listings/${listing.id}`, { photoId: photo.id });

    expect(response.data.error.field).toBe('photoId');
  });

  it('refuses to publish for a user who is no longer a chef', async () => {
    const { chef, listing } = await createPublishedListing();
    await getBody(chef.put('/me', { displayName: 'Priya', isChef: false }));

    const response = await chef.patch(`/listings/${listing.id}`, { published: true });

    expect(response.data.error.code).toBe('forbidden');
  });

  it('refuses to publish at a revoked point', async () => {
    const { chef, pickupPoint, listing } = await createPublishedListing({ listingFields: { published: false } });
    await chef.post(`/pickup-points/${pickupPoint.id}/revoke`);

    const response = await chef.patch(`/listings/${listing.id}`, { published: true });

    expect(response.data.error.code).toBe('pickup_point_revoked');
  });

  it('refuses to publish a listing that a moderator removed', async () => {
    const { chef, listing } = await createPublishedListing({ listingFields: { published: false } });
    await context.database.updateTable('listings').set({ removedAt: context.clock.now() }).execute();

    const response = await chef.patch(`/listings/${listing.id}`, { published: true });

    expect(response.data.error.code).toBe('listing_removed');
  });
});

describe('deleting a listing', () => {
  it('is refused while it has an open order', async () => {
    const { chef, listing } = await createOrderInStatus('accepted');

    const response = await chef.delete(`/listings/${listing.id}`);

    expect(response.data.error.code).toBe('has_open_orders');
  });

  it('keeps its past orders', async () => {
    const { chef, customer, listing, order } = await createOrderInStatus('completed');

    await getBody(chef.delete(`/listings/${listing.id}`));

    expect((await customer.get(`/orders/${order.id}`)).data.listingName).toBe('Lasagne');
  });
});
