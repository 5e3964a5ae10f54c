import { isWindowStartInPast, pickupWindowInputSchema, type PickupWindow } from '@porchplate/contract';
import type { Moment } from 'moment';
import { moment } from '../../i18n/moment';

const DEFAULT_START_HOUR = 18;
const DEFAULT_DURATION_HOURS = 2;
const DEFAULT_PORTIONS = 10;
const MIN_LEAD_HOURS = 1;

export interface WindowTimes {
  startsAt: string;
  endsAt: string;
}

/** A pickup window in the editor, before it is saved. */
export interface WindowDraft extends WindowTimes {
  /** Undefined for a window that the server does not have yet. */
  id?: string;
  portions: number;
  portionsTaken: number;
  /** The server adds the weekly copies when the listing is saved. */
  repeatWeekCount: number;
}

export type WindowError = 'startInPast' | 'duration' | 'duplicate';

function toWindowTimes(start: Moment, end: Moment): WindowTimes {
  return { startsAt: start.toISOString(), endsAt: end.toISOString() };
}

/** Calendar arithmetic, so that the local times survive a change of the UTC offset. */
export function addDays({ startsAt, endsAt }: WindowTimes, dayCount: number, timeZone: string): WindowTimes {
  return toWindowTimes(
    moment.tz(startsAt, timeZone).add(dayCount, 'days'),
    moment.tz(endsAt, timeZone).add(dayCount, 'days'),
  );
}

export function isSameWindow(first: WindowTimes, second: WindowTimes): boolean {
  return moment(first.startsAt).isSame(second.startsAt) && moment(first.endsAt).isSame(second.endsAt);
}

export function listUpcomingWindows(windows: PickupWindow[], now: Date): PickupWindow[] {
  return windows.filter(({ endsAt }) => new Date(endsAt) > now);
}

export function sortWindows(drafts: WindowDraft[]): WindowDraft[] {
  return [...drafts].sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
}

export function toWindowDraft({ id, startsAt, endsAt, portions, remainingPortions }: PickupWindow): WindowDraft {
  return { id, startsAt, endsAt, portions, portionsTaken: portions - remainingPortions, repeatWeekCount: 0 };
}

function createDraft({ startsAt, endsAt }: WindowTimes, portions: number): WindowDraft {
  return { startsAt, endsAt, portions, portionsTaken: 0, repeatWeekCount: 0 };
}

/** New drafts of the windows that have not started. */
export function copyWindows(windows: PickupWindow[], now: Date): WindowDraft[] {
  return windows
    .filter(({ startsAt }) => !isWindowStartInPast(new Date(startsAt), now))
    .map(pickupWindow => createDraft(pickupWindow, pickupWindow.portions));
}

/** The day after an upcoming previousWindow, the next same weekday after a past one, and otherwise the next evening. */
export function suggestWindow(
  previousWindow: (WindowTimes & { portions: number }) | undefined,
  timeZone: string,
  now: Date,
): WindowDraft {
  if (previousWindow) {
    const elapsedWeeks = moment(now).diff(previousWindow.startsAt, 'weeks', true);
    const dayCount = new Date(previousWindow.endsAt) > now ? 1 : 7 * Math.ceil(elapsedWeeks);
    return createDraft(addDays(previousWindow, dayCount, timeZone), previousWindow.portions);
  }
  const start = moment.tz(now, timeZone).hour(DEFAULT_START_HOUR).startOf('hour');
  const evening = toWindowTimes(start, start.clone().add(DEFAULT_DURATION_HOURS, 'hours'));
  const isTooSoon = start.diff(now, 'hours', true) < MIN_LEAD_HOURS;
  return createDraft(addDays(evening, isTooSoon ? 1 : 0, timeZone), DEFAULT_PORTIONS);
}

export function setWindowDay(times: WindowTimes, pickedDay: Date, timeZone: string): WindowTimes {
  const dayCount = moment
    .tz(pickedDay, timeZone)
    .startOf('day')
    .diff(moment.tz(times.startsAt, timeZone).startOf('day'), 'days', true);
  return addDays(times, Math.round(dayCount), timeZone);
}

function combineDayAndTime(day: string, pickedTime: Date, timeZone: string): Moment {
  const time = moment.tz(pickedTime, timeZone);
  return moment.tz(day, timeZone).set({ hour: time.hour(), minute: time.minute(), second: 0, millisecond: 0 });
}

/** Keeps the day and the duration. */
export function setWindowStart({ startsAt, endsAt }: WindowTimes, pickedTime: Date, timeZone: string): WindowTimes {
  const start = combineDayAndTime(startsAt, pickedTime, timeZone);
  return toWindowTimes(start, start.clone().add(moment(endsAt).diff(startsAt), 'milliseconds'));
}

/** An end that is not after the start falls on the next day. */
export function setWindowEnd({ startsAt }: WindowTimes, pickedTime: Date, timeZone: string): WindowTimes {
  const end = combineDayAndTime(startsAt, pickedTime, timeZone);
  return toWindowTimes(moment(startsAt), end.isAfter(startsAt) ? end : end.add(1, 'day'));
}

/** Keeps the local times of an unsaved window when its listing moves to a point in another zone. */
export function changeTimeZone(draft: WindowDraft, previousZone: string, timeZone: string): WindowDraft {
  const convertTime = (time: string): Moment => moment.tz(time, previousZone).tz(timeZone, true);
  return draft.id || previousZone === timeZone
    ? draft
    : { ...draft, ...toWindowTimes(convertTime(draft.startsAt), convertTime(draft.endsAt)) };
}

export function findWindowError(
  { startsAt, endsAt }: WindowTimes,
  { original, otherWindows, now }: { original: WindowDraft; otherWindows: WindowTimes[]; now: Date },
): WindowError | undefined {
  const isStartNew = !original.id || !moment(startsAt).isSame(original.startsAt);
  if (isStartNew && isWindowStartInPast(new Date(startsAt), now)) {
    return 'startInPast';
  }
  if (!pickupWindowInputSchema.safeParse({ startsAt, endsAt, portions: original.portions }).success) {
    return 'duration';
  }
  return otherWindows.some(otherWindow => isSameWindow(otherWindow, { startsAt, endsAt })) ? 'duplicate' : undefined;
}
