import { screen, userEvent } from '@testing-library/react-native';
import { buildChefUser, buildListing, buildUserSummary, NOW } from '../../../testing/factories';
import { buildErrorBody, mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { ChefProfileScreen } from './ChefProfileScreen';

const PARAMS = { chefId: 'chef-1' };

function serveProfile(fields = {}) {
  mockServer.onGet('/chefs/chef-1').reply(200, {
    ...buildUserSummary({ badges: ['verified_id'], rating: { average: 4.9, count: 86 } }),
    bio: 'Punjabi home cooking.',
    paymentMethods: ['cash'],
    isFollowed: false,
    recentRatings: [
      {
        id: 'rating-1',
        stars: 5,
        comment: 'Superb.',
        authorName: 'Dana',
        listingName: 'Chole',
        createdAt: NOW.toISOString(),
      },
    ],
    listings: [buildListing()],
    ...fields,
  });
}

async function renderProfile(options = {}) {
  serveProfile();
  const rendered = renderScreen(ChefProfileScreen, { params: PARAMS, ...options });
  await screen.findByRole('heading', { name: 'Priya' });
  return rendered;
}

describe('ChefProfileScreen', () => {
  it('shows the facts of the chef', async () => {
    await renderProfile();

    const texts = ['Punjabi home cooking.', 'ID checked', '4.9 (86)', 'Cash', 'Lasagne', 'Superb.'];
    expect(texts.filter(text => !screen.queryByText(text))).toEqual([]);
  });

  it('opens a dish', async () => {
    const { getCurrentRoute } = await renderProfile();

    await userEvent.press(screen.getByText('Lasagne'));

    expect(getCurrentRoute()).toMatchObject({ name: 'Listing', params: { listingId: 'listing-1' } });
  });

  it('opens a report of a comment', async () => {
    const { getCurrentRoute } = await renderProfile();

    await userEvent.press(screen.getByRole('button', { name: "Report Dana's comment" }));

    expect(getCurrentRoute()).toMatchObject({ name: 'Report', params: { targetType: 'rating', targetId: 'rating-1' } });
  });

  it('follows the chef', async () => {
    await renderProfile();
    mockServer.onPut('/follows/chef-1').reply(204);
    serveProfile({ isFollowed: true });

    await userEvent.press(screen.getByRole('button', { name: 'Follow Priya' }));

    expect(await screen.findByText('Following')).toBeOnTheScreen();
    expect(mockServer.history.put.map(request => request.url)).toEqual(['/follows/chef-1']);
  });

  it('reports a failed follow', async () => {
    await renderProfile();
    mockServer.onPut('/follows/chef-1').networkError();

    await userEvent.press(screen.getByRole('button', { name: 'Follow Priya' }));

    expect(await screen.findByText(/^We can't reach Porchplate/)).toBeOnTheScreen();
  });

  it("offers no follow button on the viewer's own profile", async () => {
    await renderProfile({ user: buildChefUser() });

    expect(screen.queryByRole('button', { name: 'Follow Priya' })).toBeNull();
  });

  it('says when the profile is unavailable', async () => {
    mockServer.onGet('/chefs/chef-1').reply(404, buildErrorBody('not_found'));

    renderScreen(ChefProfileScreen, { params: PARAMS });

    expect(await screen.findByText("This profile isn't available")).toBeOnTheScreen();
  });
});
