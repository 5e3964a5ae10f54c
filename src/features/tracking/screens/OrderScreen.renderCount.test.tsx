import { screen } from '@testing-library/react-native';
import { buildChefUser } from '../../../testing/factories';
import { renderOrderScreen } from '../../../testing/renderOrderScreen';
import { buildPositionEvent, buildShare } from '../../../testing/trackingFactories';
import * as orderLayout from '../components/OrderLayout';

it('moves the marker without rendering the layout again at a position event', async () => {
  const OrderLayout = jest.spyOn(orderLayout, 'OrderLayout');
  const MapView = jest.fn(() => null);
  const { receiveEvent } = await renderOrderScreen(
    { shares: [buildShare()] },
    { user: buildChefUser(), services: { MapView } },
  );
  await screen.findByText('6 min away');
  expect(OrderLayout).toHaveBeenCalled();
  jest.clearAllMocks();

  await receiveEvent(buildPositionEvent());

  expect([MapView.mock.calls.length, OrderLayout.mock.calls.length]).toEqual([1, 0]);
});
