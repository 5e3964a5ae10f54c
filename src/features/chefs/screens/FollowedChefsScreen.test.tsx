import { screen, userEvent } from '@testing-library/react-native';
import { preferencesChanged } from '../../../store/preferencesSlice';
import { buildPage, buildUserSummary } from '../../../testing/factories';
import { mockServer } from '../../../testing/mockServer';
import { pressButton } from '../../../testing/pressButton';
import { renderScreen } from '../../../testing/renderScreen';
import { FollowedChefsScreen } from './FollowedChefsScreen';

const FOLLOWED_CHEF = { ...buildUserSummary(), bio: '', currentListingCount: 2 };

function serveFollowedChefs(chefs) {
  mockServer.onGet('/follows').reply(200, buildPage(chefs));
}

describe('FollowedChefsScreen', () => {
  it('shows the empty state without a followed chef', async () => {
    serveFollowedChefs([]);

    renderScreen(FollowedChefsScreen);

    expect(await screen.findByText('No chefs followed yet')).toBeOnTheScreen();
  });

  it('leaves chef mode to find a dish', async () => {
    serveFollowedChefs([]);
    const { store } = renderScreen(FollowedChefsScreen, { actions: [preferencesChanged({ mode: 'chef' })] });

    await pressButton('Find a dish');

    expect(store.getState().preferences.mode).toBe('customer');
  });

  it("counts a chef's current dishes", async () => {
    serveFollowedChefs([FOLLOWED_CHEF]);

    renderScreen(FollowedChefsScreen);

    expect(await screen.findByText('2 dishes now')).toBeOnTheScreen();
  });

  it("opens a chef's profile", async () => {
    serveFollowedChefs([FOLLOWED_CHEF]);
    const { getCurrentRoute } = renderScreen(FollowedChefsScreen);

    await userEvent.press(await screen.findByText('Priya'));

    expect(getCurrentRoute()).toMatchObject({ name: 'ChefProfile', params: { chefId: 'chef-1' } });
  });

  it('removes an unfollowed chef', async () => {
    serveFollowedChefs([FOLLOWED_CHEF]);
    mockServer.onDelete('/follows/chef-1').reply(204);
    renderScreen(FollowedChefsScreen);
    const unfollowButton = await screen.findByRole('button', { name: 'Following Priya. Stop following' });
    serveFollowedChefs([]);

    await userEvent.press(unfollowButton);

    expect(await screen.findByText('No chefs followed yet')).toBeOnTheScreen();
    expect(mockServer.history.delete.map(request => request.url)).toEqual(['/follows/chef-1']);
  });
});
