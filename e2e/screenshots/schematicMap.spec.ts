import { createListing, createOrderInStatus, createPickupPoint, createPublishedListing } from '../support/arrange';
import { openListing } from '../support/browsing';
import { captureState } from '../support/captureState';
import { expect, getButton, getText, openTab, test } from '../support/fixtures';
import { openCustomerOrder } from '../support/openOrder';

const DEVICE = { hasNativeMap: false, position: { lat: 44.002, lng: -120.008, accuracyMeters: 10 } };

test('schematic map of dishes and of a pickup area', async ({ server, openApp }) => {
  const { chef } = await createPublishedListing(server);
  const stall = await createPickupPoint(chef, { lat: 44.004, lng: -120.014, precisionMode: 'always' });
  await createListing(chef, stall, { name: 'Tacos', priceMinor: 800 });
  const page = await openApp(await server.createUser(), { device: DEVICE });

  await getButton(page, 'Show map').click();
  await page.getByTestId('schematicMap').getByRole('button', { name: /Tacos/ }).click();
  await captureState(page, 'schematic-discover');

  await getButton(page, 'Show list').click();
  await openListing(page, 'Lasagne');
  await page.getByTestId('schematicMap').scrollIntoViewIfNeeded();
  await captureState(page, 'schematic-area');
});

test('schematic map of a route', async ({ server, openApp }) => {
  const { customer } = await createOrderInStatus(server, 'accepted');
  const page = await openApp(customer, { device: DEVICE });

  await openCustomerOrder(page);
  await expect(getText(page, /^Leave by/)).toBeVisible();
  await captureState(page, 'schematic-route');
});

test('schematic map with a dropped pin', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser({ isChef: true }), { mode: 'chef', device: DEVICE });
  await openTab(page, 'Points');
  await getButton(page, 'Add a pickup point').first().click();
  await getButton(page, 'Use my current location').click();

  await getButton(page, 'Zoom in').click();
  await page.getByRole('img', { name: 'Map of the pickup point' }).click({ position: { x: 200, y: 100 } });
  await captureState(page, 'schematic-pin');
});
