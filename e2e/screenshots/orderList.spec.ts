import { createOrderInStatus } from '../support/arrange';
import { captureState, failRequests, stallRequests } from '../support/captureState';
import { expect, getButton, getText, openTab, test, updateDevice } from '../support/fixtures';

const ORDERS_REQUEST = /\/orders\?/;

test('seeded orders', async ({ server, openApp }) => {
  await server.seed();
  const page = await openApp(await server.signInDemoUser('Sam'));
  await openTab(page, 'Orders');
  await expect(getText(page, 'Pickup code').first()).toBeVisible();
  await captureState(page, 'orders-active');

  await openTab(page, 'Past');
  await expect(getButton(page, 'Order again').first()).toBeVisible();
  await captureState(page, 'orders-past');
});

test('an order with the longest texts, offline', async ({ server, openApp }) => {
  const { customer } = await createOrderInStatus(server, 'handed_over', {
    chefFields: { displayName: 'Maria de los Angeles Featherstonehaugh' },
    listingFields: { name: 'Slow-roasted aubergine and chickpea tagine with saffron rice' },
  });
  const page = await openApp(customer);
  await openTab(page, 'Orders');
  await expect(getButton(page, 'Review and confirm')).toBeVisible();
  await updateDevice(page, { isOnline: false });
  await captureState(page, 'orders-offline');
});

test('no orders', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser());
  await openTab(page, 'Orders');
  await expect(getText(page, 'No orders yet.')).toBeVisible();
  await captureState(page, 'orders-empty');
});

test('orders without an answer', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser());
  await stallRequests(page, ORDERS_REQUEST);
  await openTab(page, 'Orders');
  await openTab(page, 'Past');
  await captureState(page, 'orders-loading');

  await failRequests(page, ORDERS_REQUEST);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'orders-error');
});
