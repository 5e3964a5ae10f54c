import { getButton, openTab } from './fixtures';

export async function createModerator(server) {
  const moderator = await server.createUser({ displayName: 'Morgan' });
  await server.api.post('/dev/moderators', { email: moderator.email });
  return moderator;
}

export async function openModeration(page) {
  await openTab(page, 'Profile');
  await getButton(page, 'Moderation').click();
}

export async function openSettingsItem(page, name: string) {
  await openTab(page, 'Profile');
  await getButton(page, 'Settings').click();
  await getButton(page, name).click();
}
