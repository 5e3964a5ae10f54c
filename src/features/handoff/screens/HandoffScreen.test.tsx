import { screen } from '@testing-library/react-native';
import { buildChefUser, buildOrder } from '../../../testing/factories';
import { createFakePermissions } from '../../../testing/fakeServices';
import { listRequestBodies, mockServer } from '../../../testing/mockServer';
import { pressButton } from '../../../testing/pressButton';
import { renderScreen } from '../../../testing/renderScreen';
import { HandoffScreen } from './HandoffScreen';

function renderHandoff({ status = 'ready', services = {} } = {}) {
  mockServer.onGet('/orders/order-1').reply(200, buildOrder({ status }));
  mockServer.onPost('/photos').reply(201, { id: 'photo-1', url: '/photos/photo-1' });
  mockServer.onPost('/orders/order-1/handoff').reply(200, buildOrder({ status: 'handed_over' }));
  return renderScreen(HandoffScreen, { params: { orderId: 'order-1' }, user: buildChefUser(), services });
}

describe('HandoffScreen', () => {
  it.each(['K7M2', '$25.00'])('shows %s for the chef to check', async expectedText => {
    renderHandoff();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('offers no "Handed over" before there is a photo', async () => {
    renderHandoff();

    await screen.findByRole('button', { name: 'Take a photo' });

    expect(screen.queryByRole('button', { name: 'Handed over' })).toBeNull();
  });

  it('hands over with the photo and closes', async () => {
    const { getCurrentRoute } = renderHandoff();
    await pressButton('Take a photo');

    await pressButton('Handed over');

    await screen.findByText('Handed over to Sam');
    expect(listRequestBodies('post', '/orders/order-1/handoff')).toEqual([{ photoId: 'photo-1' }]);
    expect(getCurrentRoute().name).toBe('Tabs');
  });

  it('takes the photo from the library when the camera is denied', async () => {
    const { services } = renderHandoff({ services: { permissions: createFakePermissions({ camera: 'blocked' }) } });
    await pressButton('Take a photo');
    await screen.findByText(/Camera access is off/);

    await pressButton('Choose from library');

    expect(services.photoPicker.pickPhoto.mock.calls).toEqual([['library']]);
  });

  it('keeps the photo after a failed upload', async () => {
    mockServer.onPost('/photos').networkErrorOnce();
    renderHandoff();
    await pressButton('Take a photo');

    await pressButton('Handed over');

    await screen.findByText(/We can't reach Porchplate/);
    expect(screen.getByLabelText('Handoff photo')).toBeOnTheScreen();
  });

  it('explains an order that is no longer ready', async () => {
    renderHandoff({ status: 'cancelled' });

    expect(await screen.findByText(/This one is now: cancelled/)).toBeOnTheScreen();
  });
});
