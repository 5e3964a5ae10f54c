import { getMinorUnitDigits, type Language } from '@porchplate/contract';
import type { TFunction } from 'i18next';
import type { Moment } from 'moment';
import type { Clock } from '../services/types';
import { moment } from './moment';

const NO_BREAK_SPACE = '\u00A0';

type Time = string | number | Date;

interface TimeRange {
  startsAt: string;
  endsAt: string;
}

/** Without a timeZone, a time is shown in the device's zone. Pickup times always pass their point's zone. */
export interface Formatters {
  /** "6:10 PM" */
  formatTime(time: Time, timeZone?: string): string;
  /** "Today", "Tomorrow", "Friday" within a week, then "Fri, Jan 22" */
  formatDay(time: Time, timeZone?: string): string;
  /** "Friday, January 15" */
  formatLongDate(time: Time, timeZone?: string): string;
  /** "Tomorrow, 12:00 PM" */
  formatDayAndTime(time: Time, timeZone?: string): string;
  /** "5:30–7:00 PM" */
  formatTimeRange(range: TimeRange, timeZone: string): string;
  /** "Today, 5:30–7:00 PM" */
  formatWindow(range: TimeRange, timeZone: string): string;
  /** "5 minutes ago" */
  formatAge(time: Time): string;
  /** "18 min", "1 h 5 min" */
  formatDuration(durationSec: number): string;
  /** "250 m", "1.4 km" */
  formatDistance(distanceMeters: number): string;
  formatNumber(value: number, fractionDigits: number): string;
  /** "$8.00" */
  formatMoney(amountMinor: number, currency: string): string;
  /** "$8", but "$8.50" */
  formatShortMoney(amountMinor: number, currency: string): string;
}

interface FormatterOptions {
  t: TFunction;
  language: Language;
  /** A BCP 47 tag of the language, with the device's region where it has one. */
  languageTag: string;
  uses24HourClock: boolean;
  clock: Clock;
}

export function createFormatters({ t, language, languageTag, uses24HourClock, clock }: FormatterOptions): Formatters {
  const toMoment = (time: Time, timeZone?: string): Moment =>
    (timeZone ? moment.tz(time, timeZone) : moment(time)).locale(language);

  const formatPattern = (time: Moment, pattern: string): string => {
    const text = time.format(pattern);
    return text.charAt(0).toUpperCase() + text.slice(1);
  };

  const formatTime: Formatters['formatTime'] = (time, timeZone) =>
    toMoment(time, timeZone).format(uses24HourClock ? 'HH:mm' : `h:mm${NO_BREAK_SPACE}A`);

  const formatDay: Formatters['formatDay'] = (time, timeZone) => {
    const day = toMoment(time, timeZone).startOf('day');
    const dayOffset = day.diff(toMoment(clock.now(), timeZone).startOf('day'), 'days');
    const relativeName = [t('common.time.yesterday'), t('common.time.today'), t('common.time.tomorrow')][dayOffset + 1];
    return (
      relativeName ?? formatPattern(day, dayOffset > 0 && dayOffset < 7 ? 'dddd' : t('common.time.shortDatePattern'))
    );
  };

  const formatTimeRange: Formatters['formatTimeRange'] = ({ startsAt, endsAt }, timeZone) => {
    const start = toMoment(startsAt, timeZone);
    const isMeridiemShared = !uses24HourClock && start.format('A') === toMoment(endsAt, timeZone).format('A');
    return `${isMeridiemShared ? start.format('h:mm') : formatTime(startsAt, timeZone)}–${formatTime(endsAt, timeZone)}`;
  };

  const formatNumber: Formatters['formatNumber'] = (value, fractionDigits) =>
    value.toLocaleString(languageTag, { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits });

  const formatAmount = (amountMinor: number, currency: string, fractionDigits: number): string =>
    (amountMinor / 10 ** getMinorUnitDigits(currency)).toLocaleString(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });

  return {
    formatTime,
    formatDay,
    formatTimeRange,
    formatNumber,
    formatLongDate: (time, timeZone) => formatPattern(toMoment(time, timeZone), t('common.time.longDatePattern')),
    formatDayAndTime: (time, timeZone) => `${formatDay(time, timeZone)}, ${formatTime(time, timeZone)}`,
    formatWindow: (range, timeZone) => `${formatDay(range.startsAt, timeZone)}, ${formatTimeRange(range, timeZone)}`,
    // A device clock that runs behind the server's would otherwise give "in a few seconds".
    formatAge: time => moment.min(toMoment(time), toMoment(clock.now())).from(clock.now()),
    formatDuration(durationSec) {
      const totalMinutes = Math.max(1, Math.round(durationSec / 60));
      const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
      if (parts.hours === 0) {
        return t('common.units.minutes', parts);
      }
      return parts.minutes === 0 ? t('common.units.hours', parts) : t('common.units.hoursAndMinutes', parts);
    },
    formatDistance(distanceMeters) {
      const roundedMeters = Math.round(distanceMeters / 10) * 10;
      if (roundedMeters < 1000) {
        return `${roundedMeters}${NO_BREAK_SPACE}m`;
      }
      const maximumFractionDigits = distanceMeters < 10_000 ? 1 : 0;
      return `${(distanceMeters / 1000).toLocaleString(languageTag, { maximumFractionDigits })}${NO_BREAK_SPACE}km`;
    },
    formatMoney: (amountMinor, currency) => formatAmount(amountMinor, currency, getMinorUnitDigits(currency)),
    formatShortMoney(amountMinor, currency) {
      const digits = getMinorUnitDigits(currency);
      return formatAmount(amountMinor, currency, amountMinor % 10 ** digits === 0 ? 0 : digits);
    },
  };
}
