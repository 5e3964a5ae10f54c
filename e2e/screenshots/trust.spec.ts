import { createListing, createOrderInStatus, createPickupPoint } from '../support/arrange';
import { createOrder } from '../../dev/seed/orderSteps';
import { captureState, failRequests } from '../support/captureState';
import { expect, getButton, getText, openTab, test, updateDevice } from '../support/fixtures';
import { openCustomerOrder } from '../support/openOrder';
import { openSettingsItem } from '../support/trustScenarios';

test('rating an order', async ({ server, openApp }) => {
  const { customer } = await createOrderInStatus(server, 'completed');
  const page = await openApp(customer);
  await openTab(page, 'Orders');
  await openTab(page, 'Past');
  await getButton(page, 'Rate').click();
  await getButton(page, 'Send rating').click();
  await captureState(page, 'rating-invalid');

  await page.getByRole('radio', { name: '2 stars' }).click();
  await page.getByLabel('Comment').fill('Tasty, but cold in the middle.');
  await captureState(page, 'rating-low');

  await getButton(page, 'Send rating').click();
  await expect(getText(page, 'Thanks for rating')).toBeVisible();
  await captureState(page, 'rating-sent');
});

test('reporting and blocking', async ({ server, openApp }) => {
  const { customer } = await createOrderInStatus(server, 'requested');
  const page = await openApp(customer);
  await openCustomerOrder(page);
  await getButton(page, 'More options').click();
  await getButton(page, /Report this order/).click();
  await page.getByRole('radio', { name: 'Food safety' }).click();
  await captureState(page, 'report');

  await getButton(page, 'Send report').click();
  await expect(getText(page, 'Report sent')).toBeVisible();
  await captureState(page, 'report-sent');

  await getButton(page, 'Done').click();
  await getButton(page, 'More options').click();
  await getButton(page, /Block Priya/).click();
  await captureState(page, 'block-warning');
});

test('blocked people', async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user);
  await openSettingsItem(page, 'Blocked people');
  await expect(getText(page, "You haven't blocked anyone")).toBeVisible();
  await captureState(page, 'blocked-empty');

  for (const displayName of ['Wilhelmina Featherstonehaugh-Cholmondely', 'Marco']) {
    await user.api.put(`/blocks/${(await server.createUser({ displayName })).id}`);
  }
  await getButton(page, 'Done').click();
  await getButton(page, 'Blocked people').click();
  await expect(getButton(page, 'Unblock Marco')).toBeVisible();
  await captureState(page, 'blocked');
});

test('deleting an account', async ({ server, openApp }) => {
  const { chef } = await createOrderInStatus(server, 'accepted');
  const otherChef = await server.createUser({ displayName: 'Linh', isChef: true });
  await createOrder(chef, await createListing(otherChef, await createPickupPoint(otherChef), { name: 'Beef pho' }));
  const page = await openApp(chef, { mode: 'chef' });
  await failRequests(page, /\/orders\?/);
  await openSettingsItem(page, 'Delete account');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'delete-account-error');

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getText(page, '2 open orders will be cancelled')).toBeVisible();
  await captureState(page, 'delete-account');

  await getButton(page, 'Delete my account').click();
  await captureState(page, 'delete-account-confirmation');

  await getButton(page, 'Keep my account').click();
  await updateDevice(page, { isOnline: false });
  await captureState(page, 'delete-account-offline');
});
