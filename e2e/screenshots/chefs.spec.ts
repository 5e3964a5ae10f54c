import { createOrderInStatus, createPublishedListing } from '../support/arrange';
import { captureState, failRequests, stallRequests } from '../support/captureState';
import { expect, getButton, getText, openTab, test } from '../support/fixtures';

const CHEF_REQUEST = /\/chefs\/[0-9a-f-]{36}$/;

async function openFollowedChefs(page) {
  await openTab(page, 'Profile');
  await getText(page, 'Followed chefs').click();
}

test('a seeded chef', async ({ server, openApp }) => {
  await server.seed();
  const page = await openApp(await server.createUser());
  await getButton(page, "View Priya's profile").first().click();
  await expect(getText(page, 'On the menu')).toBeVisible();
  await captureState(page, 'chef-profile');
});

test('a chef with a comment', async ({ server, openApp }) => {
  const { customer, order } = await createOrderInStatus(server, 'completed');
  const rating = { stars: 4, comment: 'Still hot when I got home, and the portion fed two of us.' };
  await customer.api.post(`/orders/${order.id}/rating`, rating);
  const page = await openApp(customer);
  await getButton(page, "View Priya's profile").click();
  await getButton(page, "Report Sam's comment").scrollIntoViewIfNeeded();
  await captureState(page, 'chef-profile-comments');
});

test('a chef without an answer', async ({ server, openApp }) => {
  const { chef } = await createPublishedListing(server);
  const customer = await server.createUser();
  const page = await openApp(customer);
  await stallRequests(page, CHEF_REQUEST);
  await getButton(page, "View Priya's profile").click();
  await captureState(page, 'chef-profile-loading');

  await failRequests(page, CHEF_REQUEST);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'chef-profile-error');

  await page.unrouteAll();
  await chef.api.put(`/blocks/${customer.id}`);
  await getButton(page, 'Try again').click();
  await expect(getText(page, "This profile isn't available")).toBeVisible();
  await captureState(page, 'chef-profile-unavailable');
});

test('followed chefs', async ({ server, openApp }) => {
  const { chef } = await createPublishedListing(server, {
    chefFields: { bio: 'I cook the Punjabi food I grew up with.' },
  });
  const otherChef = await server.createUser({ displayName: 'Maria de los Angeles Featherstonehaugh', isChef: true });
  const customer = await server.createUser();
  await customer.api.put(`/follows/${otherChef.id}`);
  await customer.api.put(`/follows/${chef.id}`);
  const page = await openApp(customer);
  await openFollowedChefs(page);
  await expect(getText(page, '1 dish now')).toBeVisible();
  await captureState(page, 'followed-chefs');
});

test('no followed chefs', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser());
  await openFollowedChefs(page);
  await expect(getText(page, 'No chefs followed yet')).toBeVisible();
  await captureState(page, 'followed-chefs-empty');
});
