import { createListing, createPublishedListing } from './support/arrange';
import { getOrderButton, waitUntilCached } from './support/browsing';
import { expect, getButton, getText, openTab, test, updateDevice } from './support/fixtures';

test('Acceptance check 10: offline, Discover shows cached cards and ordering is disabled under a banner', async ({
  server,
  openApp,
}) => {
  await createPublishedListing(server);
  const page = await openApp(await server.createUser());
  await waitUntilCached(page, 'Lasagne');
  await updateDevice(page, { isOnline: false });
  await page.reload();

  await getText(page, 'Lasagne').click();

  await expect(getOrderButton(page)).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText("You're offline.");
});

test('with location denied, Discover lists the dishes near a typed place', async ({ server, openApp }) => {
  await createPublishedListing(server);
  const page = await openApp(await server.createUser(), { device: { permissions: { location: 'blocked' } } });
  await getButton(page, 'Enter a place').click();
  await page.getByLabel('Street, neighbourhood or town').fill('founders park');

  await getText(page, 'Founders Park').click();

  await expect(getButton(page, 'Pick up near Founders Park. Change place')).toBeVisible();
  await expect(getText(page, 'Lasagne')).toBeVisible();
});

test('excluding peanuts hides the dishes that contain them and the undeclared ones', async ({ server, openApp }) => {
  const { chef, pickupPoint } = await createPublishedListing(server, { listingFields: { allergens: ['milk'] } });
  await createListing(chef, pickupPoint, { name: 'Satay', allergens: ['peanuts'] });
  await createListing(chef, pickupPoint, { name: 'Stew', allergens: null });
  const page = await openApp(await server.createUser());
  await getText(page, 'Satay').waitFor();
  await getButton(page, 'Diet').click();

  await page.getByRole('checkbox', { name: 'Peanuts' }).click();
  await getButton(page, 'Show dishes').click();

  await expect(getText(page, /^(Lasagne|Satay|Stew)$/)).toHaveText(['Lasagne']);
});

test('a second tap on the Discover tab scrolls back to the first dish', async ({ server, openApp }) => {
  const { chef, pickupPoint } = await createPublishedListing(server);
  for (const name of ['Risotto', 'Tiramisu', 'Focaccia']) {
    await createListing(chef, pickupPoint, { name });
  }
  const page = await openApp(await server.createUser());
  const prices = getText(page, '$12.50');
  await expect(prices).toHaveCount(4);
  await prices.last().scrollIntoViewIfNeeded();
  await expect(prices.first()).not.toBeInViewport();

  await openTab(page, 'Discover');

  await expect(prices.first()).toBeInViewport();
});
