import { createOrder } from '../dev/seed/orderSteps';
import { createPopUp } from './support/chefScenarios';
import { expect, getButton, getText, test } from './support/fixtures';

const MAX_TAP_COUNT = 10;

function startCountingTaps(page) {
  return page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => window.tapCount++, { capture: true });
  });
}

/** The list draws only the rows near the screen, so a later pickup time needs a scroll. */
async function scrollUntilVisible(page, locator) {
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(locator).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
}

async function markSlotReady(page, readyCount: number) {
  await getButton(page, 'All preparing').click();
  await getButton(page, 'All ready').click();
  await getButton(page, 'Mark all ready').click();
  await expect(getText(page, `${readyCount} orders marked ready`)).toBeVisible();
  await expect(getButton(page, 'All ready')).toHaveCount(0);
}

async function countOrdersByStatus(chef) {
  const { data } = await chef.api.get('/dashboard');
  const statuses = data.pickupSlots.flatMap(slot => slot.orders.map(order => order.status));
  return statuses.reduce((counts, status) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});
}

test('at most 10 taps take 40 orders from requested to ready, and leave the one with a note', async ({
  server,
  openApp,
}) => {
  const { chef, listings, customers } = await createPopUp(server);
  await createOrder(customers[0], listings[0], { note: 'Walnut allergy. Any in the pesto?' });
  const page = await openApp(chef, { mode: 'chef' });
  await expect(getText(page, '41 waiting')).toBeVisible();
  await startCountingTaps(page);

  await getButton(page, 'Accept all').first().click();
  await expect(getText(page, 'Skipped 1 with a note for you to read: Dana.')).toBeVisible();
  await expect(getText(page, '21 waiting')).toBeVisible();
  await getButton(page, 'Accept all').click();
  await expect(getText(page, '1 waiting')).toBeVisible();
  await markSlotReady(page, 20);
  await scrollUntilVisible(page, getButton(page, 'All preparing'));
  await markSlotReady(page, 20);

  expect(await countOrdersByStatus(chef)).toEqual({ ready: 40, requested: 1 });
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test("the day's totals leave out an order once it is cancelled", async ({ server, openApp }) => {
  const { chef, listings, customers } = await createPopUp(server);
  const order = await createOrder(customers[0], listings[0], { quantity: 3 });
  const page = await openApp(chef, { mode: 'chef' });
  await expect(page.getByLabel('43 portions')).toBeVisible();

  await customers[0].api.post(`/orders/${order.id}/cancel`, {});

  await expect(page.getByLabel('40 orders')).toBeVisible();
  await expect(page.getByLabel('40 portions')).toBeVisible();
  await expect(page.getByLabel('$400.00 to collect')).toBeVisible();
});
