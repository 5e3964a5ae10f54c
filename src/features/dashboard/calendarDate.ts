import { moment } from '../../i18n/moment';

/** A calendar date has no zone, so the picker and the formatters handle it in UTC. */
export const CALENDAR_TIME_ZONE = 'UTC';

const DATE_PATTERN = 'YYYY-MM-DD';

export function toCalendarNoon(date: string): Date {
  return new Date(`${date}T12:00:00Z`);
}

export function toCalendarDate(time: Date): string {
  return moment.utc(time).format(DATE_PATTERN);
}

export function getNextDate(date: string): string {
  return moment.utc(date).add(1, 'day').format(DATE_PATTERN);
}
