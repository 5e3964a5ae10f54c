import { screen, userEvent } from '@testing-library/react-native';
import { ListingEditorScreen } from '../features/listingEditor/screens/ListingEditorScreen';
import { buildChefUser, buildListing, buildPage, buildPickupPoint, buildWindow } from './factories';
import { listRequestBodies, mockServer } from './mockServer';
import { pressButton } from './pressButton';
import { renderScreen } from './renderScreen';

export const DEFAULT_TIMES = { startsAt: '2027-01-16T02:00:00.000Z', endsAt: '2027-01-16T04:00:00.000Z' };
export const STORED_TIMES = { startsAt: '2027-01-15T17:30:00-08:00', endsAt: '2027-01-15T19:00:00-08:00' };

export const fillField = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);

export function renderEditor({ params = {}, listings = [], points = [buildPickupPoint()], services = {} } = {}) {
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

export async function renderFilledEditor(options = {}) {
  renderEditor(options);
  await fillField('Dish name', 'Risotto');
  await fillField('Price', '2,4');
}

export function renderStoredListing(fields = {}) {
  return renderEditor({ params: { listingId: 'listing-1' }, listings: [buildListing(fields)] });
}

export async function publishListing() {
  await pressButton('Publish');
  await screen.findByText('Dish published');
  return listRequestBodies('post', '/listings')[0];
}
