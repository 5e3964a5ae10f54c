import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { buildWindow, createListing, createPublishedListing } from '../../../test/factories/listings';
import { createRatedOrder } from '../../../test/factories/trust';
import { createChef, createCustomer } from '../../../test/factories/users';
import { context, listNotificationKinds } from '../../../test/testServer';

async function createFollowedChef(options = {}) {
  const published = await createPublishedListing(options);
  const follower = await createCustomer();
  await getBody(follower.put(`/follows/${published.chef.id}`));
  return { ...published, follower };
}

describe("a chef's profile", () => {
  it('lists only published listings with an upcoming window', async () => {
    const { chef, pickupPoint } = await createPublishedListing({ chefFields: { bio: 'Pasta on Fridays.' } });
    await createListing(chef, pickupPoint.id, { name: 'Draft', published: false });
    await createListing(chef, pickupPoint.id, { name: 'No windows', windows: [] });

    const response = await (await createCustomer()).get(`/chefs/${chef.id}`);

    expect(response.data).toMatchObject({ bio: 'Pasta on Fridays.', listings: [{ name: 'Lasagne' }] });
  });

  it('shows a recent comment with its author and listing name', async () => {
    const { chef, customer } = await createRatedOrder({ comment: 'Still warm.' });

    const response = await customer.get(`/chefs/${chef.id}`);

    expect(response.data.recentRatings).toMatchObject([
      { stars: 5, comment: 'Still warm.', authorName: 'Sam', listingName: 'Lasagne' },
    ]);
  });

  it('omits a rating that a moderator removed', async () => {
    const { chef, customer } = await createRatedOrder({ comment: 'Rude words.' });
    await context.database.updateTable('ratings').set({ removedAt: context.clock.now() }).execute();

    const response = await customer.get(`/chefs/${chef.id}`);

    expect(response.data.recentRatings).toEqual([]);
  });

  it('does not exist for a user who is not a chef', async () => {
    const customer = await createCustomer();

    const response = await (await createChef()).get(`/chefs/${customer.id}`);

    expect(response.status).toBe(404);
  });

  it('is hidden from a user whom the chef blocked', async () => {
    const chef = await createChef();
    const customer = await createCustomer();
    await getBody(chef.put(`/blocks/${customer.id}`));

    const response = await customer.get(`/chefs/${chef.id}`);

    expect(response.status).toBe(404);
  });

  it('is hidden while the chef is suspended', async () => {
    const chef = await createChef();
    await context.database.updateTable('accounts').set({ suspendedAt: context.clock.now() }).execute();

    const response = await (await createCustomer()).get(`/chefs/${chef.id}`);

    expect(response.status).toBe(404);
  });
});

describe('following a chef', () => {
  it('lists the chef once, with the count of current listings', async () => {
    const { chef, follower } = await createFollowedChef();

    await getBody(follower.put(`/follows/${chef.id}`));

    expect((await follower.get('/follows')).data.items).toMatchObject([
      { displayName: 'Priya', currentListingCount: 1 },
    ]);
  });

  it("shows on the chef's listings", async () => {
    const { listing, follower } = await createFollowedChef();

    const response = await follower.get(`/listings/${listing.id}`);

    expect(response.data.isChefFollowed).toBe(true);
  });

  it('ends on DELETE', async () => {
    const { chef, follower } = await createFollowedChef();

    await follower.delete(`/follows/${chef.id}`);

    expect((await follower.get(`/chefs/${chef.id}`)).data.isFollowed).toBe(false);
  });

  it('is refused for oneself', async () => {
    const chef = await createChef();

    const response = await chef.put(`/follows/${chef.id}`);

    expect(response.status).toBe(400);
  });
});

describe('updates to followers', () => {
  it.each([
    ['a new listing', ({ chef, pickupPoint }) => createListing(chef, pickupPoint.id)],
    ['a new window', ({ chef, listing }) => chef.patch(`/listings/${listing.id}`, { windows: [buildWindow()] })],
    [
      'a repeated window',
      ({ chef, listing, pickupWindow }) =>
        chef.post(`/listings/${listing.id}/windows/${pickupWindow.id}/repeat`, { weekCount: 2 }),
    ],
  ])('announce %s', async (_description, sendChange) => {
    const followed = await createFollowedChef();

    await sendChange(followed);

    expect(await listNotificationKinds(followed.follower.id)).toEqual(['followed_chef_update']);
  });

  it('announce a draft when it is published', async () => {
    const { chef, listing, follower } = await createFollowedChef({ listingFields: { published: false } });

    await chef.patch(`/listings/${listing.id}`, { published: true });

    expect(await listNotificationKinds(follower.id)).toEqual(['followed_chef_update']);
  });

  it.each([
    ['a draft', ({ chef, pickupPoint }) => createListing(chef, pickupPoint.id, { published: false })],
    ['a new price', ({ chef, listing }) => getBody(chef.patch(`/listings/${listing.id}`, { priceMinor: 900 }))],
  ])('do not announce %s', async (_description, sendChange) => {
    const followed = await createFollowedChef();

    await sendChange(followed);

    expect(await listNotificationKinds(followed.follower.id)).toEqual([]);
  });

  it.each([
    [23, 1],
    [24, 2],
  ])('for two listings %i hours apart number %i', async (hourCount, expectedCount) => {
    const { chef, pickupPoint, follower } = await createFollowedChef();
    await createListing(chef, pickupPoint.id);
    context.clock.advance(hourCount * 3600);

    await createListing(chef, pickupPoint.id);

    expect(await listNotificationKinds(follower.id)).toHaveLength(expectedCount);
  });

  it('do not reach a follower whom the chef blocked', async () => {
    const { chef, pickupPoint, follower } = await createFollowedChef();
    await getBody(chef.put(`/blocks/${follower.id}`));

    await createListing(chef, pickupPoint.id);

    expect(await listNotificationKinds(follower.id)).toEqual([]);
  });
});
