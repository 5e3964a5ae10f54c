import { expect, it } from 'vitest';
import { formatZonedTime } from './time';

it.each([
  ['Europe/London', '2027-03-28T00:59:00Z', '2027-03-28T00:59:00.000+00:00'],
  ['Europe/London', '2027-03-28T01:00:00Z', '2027-03-28T02:00:00.000+01:00'],
  ['America/St_Johns', '2027-01-01T01:00:00Z', '2026-12-31T21:30:00.000-03:30'],
  ['Asia/Kathmandu', '2027-01-01T01:00:00Z', '2027-01-01T06:45:00.000+05:45'],
])('formats a time in %s at %s with its UTC offset', (timeZone, time, expectedText) => {
  expect(formatZonedTime(new Date(time), timeZone)).toBe(expectedText);
});
