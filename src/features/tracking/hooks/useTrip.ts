import {
  AWAITING_HANDOFF_STATUSES,
  calculateDistanceMeters,
  LIMITS,
  type Coordinates,
  type Order,
  type Position,
  type Route,
  type TravelMode,
} from '@porchplate/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useGetRouteQuery } from '../../../api/routing';
import { useLanguage } from '../../../i18n/useLanguage';
import { useAppSelector } from '../../../store/hooks';
import { isAtPickupPoint } from '../tripTiming';
import { usePositionWatch } from './usePositionWatch';

/** The customer's route to the pin. */
export interface Trip {
  mode: TravelMode;
  /** Set from acceptance until the handoff, unless the point is revoked. */
  destination?: Coordinates;
  position?: Position;
  isPositionUnavailable: boolean;
  straightLineMeters?: number;
  isAtDestination: boolean;
  route?: Route;
  isEtaUnavailable: boolean;
}

export function useTrip(order: Order, isLocationGranted: boolean): Trip {
  const mode = useAppSelector(state => state.preferences.travelMode);
  const language = useLanguage();
  const pin = AWAITING_HANDOFF_STATUSES.includes(order.status) ? order.pickupLocation : null;
  const destination = pin ? { lat: pin.lat, lng: pin.lng } : undefined;
  const { position, isUnavailable } = usePositionWatch(isLocationGranted && destination !== undefined);
  const isAtDestination = position !== undefined && isAtPickupPoint(order, position);
  const { currentData, error } = useGetRouteQuery(
    destination && position && !isAtDestination ? { destination, mode, language } : skipToken,
    { pollingInterval: LIMITS.etaRefreshIntervalSec * 1000 },
  );

  return {
    mode,
    destination,
    position,
    isPositionUnavailable: isUnavailable,
    straightLineMeters: destination && position && calculateDistanceMeters(position, destination),
    isAtDestination,
    // After a failed refresh the cached route starts at an earlier position, so its ETA would be wrong.
    route: error ? undefined : currentData,
    isEtaUnavailable: error !== undefined,
  };
}
