import type { Language } from '@porchplate/contract';

const CLOCK_TIME: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
const DAY_AND_TIME: Intl.DateTimeFormatOptions = { weekday: 'short', day: 'numeric', month: 'short', ...CLOCK_TIME };

// Constructing a format costs far more than using it. The keys are bounded by the languages and IANA time zones.
const formatsByKey = new Map<string, Intl.DateTimeFormat>();

function getFormat(options: Intl.DateTimeFormatOptions, timeZone: string, language: Language): Intl.DateTimeFormat {
  const key = `${language} ${timeZone} ${options.weekday}`;
  const format = formatsByKey.get(key) ?? new Intl.DateTimeFormat(language, { ...options, timeZone });
  formatsByKey.set(key, format);
  return format;
}

// ICU writes thin and narrow spaces, which some mail clients draw as boxes.
function normalizeSpaces(text: string): string {
  return text.replace(/\s/g, ' ');
}

export function formatClockTime(time: Date, timeZone: string, language: Language): string {
  return normalizeSpaces(getFormat(CLOCK_TIME, timeZone, language).format(time));
}

export function formatTimeRange(start: Date, end: Date, timeZone: string, language: Language): string {
  return normalizeSpaces(getFormat(DAY_AND_TIME, timeZone, language).formatRange(start, end));
}

export function formatList(items: string[], language: Language): string {
  return items.length === 0 ? '' : new Intl.ListFormat(language).format(items);
}
