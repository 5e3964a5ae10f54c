import findTimeZone from '@photostructure/tz-lookup';
import type { Coordinates, PickupTimeFilter } from '@porchplate/contract';
import moment from 'moment-timezone';
import { addMinutes } from '../../infrastructure/time';

const STARTING_SOON_MINUTES = 60;

/** Includes from and excludes to. A null to means no end. */
export interface TimeRange {
  from: Date;
  to: Date | null;
}

function getDayStart(origin: Coordinates, now: Date, dayOffset: number): Date {
  return moment.tz(now, findTimeZone(origin.lat, origin.lng)).add(dayOffset, 'days').startOf('day').toDate();
}

/** The range that a window must overlap. Days are calendar days at the origin. */
export function getPickupTimeRange(filter: PickupTimeFilter | undefined, origin: Coordinates, now: Date): TimeRange {
  switch (filter) {
    case 'now':
      // The extra millisecond includes a window that starts in exactly STARTING_SOON_MINUTES.
      return { from: now, to: new Date(addMinutes(now, STARTING_SOON_MINUTES).getTime() + 1) };
    case 'today':
      return { from: now, to: getDayStart(origin, now, 1) };
    case 'tomorrow':
      return { from: getDayStart(origin, now, 1), to: getDayStart(origin, now, 2) };
    case undefined:
      return { from: now, to: null };
  }
}
