import { createOrder } from '../../dev/seed/orderSteps';
import { buildWindow, createOrderInStatus, createPublishedListing, getTimeAfterStart } from '../support/arrange';
import { getOrderButton, openListing, waitUntilCached } from '../support/browsing';
import { captureState, failRequests, stallRequests } from '../support/captureState';
import { expect, getButton, getText, openTab, test, updateDevice } from '../support/fixtures';

const LISTING_REQUEST = /\/listings\/[0-9a-f-]{36}$/;

test('a seeded dish', async ({ server, openApp }) => {
  await server.seed();
  const page = await openApp(await server.signInDemoUser('Sam'));
  await page.getByLabel('Search dishes or chefs').fill('paneer');
  await openListing(page, 'Paneer butter masala');
  await getButton(page, 'More').click();
  await captureState(page, 'listing');

  await page.getByLabel('Note for Priya').fill('No coriander, please.');
  await captureState(page, 'listing-note');

  await getButton(page, 'More options').click();
  await captureState(page, 'listing-menu');
});

test('a dish with the longest texts and every option', async ({ server, openApp }) => {
  const { chef, listing } = await createPublishedListing(server, {
    chefFields: { displayName: 'Maria de los Angeles Featherstonehaugh' },
    pointFields: { precisionMode: 'always' },
    listingFields: {
      name: 'Slow-roasted aubergine and chickpea tagine with saffron rice',
      allergens: ['celery', 'gluten', 'peanuts', 'sesame', 'tree_nuts'],
      dietaryTags: ['vegan', 'halal'],
      orderCutoffMinutes: 10,
      maxQuantity: 4,
      windows: [
        buildWindow({ portions: 1 }),
        buildWindow({ startsAt: getTimeAfterStart(1110), endsAt: getTimeAfterStart(1200) }),
      ],
    },
  });
  const page = await openApp(await server.createUser());
  await openListing(page, 'tagine');
  await captureState(page, 'listing-longest');

  await chef.api.patch(`/listings/${listing.id}`, { priceMinor: 1400 });
  await getOrderButton(page).click();
  await expect(getButton(page, 'Place order · $14.00')).toBeVisible();
  await getText(page, 'Pickup spot').evaluate(heading => heading.scrollIntoView({ block: 'center' }));
  await captureState(page, 'listing-price-changed');

  await createOrder(await server.createUser(), { ...listing, priceMinor: 1400 });
  await getOrderButton(page).click();
  await expect(getText(page, 'Choose another pickup time.')).toBeVisible();
  await captureState(page, 'listing-sold-out');
});

test('a dish from the cache', async ({ server, openApp }) => {
  await createPublishedListing(server);
  const page = await openApp(await server.createUser());
  await waitUntilCached(page, 'Lasagne');
  await updateDevice(page, { isOnline: false });
  await getText(page, 'Lasagne').click();
  await captureState(page, 'listing-offline');
});

test("the chef's own dish", async ({ server, openApp }) => {
  const { chef } = await createPublishedListing(server);
  const page = await openApp(chef);
  await openListing(page, 'Lasagne');
  await captureState(page, 'listing-own');
});

test('a dish without a card', async ({ server, openApp }) => {
  const { chef, customer, listing } = await createOrderInStatus(server, 'completed');
  const page = await openApp(customer, { preferences: { excludedAllergens: ['peanuts'] } });
  await openTab(page, 'Orders');
  await openTab(page, 'Past');
  await stallRequests(page, LISTING_REQUEST);
  await getButton(page, 'Order again').click();
  await captureState(page, 'listing-loading');

  await failRequests(page, LISTING_REQUEST);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'listing-error');

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getOrderButton(page)).toBeEnabled();
  await captureState(page, 'listing-allergen-warning');

  await chef.api.patch(`/listings/${listing.id}`, { published: false });
  await getOrderButton(page).click();
  await expect(getText(page, 'This dish is off the menu')).toBeVisible();
  await captureState(page, 'listing-unavailable');
});
