import { captureState, failRequests, stallRequests } from '../support/captureState';
import { expect, getButton, getText, openTab, test, updateDevice } from '../support/fixtures';

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(getText(page, 'Sign in or join')).toBeVisible();
  await captureState(page, 'sign-in');

  await page.getByLabel('E-mail').fill('sam@');
  await getButton(page, 'Send code').click();
  await captureState(page, 'sign-in-invalid');

  await page.getByLabel('E-mail').fill('sam@example.com');
  await getButton(page, 'Send code').click();
  await page.getByLabel('6-digit code').fill('123');
  await captureState(page, 'code-entry');

  await page.getByLabel('6-digit code').fill('123456');
  await expect(getText(page, 'Invalid or expired code')).toBeVisible();
  await captureState(page, 'code-entry-invalid');
});

test('inbox', async ({ server, openApp }) => {
  await server.seed();
  const page = await openApp(await server.signInDemoUser('Sam'));
  await openTab(page, 'Inbox');
  await expect(getButton(page, 'Mark all read')).toBeVisible();
  await captureState(page, 'inbox');

  await updateDevice(page, { isOnline: false });
  await captureState(page, 'inbox-offline');
});

test('inbox without notifications', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser());
  await stallRequests(page, /notifications$/);
  await openTab(page, 'Inbox');
  await captureState(page, 'inbox-loading');

  await failRequests(page, /notifications$/);
  await page.reload();
  await openTab(page, 'Inbox');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'inbox-error');

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getText(page, 'All quiet')).toBeVisible();
  await captureState(page, 'inbox-empty');
});
