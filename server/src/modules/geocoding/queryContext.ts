import { listCountryKeys } from './countries';
import type { QueryToken } from './queryParser';
import type { NameRow } from './tables';
import { hasDigit, joinSearchKey } from './words';

export function listContextKeys({ contextKeys, countryCode }: NameRow): string[] {
  return [...contextKeys.split(','), ...(countryCode ? listCountryKeys(countryCode) : [])];
}

const MAX_CODE_TOKEN_COUNT = 4;

/** The postcodes and flat numbers among the tokens. The map data often lacks them, so any value passes. */
export function listCodeTokens(tokens: QueryToken[]): QueryToken[] {
  const isFlatLetter = (index: number): boolean =>
    index === tokens.length - 1 || !hasDigit(tokens[index + 1]?.text ?? '');
  return tokens
    .filter(({ text }, index) => hasDigit(text) || (text.length === 1 && isFlatLetter(index)))
    .slice(0, MAX_CODE_TOKEN_COUNT);
}

/**
 * Whether the tokens after a name are a sequence of the entry's context keys, of which the last may be unfinished.
 * This check keeps "Main Street, Boston" from matching the region's Main Street.
 */
export function isContextOf(entry: NameRow, trailingTokens: QueryToken[]): boolean {
  const keys = trailingTokens.length > 0 ? listContextKeys(entry) : [];
  const codeTokens = listCodeTokens(trailingTokens);
  // The starts of keys that the tokens so far can end in. The empty string is the boundary between two keys.
  let keyPrefixes = new Set(['']);
  for (const token of trailingTokens) {
    const nextPrefixes = new Set(keyPrefixes.has('') && codeTokens.includes(token) ? [''] : []);
    for (const keyPrefix of keyPrefixes) {
      for (const word of [...token.spellings, ...token.corrections.region, ...token.corrections.world]) {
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
    if (nextPrefixes.size === 0) {
      return false;
    }
    keyPrefixes = nextPrefixes;
  }
  return true;
}
