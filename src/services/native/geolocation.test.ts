import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createGeolocation } from './geolocation';

// Only the native module is mocked, so the library's own watch bookkeeping runs.
jest.mock('@react-native-community/geolocation', () => {
  jest.requireActual('react-native').NativeModules.RNCGeolocation = {
    setConfiguration: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/geolocation');
});

const POSITION = { lat: 37.76, lng: -122.42, accuracyMeters: 12 };

function emitPosition({ accuracy = 12, ageMs = 0 } = {}) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: 37.76, longitude: -122.42, accuracy },
    timestamp: Date.now() - ageMs,
  });
}

function emitError(code) {
  DeviceEventEmitter.emit('geolocationError', { code, message: 'Native message', PERMISSION_DENIED: 1 });
}

function setAppState(state) {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
}

function startWatch(geolocation = createGeolocation()) {
  const onPosition = jest.fn();
  const onError = jest.fn();
  return { geolocation, onPosition, onError, unsubscribe: geolocation.watchPosition(onPosition, onError) };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setAppState('active');
});

afterEach(() => setAppState('background'));

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', platform));

  it('forbids the library to prompt for permission', () => {
    createGeolocation();

    expect(NativeModules.RNCGeolocation.setConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({ skipPermissionRequests: true }),
    );
  });

  it('resolves to the first position', async () => {
    const request = createGeolocation().getCurrentPosition();

    emitPosition();

    expect(await request).toEqual(POSITION);
  });

  it('reports the accuracy of an approximate position', async () => {
    const request = createGeolocation().getCurrentPosition();

    emitPosition({ accuracy: 3000 });

    expect((await request).accuracyMeters).toBe(3000);
  });

  it('rejects after 15 seconds without a position', async () => {
    const request = createGeolocation().getCurrentPosition();

    jest.advanceTimersByTime(15_000);

    await expect(request).rejects.toThrow('No position arrived within 15000 ms');
  });

  it('rejects at once when the permission is denied', async () => {
    const request = createGeolocation().getCurrentPosition();

    emitError(1);

    await expect(request).rejects.toThrow('Location permission is denied');
  });

  it('keeps waiting while the position is temporarily unavailable', async () => {
    const request = createGeolocation().getCurrentPosition();
    emitError(2);

    emitPosition();

    expect(await request).toEqual(POSITION);
  });

  it('answers from a running watch without another update', async () => {
    const { geolocation } = startWatch();
    emitPosition();

    expect(await geolocation.getCurrentPosition()).toEqual(POSITION);
  });

  it('passes an error to a watch', () => {
    const { onError } = startWatch();

    emitError(2);

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('keeps a watch running when watches before and after it end', () => {
    const first = startWatch();
    const second = startWatch(first.geolocation);
    first.unsubscribe();
    startWatch(first.geolocation).unsubscribe();
    jest.runAllTimers();

    emitPosition();

    expect(second.onPosition.mock.calls).toEqual([[POSITION]]);
    expect(NativeModules.RNCGeolocation.stopObserving).not.toHaveBeenCalled();
  });

  it('stops the native updates after the last watch ends', () => {
    startWatch().unsubscribe();

    jest.runAllTimers();

    expect(NativeModules.RNCGeolocation.stopObserving).toHaveBeenCalledTimes(1);
  });

  it('stops the native updates in the background', () => {
    startWatch();

    setAppState('background');

    expect(NativeModules.RNCGeolocation.stopObserving).toHaveBeenCalledTimes(1);
  });

  it('resumes a watch in the foreground', () => {
    const { onPosition } = startWatch();
    setAppState('background');
    setAppState('active');

    emitPosition();

    expect(onPosition.mock.calls).toEqual([[POSITION]]);
  });
});

it.each([
  ['a cached', { ageMs: 60_000 }],
  ['an invalid', { accuracy: -1 }],
])('on ios ignores %s fix', (_description, fix) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const { onPosition } = startWatch();

  emitPosition(fix);

  expect(onPosition).not.toHaveBeenCalled();
});

it("on android accepts a fix whose time differs from the device's clock", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { onPosition } = startWatch();

  emitPosition({ ageMs: 60_000 });

  expect(onPosition.mock.calls).toEqual([[POSITION]]);
});
