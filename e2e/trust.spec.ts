import { createOrderInStatus } from './support/arrange';
import { expect, getButton, getText, openTab, test } from './support/fixtures';
import { openCustomerOrder } from './support/openOrder';
import { createModerator, openModeration, openSettingsItem } from './support/trustScenarios';

test("a customer's report leads a moderator to suspend the chef", async ({ server, openApp }) => {
  const { chef, customer } = await createOrderInStatus(server, 'accepted');
  const chefPage = await openApp(chef, { mode: 'chef' });
  const customerPage = await openApp(customer);
  await openCustomerOrder(customerPage);
  await getButton(customerPage, 'More options').click();
  await getButton(customerPage, /Report this order/).click();
  await customerPage.getByRole('radio', { name: 'Harassment' }).click();
  await customerPage.getByLabel('What happened?').fill('She shouted at me.');
  await getButton(customerPage, 'Send report').click();
  await getButton(customerPage, 'Done').click();
  const moderatorPage = await openApp(await createModerator(server));
  await openModeration(moderatorPage);
  await getText(moderatorPage, 'She shouted at me.').click();
  await getButton(moderatorPage, 'Decide').click();
  await moderatorPage.getByRole('radio', { name: 'Suspend Priya' }).click();

  await getButton(moderatorPage, 'Suspend Priya').click();

  await expect(getText(moderatorPage, 'No open reports')).toBeVisible();
  await expect(getText(chefPage, 'Sign in or join')).toBeVisible();
  await expect(getButton(customerPage, 'Find another dish')).toBeVisible();
});

test('deleting an account signs out and leaves the other party an anonymous order', async ({ server, openApp }) => {
  const { chef, customer } = await createOrderInStatus(server, 'accepted');
  const chefPage = await openApp(chef, { mode: 'chef' });
  await openSettingsItem(chefPage, 'Delete account');
  await expect(getText(chefPage, '1 open order will be cancelled')).toBeVisible();
  await getButton(chefPage, 'Delete my account').click();

  await getButton(chefPage, 'Delete for good').click();

  await expect(getText(chefPage, 'Your account has been deleted.')).toBeVisible();
  await expect(getText(chefPage, 'Sign in or join')).toBeVisible();
  const customerPage = await openApp(customer);
  await openTab(customerPage, 'Orders');
  await openTab(customerPage, 'Past');
  await expect(getText(customerPage, /^Former member/)).toBeVisible();
});
