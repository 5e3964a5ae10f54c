import { screen, userEvent } from '@testing-library/react-native';
import { buildChefUser, buildPage, buildPickupPoint, NOW } from '../../../testing/factories';
import { mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { PickupPointListScreen } from './PickupPointListScreen';

function renderPoints(points) {
  mockServer.onGet('/pickup-points').reply(200, buildPage(points));
  return renderScreen(PickupPointListScreen, { user: buildChefUser() });
}

describe('PickupPointListScreen', () => {
  it('leads from the empty state to a new point', async () => {
    const { getCurrentRoute } = renderPoints([]);

    await userEvent.press(await screen.findByRole('button', { name: 'Add a pickup point' }));

    expect(getCurrentRoute()).toMatchObject({ name: 'PickupPointEditor', params: {} });
  });

  it.each([
    [{ verification: 'pending' }, 'In review'],
    [{ verification: 'verified' }, 'Verified spot'],
    [{ precisionMode: 'always' }, 'Public pin'],
    [{ listingCount: 2, openOrderCount: 1 }, '2 dishes · 1 open order'],
    [{ revokedAt: NOW.toISOString() }, 'Choose a new point'],
  ])('describes a point with %j as "%s"', async (fields, expectedText) => {
    renderPoints([buildPickupPoint(fields)]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens a point', async () => {
    const { getCurrentRoute } = renderPoints([buildPickupPoint()]);

    await userEvent.press(await screen.findByText('Side gate'));

    expect(getCurrentRoute()).toMatchObject({ name: 'PickupPointEditor', params: { pickupPointId: 'point-1' } });
  });
});
