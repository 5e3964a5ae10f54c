import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { App } from './App';
import { buildNotification, buildOrder, buildPage, buildUser } from './testing/factories';
import { createFakeServices } from './testing/fakeServices';
import { buildErrorBody, mockServer } from './testing/mockServer';

const OFFLINE_NETWORK = {
  subscribe(listener) {
    listener(false);
    return () => {};
  },
};

function serveAccount({ user = buildUser(), orders = [buildOrder()] } = {}) {
  mockServer.onGet('/me').reply(200, user);
  mockServer.onGet('/orders').reply(200, buildPage(orders));
  mockServer.onGet('/notifications/unread-count').reply(200, { unreadCount: 0 });
  mockServer.onGet(/^\/(listings|shares)$/).reply(200, buildPage([]));
}

function renderApp(serviceOverrides = {}) {
  const services = createFakeServices(serviceOverrides);
  services.tokenStore.read.mockResolvedValue('token-1');
  render(<App services={services} />);
  return services;
}

async function renderSignedInApp() {
  const services = renderApp();
  await screen.findByRole('tab', { name: 'Orders' });
  await waitFor(() => expect(readStorage(services)).toContain('K7M2'));
  return { services, socket: services.sockets.openedSockets[0] };
}

function readStorage(services) {
  return [...services.storage.storedValues.values()].join();
}

function receiveEvent(socket, event) {
  return act(async () => socket.onMessage(JSON.stringify(event)));
}

function countRequests(url: string) {
  return mockServer.history.get.filter(request => request.url === url).length;
}

// Fake timers keep the API cache's expiry timers from outliving a test.
beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('the session', () => {
  it('starts at sign-in without a token', async () => {
    render(<App services={createFakeServices()} />);

    expect(await screen.findByText('Sign in or join')).toBeOnTheScreen();
  });

  it('leads an account without a profile to profile setup', async () => {
    mockServer.onGet('/me').reply(403, buildErrorBody('profile_required'));

    renderApp();

    expect(await screen.findByText('Welcome, neighbour')).toBeOnTheScreen();
  });

  it('returns to sign-in with an explanation when it has expired', async () => {
    mockServer.onGet('/me').reply(401, buildErrorBody('unauthenticated'));

    renderApp();

    expect(await screen.findByText('Your session has ended. Sign in again to carry on.')).toBeOnTheScreen();
  });

  it('leaves no token on the device when it ends', async () => {
    serveAccount();
    const { services, socket } = await renderSignedInApp();

    await act(async () => socket.onClose(4401));

    expect(services.tokenStore.clear).toHaveBeenCalledTimes(1);
  });

  it('leaves no cache on the device when it ends', async () => {
    serveAccount();
    const { services, socket } = await renderSignedInApp();

    await act(async () => socket.onClose(4401));

    expect([...services.storage.storedValues.keys()]).toEqual(['preferences']);
  });
});

describe('the offline cache', () => {
  it('shows the orders after a cold start offline', async () => {
    serveAccount();
    const { services } = await renderSignedInApp();
    screen.unmount();

    renderApp({ storage: services.storage, network: OFFLINE_NETWORK });
    await userEvent.press(await screen.findByRole('tab', { name: 'Orders' }));

    expect(await screen.findByText(/Lasagne/)).toBeOnTheScreen();
  });

  it('says why writes are disabled', async () => {
    serveAccount();
    const { services } = await renderSignedInApp();
    screen.unmount();

    renderApp({ storage: services.storage, network: OFFLINE_NETWORK });

    expect(await screen.findByText('Making changes needs a connection.')).toBeOnTheScreen();
  });

  it('loses a revoked pin even when the refetch fails', async () => {
    serveAccount();
    const { services, socket } = await renderSignedInApp();
    mockServer.onGet('/orders').networkError();

    await receiveEvent(socket, { type: 'pin.hidden', payload: { orderId: 'order-1' } });

    await waitFor(() => expect(readStorage(services)).not.toContain('Ring the top bell'));
  });

  it("never holds the other party's live position", async () => {
    const position = { lat: 44.004321, lng: -120, accuracyMeters: 5, recordedAt: '2027-01-15T17:00:00-08:00' };
    serveAccount({ orders: [buildOrder({ shares: [{ id: 'share-1', sharerId: 'chef-1', position }] })] });

    const { services } = await renderSignedInApp();

    expect(readStorage(services)).not.toContain('44.004321');
  });
});

describe('live updates', () => {
  it('refetches when the socket opens', async () => {
    serveAccount();
    const { socket } = await renderSignedInApp();
    mockServer.resetHistory();

    await act(async () => socket.onOpen());

    await waitFor(() => expect(countRequests('/orders')).toBe(1));
  });

  it('shows the banner while the socket is down', async () => {
    serveAccount();
    const { socket } = await renderSignedInApp();

    await act(async () => socket.onClose(1006));

    expect(screen.getByText('Reconnecting.')).toBeOnTheScreen();
  });

  it('polls while the socket is down', async () => {
    serveAccount();
    const { socket } = await renderSignedInApp();
    await act(async () => socket.onClose(1006));
    await act(() => jest.advanceTimersByTimeAsync(1000));
    mockServer.resetHistory();

    await act(() => jest.advanceTimersByTimeAsync(20_000));

    expect(countRequests('/orders')).toBe(2);
  });

  it('shows a new notification as a banner', async () => {
    serveAccount();
    mockServer
      .onGet('/notifications/notification-1')
      .reply(200, buildNotification({ title: 'Priya accepted your order' }));
    const { socket } = await renderSignedInApp();

    await receiveEvent(socket, {
      type: 'notification',
      payload: { notificationId: 'notification-1', kind: 'order_accepted' },
    });

    expect(await screen.findByText('Priya accepted your order')).toBeOnTheScreen();
  });
});

describe('the error boundary', () => {
  it('leads back to the app after a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    serveAccount({ user: buildUser({ badges: undefined }) });
    renderApp();
    await userEvent.press(await screen.findByRole('tab', { name: 'Profile' }));

    await userEvent.press(await screen.findByRole('button', { name: 'Back to the start' }));

    expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
  });
});
