import type { Coordinates } from '@porchplate/contract';
import type { Database } from '../../infrastructure/database';
import { listPhrases, type Phrase, type QueryToken } from './queryParser';
import { findNames, type KeyRange, type RankedNameRow } from './repository';
import type { GazetteerSource, NameRow } from './tables';

/** An entry whose name is the query's tokens from startIndex up to endIndex (exclusive). */
export interface NameMatch {
  entry: NameRow;
  startIndex: number;
  endIndex: number;
  score: number;
}

const LAST_CODE_POINT = '\u{10FFFF}';
const MIN_PREFIX_LENGTH: Record<GazetteerSource, number> = { region: 2, world: 3 };
const PREFIX_PENALTY = 1;
const CORRECTION_PENALTY = 1;

// Most short strings are one edit from some village, so a short correction must lead to a well-known entry.
const MIN_CORRECTED_KEY_LENGTH = 4;
const UNAMBIGUOUS_KEY_LENGTH = 7;
const WELL_KNOWN_WEIGHT = 5;

function createKeyRange({ searchKey, allowsPrefix }: Phrase, source: GazetteerSource): KeyRange {
  const isPrefixSearch = allowsPrefix && searchKey.length >= MIN_PREFIX_LENGTH[source];
  return { source, firstKey: searchKey, lastKey: isPrefixSearch ? searchKey + LAST_CODE_POINT : searchKey };
}

function isCredibleCorrection({ searchKey }: Phrase, entry: NameRow): boolean {
  return (
    searchKey.length >= UNAMBIGUOUS_KEY_LENGTH ||
    (searchKey.length >= MIN_CORRECTED_KEY_LENGTH && entry.weight >= WELL_KNOWN_WEIGHT)
  );
}

function createMatch(phrase: Phrase, entry: RankedNameRow): NameMatch {
  const prefixPenalty = entry.searchKey === phrase.searchKey ? 0 : PREFIX_PENALTY;
  const correctionPenalty = phrase.isCorrected ? CORRECTION_PENALTY : 0;
  const { startIndex, endIndex } = phrase;
  return { entry, startIndex, endIndex, score: entry.prominence - prefixPenalty - correctionPenalty };
}

/** Whether the token at startIndex starts the query, or follows a postcode as in "10115 Berlin". */
export function hasOnlyPostcodeBefore(tokens: QueryToken[], startIndex: number): boolean {
  return tokens.slice(0, startIndex).every(token => /^\d{4,}$/.test(token.text));
}

/** The entries that any phrase of the query names, best first. */
export async function findNameMatches(
  database: Database,
  tokens: QueryToken[],
  origin: Coordinates | undefined,
): Promise<NameMatch[]> {
  const probes = listPhrases(tokens).flatMap(phrase => {
    const sources: GazetteerSource[] = hasOnlyPostcodeBefore(tokens, phrase.startIndex)
      ? ['region', 'world']
      : ['region'];
    return sources.map(source => ({ phrase, range: createKeyRange(phrase, source) }));
  });
  const entries = await findNames(
    database,
    probes.map(probe => probe.range),
    origin,
  );
  return entries
    .flatMap(entry => {
      const phrase = probes[entry.rangeIndex]?.phrase;
      return phrase && (!phrase.isCorrected || isCredibleCorrection(phrase, entry)) ? createMatch(phrase, entry) : [];
    })
    .sort((first, second) => second.score - first.score);
}
