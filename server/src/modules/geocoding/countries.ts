import { LANGUAGES, type Language } from '@porchplate/contract';
import { splitFoldedWords } from './words';

const COUNTRY_ALIASES: Partial<Record<string, string>> = {
  US: 'USA of America EEUU',
  GB: 'UK England Scotland Wales Northern Ireland',
};

// Both caches hold at most one item for each language or country.
const displayNamesByLanguage = new Map<string, Intl.DisplayNames>();
const wordsByCountryCode = new Map<string, string[]>();

function getDisplayNames(language: string): Intl.DisplayNames {
  const displayNames = displayNamesByLanguage.get(language) ?? new Intl.DisplayNames(language, { type: 'region' });
  displayNamesByLanguage.set(language, displayNames);
  return displayNames;
}

/** Returns countryCode itself if no country has that code. */
export function getCountryName(countryCode: string, language: Language): string {
  return getDisplayNames(language).of(countryCode) ?? countryCode;
}

/** The words of the country's code and of its name in the app's languages and in its own. */
export function listCountryWords(countryCode: string): string[] {
  const cachedWords = wordsByCountryCode.get(countryCode);
  if (cachedWords) {
    return cachedWords;
  }
  const localLanguage = new Intl.Locale('und', { region: countryCode }).maximize().language;
  const names = [...LANGUAGES, localLanguage].map(language => getDisplayNames(language).of(countryCode));
  const words = splitFoldedWords([countryCode, ...names, COUNTRY_ALIASES[countryCode]].join(' '));
  wordsByCountryCode.set(countryCode, words);
  return words;
}
