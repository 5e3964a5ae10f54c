import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildChefUser, buildOrder, buildPage, buildUser } from '../../../testing/factories';
import { mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { ProfileScreen } from './ProfileScreen';

async function renderProfile(user = buildUser()) {
  mockServer.onGet('/orders').reply(200, buildPage([buildOrder()]));
  const result = renderScreen(ProfileScreen, { user });
  await screen.findByText('active order');
  return result;
}

describe('ProfileScreen', () => {
  it('switches a chef to chef mode', async () => {
    const { store } = await renderProfile(buildChefUser());

    await userEvent.press(screen.getByRole('tab', { name: 'Cooking' }));

    expect(store.getState().preferences.mode).toBe('chef');
  });

  it('leads a customer to the profile form with "I cook" on', async () => {
    const { getCurrentRoute } = await renderProfile();

    await userEvent.press(screen.getByRole('button', { name: 'Start cooking' }));

    expect(getCurrentRoute()).toMatchObject({ name: 'EditProfile', params: { isChef: true } });
  });

  it.each([
    [false, 0],
    [true, 1],
  ])('with isModerator %s shows %d Moderation rows', async (isModerator, expectedCount) => {
    await renderProfile(buildUser({ isModerator }));

    expect(screen.queryAllByRole('button', { name: 'Moderation' })).toHaveLength(expectedCount);
  });

  it('explains a badge on a tap', async () => {
    await renderProfile(buildUser({ badges: ['verified_id'] }));

    await userEvent.press(screen.getByRole('button', { name: 'ID checked' }));

    expect(await screen.findByText('Badges are not a hygiene inspection or a food licence.')).toBeOnTheScreen();
  });

  it('signs out when the server cannot be reached', async () => {
    mockServer.onPost('/auth/sign-out').networkError();
    const { store } = await renderProfile();
    await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

    await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

    await waitFor(() => expect(store.getState().session.token).toBeNull());
  });
});
