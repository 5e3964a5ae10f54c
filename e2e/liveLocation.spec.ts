import { createOrderInStatus, getPositionSouthOfPin } from './support/arrange';
import { expect, getButton, getText, test, updateDevice } from './support/fixtures';
import { openCustomerOrder, startSharing } from './support/openOrder';

/** The customer starts a 15-minute share 1 km from the pin, and the chef sees the ETA on Today. */
async function createActiveShare(server, openApp) {
  const { chef, customer, order } = await createOrderInStatus(server, 'accepted');
  const chefPage = await openApp(chef, { mode: 'chef' });
  const customerPage = await openApp(customer, { device: { position: getPositionSouthOfPin(1000) } });
  await openCustomerOrder(customerPage);
  await startSharing(customerPage, '15 min');
  await expect(getText(chefPage, /^\d+\smin away$/)).toBeVisible();
  return { chef, customer, order, chefPage, customerPage };
}

/** Resolves once the server has answered a position at this distance from the pin. */
async function moveCustomer(customerPage, distanceMeters: number) {
  const position = getPositionSouthOfPin(distanceMeters);
  await Promise.all([
    customerPage.waitForResponse(response => response.request().postData() === JSON.stringify(position)),
    updateDevice(customerPage, { position }),
  ]);
}

async function countNearbyPushes(server, user) {
  return (await server.listPushKinds(user)).filter(kind => kind === 'nearby').length;
}

test('Acceptance check 5: a live share expires', async ({ server, openApp, advanceMinutes }) => {
  const { customer, order, chefPage, customerPage } = await createActiveShare(server, openApp);

  await advanceMinutes(16);

  await expect(getText(chefPage, 'Sharing ended')).toBeVisible();
  await expect(getText(customerPage, 'Sharing ended. You can share again.')).toBeVisible();
  const [share] = (await customer.api.get(`/orders/${order.id}`)).data.shares;
  expect(share.position).toBeNull();
  await expect(customer.api.put(`/shares/${share.id}/position`, getPositionSouthOfPin(900))).rejects.toThrow(
    'share_ended',
  );
});

test('Acceptance check 7: the nearby notification fires once', async ({ server, openApp }) => {
  const { chef, customer, customerPage } = await createActiveShare(server, openApp);

  await moveCustomer(customerPage, 250);
  await moveCustomer(customerPage, 240);

  await expect.poll(() => countNearbyPushes(server, chef)).toBe(1);
  await expect.poll(() => countNearbyPushes(server, customer)).toBe(1);
  await expect(getButton(customerPage, 'Check in')).toBeEnabled();
});

test('the chef sees a check-in at once', async ({ server, openApp }) => {
  const { chef, customer } = await createOrderInStatus(server, 'ready');
  const chefPage = await openApp(chef, { mode: 'chef' });
  const customerPage = await openApp(customer, { device: { position: getPositionSouthOfPin(50) } });
  await openCustomerOrder(customerPage);
  await getButton(customerPage, 'Check in').click();

  await getButton(customerPage, 'Check in anyway').click();

  await expect(getText(chefPage, 'Here now')).toBeVisible();
});
