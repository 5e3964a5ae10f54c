import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildChefUser, buildListing, buildPage, buildPickupPoint, buildWindow } from '../../../testing/factories';
import { createFakePermissions } from '../../../testing/fakeServices';
import { buildErrorBody, listRequestBodies, mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { ListingEditorScreen } from './ListingEditorScreen';

const DEFAULT_TIMES = { startsAt: '2027-01-16T02:00:00.000Z', endsAt: '2027-01-16T04:00:00.000Z' };
const STORED_TIMES = { startsAt: '2027-01-15T17:30:00-08:00', endsAt: '2027-01-15T19:00:00-08:00' };

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));
const fillField = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);

function renderEditor({ params = {}, listings = [], points = [buildPickupPoint()], services = {} } = {}) {
  mockServer.onGet('/pickup-points').reply(200, buildPage(points));
  mockServer.onGet('/me/listings').reply(200, buildPage(listings));
  mockServer
    .onGet('/listings/listing-1')
    .reply(200, listings[0] ?? buildListing({ windows: [buildWindow(DEFAULT_TIMES)] }));
  mockServer.onPost('/listings').reply(201, buildListing({ windows: [buildWindow(DEFAULT_TIMES)] }));
  mockServer.onPatch('/listings/listing-1').reply(200, buildListing({ windows: [buildWindow(DEFAULT_TIMES)] }));
  mockServer.onPost(/repeat$/).reply(201, buildListing());
  return renderScreen(ListingEditorScreen, { params, user: buildChefUser(), services });
}

async function renderFilledEditor(options = {}) {
  renderEditor(options);
  await fillField('Dish name', 'Risotto');
  await fillField('Price', '2,4');
}

function renderStoredListing(fields = {}) {
  return renderEditor({ params: { listingId: 'listing-1' }, listings: [buildListing(fields)] });
}

async function publishListing() {
  await pressButton('Publish');
  await screen.findByText('Dish published');
  return listRequestBodies('post', '/listings')[0];
}

async function repeatFirstWindowOnce() {
  await pressButton(/10 portions/);
  await pressButton('More');
  await pressButton('Done');
}

