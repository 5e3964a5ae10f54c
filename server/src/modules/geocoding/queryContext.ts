import { listCountryKeys } from './countries';
import type { QueryToken } from './queryParser';
import type { NameRow } from './tables';
import { hasDigit, joinSearchKey } from './words';

export function listContextKeys({ contextKeys, countryCode }: NameRow): string[] {
  return [...contextKeys.split(','), ...(countryCode ? listCountryKeys(countryCode) : [])];
}

/** A postcode or a flat number, which the map data often lacks. */
export function isCodeToken({ text }: QueryToken): boolean {
  return hasDigit(text) || text.length === 1;
}

/**
 * Whether the tokens after a name are a sequence of the entry's context keys, of which the last may be unfinished.
 * This check keeps "Main Street, Boston" from matching the region's Main Street.
 */
export function isContextOf(entry: NameRow, trailingTokens: QueryToken[]): boolean {
  const keys = trailingTokens.length > 0 ? listContextKeys(entry) : [];
  // The starts of keys that the tokens so far can end in. The empty string is the boundary between two keys.
  let keyPrefixes = new Set(['']);
  for (const token of trailingTokens) {
    const nextPrefixes = new Set(keyPrefixes.has('') && isCodeToken(token) ? [''] : []);
    for (const keyPrefix of keyPrefixes) {
      for (const word of [...token.spellings, ...token.corrections]) {
        const text = joinSearchKey([keyPrefix, word]);
        if (keys.includes(text)) {
          nextPrefixes.add('');
        }
        // A corrected word must end a key or be followed by more, or else any short typo would start some key.
        const mayContinue = word === token.text || token !== trailingTokens.at(-1);
        if (mayContinue && keys.some(key => key.startsWith(text))) {
          nextPrefixes.add(text);
        }
      }
    }
    keyPrefixes = nextPrefixes;
  }
  return keyPrefixes.size > 0;
}
