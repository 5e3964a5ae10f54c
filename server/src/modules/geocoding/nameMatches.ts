import type { Coordinates } from '@porchplate/contract';
import type { Database } from '../../infrastructure/database';
import { readHouseNumber } from './houseNumber';
import type { Phrase, QueryToken } from './queryParser';
import { findNames, type NameProbe, type RankedNameRow } from './repository';
import type { GazetteerSource, NameRow } from './tables';

/** An entry whose name is the query's tokens from startIndex up to endIndex (exclusive). */
export interface NameMatch {
  entry: RankedNameRow;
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

function createProbe(tokens: QueryToken[], phrase: Phrase): NameProbe {
  const { source, searchKey, allowsPrefix } = phrase;
  const isPrefixSearch = allowsPrefix && searchKey.length >= MIN_PREFIX_LENGTH[source];
  return {
    source,
    firstKey: searchKey,
    lastKey: isPrefixSearch ? searchKey + LAST_CODE_POINT : searchKey,
    numericPart: readHouseNumber(tokens, phrase)?.numericPart,
  };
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

/** The entries that any of the phrases names. */
export async function findNameMatches(
  database: Database,
  tokens: QueryToken[],
  phrases: Phrase[],
  origin: Coordinates | undefined,
): Promise<NameMatch[]> {
  const probes = phrases.map(phrase => createProbe(tokens, phrase));
  const entries = await findNames(database, probes, origin);
  return entries.flatMap(entry => {
    const phrase = phrases[entry.probeIndex];
    return phrase && (!phrase.isCorrected || isCredibleCorrection(phrase, entry)) ? createMatch(phrase, entry) : [];
  });
}
