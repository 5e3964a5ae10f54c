import { screen } from '@testing-library/react-native';
import { buildChefUser, buildListing, buildPage } from '../../../testing/factories';
import { createFakePermissions } from '../../../testing/fakeServices';
import { buildErrorBody, listRequestBodies, mockServer } from '../../../testing/mockServer';
import { pressButton } from '../../../testing/pressButton';
import { renderScreen } from '../../../testing/renderScreen';
import { OwnListingListScreen } from './OwnListingListScreen';

function renderListings(listings, services = {}) {
  mockServer.onGet('/me/listings').reply(200, buildPage(listings));
  mockServer.onPatch().reply(200, buildListing());
  return renderScreen(OwnListingListScreen, { user: buildChefUser(), services });
}

async function chooseFromMenu(name) {
  await pressButton('More for Lasagne');
  await pressButton(name);
}

describe('OwnListingListScreen', () => {
  it('leads from the empty state to a new dish', async () => {
    const { getCurrentRoute } = renderListings([]);

    await pressButton('Add a dish');

    expect(getCurrentRoute()).toMatchObject({ name: 'ListingEditor', params: {} });
  });

  it.each([
    [{}, 'Published'],
    [{ published: false }, 'Not published'],
    [{ windows: [] }, 'Needs a pickup time'],
    [{ location: null }, 'Needs a pickup point'],
    [{ isRemoved: true }, 'Removed by a moderator'],
  ])('describes a dish with %j as "%s"', async (fields, expectedText) => {
    renderListings([buildListing(fields)]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('unpublishes a dish', async () => {
    renderListings([buildListing()]);

    await chooseFromMenu(/Unpublish/);

    await screen.findByText('Dish unpublished');
    expect(listRequestBodies('patch', '/listings/listing-1')).toEqual([{ published: false }]);
  });

  it('offers notifications after a dish is published', async () => {
    renderListings([buildListing({ published: false })], {
      permissions: createFakePermissions({ notifications: 'requestable' }),
    });

    await chooseFromMenu(/Publish$/);

    expect(await screen.findByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
  });

  it('opens a duplicate in the editor', async () => {
    const { getCurrentRoute } = renderListings([buildListing()]);

    await chooseFromMenu(/Duplicate/);

    expect(getCurrentRoute()).toMatchObject({ name: 'ListingEditor', params: { sourceListingId: 'listing-1' } });
  });

  it('explains that open orders block a deletion', async () => {
    mockServer.onDelete('/listings/listing-1').reply(409, buildErrorBody('has_open_orders'));
    renderListings([buildListing()]);
    await chooseFromMenu(/Delete dish/);

    await pressButton('Delete');

    expect(await screen.findByText(/This dish has open orders/)).toBeOnTheScreen();
  });
});
