import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { preferencesChanged } from '../../../store/preferencesSlice';
import {
  buildChefUser,
  buildListing,
  buildListingCard,
  buildOrder,
  buildPage,
  buildWindow,
  NOW,
  PIN,
} from '../../../testing/factories';
import { buildErrorBody, listRequestBodies, mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { discoverCacheChanged } from '../../discover/discoverCacheSlice';
import { ListingScreen } from './ListingScreen';

const PARAMS = { listingId: 'listing-1' };

const TOMORROW_WINDOW = buildWindow({
  id: 'window-2',
  startsAt: '2027-01-16T12:00:00-08:00',
  endsAt: '2027-01-16T13:30:00-08:00',
  orderingClosesAt: '2027-01-16T13:30:00-08:00',
});

function serveListing(fields = {}) {
  mockServer.onGet('/listings/listing-1').reply(200, buildListing(fields));
}

async function renderListing(fields = {}, options = {}) {
  serveListing(fields);
  const rendered = renderScreen(ListingScreen, { params: PARAMS, ...options });
  await screen.findByRole('heading', { name: 'Pay at pickup' });
  return rendered;
}

function getOrderButton() {
  return screen.getByRole('button', { name: /^Place order/ });
}

async function pressOrderButton() {
  await userEvent.press(getOrderButton());
  await waitFor(() => expect(getOrderButton()).not.toBeBusy());
}

function countIdempotencyKeys() {
  return new Set(mockServer.history.post.map(request => request.headers['Idempotency-Key'])).size;
}

describe('ListingScreen details', () => {
  it('draws an area and no pin for an approximate location', async () => {
    await renderListing();

    expect(screen.getByTestId('map-area')).toBeOnTheScreen();
    expect(screen.queryByTestId('marker-pin')).toBeNull();
  });

  it('draws the pin of an exact location', async () => {
    await renderListing({ location: { precision: 'exact', ...PIN } });

    expect(screen.getByTestId('marker-pin')).toBeOnTheScreen();
  });

  it('states an ordering cutoff', async () => {
    await renderListing({ windows: [buildWindow({ orderingClosesAt: '2027-01-15T17:15:00-08:00' })] });

    expect(screen.getByText('Ordering closes: Today, 5:15 PM')).toBeOnTheScreen();
  });

  it.each([
    ['Sold out', { remainingPortions: 0 }],
    ['Ordering closed', { orderingClosesAt: NOW.toISOString() }],
  ])('disables a window marked "%s"', async (label, windowFields) => {
    await renderListing({ windows: [buildWindow(windowFields), TOMORROW_WINDOW] });

    expect(screen.getByRole('radio', { name: `Today, 5:30–7:00 PM, ${label}` })).toBeDisabled();
  });

  it('preselects the window of the Discover card', async () => {
    const actions = [discoverCacheChanged({ cards: [buildListingCard({ nextWindow: TOMORROW_WINDOW })] })];

    await renderListing({ windows: [buildWindow(), TOMORROW_WINDOW] }, { actions });

    expect(screen.getByRole('radio', { name: /^Tomorrow/ })).toBeChecked();
  });

  it('warns of an allergen that the user avoids', async () => {
    await renderListing(
      { allergens: ['milk', 'peanuts'] },
      { actions: [preferencesChanged({ excludedAllergens: ['peanuts'] })] },
    );

    expect(screen.getByText('The chef lists peanuts, which you chose to avoid.')).toBeOnTheScreen();
  });

  it('offers the chef no order button for their own dish', async () => {
    await renderListing({}, { user: buildChefUser() });

    expect(screen.queryByRole('button', { name: /^Place order/ })).toBeNull();
  });

  it('opens a report of the dish from the menu', async () => {
    const { getCurrentRoute } = await renderListing();
    await userEvent.press(screen.getByRole('button', { name: 'More options' }));

    await userEvent.press(screen.getByRole('button', { name: /^Report/ }));

    expect(getCurrentRoute()).toMatchObject({
      name: 'Report',
      params: { targetType: 'listing', targetId: 'listing-1' },
    });
  });

  it('says when the dish is no longer offered', async () => {
    mockServer.onGet('/listings/listing-1').reply(404, buildErrorBody('not_found'));

    renderScreen(ListingScreen, { params: PARAMS });

    expect(await screen.findByText('This dish is off the menu')).toBeOnTheScreen();
  });

  it('shows the cached card offline, with ordering disabled', async () => {
    const actions = [discoverCacheChanged({ cards: [buildListingCard()] })];

    renderScreen(ListingScreen, { params: PARAMS, isOnline: false, actions });

    await screen.findByText('Lasagne');
    expect(getOrderButton()).toBeDisabled();
  });
});

describe('ListingScreen ordering', () => {
  it('sends the chosen window, quantity and note with the price on screen', async () => {
    mockServer.onPost('/orders').reply(201, buildOrder());
    await renderListing({ windows: [buildWindow(), TOMORROW_WINDOW] });
    await userEvent.press(screen.getByRole('radio', { name: /^Tomorrow/ }));
    await userEvent.press(screen.getByRole('button', { name: 'More' }));
    fireEvent.changeText(screen.getByLabelText('Note for Priya'), 'No onion ');

    await userEvent.press(getOrderButton());

    await waitFor(() =>
      expect(listRequestBodies('post', '/orders')).toEqual([
        { windowId: 'window-2', quantity: 2, note: 'No onion', expectedPriceMinor: 1250, expectedCurrency: 'USD' },
      ]),
    );
  });

  it('opens the placed order without asking to discard its note', async () => {
    mockServer.onPost('/orders').reply(201, buildOrder());
    const { getCurrentRoute } = await renderListing();
    fireEvent.changeText(screen.getByLabelText('Note for Priya'), 'No onion');

    await userEvent.press(getOrderButton());

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({ name: 'Order', params: { orderId: 'order-1', isJustCreated: true } }),
    );
  });

  it.each([
    ['the remaining portions', { windows: [buildWindow({ remainingPortions: 2 })] }],
    ["the chef's maximum", { maxQuantity: 2 }],
  ])('limits a repeated quantity to %s', async (_description, fields) => {
    await renderListing(fields, { params: { ...PARAMS, quantity: 4 } });

    expect(screen.getByRole('button', { name: 'Place order · $25.00' })).toBeOnTheScreen();
  });

  it('rejects a note that is too long at the field', async () => {
    await renderListing();
    fireEvent.changeText(screen.getByLabelText('Note for Priya'), 'a'.repeat(301));

    await pressOrderButton();

    expect(screen.getByText('Use at most 300 characters.')).toBeOnTheScreen();
  });

  it('repeats the idempotency key when the same order is retried', async () => {
    mockServer.onPost('/orders').timeout();
    await renderListing();
    await pressOrderButton();

    await pressOrderButton();

    expect(mockServer.history.post).toHaveLength(2);
    expect(countIdempotencyKeys()).toBe(1);
  });

  it('leads to an order whose response was lost', async () => {
    mockServer.onPost('/orders').timeout();
    mockServer.onGet('/orders').reply(200, buildPage([buildOrder({ status: 'requested' })]));
    const { getCurrentRoute } = await renderListing();
    await pressOrderButton();

    await userEvent.press(await screen.findByRole('button', { name: 'View order' }));

    expect(getCurrentRoute()).toMatchObject({ name: 'Order', params: { orderId: 'order-1' } });
  });

  it('uses a new idempotency key for a changed order', async () => {
    mockServer.onPost('/orders').timeout();
    await renderListing();
    await pressOrderButton();
    await userEvent.press(screen.getByRole('button', { name: 'More' }));

    await pressOrderButton();

    expect(countIdempotencyKeys()).toBe(2);
  });

  it.each([
    ['sold_out', 'Sold out'],
    ['price_changed', 'The price has just changed. Check the new total before you order.'],
    ['ordering_closed', 'Ordering has closed for this pickup time.'],
  ])('explains the refusal %s', async (code, expectedText) => {
    mockServer.onPost('/orders').reply(409, buildErrorBody(code));
    await renderListing();

    await pressOrderButton();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the new total after a price change', async () => {
    mockServer.onPost('/orders').reply(409, buildErrorBody('price_changed'));
    await renderListing();
    serveListing({ priceMinor: 1400 });

    await pressOrderButton();

    expect(await screen.findByRole('button', { name: 'Place order · $14.00' })).toBeOnTheScreen();
  });

  it('does not move the order to another day when its window sells out', async () => {
    mockServer.onPost('/orders').reply(409, buildErrorBody('sold_out'));
    await renderListing({ windows: [buildWindow(), TOMORROW_WINDOW] });
    serveListing({ windows: [buildWindow({ remainingPortions: 0 }), TOMORROW_WINDOW] });

    await pressOrderButton();

    await screen.findByText('Choose another pickup time.');
    expect(getOrderButton()).toBeDisabled();
  });
});
