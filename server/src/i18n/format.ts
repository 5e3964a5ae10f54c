import type { HourCycle, Language } from '@porchplate/contract';

const CLOCK_TIME: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
const DAY_AND_TIME: Intl.DateTimeFormatOptions = { weekday: 'short', day: 'numeric', month: 'short', ...CLOCK_TIME };

export interface UserLocale {
  language: Language;
  /** Null selects the language's own. */
  hourCycle: HourCycle | null;
}

// Constructing a format costs far more than using it. The keys are bounded by the locales and IANA time zones.
const formatsByKey = new Map<string, Intl.DateTimeFormat>();

function getFormat(options: Intl.DateTimeFormatOptions, timeZone: string, locale: UserLocale): Intl.DateTimeFormat {
  const { language, hourCycle } = locale;
  const key = `${language} ${hourCycle} ${timeZone} ${options.weekday}`;
  const format =
    formatsByKey.get(key) ??
    new Intl.DateTimeFormat(language, { ...options, timeZone, hourCycle: hourCycle ?? undefined });
  formatsByKey.set(key, format);
  return format;
}

/** Spaces a time as the app does. ICU writes thin and narrow spaces, which some mail clients draw as boxes. */
function normalizeSpaces(text: string): string {
  return text
    .replace(/\s/g, ' ')
    .replace(/(?<=\d:\d\d) (?=[ap])/gi, '\u00A0')
    .replace(/ – (?=\d)/, '–');
}

export function formatClockTime(time: Date, timeZone: string, locale: UserLocale): string {
  return normalizeSpaces(getFormat(CLOCK_TIME, timeZone, locale).format(time));
}

export function formatTimeRange(start: Date, end: Date, timeZone: string, locale: UserLocale): string {
  return normalizeSpaces(getFormat(DAY_AND_TIME, timeZone, locale).formatRange(start, end));
}

export function formatList(items: string[], language: Language): string {
  return items.length === 0 ? '' : new Intl.ListFormat(language).format(items);
}
