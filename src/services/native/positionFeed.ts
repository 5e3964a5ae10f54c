import type { Position } from '@porchplate/contract';
import NativeGeolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { AppState, Platform } from 'react-native';
import type { Unsubscribe } from '../types';

const MAX_POSITION_AGE_MS = 10_000;
const UPDATE_INTERVAL_MS = 3_000;
// Android starts its updates asynchronously and never ends them when the stop arrives first.
const STOP_DELAY_MS = 2_000;

interface PositionListener {
  onPosition(position: Position): void;
  onError(error: GeolocationError): void;
}

/** iOS may begin with a cached fix of any age, and marks an invalid fix with a negative accuracy. */
function isUsable({ coords, timestamp }: GeolocationResponse): boolean {
  // Android applies maximumAge itself, and its timestamps need not agree with the device's clock.
  const isStale = Platform.OS === 'ios' && Date.now() - timestamp > MAX_POSITION_AGE_MS;
  return coords.accuracy >= 0 && !isStale;
}

/**
 * Shares one native watch, which runs only in the foreground, between all listeners.
 * The library reuses the identifier of a live watch after an earlier one is cleared, so it cannot run several.
 */
export function createPositionFeed(): { subscribe(listener: PositionListener): Unsubscribe } {
  const listeners = new Set<PositionListener>();
  let watchId: number | null = null;
  let latestPosition: Position | null = null;
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  function publishPosition(response: GeolocationResponse): void {
    if (isUsable(response)) {
      const { latitude, longitude, accuracy } = response.coords;
      const position = { lat: latitude, lng: longitude, accuracyMeters: accuracy };
      latestPosition = position;
      listeners.forEach(listener => listener.onPosition(position));
    }
  }

  function publishError(error: GeolocationError): void {
    latestPosition = null;
    listeners.forEach(listener => listener.onError(error));
  }

  function updateWatch(): void {
    const shouldWatch = listeners.size > 0 && AppState.currentState !== 'background';
    if (shouldWatch && watchId === null) {
      watchId = NativeGeolocation.watchPosition(publishPosition, publishError, {
        enableHighAccuracy: true,
        distanceFilter: 0,
        interval: UPDATE_INTERVAL_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      });
    } else if (!shouldWatch && watchId !== null) {
      NativeGeolocation.clearWatch(watchId);
      watchId = null;
      latestPosition = null;
    }
  }

  NativeGeolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Android's own provider gives no position at high accuracy when only the approximate location is granted.
    locationProvider: 'playServices',
  });
  AppState.addEventListener('change', updateWatch);

  return {
    subscribe(listener) {
      listeners.add(listener);
      updateWatch();
      // Deferred, so that the listener already holds its unsubscribe function.
      void Promise.resolve().then(() => {
        if (latestPosition && listeners.has(listener)) {
          listener.onPosition(latestPosition);
        }
      });
      return () => {
        listeners.delete(listener);
        clearTimeout(stopTimer);
        stopTimer = setTimeout(updateWatch, STOP_DELAY_MS);
      };
    },
  };
}
