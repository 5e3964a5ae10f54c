import { createPickupPoint, createPublishedListing, getPositionSouthOfPin } from './support/arrange';
import { decideVerification, pickWindowValue, requestVerification, tapPinMap } from './support/chefScenarios';
import { expect, getButton, getText, openTab, test } from './support/fixtures';

const LONDON = { lat: 51.5074, lng: -0.1278 };

test("Acceptance check 1: a new chef's dish appears in Discover 2 km away, under the 3 km filter", async ({
  server,
  openApp,
}) => {
  const chef = await server.createUser({ displayName: 'Priya', isChef: true });
  const chefPage = await openApp(chef, { mode: 'chef', device: { position: getPositionSouthOfPin(0) } });

  await getButton(chefPage, 'Add a pickup point').click();
  await getButton(chefPage, 'Use my current location').click();
  await chefPage.getByLabel('Public label').fill('Side gate');
  await getButton(chefPage, 'Save pickup point').click();
  await getButton(chefPage, 'Add a dish').click();
  await chefPage.getByLabel('Dish name').fill('Lasagne');
  await chefPage.getByLabel('Price', { exact: true }).fill('12,5');
  await getButton(chefPage, /10 portions/).click();
  await chefPage.getByLabel('Portions', { exact: true }).fill('5');
  await getButton(chefPage, 'Done').click();
  await getButton(chefPage, 'Publish').click();
  await expect(getText(chefPage, 'Dish published')).toBeVisible();

  const customerPage = await openApp(await server.createUser(), {
    device: { position: getPositionSouthOfPin(2000) },
    preferences: { maxDistanceKm: 3 },
  });
  await expect(getButton(customerPage, '3 km')).toBeVisible();
  await expect(getText(customerPage, 'Lasagne')).toBeVisible();
  await expect(getText(customerPage, '$12.50')).toBeVisible();
  await expect(getText(customerPage, /^5 left/)).toBeVisible();
});

test('Acceptance check 11: moving the pin of a verified point removes the badge', async ({ server, openApp }) => {
  const { chef, pickupPoint, listing } = await createPublishedListing(server);
  await requestVerification(chef, pickupPoint);
  await decideVerification(server, pickupPoint, 'approve');
  const page = await openApp(chef, { mode: 'chef' });
  await openTab(page, 'Points');
  await getButton(page, /Verified spot/).click();
  await expect(getText(page, 'Tap the map to move the pin.')).toBeVisible();

  await tapPinMap(page);
  await expect(getText(page, /^Saving removes the Verified spot badge/)).toBeVisible();
  await getButton(page, 'Save pickup point').click();
  await getButton(page, 'Move the pin').click();

  await expect(getButton(page, /Not verified/)).toBeVisible();
  expect((await chef.api.get(`/pickup-points/${pickupPoint.id}`)).data.verification).toBe('none');
  expect((await chef.api.get(`/listings/${listing.id}`)).data.chef.badges).toEqual([]);
});

test('a weekly 18:00 pickup time in London stays 18:00 across the clock change, on a device in Tokyo', async ({
  server,
  openApp,
}) => {
  const chef = await server.createUser({ displayName: 'Priya', isChef: true });
  await createPickupPoint(chef, LONDON);
  const page = await openApp(chef, { mode: 'chef', timezoneId: 'Asia/Tokyo', locale: 'en-GB' });
  await getButton(page, 'Add a dish').click();
  await page.getByLabel('Dish name').fill('Fish pie');
  await page.getByLabel('Price', { exact: true }).fill('9');

  await getButton(page, /10 portions/).click();
  await pickWindowValue(page, 'Day', '2027-03-26');
  await pickWindowValue(page, 'From', '18:00');
  await getButton(page, 'More').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Publish').click();
  await openTab(page, 'Dishes');
  await getText(page, 'Fish pie').click();

  await expect(getText(page, 'Fri, Apr 2, 18:00–20:00')).toBeVisible();
  await expect(getText(page, 'Fri, Mar 26, 18:00–20:00')).toBeVisible();
  const [{ windows }] = (await chef.api.get('/me/listings')).data.items;
  expect(windows.map(({ startsAt }) => new Date(startsAt).toISOString())).toEqual([
    '2027-03-26T18:00:00.000Z',
    '2027-04-02T17:00:00.000Z',
  ]);
});
