import { LANGUAGES, type Language } from '@porchplate/contract';
import { createSearchKey } from './words';

const COUNTRY_ALIASES: Partial<Record<string, string[]>> = {
  US: ['USA', 'United States of America', 'EE. UU.'],
  GB: ['UK', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
};

// Both caches hold at most one item for each language or country.
const displayNamesByLanguage = new Map<string, Intl.DisplayNames>();
const keysByCountryCode = new Map<string, string[]>();

function getDisplayNames(language: string): Intl.DisplayNames {
  const displayNames = displayNamesByLanguage.get(language) ?? new Intl.DisplayNames(language, { type: 'region' });
  displayNamesByLanguage.set(language, displayNames);
  return displayNames;
}

/** Returns countryCode itself if no country has that code. */
export function getCountryName(countryCode: string, language: Language): string {
  return getDisplayNames(language).of(countryCode) ?? countryCode;
}

/** The search keys of the country's code and of its name in the app's languages and in its own. */
export function listCountryKeys(countryCode: string): string[] {
  const cachedKeys = keysByCountryCode.get(countryCode);
  if (cachedKeys) {
    return cachedKeys;
  }
  const localLanguage = new Intl.Locale('und', { region: countryCode }).maximize().language;
  const names = [...LANGUAGES, localLanguage].map(language => getDisplayNames(language).of(countryCode) ?? countryCode);
  const keys = [countryCode, ...names, ...(COUNTRY_ALIASES[countryCode] ?? [])].map(createSearchKey);
  keysByCountryCode.set(countryCode, keys);
  return keys;
}
