import { describe, expect, it } from 'vitest';
import { createPublishedListing } from '../../../test/factories/listings';
import { createOrderInStatus } from '../../../test/factories/orders';
import { createPhoto } from '../../../test/factories/photos';
import { createAccount, createChef, createCustomer } from '../../../test/factories/users';

const PROFILE = { displayName: 'Sam', isChef: false };

describe('PUT /me', () => {
  it('creates the profile with a trimmed name', async () => {
    const account = await createAccount();

    const response = await account.put('/me', { displayName: '  Zoë ', isChef: true });

    expect(response.data).toMatchObject({ id: account.id, displayName: 'Zoë', isChef: true, isModerator: false });
  });

  it.each([
    { displayName: 'S', expectedStatus: 400 },
    { displayName: '🍜'.repeat(40), expectedStatus: 200 },
    { displayName: '🍜'.repeat(41), expectedStatus: 400 },
  ])('answers $expectedStatus to the name $displayName', async ({ displayName, expectedStatus }) => {
    const account = await createAccount();

    const response = await account.put('/me', { ...PROFILE, displayName });

    expect(response.status).toBe(expectedStatus);
  });

  it('keeps an omitted optional field', async () => {
    const chef = await createChef({ bio: 'Cooks on Fridays' });

    const response = await chef.put('/me', { displayName: 'Priya N', isChef: true });

    expect(response.data.bio).toBe('Cooks on Fridays');
  });

  it('ignores a role or badge in the body', async () => {
    const customer = await createCustomer();

    const response = await customer.put('/me', { ...PROFILE, isModerator: true, badges: ['verified_id'] });

    expect(response.data).toMatchObject({ isModerator: false, badges: [] });
  });

  it('sets an avatar that was uploaded before the profile existed', async () => {
    const account = await createAccount();
    const photo = await createPhoto(account, 'avatar');

    const response = await account.put('/me', { ...PROFILE, photoId: photo.id });

    expect(response.data.photoUrl).toBe(photo.url);
  });

  it("refuses another user's photo", async () => {
    const customer = await createCustomer();
    const photo = await createPhoto(await createCustomer(), 'avatar');

    const response = await customer.put('/me', { ...PROFILE, photoId: photo.id });

    expect(response.data.error).toMatchObject({ code: 'validation_failed', field: 'photoId' });
  });

  it('refuses a private photo as the avatar', async () => {
    const customer = await createCustomer();
    const photo = await createPhoto(customer, 'verification');

    const response = await customer.put('/me', { ...PROFILE, photoId: photo.id });

    expect(response.status).toBe(400);
  });

  it('unpublishes the listings of a user who turns isChef off', async () => {
    const { chef, listing } = await createPublishedListing();
    const customer = await createCustomer();

    await chef.put('/me', PROFILE);

    expect((await customer.get(`/listings/${listing.id}`)).status).toBe(404);
  });

  it('refuses isChef false while the chef has an open order', async () => {
    const { chef } = await createOrderInStatus('requested');

    const response = await chef.put('/me', PROFILE);

    expect(response.data.error.code).toBe('has_open_orders');
  });
});

describe('PATCH /me/settings', () => {
  it('changes only the toggles that it carries', async () => {
    const customer = await createCustomer();
    await customer.patch('/me/settings', { notificationSettings: { messages: false } });

    const response = await customer.patch('/me/settings', { notificationSettings: { arrivals: false } });

    expect(response.data.notificationSettings).toEqual({
      orders: true,
      arrivals: false,
      messages: false,
      followedChefs: true,
    });
  });

  it('stores the language', async () => {
    const customer = await createCustomer();

    await customer.patch('/me/settings', { language: 'es' });

    expect((await customer.get('/me')).data.language).toBe('es');
  });
});
