import { createFakeServices } from '../testing/fakeServices';
import { connectEventSocket } from './eventSocket';

function connect() {
  const services = createFakeServices();
  const listeners = { onOpen: jest.fn(), onEvent: jest.fn(), onDown: jest.fn(), onSessionEnded: jest.fn() };
  const disconnect = connectEventSocket(services, 'token-1', listeners);
  return { services, listeners, disconnect, sockets: services.sockets.openedSockets };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('connectEventSocket', () => {
  it("opens the server's event socket with the token", () => {
    const { services } = connect();

    expect(services.sockets.open).toHaveBeenCalledWith('wss://api.example/events', 'token-1', expect.anything());
  });

  it('passes on a parsed event', () => {
    const { sockets, listeners } = connect();

    sockets[0].onMessage('{"type":"pin.hidden","payload":{"orderId":"order-1"}}');

    expect(listeners.onEvent).toHaveBeenCalledWith({ type: 'pin.hidden', payload: { orderId: 'order-1' } });
  });

  it.each([
    { random: 0, expectedDelaysMs: [500, 1000, 2000, 4000, 8000, 15_000, 15_000] },
    { random: 1, expectedDelaysMs: [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000] },
  ])('backs off by $expectedDelaysMs when the jitter is $random', ({ random, expectedDelaysMs }) => {
    jest.spyOn(Math, 'random').mockReturnValue(random);
    const { sockets } = connect();

    const delaysMs = expectedDelaysMs.map(() => {
      const closedAt = Date.now();
      sockets.at(-1).onClose(1006);
      jest.advanceTimersToNextTimer();
      return Date.now() - closedAt;
    });

    expect(delaysMs).toEqual(expectedDelaysMs);
  });

  it('reports a socket that does not answer a ping as down', () => {
    const { sockets, listeners } = connect();
    sockets[0].onOpen();

    jest.advanceTimersByTime(30_000);

    expect(listeners.onDown).toHaveBeenCalledTimes(1);
  });

  it('keeps a socket that answers a ping', () => {
    const { sockets, listeners } = connect();
    sockets[0].onOpen();
    sockets[0].send.mockImplementation(() => sockets[0].onMessage('{"type":"pong","payload":null}'));

    jest.advanceTimersByTime(120_000);

    expect(listeners.onDown).not.toHaveBeenCalled();
  });

  it('does not reconnect after the session ended', () => {
    const { sockets } = connect();

    sockets[0].onClose(4401);
    jest.advanceTimersByTime(60_000);

    expect(sockets).toHaveLength(1);
  });

  it('does not reconnect after a disconnect', () => {
    const { sockets, disconnect } = connect();

    disconnect();
    sockets[0].onClose(1000);
    jest.advanceTimersByTime(60_000);

    expect(sockets).toHaveLength(1);
  });
});
