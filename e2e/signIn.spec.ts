import { choosePhoto } from './support/arrange';
import { expect, getButton, getText, openTab, test } from './support/fixtures';

async function signIn(page, server, email: string) {
  await page.getByLabel('E-mail').fill(email);
  await getButton(page, 'Send code').click();
  await expect(getText(page, 'Check your inbox')).toBeVisible();
  const { data: mails } = await server.api.get('/dev/mail', { params: { to: email } });
  await page.getByLabel('6-digit code').fill(mails.items.at(-1).text.match(/\d{6}/)[0]);
}

test('a new cook signs in, sets up a profile with a photo and reaches the chef tabs', async ({ server, openApp }) => {
  const page = await openApp(null);
  await signIn(page, server, 'new-cook@example.com');

  await page.getByLabel('Display name').fill('Priya');
  await getButton(page, 'Add a photo').click();
  await choosePhoto(getButton(page, 'Choose from library'));
  await page.getByRole('switch', { name: 'I cook' }).check();
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('tab', { name: 'Today', exact: true, selected: true })).toBeVisible();
});

test('a second user of a phone sees their own profile after the first signs out', async ({ server, openApp }) => {
  const secondUser = await server.createUser({ displayName: 'Dana' });
  const page = await openApp(await server.createUser());
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await signIn(page, server, secondUser.email);
  await openTab(page, 'Profile');

  await expect(page.getByRole('heading', { name: 'Dana' })).toBeVisible();
});
