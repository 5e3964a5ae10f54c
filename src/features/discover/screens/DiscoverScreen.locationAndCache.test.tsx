import { screen, waitFor } from '@testing-library/react-native';
import { preferencesChanged, typedOriginChanged } from '../../../store/preferencesSlice';
import { pressButton } from '../../../testing/pressButton';
import { getLastSearchParams, renderDiscoverScreen, serveCards } from '../../../testing/renderDiscoverScreen';
import { buildListingCard, POSITION } from '../../../testing/factories';
import { createFakePermissions } from '../../../testing/fakeServices';
import { mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { discoverCacheChanged } from '../discoverCacheSlice';
import { DiscoverScreen } from './DiscoverScreen';

describe('DiscoverScreen location', () => {
  it('shows no system prompt before the user asks for it', async () => {
    const permissions = createFakePermissions({ location: 'requestable' });

    renderScreen(DiscoverScreen, { services: { permissions } });

    await screen.findByText("What's cooking near you?");
    expect(permissions.request).not.toHaveBeenCalled();
  });

  it('searches at the position once the permission is granted', async () => {
    serveCards([buildListingCard()]);
    const permissions = { ...createFakePermissions({ location: 'requestable' }), request: async () => 'granted' };
    renderScreen(DiscoverScreen, { services: { permissions } });

    await pressButton('Use my location');

    await waitFor(() => expect(getLastSearchParams()).toMatchObject({ lat: POSITION.lat, lng: POSITION.lng }));
  });

  it('explains a refused request', async () => {
    renderScreen(DiscoverScreen, { services: { permissions: createFakePermissions({ location: 'requestable' }) } });

    await pressButton('Use my location');

    expect(await screen.findByText('Location is off')).toBeOnTheScreen();
  });

  it.each([
    ['is blocked', { permissions: createFakePermissions({ location: 'blocked' }) }],
    ['fails', { geolocation: { getCurrentPosition: () => Promise.reject(new Error('timeout')) } }],
  ])('leads to a typed place when location %s', async (_description, services) => {
    const { getCurrentRoute } = renderScreen(DiscoverScreen, { services });

    await pressButton('Enter a place');

    expect(getCurrentRoute().name).toBe('OriginSearch');
  });

  it('searches at a typed place', async () => {
    const typedOrigin = { label: 'Old Town', areaLabel: '', kind: 'neighbourhood', lat: 45, lng: -121 };

    await renderDiscoverScreen([buildListingCard()], { actions: [typedOriginChanged(typedOrigin)] });

    expect(getLastSearchParams()).toMatchObject({ lat: 45, lng: -121 });
  });
});

describe('DiscoverScreen cache', () => {
  const fillCache = discoverCacheChanged({ cards: [buildListingCard()] });

  it('stores the result', async () => {
    const { store } = await renderDiscoverScreen();

    expect(store.getState().discoverCache.cards.map(card => card.name)).toEqual(['Lasagne']);
  });

  it('shows cached cards before any response', async () => {
    mockServer.onGet().reply(() => new Promise(() => {}));

    renderScreen(DiscoverScreen, { actions: [fillCache] });

    expect(await screen.findByText('Lasagne')).toBeOnTheScreen();
  });

  it('shows cached cards offline with location blocked', async () => {
    const permissions = createFakePermissions({ location: 'blocked' });

    renderScreen(DiscoverScreen, { isOnline: false, actions: [fillCache], services: { permissions } });

    await screen.findByText('Choose a place');
    expect(screen.getByText('Lasagne')).toBeOnTheScreen();
  });

  it('hides a cached card that contradicts the allergen filter', async () => {
    const cards = [
      buildListingCard({ allergens: [] }),
      buildListingCard({ id: 'listing-2', name: 'Satay', allergens: ['peanuts'] }),
    ];
    const actions = [discoverCacheChanged({ cards }), preferencesChanged({ excludedAllergens: ['peanuts'] })];

    renderScreen(DiscoverScreen, { isOnline: false, actions });

    await screen.findByText('Lasagne');
    expect(screen.queryByText('Satay')).toBeNull();
  });

  it('marks cached cards as old when the server fails', async () => {
    mockServer.onGet('/listings').networkError();

    renderScreen(DiscoverScreen, { actions: [fillCache] });

    expect(await screen.findByText("We couldn't refresh these dishes")).toBeOnTheScreen();
  });
});
