import { screen, userEvent } from '@testing-library/react-native';
import { buildOrder, buildPage } from '../../../testing/factories';
import { mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { OrderListScreen } from './OrderListScreen';

function renderOrders({ active = [], past = [] } = {}) {
  mockServer.onGet('/orders').reply(({ params }) => [200, buildPage({ active, past }[params.state])]);
  return renderScreen(OrderListScreen);
}

async function renderPastOrder(fields) {
  const rendered = renderOrders({ past: [buildOrder(fields)] });
  await userEvent.press(screen.getByRole('tab', { name: 'Past' }));
  await screen.findByText('2× Lasagne');
  return rendered;
}

describe('OrderListScreen', () => {
  it('says that there are no orders', async () => {
    renderOrders();

    expect(await screen.findByText('No orders yet.')).toBeOnTheScreen();
  });

  it('words the empty active list differently after a past order', async () => {
    renderOrders({ past: [buildOrder({ status: 'completed' })] });

    expect(await screen.findByText('Nothing cooking right now')).toBeOnTheScreen();
  });

  it('shows the facts of an active order', async () => {
    renderOrders({ active: [buildOrder({ status: 'preparing' })] });

    await screen.findByText('2× Lasagne');
    const texts = ['Priya · $25.00', 'Today, 5:30–7:00 PM', 'Preparing', 'K7M2'];
    expect(texts.filter(text => !screen.queryByText(text))).toEqual([]);
  });

  it('opens an order', async () => {
    const { getCurrentRoute } = renderOrders({ active: [buildOrder()] });

    await userEvent.press(await screen.findByText('2× Lasagne'));

    expect(getCurrentRoute()).toMatchObject({ name: 'Order', params: { orderId: 'order-1' } });
  });

  it('opens the chat from its unread count', async () => {
    const { getCurrentRoute } = renderOrders({ active: [buildOrder({ unreadMessageCount: 2 })] });

    await userEvent.press(await screen.findByRole('button', { name: '2 new messages' }));

    expect(getCurrentRoute()).toMatchObject({ name: 'Chat', params: { orderId: 'order-1' } });
  });

  it('orders a past dish again with its quantity', async () => {
    const { getCurrentRoute } = await renderPastOrder({ status: 'completed' });

    await userEvent.press(screen.getByRole('button', { name: 'Order again' }));

    expect(getCurrentRoute()).toMatchObject({ name: 'Listing', params: { listingId: 'listing-1', quantity: 2 } });
  });

  it('leads to the rating of an unrated completed order', async () => {
    const { getCurrentRoute } = await renderPastOrder({ status: 'completed' });

    await userEvent.press(screen.getByRole('button', { name: 'Rate' }));

    expect(getCurrentRoute()).toMatchObject({ name: 'RateOrder', params: { orderId: 'order-1' } });
  });

  it.each([
    ['rated', { status: 'completed', ratingStars: 5 }],
    ['cancelled', { status: 'cancelled' }],
  ])('offers no rating of a %s order', async (_description, fields) => {
    await renderPastOrder(fields);

    expect(screen.queryByRole('button', { name: 'Rate' })).toBeNull();
  });
});
