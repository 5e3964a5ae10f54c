import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import NativeWebSocket from 'react-native/Libraries/WebSocket/WebSocket';
import { sockets } from './sockets';

globalThis.WebSocket = NativeWebSocket;

function openSocket() {
  const listeners = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const socket = sockets.open('wss://api.example.com/events', 'token-1', listeners);
  const [url, , options, id] = NativeModules.WebSocketModule.connect.mock.lastCall;
  const emitEvent = (name, event) => DeviceEventEmitter.emit(name, { id, ...event });
  emitEvent('websocketOpen');
  return { socket, listeners, url, options, id, emitEvent };
}

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', platform));

  it('sends the token in the header and not in the URL', () => {
    const { url, options } = openSocket();

    expect([url, options]).toEqual(['wss://api.example.com/events', { headers: { Authorization: 'Bearer token-1' } }]);
  });

  it('reports the open connection', () => {
    expect(openSocket().listeners.onOpen).toHaveBeenCalledTimes(1);
  });

  it('delivers a text frame', () => {
    const { listeners, emitEvent } = openSocket();

    emitEvent('websocketMessage', { type: 'text', data: 'pong' });

    expect(listeners.onMessage.mock.calls).toEqual([['pong']]);
  });

  it('sends a text frame', () => {
    const { socket, id } = openSocket();

    socket.send('ping');

    expect(NativeModules.WebSocketModule.send).toHaveBeenLastCalledWith('ping', id);
  });

  it.each([
    ['websocketClosed', { code: 4401, reason: '' }, 4401],
    ['websocketFailed', { message: 'Connection reset' }, 1006],
  ])('reports %s as one close', (name, event, expected) => {
    const { listeners, emitEvent } = openSocket();

    emitEvent(name, event);

    expect(listeners.onClose.mock.calls).toEqual([[expected]]);
  });
});
