import { screen } from '@testing-library/react-native';
import { DiscoverScreen } from '../features/discover/screens/DiscoverScreen';
import { buildListingCard, buildPage } from './factories';
import { mockServer } from './mockServer';
import { renderScreen } from './renderScreen';

const NO_ALTERNATIVES = { widerDistanceKm: null, laterPickupTime: null };

export function serveCards(cards, alternatives = NO_ALTERNATIVES) {
  mockServer.onGet('/listings').reply(200, buildPage(cards));
  mockServer.onGet('/listings/alternatives').reply(200, alternatives);
  mockServer.onGet('/geo/reverse').reply(200, { label: 'Old Town' });
}

export function getLastSearchParams() {
  return mockServer.history.get.findLast(request => request.url === '/listings')?.params;
}

export async function renderDiscoverScreen(cards = [buildListingCard()], options = {}) {
  serveCards(cards);
  const rendered = renderScreen(DiscoverScreen, options);
  await screen.findByText(cards[0].name);
  await screen.findByText('Old Town');
  return rendered;
}
