import { calculateDistanceMeters, type Position } from '@porchplate/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';

const MIN_CHANGE_METERS = 5;
const POSITION_TIMEOUT_MS = 15_000;

interface PositionWatch {
  position?: Position;
  /** True after an error, or after POSITION_TIMEOUT_MS without a first position. */
  isUnavailable: boolean;
}

function isSamePosition(previous: Position, next: Position): boolean {
  return (
    calculateDistanceMeters(previous, next) < MIN_CHANGE_METERS &&
    Math.abs(previous.accuracyMeters - next.accuracyMeters) < MIN_CHANGE_METERS
  );
}

/**
 * Watches the position while isEnabled. The jitter of a device at rest causes no render.
 * Under another screen the watch stops, to save the battery, and the last position stays.
 */
export function usePositionWatch(isEnabled: boolean): PositionWatch {
  const { geolocation } = useServices();
  const isWatching = useIsFocused() && isEnabled;
  const [position, setPosition] = useState<Position>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isWatching) {
      return;
    }
    const timeoutTimer = setTimeout(() => setHasFailed(true), POSITION_TIMEOUT_MS);
    const unsubscribe = geolocation.watchPosition(
      next => {
        clearTimeout(timeoutTimer);
        setPosition(previous => (previous && isSamePosition(previous, next) ? previous : next));
      },
      () => setHasFailed(true),
    );
    return () => {
      clearTimeout(timeoutTimer);
      unsubscribe();
    };
  }, [geolocation, isWatching]);

  return isEnabled ? { position, isUnavailable: hasFailed && !position } : { isUnavailable: false };
}
