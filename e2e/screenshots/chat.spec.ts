import { createOrderInStatus } from '../support/arrange';
import { captureState, failRequests, stallRequests } from '../support/captureState';
import { expect, getButton, getText, test, updateDevice } from '../support/fixtures';
import { openCustomerOrder } from '../support/openOrder';

test('chat without messages', async ({ server, openApp }) => {
  const { customer } = await createOrderInStatus(server, 'accepted');
  const page = await openApp(customer, { device: { hasNativeMap: false } });
  await stallRequests(page, /messages$/);
  await openCustomerOrder(page);
  await getButton(page, 'Chat with Priya').click();
  await captureState(page, 'chat-loading');

  await failRequests(page, /messages$/);
  await page.reload();
  await openCustomerOrder(page);
  await getButton(page, 'Chat with Priya').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'chat-error');

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getText(page, 'Say hello to Priya')).toBeVisible();
  await captureState(page, 'chat-empty');
});

test('chat with messages', async ({ server, openApp, advanceMinutes }) => {
  const { chef, customer, order } = await createOrderInStatus(server, 'accepted');
  const sendMessage = (sender, body) => sender.api.post(`/orders/${order.id}/messages`, { body });
  await sendMessage(customer, 'Hi Priya! Is there any walnut in the pesto?');
  await sendMessage(chef, 'None at all. I make it with sunflower seeds, basil and a lot of garlic.');
  await sendMessage(customer, 'Perfect, thank you');
  await advanceMinutes(20);
  await sendMessage(chef, 'It has just gone in the oven.');
  await sendMessage(chef, 'Bring a bag, the dish will be hot');
  const page = await openApp(customer, { device: { hasNativeMap: false } });
  await openCustomerOrder(page);
  await getButton(page, /^Chat with Priya/).click();
  await expect(getText(page, 'Perfect, thank you')).toBeVisible();
  await captureState(page, 'chat');

  await getButton(page, /^Priya: Bring a bag/).click();
  await captureState(page, 'chat-message-menu');
  await getButton(page, 'Close').click();

  await failRequests(page, /messages$/);
  await getButton(page, "I'm on my way").click();
  await expect(getButton(page, 'Send again')).toBeVisible();
  await captureState(page, 'chat-failed');

  await updateDevice(page, { isOnline: false });
  await captureState(page, 'chat-offline');

  await page.unrouteAll();
  await getButton(page, 'Delete').click();
  await customer.api.post(`/orders/${order.id}/cancel`, { reason: 'My plans changed' });
  await updateDevice(page, { isOnline: true });
  await getButton(page, 'View order').click();
  await expect(getText(page, 'Order cancelled')).toBeVisible();
  await getButton(page, 'Chat with Priya').click();
  await expect(getText(page, /read-only/)).toBeVisible();
  await captureState(page, 'chat-closed');
});
