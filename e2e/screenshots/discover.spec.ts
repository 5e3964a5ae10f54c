import {
  buildWindow,
  createPublishedListing,
  getTimeAfterStart,
  getPositionSouthOfPin,
  createListing,
  createPickupPoint,
} from '../support/arrange';
import { waitUntilCached } from '../support/browsing';
import { captureState, failRequests, stallRequests } from '../support/captureState';
import { expect, getButton, getText, test, updateDevice } from '../support/fixtures';

const LISTINGS_REQUEST = /\/listings\?/;

test('Discover with dishes', async ({ server, openApp }) => {
  await server.seed();
  const page = await openApp(await server.signInDemoUser('Sam'));
  await expect(getText(page, /left$/).first()).toBeVisible();
  await captureState(page, 'discover');

  await getButton(page, '3 km').click();
  await captureState(page, 'discover-distance');
  await getButton(page, 'Close').click();

  await getButton(page, 'Diet').click();
  await page.getByRole('checkbox', { name: 'Peanuts' }).click();
  await captureState(page, 'discover-diet');
  await getButton(page, 'Show dishes').click();

  await getButton(page, 'Show map').click();
  await expect(page.getByTestId('marker-label').first()).toBeVisible();
  await captureState(page, 'discover-map');

  await page.getByTestId('marker-label').first().dispatchEvent('click');
  await expect(getButton(page, 'Show all')).toBeVisible();
  await updateDevice(page, { hasNativeMap: false });
  await captureState(page, 'discover-map-selected');

  await page.getByLabel('Search dishes or chefs').fill('zzzz');
  await expect(getText(page, 'No dishes near you yet.')).toBeVisible();
  await captureState(page, 'discover-map-empty');
});

test('Discover without an answer', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser());
  await expect(getText(page, 'No dishes near you yet.')).toBeVisible();
  await captureState(page, 'discover-empty');

  await stallRequests(page, LISTINGS_REQUEST);
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState(page, 'discover-loading');

  await failRequests(page, LISTINGS_REQUEST);
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'discover-error');
});

test('Discover with the longest texts, then from the cache', async ({ server, openApp }) => {
  await createPublishedListing(server, {
    chefFields: { displayName: 'Maria de los Angeles Featherstonehaugh' },
    listingFields: {
      name: 'Slow-roasted aubergine and chickpea tagine with saffron rice',
      dietaryTags: ['vegan'],
      priceMinor: 12450,
    },
    windowFields: { portions: 2 },
  });
  const page = await openApp(await server.createUser());
  await waitUntilCached(page, 'tagine');
  await failRequests(page, LISTINGS_REQUEST);
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'discover-cached');

  await updateDevice(page, { isOnline: false });
  await captureState(page, 'discover-offline');
});

test('Discover with alternatives', async ({ server, openApp }) => {
  const { chef } = await createPublishedListing(server, {
    windowFields: { startsAt: getTimeAfterStart(1200), endsAt: getTimeAfterStart(1300) },
  });
  const { lat, lng } = getPositionSouthOfPin(5000);
  await createListing(chef, await createPickupPoint(chef, { lat, lng }), { windows: [buildWindow()] });
  const page = await openApp(await server.createUser());
  await page.getByRole('checkbox', { name: 'Now' }).click();
  await expect(getButton(page, "See tomorrow's dishes")).toBeVisible();
  await captureState(page, 'discover-alternatives');
});

test('Discover without a position', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), {
    device: { permissions: { location: 'requestable' }, position: null },
  });
  await expect(getButton(page, 'Use my location')).toBeVisible();
  await captureState(page, 'discover-location-prompt');

  await getButton(page, 'Use my location').click();
  await expect(getText(page, "We couldn't find you")).toBeVisible();
  await captureState(page, 'discover-location-failed');

  await updateDevice(page, { permissions: { location: 'blocked' } });
  await page.reload();
  await expect(getText(page, 'Location is off')).toBeVisible();
  await captureState(page, 'discover-location-denied');

  await getButton(page, 'Enter a place').click();
  await page.getByLabel('Street, neighbourhood or town').fill('qqqqqq');
  await expect(getText(page, /^No place matches/)).toBeVisible();
  await captureState(page, 'origin-search-no-results');
});

test('origin search', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser());
  await getButton(page, /^Pick up near/).click();
  await page.getByLabel('Street, neighbourhood or town').fill('mill');
  await expect(getText(page, /OpenStreetMap/)).toBeVisible();
  await captureState(page, 'origin-search');

  await failRequests(page, /geo\/resolve/);
  await page.getByLabel('Street, neighbourhood or town').fill('millb');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'origin-search-error');
});
