import type { Geolocation } from '../types';
import { createPositionFeed } from './positionFeed';

const POSITION_TIMEOUT_MS = 15_000;

export function createGeolocation(): Geolocation {
  const positionFeed = createPositionFeed();

  return {
    // The library's own getCurrentPosition ends a running watch on iOS and ignores its timeout on Android.
    getCurrentPosition: () =>
      new Promise((resolve, reject) => {
        const timeoutTimer = setTimeout(() => {
          endRequest();
          reject(new Error(`No position arrived within ${POSITION_TIMEOUT_MS} ms`));
        }, POSITION_TIMEOUT_MS);

        const unsubscribe = positionFeed.subscribe({
          onPosition(position) {
            endRequest();
            resolve(position);
          },
          onError(error) {
            // Both platforms also report "unavailable" while they are still searching, so only a denial is final.
            if (error.code === error.PERMISSION_DENIED) {
              endRequest();
              reject(new Error(`Location permission is denied: ${error.message}`));
            }
          },
        });

        function endRequest(): void {
          clearTimeout(timeoutTimer);
          unsubscribe();
        }
      }),

    watchPosition: (onPosition, onError) => positionFeed.subscribe({ onPosition, onError }),
  };
}
