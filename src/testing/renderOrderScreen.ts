import { screen } from '@testing-library/react-native';
import { OrderScreen } from '../features/tracking/screens/OrderScreen';
import { buildOrder } from './factories';
import { mockServer } from './mockServer';
import { renderScreen } from './renderScreen';
import { buildRoute } from './trackingFactories';

/** Replaces the server's copy of buildOrder. */
export function serveOrder(orderFields = {}) {
  mockServer.onGet('/orders/order-1').reply(200, buildOrder(orderFields));
}

/** Resolves once the order is on screen. Every write succeeds, and a null route makes routing fail. */
export async function renderOrderScreen(orderFields = {}, { route = buildRoute(), params = {}, ...options } = {}) {
  serveOrder(orderFields);
  mockServer.onGet('/route/eta').reply(route ? 200 : 503, route);
  mockServer.onPost().reply(200, {});
  mockServer.onDelete().reply(204);
  const result = renderScreen(OrderScreen, { params: { orderId: 'order-1', ...params }, ...options });
  await screen.findByRole('button', { name: 'More options' });
  return result;
}
