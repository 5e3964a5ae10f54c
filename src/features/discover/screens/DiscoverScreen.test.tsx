import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { DishPhoto } from '../../../components/DishPhoto';
import { preferencesChanged } from '../../../store/preferencesSlice';
import { buildListingCard, buildPage, buildUserSummary, POSITION } from '../../../testing/factories';
import { createFakePermissions } from '../../../testing/fakeServices';
import { mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { discoverCacheChanged } from '../discoverCacheSlice';
import { pickupTimeChanged, typedOriginChanged } from '../discoverSearchSlice';
import { DiscoverScreen } from './DiscoverScreen';

// Each render of a card renders its photo, so the calls count the renders.
jest.mock('../../../components/DishPhoto', () => ({ DishPhoto: jest.fn(() => null) }));

const NO_ALTERNATIVES = { widerDistanceKm: null, laterPickupTime: null };

function serveCards(cards, alternatives = NO_ALTERNATIVES) {
  mockServer.onGet('/listings').reply(200, buildPage(cards));
  mockServer.onGet('/listings/alternatives').reply(200, alternatives);
  mockServer.onGet('/geo/reverse').reply(200, { label: 'Old Town' });
}

function getLastSearchParams() {
  return mockServer.history.get.findLast(request => request.url === '/listings')?.params;
}

function pressButton(name) {
  return screen.findByRole('button', { name }).then(button => userEvent.press(button));
}

async function renderWithCards(cards = [buildListingCard()], options = {}) {
  serveCards(cards);
  const rendered = renderScreen(DiscoverScreen, options);
  await screen.findByText(cards[0].name);
  await screen.findByText('Old Town');
  return rendered;
}

async function openMap() {
  await pressButton('Show map');
  fireEvent(screen.getByTestId('discover-map'), 'layout', { nativeEvent: { layout: { height: 600 } } });
}

describe('DiscoverScreen cards', () => {
  it('shows the facts of a dish', async () => {
    await renderWithCards([buildListingCard({ chef: buildUserSummary({ rating: { average: 4.9, count: 86 } }) })]);

    const texts = ['$12.50', 'Priya', '4.9 (86)', 'About 1.1 km', 'Today, 5:30–7:00 PM', '5 left'];
    expect(texts.filter(text => !screen.queryByText(text))).toEqual([]);
  });

  it('opens a dish', async () => {
    const { getCurrentRoute } = await renderWithCards();

    await userEvent.press(screen.getByText('Lasagne'));

    expect(getCurrentRoute()).toMatchObject({ name: 'Listing', params: { listingId: 'listing-1' } });
  });

  it('loads the next page at the end of the list', async () => {
    mockServer.onGet('/listings').reply(({ params }) => [
      200,
      {
        first: buildPage([buildListingCard()], 'second'),
        second: buildPage([buildListingCard({ id: 'listing-2', name: 'Pho' })]),
      }[params.cursor ?? 'first'],
    ]);
    renderScreen(DiscoverScreen);

    fireEvent(await screen.findByText('Lasagne'), 'endReached');

    expect(await screen.findByText('Pho')).toBeOnTheScreen();
  });

  it('loads the cards on a retry after a failure', async () => {
    mockServer.onGet('/listings').networkErrorOnce();
    serveCards([buildListingCard()]);
    renderScreen(DiscoverScreen);

    await pressButton('Try again');

    expect(await screen.findByText('Lasagne')).toBeOnTheScreen();
  });
});

describe('DiscoverScreen filters', () => {
  it('sends the typed search without surrounding spaces', async () => {
    await renderWithCards();

    fireEvent.changeText(screen.getByLabelText('Search dishes or chefs'), ' pho ');

    await waitFor(() => expect(getLastSearchParams().q).toBe('pho'));
  });

  it('renders no card again while the user types', async () => {
    await renderWithCards();
    expect(DishPhoto).toHaveBeenCalled();
    DishPhoto.mockClear();

    ['p', 'ph', 'pho'].forEach(text => fireEvent.changeText(screen.getByLabelText('Search dishes or chefs'), text));

    expect(DishPhoto).toHaveBeenCalledTimes(0);
  });

  it('searches within the chosen distance', async () => {
    await renderWithCards();
    await pressButton('3 km');

    await userEvent.press(screen.getByRole('radio', { name: 'Within 10 km' }));

    await waitFor(() => expect(getLastSearchParams().maxDistanceKm).toBe(10));
  });

  it('searches the chosen pickup time', async () => {
    await renderWithCards();

    await userEvent.press(screen.getByRole('checkbox', { name: 'Tomorrow' }));

    await waitFor(() => expect(getLastSearchParams().pickupTime).toBe('tomorrow'));
  });

  it('adds an allergen to the remembered ones', async () => {
    await renderWithCards([buildListingCard({ allergens: [] })], {
      actions: [preferencesChanged({ excludedAllergens: ['milk'] })],
    });
    await pressButton('Diet · 1');

    await userEvent.press(screen.getByRole('checkbox', { name: 'Peanuts' }));

    await waitFor(() => expect(getLastSearchParams().excludeAllergens).toBe('milk,peanuts'));
  });
});

describe('DiscoverScreen without results', () => {
  it('says that no dishes are near', async () => {
    serveCards([]);

    renderScreen(DiscoverScreen);

    expect(await screen.findByText('No dishes near you yet.')).toBeOnTheScreen();
  });

  it('clears a search that matches nothing', async () => {
    serveCards([]);
    renderScreen(DiscoverScreen);
    fireEvent.changeText(screen.getByLabelText('Search dishes or chefs'), 'zzz');

    await userEvent.press(await screen.findByText('Clear search'));

    expect(await screen.findByLabelText('Search dishes or chefs')).toHaveDisplayValue('');
  });

  it.each([
    ['Look within 10 km', { maxDistanceKm: 10, pickupTime: 'now' }],
    ["See tomorrow's dishes", { maxDistanceKm: 3, pickupTime: 'tomorrow' }],
  ])('applies the alternative "%s"', async (label, expectedParams) => {
    serveCards([], { widerDistanceKm: 10, laterPickupTime: 'tomorrow' });
    renderScreen(DiscoverScreen, { actions: [pickupTimeChanged('now')] });

    await pressButton(label);

    await waitFor(() => expect(getLastSearchParams()).toMatchObject(expectedParams));
  });
});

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

    await renderWithCards([buildListingCard()], { actions: [typedOriginChanged(typedOrigin)] });

    expect(getLastSearchParams()).toMatchObject({ lat: 45, lng: -121 });
  });
});

describe('DiscoverScreen cache', () => {
  const fillCache = discoverCacheChanged({ cards: [buildListingCard()] });

  it('stores the result', async () => {
    const { store } = await renderWithCards();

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

describe('DiscoverScreen map', () => {
  const cards = [
    buildListingCard(),
    buildListingCard({ id: 'listing-2', name: 'Risotto', priceMinor: 900 }),
    buildListingCard({ id: 'listing-3', name: 'Pho', location: { precision: 'exact', lat: 44.02, lng: -120 } }),
  ];

  it('draws one price marker for each location', async () => {
    await renderWithCards(cards);

    await openMap();

    expect(screen.getAllByTestId('marker-label').map(marker => marker.props.accessibilityLabel)).toEqual([
      '2 dishes from $9.00',
      'Pho, $12.50',
    ]);
  });

  it('lists only the dishes of the selected marker', async () => {
    await renderWithCards(cards);
    await openMap();

    await userEvent.press(screen.getByLabelText('2 dishes from $9.00'));

    expect(screen.getAllByText(/^(Lasagne|Risotto|Pho)$/).map(text => text.props.children)).toEqual([
      'Lasagne',
      'Risotto',
    ]);
  });
});
