import type { Order } from '@porchplate/contract';
import { moment } from '../../i18n/moment';

const HALF_DAY_HOURS = 12;
const MIN_EARLY_ARRIVAL_SEC = 60;

/** A time picker keeps the calendar day. This moves its answer to the occurrence nearest to referenceTime. */
export function findNearestOccurrence(pickedTime: Date, referenceTime: Date, timeZone: string): Date {
  const time = moment.tz(pickedTime, timeZone);
  const differenceHours = time.diff(referenceTime, 'hours', true);
  return Math.abs(differenceHours) > HALF_DAY_HOURS
    ? time.subtract(Math.sign(differenceHours), 'day').toDate()
    : pickedTime;
}

/** How long before readyAt, or else startsAt, the customer arrives. Null when the food is ready by then. */
export function calculateEarlyArrivalSec(
  order: Pick<Order, 'readyAt' | 'startsAt'>,
  etaSec: number | null,
  now: Date,
): number | null {
  if (etaSec === null) {
    return null;
  }
  const earlySec = (Date.parse(order.readyAt ?? order.startsAt) - now.getTime()) / 1000 - etaSec;
  return earlySec >= MIN_EARLY_ARRIVAL_SEC ? earlySec : null;
}
