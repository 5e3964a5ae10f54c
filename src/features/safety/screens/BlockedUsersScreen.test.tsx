import { screen } from '@testing-library/react-native';
import { buildPage, buildUserSummary } from '../../../testing/factories';
import { mockServer } from '../../../testing/mockServer';
import { pressButton } from '../../../testing/pressButton';
import { renderScreen } from '../../../testing/renderScreen';
import { BlockedUsersScreen } from './BlockedUsersScreen';

describe('BlockedUsersScreen', () => {
  it('drops a person from the list after unblocking', async () => {
    mockServer.onGet('/blocks').replyOnce(200, buildPage([buildUserSummary()]));
    mockServer.onGet('/blocks').reply(200, buildPage([]));
    mockServer.onDelete('/blocks/chef-1').reply(204);
    renderScreen(BlockedUsersScreen);

    await pressButton('Unblock Priya');

    expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
  });

  it('offers a retry when the list fails to load', async () => {
    mockServer.onGet('/blocks').networkError();

    renderScreen(BlockedUsersScreen);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
