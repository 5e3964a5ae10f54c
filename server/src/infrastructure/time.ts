import moment from 'moment-timezone';

export function addMinutes(time: Date, minutes: number): Date {
  return new Date(time.getTime() + minutes * 60_000);
}

export function addDays(time: Date, days: number): Date {
  return addMinutes(time, days * 24 * 60);
}

function formatUtcOffset(offsetMinutes: number): string {
  const parts = [Math.floor(Math.abs(offsetMinutes) / 60), Math.abs(offsetMinutes) % 60];
  return (offsetMinutes < 0 ? '-' : '+') + parts.map(part => String(part).padStart(2, '0')).join(':');
}

/** ISO 8601 with the UTC offset that timeZone has at that time. A list formats hundreds, so this creates no moment. */
export function formatZonedTime(time: Date, timeZone: string): string {
  const offsetMinutes = -moment.tz.zone(timeZone)!.utcOffset(time.getTime());
  return addMinutes(time, offsetMinutes).toISOString().replace('Z', formatUtcOffset(offsetMinutes));
}
