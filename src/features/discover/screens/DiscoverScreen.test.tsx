import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { DishPhoto } from '../../../components/DishPhoto';
import { preferencesChanged } from '../../../store/preferencesSlice';
import { pressButton } from '../../../testing/pressButton';
import { getLastSearchParams, renderDiscoverScreen, serveCards } from '../../../testing/renderDiscoverScreen';
import { buildListingCard, buildPage, buildUserSummary } from '../../../testing/factories';
import { mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { pickupTimeChanged } from '../discoverSearchSlice';
import { DiscoverScreen } from './DiscoverScreen';

// Each render of a card renders its photo, so the calls count the renders.
jest.mock('../../../components/DishPhoto', () => ({ DishPhoto: jest.fn(() => null) }));

async function openMap() {
  await pressButton('Show map');
  fireEvent(screen.getByTestId('discover-map'), 'layout', { nativeEvent: { layout: { height: 600 } } });
}

describe('DiscoverScreen cards', () => {
  it('shows the facts of a dish', async () => {
    await renderDiscoverScreen([buildListingCard({ chef: buildUserSummary({ rating: { average: 4.9, count: 86 } }) })]);

    const texts = ['$12.50', 'Priya', '4.9 (86)', 'About 1.1 km', 'Today, 5:30–7:00 PM', '5 left'];
    expect(texts.filter(text => !screen.queryByText(text))).toEqual([]);
  });

  it('opens a dish', async () => {
    const { getCurrentRoute } = await renderDiscoverScreen();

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
    await renderDiscoverScreen();

    fireEvent.changeText(screen.getByLabelText('Search dishes or chefs'), ' pho ');

    await waitFor(() => expect(getLastSearchParams().q).toBe('pho'));
  });

  it('renders no card again while the user types', async () => {
    await renderDiscoverScreen();
    expect(DishPhoto).toHaveBeenCalled();
    DishPhoto.mockClear();

    ['p', 'ph', 'pho'].forEach(text => fireEvent.changeText(screen.getByLabelText('Search dishes or chefs'), text));

    expect(DishPhoto).toHaveBeenCalledTimes(0);
  });

  it('searches within the chosen distance', async () => {
    await renderDiscoverScreen();
    await pressButton('3 km');

    await userEvent.press(screen.getByRole('radio', { name: 'Within 10 km' }));

    await waitFor(() => expect(getLastSearchParams().maxDistanceKm).toBe(10));
  });

  it('searches the chosen pickup time', async () => {
    await renderDiscoverScreen();

    await userEvent.press(screen.getByRole('checkbox', { name: 'Tomorrow' }));

    await waitFor(() => expect(getLastSearchParams().pickupTime).toBe('tomorrow'));
  });

  it('adds an allergen to the remembered ones', async () => {
    await renderDiscoverScreen([buildListingCard({ allergens: [] })], {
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

describe('DiscoverScreen map', () => {
  const cards = [
    buildListingCard(),
    buildListingCard({ id: 'listing-2', name: 'Risotto', priceMinor: 900 }),
    buildListingCard({ id: 'listing-3', name: 'Pho', location: { precision: 'exact', lat: 44.02, lng: -120 } }),
  ];

  it('draws one price marker for each location', async () => {
    await renderDiscoverScreen(cards);

    await openMap();

    expect(screen.getAllByTestId('marker-label').map(marker => marker.props.accessibilityLabel)).toEqual([
      '2 dishes from $9.00',
      'Pho, $12.50',
    ]);
  });

  it('joins the markers that would overlap after a zoom out', async () => {
    await renderDiscoverScreen(cards);
    await openMap();

    fireEvent(screen.getByTestId('map'), 'scaleChange', 100);

    expect(screen.getByTestId('marker-label')).toHaveAccessibleName('3 dishes from $9.00');
  });

  it('keeps markers apart while there is room for both', async () => {
    await renderDiscoverScreen(cards);
    await openMap();

    fireEvent(screen.getByTestId('map'), 'scaleChange', 10);

    expect(screen.getAllByTestId('marker-label')).toHaveLength(2);
  });

  it('omits zero cents from a marker', async () => {
    await renderDiscoverScreen(cards);

    await openMap();

    expect(screen.getByLabelText('2 dishes from $9.00')).toHaveTextContent('$9+');
  });

  it('lists only the dishes of the selected marker', async () => {
    await renderDiscoverScreen(cards);
    await openMap();

    await userEvent.press(screen.getByLabelText('2 dishes from $9.00'));

    expect(screen.getAllByText(/^(Lasagne|Risotto|Pho)$/).map(text => text.props.children)).toEqual([
      'Lasagne',
      'Risotto',
    ]);
  });
});
