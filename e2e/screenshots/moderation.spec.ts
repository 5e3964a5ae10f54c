import { createOrderInStatus } from '../support/arrange';
import { captureState, failRequests, stallRequests } from '../support/captureState';
import { expect, getButton, getText, test } from '../support/fixtures';
import { createModerator, openModeration } from '../support/trustScenarios';

function openQueue(page, name: string) {
  return page.getByRole('radio', { name }).click();
}

test('the queues', async ({ server, openApp }) => {
  await server.seed();
  const page = await openApp(await server.signInDemoUser('Morgan'));
  await openModeration(page);
  await expect(getText(page, 'Food safety')).toBeVisible();
  await captureState(page, 'moderation-reports');

  await getText(page, "I didn't get this").click();
  await expect(getButton(page, 'Decide')).toBeVisible();
  await captureState(page, 'moderation-order-report');

  await getButton(page, 'Decide').click();
  await page.getByRole('radio', { name: 'Remove the dish' }).click();
  await captureState(page, 'moderation-decision');

  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getText(page, 'Food safety').click();
  await expect(getButton(page, 'Decide')).toBeVisible();
  await captureState(page, 'moderation-listing-report');

  await getButton(page, 'Back').click();
  await openQueue(page, 'Spots');
  await captureState(page, 'moderation-verifications');

  await getButton(page, 'Reject').first().click();
  await captureState(page, 'moderation-rejection');

  await getButton(page, 'Close').click();
  await openQueue(page, 'Badges');
  await captureState(page, 'moderation-proposals');

  await page.getByLabel('Find by name or e-mail').fill('ar');
  await expect(getText(page, 'Marco')).toBeVisible();
  await captureState(page, 'moderation-user-search');

  await openQueue(page, 'Log');
  await expect(getText(page, 'Gave Marco “Top rated”')).toBeVisible();
  await captureState(page, 'moderation-log');
});

test('a reported message', async ({ server, openApp }) => {
  const { chef, customer, order } = await createOrderInStatus(server, 'accepted');
  await chef.api.post(`/orders/${order.id}/messages`, { body: 'It will be ready at six.' });
  const { data: message } = await customer.api.post(`/orders/${order.id}/messages`, { body: 'Hurry up, or else.' });
  await chef.api.post('/reports', { targetType: 'message', targetId: message.id, category: 'harassment' });
  const page = await openApp(await createModerator(server));
  await openModeration(page);
  await getText(page, 'Harassment').click();
  await expect(getText(page, 'Reported message')).toBeVisible();
  await captureState(page, 'moderation-message-report');
});

test('queues without cases', async ({ server, openApp }) => {
  const page = await openApp(await createModerator(server));
  await stallRequests(page, /moderation\/reports/);
  await failRequests(page, /moderation\/decisions/);
  await openModeration(page);
  await captureState(page, 'moderation-loading');

  await openQueue(page, 'Spots');
  await captureState(page, 'moderation-empty');

  await openQueue(page, 'Log');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'moderation-error');
});
