import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { typedOriginChanged } from '../../../store/preferencesSlice';
import { buildPage } from '../../../testing/factories';
import { createFakePermissions } from '../../../testing/fakeServices';
import { mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { positionReceived, selectOrigin } from '../discoverSearchSlice';
import { OriginSearchScreen } from './OriginSearchScreen';

const PARK = { label: 'Founders Park', areaLabel: 'Old Town', kind: 'park', lat: 44.003, lng: -120.005 };

function typeQuery(text) {
  fireEvent.changeText(screen.getByLabelText('Street, neighbourhood or town'), text);
}

describe('OriginSearchScreen', () => {
  it('makes the chosen suggestion the origin', async () => {
    mockServer.onGet('/geo/resolve').reply(200, buildPage([PARK]));
    const { store } = renderScreen(OriginSearchScreen);
    typeQuery('found');

    await userEvent.press(await screen.findByText('Founders Park'));

    expect(selectOrigin(store.getState())).toEqual(PARK);
  });

  it('sends the trimmed text with the current origin', async () => {
    mockServer.onGet('/geo/resolve').reply(200, buildPage([PARK]));
    renderScreen(OriginSearchScreen, { actions: [positionReceived({ lat: 44, lng: -120 })] });

    typeQuery(' found ');

    await screen.findByText('Founders Park');
    expect(mockServer.history.get.map(request => request.params)).toEqual([{ q: 'found', origin: '44,-120' }]);
  });

  it('credits the sources of the suggestions', async () => {
    mockServer.onGet('/geo/resolve').reply(200, buildPage([PARK]));
    renderScreen(OriginSearchScreen);

    typeQuery('found');

    expect(await screen.findByText('© OpenStreetMap contributors · Towns from GeoNames')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    mockServer.onGet('/geo/resolve').reply(200, buildPage([]));
    renderScreen(OriginSearchScreen);

    typeQuery('qqq');

    expect(await screen.findByText('No place matches “qqq”')).toBeOnTheScreen();
  });

  it('loads the suggestions on a retry after a failure', async () => {
    mockServer.onGet('/geo/resolve').networkErrorOnce();
    mockServer.onGet('/geo/resolve').reply(200, buildPage([PARK]));
    renderScreen(OriginSearchScreen);
    typeQuery('found');

    await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Founders Park')).toBeOnTheScreen();
  });

  it("replaces a typed place with the device's position", async () => {
    const { store } = renderScreen(OriginSearchScreen, { actions: [typedOriginChanged(PARK)] });

    await userEvent.press(screen.getByRole('button', { name: 'Use my location' }));

    await waitFor(() => expect(selectOrigin(store.getState())).toEqual({ lat: 44, lng: -120 }));
  });

  it("opens the device's settings when location is blocked", async () => {
    const permissions = createFakePermissions({ location: 'blocked' });
    renderScreen(OriginSearchScreen, { services: { permissions } });

    await userEvent.press(await screen.findByRole('button', { name: 'Open device settings' }));

    expect(permissions.openSettings).toHaveBeenCalledTimes(1);
  });
});
