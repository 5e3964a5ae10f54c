import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildChefUser, buildOrder } from '../../../testing/factories';
import { buildErrorBody, listRequestBodies, mockServer } from '../../../testing/mockServer';
import { pressButton } from '../../../testing/pressButton';
import { renderScreen } from '../../../testing/renderScreen';
import { ChefOrderActions } from './ChefOrderActions';

function renderActions(status, options = {}) {
  const order = buildOrder({ status });
  return renderScreen(() => <ChefOrderActions order={order} />, { user: buildChefUser(), ...options });
}

describe('ChefOrderActions', () => {
  it.each([
    ['requested', ['Decline', 'Accept']],
    ['accepted', ['Ready time', 'Mark preparing']],
    ['preparing', ['Ready time', 'Mark ready']],
    ['ready', ['Hand over']],
    ['handed_over', []],
    ['cancelled', []],
  ])('offers an order that is %s the buttons %j', (status, expectedLabels) => {
    renderActions(status);

    expect(screen.queryAllByRole('button').map(button => button.props.accessibilityLabel)).toEqual(expectedLabels);
  });

  it.each([
    ['requested', 'Accept', '/orders/order-1/accept'],
    ['accepted', 'Mark preparing', '/orders/order-1/prepare'],
    ['preparing', 'Mark ready', '/orders/order-1/ready'],
  ])('advances an order that is %s with "%s"', async (status, label, expectedUrl) => {
    mockServer.onPost().reply(200, buildOrder());
    renderActions(status);

    await pressButton(label);

    expect(mockServer.history.post.map(request => request.url)).toEqual([expectedUrl]);
  });

  it('says when the order changed in the meantime', async () => {
    mockServer.onPost().reply(409, buildErrorBody('invalid_transition'));
    renderActions('requested');

    await pressButton('Accept');

    expect(await screen.findByText('This order has just changed. Have another look.')).toBeOnTheScreen();
  });

  it('is disabled offline', () => {
    renderActions('requested', { isOnline: false });

    expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
  });

  it.each([
    [' Out of basil ', { reason: 'Out of basil' }],
    ['', {}],
  ])('declines with the typed reason "%s"', async (text, expectedBody) => {
    mockServer.onPost().reply(200, buildOrder());
    renderActions('requested');
    await pressButton('Decline');
    fireEvent.changeText(screen.getByLabelText('Reason'), text);

    await pressButton('Decline order');

    await waitFor(() => expect(listRequestBodies('post', '/orders/order-1/decline')).toEqual([expectedBody]));
  });

  it('moves the ready time by five minutes', async () => {
    mockServer.onPut().reply(200, buildOrder());
    renderActions('preparing');
    await pressButton('Ready time');
    await pressButton('5 minutes later');

    await pressButton('Update ready time');

    expect(listRequestBodies('put', '/orders/order-1/ready-time')).toEqual([{ readyAt: '2027-01-16T02:15:00.000Z' }]);
  });

  it('states the allowed range when the server refuses a ready time', async () => {
    mockServer.onPut().reply(400, buildErrorBody('validation_failed', 'readyAt'));
    renderActions('preparing');
    await pressButton('Ready time');

    await pressButton('Update ready time');

    expect(await screen.findByText(/between now and an hour after/)).toBeOnTheScreen();
  });

  it('opens the handoff', async () => {
    const { getCurrentRoute } = renderActions('ready');

    await pressButton('Hand over');

    expect(getCurrentRoute()).toMatchObject({ name: 'Handoff', params: { orderId: 'order-1' } });
  });
});