describe('a new dish', () => {
  it('asks for a pickup point first', async () => {
    renderEditor({ points: [] });

    expect(await screen.findByText('First, where do people collect?')).toBeOnTheScreen();
  });

  it('needs only a name and a price', async () => {
    await renderFilledEditor();

    expect(await publishListing()).toMatchObject({
      name: 'Risotto',
      priceMinor: 240,
      currency: 'USD',
      pickupPointId: 'point-1',
      published: true,
      allergens: null,
      windows: [{ ...DEFAULT_TIMES, portions: 10 }],
    });
  });

  it("takes the currency of the chef's other dishes", async () => {
    renderEditor({ listings: [buildListing({ currency: 'GBP' })] });

    expect(await screen.findByLabelText('Currency')).toHaveDisplayValue('GBP');
  });

  it('shows the errors of the name and the price together', async () => {
    renderEditor();
    await fillField('Price', '1,234');

    await pressButton('Publish');

    expect(await screen.findByText(/“1,234” could mean thousands or decimals/)).toBeOnTheScreen();
    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
  });

  it('refuses a currency that ISO 4217 does not list', async () => {
    await renderFilledEditor();
    await fillField('Currency', 'UDS');

    await pressButton('Publish');

    expect(await screen.findByRole('alert', { name: /^Unknown currency/ })).toBeOnTheScreen();
  });

  it('declares no allergens', async () => {
    await renderFilledEditor();

    await userEvent.press(screen.getByRole('radio', { name: /None of the 14/ }));

    expect((await publishListing()).allergens).toEqual([]);
  });

  it('refuses "Contains allergens" with none chosen', async () => {
    await renderFilledEditor();
    await userEvent.press(screen.getByRole('radio', { name: /Contains allergens/ }));

    await pressButton('Publish');

    expect(await screen.findByText('Choose at least one allergen.')).toBeOnTheScreen();
  });

  it('saves the optional settings', async () => {
    await renderFilledEditor();
    await pressButton(/More settings/);

    await userEvent.press(screen.getByRole('radio', { name: '3 h before' }));
    await fillField('Preparation time in minutes', '45');
    await fillField('Most portions in one order', ' 4 ');

    expect(await publishListing()).toMatchObject({ orderCutoffMinutes: 180, preparationMinutes: 45, maxQuantity: 4 });
  });

  it('offers notifications after publishing', async () => {
    await renderFilledEditor({ services: { permissions: createFakePermissions({ notifications: 'requestable' }) } });

    await pressButton('Publish');

    expect(await screen.findByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
  });

  it('duplicates a dish with new windows', async () => {
    renderEditor({ params: { sourceListingId: 'listing-1' }, listings: [buildListing({ allergens: ['milk'] })] });

    const { name, allergens, windows } = await publishListing();

    expect([name, allergens, windows]).toEqual(['Lasagne', ['milk'], [{ ...STORED_TIMES, portions: 10 }]]);
  });
});

describe('pickup times', () => {
  it('lets a window cross midnight', async () => {
    renderEditor();
    await pressButton(/10 portions/);
    await pressButton(/Until/);

    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date('2027-01-15T00:30:00-08:00'));

    expect(await screen.findByText('12:30 AM, next day')).toBeOnTheScreen();
  });

  it('copies the windows of another dish', async () => {
    await renderFilledEditor({ listings: [buildListing()] });
    await pressButton(/Copy times from another dish/);

    await pressButton(/Lasagne/);

    expect((await publishListing()).windows).toMatchObject([STORED_TIMES, DEFAULT_TIMES]);
  });

  it('repeats a window weekly once the dish is saved', async () => {
    await renderFilledEditor();
    await repeatFirstWindowOnce();

    await publishListing();

    expect(listRequestBodies('post', '/listings/listing-1/windows/window-1/repeat')).toEqual([{ weekCount: 1 }]);
  });

  it('creates no second dish when a failed repeat is retried', async () => {
    mockServer.onPost(/repeat$/).networkErrorOnce();
    await renderFilledEditor();
    await repeatFirstWindowOnce();
    await pressButton('Publish');
    await screen.findByText(/The dish is saved, but its weekly repeats aren't/);

    await publishListing();

    expect(listRequestBodies('post', '/listings')).toHaveLength(1);
  });

  it('refuses fewer portions than were ordered', async () => {
    renderStoredListing();
    await pressButton(/5 of 10 ordered/);
    await fillField('Portions', '4');

    await pressButton('Done');

    expect(await screen.findByText('Enter 5 or more.')).toBeOnTheScreen();
  });

  it('restores a removed window that has received an order', async () => {
    mockServer.onPatch('/listings/listing-1').replyOnce(409, buildErrorBody('has_open_orders'));
    renderStoredListing({ windows: [buildWindow({ remainingPortions: 10 })] });
    await pressButton(/10 portions/);
    await pressButton('Remove this time');

    await pressButton('Save');

    expect(await screen.findByText('Today, 5:30–7:00 PM')).toBeOnTheScreen();
  });

  it("shows the server's refusal at the window", async () => {
    mockServer
      .onPatch('/listings/listing-1')
      .replyOnce(409, buildErrorBody('portions_below_taken', 'windows.0.portions'));
    renderStoredListing();

    await pressButton('Save');

    expect(
      await screen.findByRole('alert', { name: 'More portions than that have already been ordered.' }),
    ).toBeOnTheScreen();
  });
});

describe('a stored dish', () => {
  it('saves its windows by ID and leaves published alone', async () => {
    renderStoredListing();

    await pressButton('Save');

    await screen.findByText('Dish saved');
    const [{ windows, published }] = listRequestBodies('patch', '/listings/listing-1');
    expect([windows, published]).toEqual([[{ id: 'window-1', ...STORED_TIMES, portions: 10 }], undefined]);
  });

  it('keeps a window that another device added while the editor was open', async () => {
    renderStoredListing();
    await fillField('Dish name', 'Lasagne verde');
    const storedWindows = [buildWindow(), buildWindow({ id: 'window-2', ...DEFAULT_TIMES })];
    mockServer.onGet('/listings/listing-1').reply(200, buildListing({ windows: storedWindows }));

    await pressButton('Save');

    await screen.findByText('Dish saved');
    const [{ windows }] = listRequestBodies('patch', '/listings/listing-1');
    expect(windows).toMatchObject([{ id: 'window-1' }, { id: 'window-2' }]);
  });

  it('keeps typed text when the dish is refetched', async () => {
    const { receiveEvent } = renderStoredListing();
    await fillField('Dish name', 'Lasagne verde');
    mockServer.onGet('/listings/listing-1').reply(200, buildListing({ name: 'Renamed', published: false }));

    await receiveEvent({ type: 'resync', payload: null });

    await screen.findByRole('button', { name: 'Publish' });
    expect(screen.getByLabelText('Dish name')).toHaveDisplayValue('Lasagne verde');
  });

  it('closes after a confirmed deletion', async () => {
    mockServer.onDelete('/listings/listing-1').reply(204);
    const { getCurrentRoute } = renderStoredListing();
    await pressButton('Delete dish');

    await pressButton('Delete');

    await screen.findByText('Dish deleted');
    expect(getCurrentRoute().name).toBe('Tabs');
  });
});
