import moment from 'moment-timezone';

export function addMinutes(time: Date, minutes: number): Date {
  return new Date(time.getTime() + minutes * 60_000);
}

export function addDays(time: Date, days: number): Date {
  return addMinutes(time, days * 24 * 60);
}

/** ISO 8601 with the UTC offset that timeZone has at that time. */
export function formatZonedTime(time: Date, timeZone: string): string {
  return moment.tz(time, timeZone).toISOString(true);
}
