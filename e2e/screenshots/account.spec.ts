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

test('an expired session', async ({ server, openApp, advanceMinutes }) => {
  const user = await server.createUser();
  await advanceMinutes(91 * 24 * 60);

  const page = await openApp(user);

  await expect(getText(page, /^Your session has ended/)).toBeVisible();
  await captureState(page, 'sign-in-expired');
});

test('a crash on a malformed response', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser());
  await page.route(/\/me$/, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), badges: null } });
  });
  await page.reload();

  await openTab(page, 'Profile');

  await expect(getText(page, 'Something went wrong')).toBeVisible();
  await captureState(page, 'crash');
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

test('profile setup', async ({ server, openApp }) => {
  const page = await openApp(await server.createAccount(), { device: { permissions: { camera: 'blocked' } } });
  await expect(getButton(page, 'Continue')).toBeVisible();
  await captureState(page, 'profile-setup');

  await getButton(page, 'Add a photo').click();
  await getButton(page, 'Take a photo').click();
  await captureState(page, 'photo-source-camera-denied');
});

test("a customer's profile and settings", async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), { device: { permissions: { notifications: 'blocked' } } });
  await openTab(page, 'Profile');
  await captureState(page, 'profile-customer');

  await getButton(page, 'About Porchplate').click();
  await captureState(page, 'about');

  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await captureState(page, 'settings');

  await page.getByRole('radio', { name: 'Español' }).click();
  await captureState(page, 'settings-spanish');
});

test("a chef's profile", async ({ server, openApp }) => {
  const chef = await server.createUser({
    displayName: 'Wilhelmina Featherstonehaugh-Cholmondely',
    isChef: true,
    paymentMethods: ['cash'],
  });
  const page = await openApp(chef, { mode: 'chef' });
  await openTab(page, 'Profile');
  await captureState(page, 'profile-chef');

  await getButton(page, 'Edit profile').click();
  await page.getByLabel('Display name').fill('W');
  await getButton(page, 'Save').click();
  await captureState(page, 'profile-edit');

  await getButton(page, 'Back').click();
  await captureState(page, 'discard-changes');
});

test('a start without the server', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), { device: { isOnline: false } });
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'start-error');
});
