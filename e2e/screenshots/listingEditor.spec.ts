import {
  buildWindow,
  createListing,
  createOrderInStatus,
  createPickupPoint,
  getTimeAfterStart,
} from '../support/arrange';
import { captureState, failRequests, stallRequests } from '../support/captureState';
import { pickWindowValue } from '../support/chefScenarios';
import { expect, getButton, getText, openTab, test, updateDevice } from '../support/fixtures';

const LISTING_REQUEST = /\/listings\/./;

test('seeded dishes', async ({ server, openApp }) => {
  await server.seed();
  const page = await openApp(await server.signInDemoUser('Marco'), { mode: 'chef' });
  await expect(getButton(page, 'Search orders')).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Today/ })).toBeVisible();
  await captureState(page, 'dashboard-seeded');

  await openTab(page, 'Dishes');
  await expect(getText(page, 'Published').first()).toBeVisible();
  await captureState(page, 'dishes');

  await getText(page, 'Published').first().click();
  await expect(page.getByLabel('Dish name')).toBeVisible();
  await captureState(page, 'dish-edit');
});

test('a first dish', async ({ server, openApp }) => {
  const chef = await server.createUser({ displayName: 'Priya', isChef: true });
  const page = await openApp(chef, { mode: 'chef' });
  await openTab(page, 'Dishes');
  await expect(getText(page, 'What are you cooking?')).toBeVisible();
  await captureState(page, 'dishes-empty');

  await getButton(page, 'Add a dish').click();
  await expect(getText(page, 'First, where do people collect?')).toBeVisible();
  await captureState(page, 'dish-without-point');

  await createPickupPoint(chef);
  await getButton(page, 'Back').click();
  await getButton(page, 'Add a dish').click();
  await expect(page.getByLabel('Dish name')).toBeVisible();
  await captureState(page, 'dish-new');

  await getButton(page, /10 portions/).click();
  await getButton(page, /^From/).click();
  await captureState(page, 'dish-window-time-picker');

  await getButton(page, 'Close').last().click();
  await pickWindowValue(page, 'From', '23:00');
  await getButton(page, 'More').click();
  await captureState(page, 'dish-window');

  await pickWindowValue(page, 'Until', '22:00');
  await captureState(page, 'dish-window-invalid');

  await pickWindowValue(page, 'Until', '01:00');
  await getButton(page, 'Done').click();
  await page.getByRole('radio', { name: 'Contains allergens' }).click();
  await page.getByRole('checkbox', { name: 'Gluten' }).click();
  await captureState(page, 'dish-allergens');

  await getButton(page, /^More settings/).click();
  await page.getByLabel('Most portions in one order').fill('4');
  await captureState(page, 'dish-settings');

  await page.getByLabel('Price', { exact: true }).fill('1,234');
  await getButton(page, 'Publish').click();
  await expect(getText(page, /could mean thousands/)).toBeVisible();
  await captureState(page, 'dish-invalid');
});

test('dishes in every status', async ({ server, openApp }) => {
  const { chef, pickupPoint } = await createOrderInStatus(server, 'accepted', { orderFields: { quantity: 2 } });
  const saturday = buildWindow({ startsAt: getTimeAfterStart(19 * 60), endsAt: getTimeAfterStart(21 * 60) });
  await createListing(chef, pickupPoint, { name: 'Apple pie', windows: [] });
  await createListing(chef, pickupPoint, {
    name: 'Slow-roasted aubergine and chickpea tagine with saffron rice',
    published: false,
    windows: [saturday],
  });
  const page = await openApp(chef, { mode: 'chef' });
  await openTab(page, 'Dishes');
  await expect(getText(page, 'Not published')).toBeVisible();
  await captureState(page, 'dishes-statuses');

  await getButton(page, 'More for Lasagne').click();
  await captureState(page, 'dish-menu');

  await getButton(page, 'Close').click();
  await stallRequests(page, LISTING_REQUEST);
  await getText(page, 'Lasagne').click();
  await captureState(page, 'dish-loading');

  await failRequests(page, LISTING_REQUEST);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'dish-error');

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await getButton(page, 'Copy times from another dish').click();
  await captureState(page, 'dish-copy-times');

  await getButton(page, /^Slow-roasted/).click();
  await updateDevice(page, { isOnline: false });
  await captureState(page, 'dish-offline');
});
