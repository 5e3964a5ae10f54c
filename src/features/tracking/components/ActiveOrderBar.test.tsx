import { screen, userEvent } from '@testing-library/react-native';
import { buildOrder, buildPage } from '../../../testing/factories';
import { mockServer } from '../../../testing/mockServer';
import { renderScreen } from '../../../testing/renderScreen';
import { ActiveOrderBar } from './ActiveOrderBar';

function renderBar(orders) {
  mockServer.onGet('/orders').reply(200, buildPage(orders));
  return renderScreen(ActiveOrderBar);
}

describe('ActiveOrderBar', () => {
  it('states the status and the ready time', async () => {
    renderBar([buildOrder({ status: 'preparing' })]);

    expect(
      await screen.findByRole('button', { name: 'Active order: Priya is cooking. Ready about 6:10 PM · Lasagne' }),
    ).toBeOnTheScreen();
  });

  it('opens a ready order ahead of an earlier one', async () => {
    const { getCurrentRoute } = renderBar([buildOrder(), buildOrder({ id: 'order-2', status: 'ready' })]);

    await userEvent.press(await screen.findByRole('button'));

    expect(getCurrentRoute()).toMatchObject({ name: 'Order', params: { orderId: 'order-2' } });
  });
});
