import { calculateDistanceMeters, LIMITS, type Order, type Position } from '@porchplate/contract';

const MINUTE_MS = 60_000;
const IMMINENT_LEAD_TIME_MS = 12 * 60 * MINUTE_MS;

type DepartureAdvice =
  { type: 'leave_by'; departureTime: Date } | { type: 'leave_now' } | { type: 'late'; arrivalTime: Date };

/** The earliest time at which the food is ready and the window is open. */
function getCollectionTimeMs({ readyAt, startsAt }: Order): number {
  return Math.max(Date.parse(readyAt ?? startsAt), Date.parse(startsAt));
}

/** True when the pickup is near enough for a time without a day to be unambiguous. */
export function isPickupImminent(order: Order, now: Date): boolean {
  return getCollectionTimeMs(order) - now.getTime() <= IMMINENT_LEAD_TIME_MS;
}

export function getDepartureAdvice(order: Order, etaSec: number, now: Date): DepartureAdvice {
  const collectionTimeMs = getCollectionTimeMs(order);
  const arrivalTimeMs = now.getTime() + etaSec * 1000;
  // A ready time after the window's end extends it: the customer is not late for food that is not ready.
  if (arrivalTimeMs > Math.max(Date.parse(order.endsAt), collectionTimeMs)) {
    return { type: 'late', arrivalTime: new Date(arrivalTimeMs) };
  }
  const departureTimeMs = Math.floor((collectionTimeMs - etaSec * 1000) / MINUTE_MS) * MINUTE_MS;
  return departureTimeMs <= now.getTime()
    ? { type: 'leave_now' }
    : { type: 'leave_by', departureTime: new Date(departureTimeMs) };
}

/** A position that is less accurate than nearbyRadiusMeters proves no arrival. */
export function isAtPickupPoint({ pickupLocation }: Order, position: Position): boolean {
  return (
    pickupLocation !== null &&
    position.accuracyMeters <= LIMITS.nearbyRadiusMeters &&
    calculateDistanceMeters(position, pickupLocation) <= LIMITS.checkInRadiusMeters
  );
}
