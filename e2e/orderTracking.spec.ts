import { choosePhoto, createOrderInStatus } from './support/arrange';
import { expect, getButton, getText, openTab, test } from './support/fixtures';
import { openChefOrder, openCustomerOrder } from './support/openOrder';

/** Opens the chef's phone on Today and the customer's phone on the order. */
async function openBothPhones(openApp, { chef, customer }) {
  const chefPage = await openApp(chef, { mode: 'chef' });
  const customerPage = await openApp(customer);
  await openCustomerOrder(customerPage);
  return { chefPage, customerPage };
}

function getLoadedHandoffPhotoCount(page) {
  return page
    .getByRole('img', { name: 'Handoff photo' })
    .locator('img')
    .evaluateAll(images => images.filter(image => image.naturalWidth > 0).length);
}

test('Acceptance check 3: the pin and an ETA show after acceptance', async ({ server, openApp }) => {
  const parties = await createOrderInStatus(server, 'requested');
  const { chefPage, customerPage } = await openBothPhones(openApp, parties);
  await expect(customerPage.getByLabel('Map of the pickup area')).toBeVisible();
  await expect(customerPage.getByTestId('marker-pin')).toHaveCount(0);

  await getButton(chefPage, 'Accept').click();

  await expect(customerPage.getByTestId('toast')).toContainText('accepted');
  await expect(customerPage.getByRole('img', { name: 'Pickup point: Side gate' })).toBeVisible();
  await expect(customerPage.getByRole('radio', { name: /^Walk, \d+ min$/ })).toBeVisible();
  expect(await server.listPushKinds(parties.customer)).toEqual(['order_accepted']);
});

test('Acceptance check 6: revoking a point hides the pin', async ({ server, openApp }) => {
  const { chefPage, customerPage } = await openBothPhones(openApp, await createOrderInStatus(server, 'accepted'));
  await expect(customerPage.getByTestId('marker-pin')).toBeVisible();
  await openTab(chefPage, 'Points');
  await getButton(chefPage, /^Side gate/).click();
  await getButton(chefPage, 'Revoke this point').click();

  await getButton(chefPage, 'Revoke').click();

  await expect(getText(customerPage, /^Please don't go to the old spot/)).toBeVisible();
  await expect(customerPage.getByTestId('marker-pin')).toHaveCount(0);
  await expect.poll(() => customerPage.evaluate(() => JSON.stringify(sessionStorage))).not.toContain('44.009');
});

test('Acceptance check 8: a handoff and its confirmation complete the order', async ({ server, openApp }) => {
  const { chefPage, customerPage } = await openBothPhones(openApp, await createOrderInStatus(server, 'ready'));
  await openChefOrder(chefPage);
  await getButton(chefPage, 'Hand over').click();
  await choosePhoto(getButton(chefPage, 'Take a photo'));
  await getButton(chefPage, 'Handed over').click();

  await getButton(customerPage, 'Confirm collected').click();

  await expect(getText(customerPage, 'Thanks for ordering from Priya. Enjoy your meal!')).toBeVisible();
  await expect(getText(chefPage, 'Sam confirmed the pickup.')).toBeVisible();
  await expect.poll(() => getLoadedHandoffPhotoCount(customerPage)).toBe(1);
  await expect.poll(() => getLoadedHandoffPhotoCount(chefPage)).toBe(1);
});

test('Acceptance check 9: an order without a check-in becomes a no-show', async ({
  server,
  openApp,
  advanceMinutes,
}) => {
  const parties = await createOrderInStatus(server, 'accepted', { orderFields: { quantity: 2 } });
  const { chefPage, customerPage } = await openBothPhones(openApp, parties);
  await openChefOrder(chefPage);

  // The window ends 120 minutes after the start.
  await advanceMinutes(120 + 61);

  await expect(customerPage.getByRole('heading', { name: 'Not collected' })).toBeVisible();
  await expect(chefPage.getByRole('heading', { name: 'Not collected' })).toBeVisible();
  expect((await parties.chef.api.get('/dashboard')).data.portionCount).toBe(2);
});
