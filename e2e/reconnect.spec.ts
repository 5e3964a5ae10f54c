import { createOrderInStatus } from './support/arrange';
import { failRequests } from './support/captureState';
import { expect, getButton, getText, test, updateDevice } from './support/fixtures';
import { openCustomerOrder } from './support/openOrder';

const RECONNECTING_BANNER = 'Reconnecting.';

async function openAcceptedOrder(server, openApp) {
  const arrangement = await createOrderInStatus(server, 'accepted');
  const page = await openApp(arrangement.customer);
  await openCustomerOrder(page);
  return { ...arrangement, page };
}

/** Polling fails meanwhile too, so that the app learns nothing until the cut ends. */
async function runWithSocketCut(page, makeChange) {
  await failRequests(page, /\/api\/orders/);
  await updateDevice(page, { isSocketBlocked: true });
  await expect(getText(page, RECONNECTING_BANNER)).toBeVisible();
  await makeChange();
  await page.unrouteAll();
  await updateDevice(page, { isSocketBlocked: false });
  await expect(getText(page, RECONNECTING_BANNER)).toHaveCount(0);
}

test('a cancellation during a socket cut appears once', async ({ server, openApp }) => {
  const { page, chef, order } = await openAcceptedOrder(server, openApp);

  await runWithSocketCut(page, () => chef.api.post(`/orders/${order.id}/cancel`, { reason: 'The oven broke' }));

  await expect(getText(page, /The oven broke/)).toHaveCount(1);
});

test('a message during a socket cut appears once', async ({ server, openApp }) => {
  const { page, chef, order } = await openAcceptedOrder(server, openApp);
  await getButton(page, 'Chat with Priya').click();
  await expect(getText(page, 'Say hello to Priya')).toBeVisible();

  await runWithSocketCut(page, () => chef.api.post(`/orders/${order.id}/messages`, { body: 'Use the side gate' }));

  await expect(getText(page, 'Use the side gate')).toHaveCount(1);
});

test('a revocation during a socket cut appears once', async ({ server, openApp }) => {
  const { page, chef, pickupPoint } = await openAcceptedOrder(server, openApp);

  await runWithSocketCut(page, () => chef.api.post(`/pickup-points/${pickupPoint.id}/revoke`));

  await expect(getText(page, 'Pickup point withdrawn')).toHaveCount(1);
  await expect(page.getByTestId('marker-pin')).toHaveCount(0);
});
