import { screen } from '@testing-library/react-native';
import { Button } from '../../../components/Button';
import { buildChefUser, buildUserSummary } from '../../../testing/factories';
import { mockServer } from '../../../testing/mockServer';
import { pressButton } from '../../../testing/pressButton';
import { renderScreen } from '../../../testing/renderScreen';
import { useSafetyActions } from './useSafetyActions';

/** route.params holds the fields of the listing's chef. */
function SafetyButtons({ route }) {
  const actions = useSafetyActions({ type: 'listing', id: 'listing-1', user: buildUserSummary(route.params) });
  return actions.map(({ label, onPress }) => <Button key={label} label={label} onPress={onPress} />);
}

describe('useSafetyActions', () => {
  it('warns of the cancellations before it blocks', async () => {
    renderScreen(SafetyButtons);

    await pressButton('Block Priya');

    expect(await screen.findByText(/open orders between you will be cancelled/)).toBeOnTheScreen();
    expect(mockServer.history.put).toEqual([]);
  });

  it("leaves the blocked chef's dish", async () => {
    mockServer.onPut('/blocks/chef-1').reply(204);
    const { getCurrentRoute } = renderScreen(SafetyButtons);
    await pressButton('Block Priya');

    await pressButton('Block');

    await screen.findByText('Priya is blocked.');
    expect(getCurrentRoute().name).toBe('Tabs');
  });

  it.each([
    ['the viewer', { user: buildChefUser() }],
    ['a deleted account', { params: { displayName: null } }],
  ])('offers no block of %s', (_description, options) => {
    renderScreen(SafetyButtons, options);

    expect(screen.queryByText(/^Block/)).toBeNull();
  });
});
