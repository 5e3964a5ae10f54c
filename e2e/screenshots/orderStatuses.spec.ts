import { advanceOrder } from '../../dev/seed/orderSteps';
import { createOrderInStatus, getHandoffPhoto } from '../support/arrange';
import { captureState } from '../support/captureState';
import { expect, getText, test } from '../support/fixtures';
import { openChefOrder, openCustomerOrder } from '../support/openOrder';

/** Opens one requested order on the phones of both parties. */
async function openBothViews({ server, openApp }) {
  const parties = await createOrderInStatus(server, 'requested');
  const customerPage = await openApp(parties.customer);
  await openCustomerOrder(customerPage);
  const chefPage = await openApp(parties.chef, { mode: 'chef' });
  await openChefOrder(chefPage);

  async function captureBothViews(name: string, expectedText: RegExp) {
    for (const [role, page] of Object.entries({ customer: customerPage, chef: chefPage })) {
      await expect(getText(page, expectedText).first()).toBeVisible();
      await expect(page.getByTestId('toast')).toBeHidden();
      await expect(getText(page, 'All done!')).toBeHidden();
      await captureState(page, `status-${name}-${role}`);
    }
  }

  return { ...parties, captureBothViews };
}

test('the main flow', async ({ server, openApp }) => {
  const { chef, customer, order, captureBothViews } = await openBothViews({ server, openApp });
  const expectedTextByStatus = {
    accepted: /^(Directions|Ready time)$/,
    ready: /^(Ready, pickup|Hand over)/,
    handed_over: /handed over/i,
    completed: /completed/i,
  };

  let currentOrder = order;
  for (const [status, expectedText] of Object.entries(expectedTextByStatus)) {
    currentOrder = await advanceOrder({ chef, customer }, currentOrder, status, await getHandoffPhoto());
    await captureBothViews(status, expectedText);
  }
});

test('a declined order', async ({ server, openApp }) => {
  const { chef, order, captureBothViews } = await openBothViews({ server, openApp });
  await chef.api.post(`/orders/${order.id}/decline`, { reason: 'The oven broke this morning.' });
  await captureBothViews('declined', /The oven broke/);
});

test('an unanswered request', async ({ server, openApp, advanceMinutes }) => {
  const { captureBothViews } = await openBothViews({ server, openApp });
  await advanceMinutes(31);
  await captureBothViews('cancelled', /cancelled/i);
});

test('a no-show', async ({ server, openApp, advanceMinutes }) => {
  const { chef, customer, order, captureBothViews } = await openBothViews({ server, openApp });
  await advanceOrder({ chef, customer }, order, 'accepted');
  await advanceMinutes(181);
  await captureBothViews('no_show', /not collected/i);
});
