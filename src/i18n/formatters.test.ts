import { createI18n } from '.';
import { NOW, TIME_ZONE } from '../testing/factories';
import { createFormatters } from './formatters';

function buildFormatters({ language = 'en', languageTag = 'en-US', uses24HourClock = false } = {}) {
  return createFormatters({
    t: createI18n(language).t,
    language,
    languageTag,
    uses24HourClock,
    clock: { now: () => NOW },
  });
}

describe('formatters', () => {
  it.each([
    ['2027-01-15T17:30:00-08:00', '2027-01-15T19:00:00-08:00', 'Today, 5:30–7:00\u00A0PM'],
    ['2027-01-16T11:00:00-08:00', '2027-01-16T13:00:00-08:00', 'Tomorrow, 11:00\u00A0AM–1:00\u00A0PM'],
    ['2027-01-18T23:00:00-08:00', '2027-01-19T01:00:00-08:00', 'Monday, 11:00\u00A0PM–1:00\u00A0AM'],
    ['2027-01-22T17:30:00-08:00', '2027-01-22T19:00:00-08:00', 'Fri, Jan 22, 5:30–7:00\u00A0PM'],
  ])('formats the window from %s to %s as "%s"', (startsAt, endsAt, expectedText) => {
    expect(buildFormatters().formatWindow({ startsAt, endsAt }, TIME_ZONE)).toBe(expectedText);
  });

  it("shows a time in the pickup point's zone", () => {
    expect(buildFormatters({ uses24HourClock: true }).formatTime('2027-04-02T17:00:00Z', 'Europe/London')).toBe(
      '18:00',
    );
  });

  it('names a date in Spanish', () => {
    expect(buildFormatters({ language: 'es' }).formatLongDate(NOW, TIME_ZONE)).toBe('Viernes, 15 de enero');
  });

  it.each([
    [1250, 'USD', 'en-US', '$12.50'],
    [500, 'JPY', 'en-US', '¥500'],
    [1250, 'EUR', 'es-ES', '12,50\u00a0€'],
  ])('formats %d %s for %s as %s', (amountMinor, currency, languageTag, expectedText) => {
    expect(buildFormatters({ languageTag }).formatMoney(amountMinor, currency)).toBe(expectedText);
  });

  it.each([
    [800, 'USD', '$8'],
    [850, 'USD', '$8.50'],
    [500, 'JPY', '¥500'],
  ])('shortens %d %s to %s', (amountMinor, currency, expectedText) => {
    expect(buildFormatters().formatShortMoney(amountMinor, currency)).toBe(expectedText);
  });

  it.each([
    [246, '250\u00A0m'],
    [996, '1\u00A0km'],
    [1440, '1.4\u00A0km'],
    [12_600, '13\u00A0km'],
  ])('formats %d metres as %s', (distanceMeters, expectedText) => {
    expect(buildFormatters().formatDistance(distanceMeters)).toBe(expectedText);
  });

  it.each([
    [10, '1\u00A0min'],
    [3600, '1\u00A0h'],
    [3900, '1\u00A0h 5\u00A0min'],
  ])('formats %d seconds as %s', (durationSec, expectedText) => {
    expect(buildFormatters().formatDuration(durationSec)).toBe(expectedText);
  });
});
