import { createOrderInStatus } from './support/arrange';
import { expect, getButton, getText, test } from './support/fixtures';
import { openChefOrder, openCustomerOrder } from './support/openOrder';

test("a customer's message reaches the chef's open chat", async ({ server, openApp }) => {
  const { chef, customer } = await createOrderInStatus(server, 'accepted');
  const chefPage = await openApp(chef, { mode: 'chef' });
  await openChefOrder(chefPage);
  await getButton(chefPage, 'Chat with Sam').click();
  const customerPage = await openApp(customer);
  await openCustomerOrder(customerPage);
  await getButton(customerPage, 'Chat with Priya').click();
  await customerPage.getByRole('textbox', { name: 'Message' }).fill('Is there parking?');

  await getButton(customerPage, 'Send').click();

  await expect(getButton(chefPage, 'Sam: Is there parking?')).toBeVisible();
  await expect(getText(customerPage, 'Sending…')).toHaveCount(0);
  await expect(getText(customerPage, 'Is there parking?')).toHaveCount(1);
});

test('scrolling back loads the older page of a chat', async ({ server, openApp }) => {
  const { chef, customer, order } = await createOrderInStatus(server, 'accepted');
  for (let messageNumber = 1; messageNumber <= 25; messageNumber++) {
    await chef.api.post(`/orders/${order.id}/messages`, { body: `Update ${messageNumber}` });
  }
  const page = await openApp(customer);
  await openCustomerOrder(page);
  await getButton(page, /^Chat with Priya/).click();
  await expect(getText(page, 'Update 25')).toBeInViewport();

  await getText(page, 'Update 12').scrollIntoViewIfNeeded();
  await getText(page, 'Update 6').scrollIntoViewIfNeeded();

  await expect(getText(page, 'Update 3')).toBeAttached();
});
