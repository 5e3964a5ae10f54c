import { screen, userEvent } from '@testing-library/react-native';
import { buildNotification, buildPage } from '../../../testing/factories';
import { mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { InboxScreen } from './InboxScreen';

function serveNotifications(notifications) {
  mockServer.onGet('/notifications').reply(200, buildPage(notifications));
  mockServer.onGet('/notifications/unread-count').reply(200, { unreadCount: notifications.length });
  mockServer.onPost().reply(204);
}

describe('InboxScreen', () => {
  it('shows a skeleton until the first page arrives', () => {
    serveNotifications([]);

    renderScreen(InboxScreen);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the empty state without notifications', async () => {
    serveNotifications([]);

    renderScreen(InboxScreen);

    expect(await screen.findByText('All quiet')).toBeOnTheScreen();
  });

  it('loads the list on a retry after a failure', async () => {
    mockServer.onGet('/notifications').networkErrorOnce();
    serveNotifications([buildNotification({ title: 'Order accepted' })]);
    renderScreen(InboxScreen);

    await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Order accepted')).toBeOnTheScreen();
  });

  it.each([
    ['order', { name: 'Order', params: { orderId: 'target-1' } }],
    ['chat', { name: 'Chat', params: { orderId: 'target-1' } }],
    ['listing', { name: 'Listing', params: { listingId: 'target-1' } }],
    ['pickup_point', { name: 'PickupPointEditor', params: { pickupPointId: 'target-1' } }],
    ['chef', { name: 'ChefProfile', params: { chefId: 'target-1' } }],
  ])('opens the screen of a %s target', async (type, expectedRoute) => {
    serveNotifications([buildNotification({ title: 'News', target: { type, id: 'target-1' } })]);
    const { getCurrentRoute } = renderScreen(InboxScreen);

    await userEvent.press(await screen.findByText('News'));

    expect(getCurrentRoute()).toMatchObject(expectedRoute);
  });

  it('shows a notification of an unknown kind', async () => {
    serveNotifications([buildNotification({ kind: 'future_kind', title: 'News' })]);

    renderScreen(InboxScreen);

    expect(await screen.findByText('News')).toBeOnTheScreen();
  });

  it('marks every notification read', async () => {
    serveNotifications([buildNotification()]);
    renderScreen(InboxScreen);

    await userEvent.press(await screen.findByRole('button', { name: 'Mark all read' }));

    expect(mockServer.history.post.map(request => request.url)).toEqual(['/notifications/read']);
  });
});
