import { screen, userEvent } from '@testing-library/react-native';
import { buildListing, buildWindow } from '../../../testing/factories';
import { createFakePermissions } from '../../../testing/fakeServices';
import {
  DEFAULT_TIMES,
  fillField,
  publishListing,
  renderEditor,
  renderFilledEditor,
  renderStoredListing,
  STORED_TIMES,
} from '../../../testing/listingEditor';
import { listRequestBodies, mockServer } from '../../../testing/mockServer';
import { pressButton } from '../../../testing/pressButton';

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
