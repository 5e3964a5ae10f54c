import type { GeocodeResult } from '@porchplate/contract';
import type { Database } from '../../infrastructure/database';
import { readHouseNumber, type HouseNumber } from './houseNumber';
import type { NameMatch } from './nameMatches';
import { isContextOf, listCodeTokens, listContextKeys } from './queryContext';
import { hasOnlyPostcodeBefore, type QueryToken } from './queryParser';
import { findIntersections } from './repository';
import { CONNECTOR_WORDS } from './vocabulary';
import { splitFoldedWords } from './words';

/** A result that accounts for every token of the query. */
export interface Candidate extends GeocodeResult {
  countryCode?: string | null;
  score: number;
}

const ADDRESS_BONUS = 4;
const INTERSECTION_BONUS = 2;
const EXACT_HOUSE_NUMBER_BONUS = 0.2;
const LOCALITY_TOKEN_BONUS = 0.1;
/** For each token that is read as context, so that the longest name that the query spells wins. */
const TRAILING_TOKEN_PENALTY = 0.6;
const UNKNOWN_NUMBER_PENALTY = 1.5;

/** The entries that the whole query names. */
export function listEntryCandidates(tokens: QueryToken[], matches: NameMatch[]): Candidate[] {
  return matches.flatMap(({ entry, startIndex, endIndex, score }) => {
    const trailingTokens = tokens.slice(endIndex);
    const isStartValid = startIndex === 0 || (entry.kind === 'town' && hasOnlyPostcodeBefore(tokens, startIndex));
    if (!isStartValid || !isContextOf(entry, trailingTokens)) {
      return [];
    }
    const unknownTokens = listCodeTokens(trailingTokens).filter(token => !listContextKeys(entry).includes(token.text));
    const unknownCount = startIndex + unknownTokens.length;
    // A bare number is a name only if nothing else is typed: "24 94110" is not 24th Street.
    if (unknownCount > 0 && tokens.slice(startIndex, endIndex).every(token => /^\d+$/.test(token.text))) {
      return [];
    }
    const penalty = TRAILING_TOKEN_PENALTY * trailingTokens.length + UNKNOWN_NUMBER_PENALTY * unknownCount;
    return { ...entry, score: score - penalty };
  });
}

function createAddressCandidate(street: NameMatch, houseNumber: HouseNumber, trailingTokens: QueryToken[]): Candidate {
  const addresses = street.entry.addresses ?? [];
  const score = street.score - TRAILING_TOKEN_PENALTY * trailingTokens.length;
  const [address] = addresses
    .filter(row => row.numericPart === houseNumber.numericPart)
    .map((row): Candidate => {
      const isExact = splitFoldedWords(row.houseNumber).join('') === houseNumber.text;
      const localityWords = splitFoldedWords(`${row.areaLabel} ${row.postcode}`);
      const localityCount = trailingTokens.filter(token => localityWords.includes(token.text)).length;
      const bonus = ADDRESS_BONUS + (isExact ? EXACT_HOUSE_NUMBER_BONUS : 0) + LOCALITY_TOKEN_BONUS * localityCount;
      return { ...row, kind: 'address', score: score + bonus };
    })
    .sort((first, second) => second.score - first.score);
  if (address) {
    return address;
  }
  // An unknown number gives the street, not an invented address, at the nearest known number if there is one.
  const [nearestAddress] = addresses;
  const { areaLabel, lat, lng } = nearestAddress ?? street.entry;
  return { kind: 'street', label: street.entry.label, areaLabel, lat, lng, score: score - UNKNOWN_NUMBER_PENALTY };
}

export function listAddressCandidates(tokens: QueryToken[], matches: NameMatch[]): Candidate[] {
  return matches.flatMap(match => {
    const houseNumber = match.entry.kind === 'street' ? readHouseNumber(tokens, match) : undefined;
    const trailingTokens = tokens.slice(houseNumber?.addressEndIndex);
    return houseNumber && isContextOf(match.entry, trailingTokens)
      ? createAddressCandidate(match, houseNumber, trailingTokens)
      : [];
  });
}

export async function findIntersectionCandidates(
  database: Database,
  tokens: QueryToken[],
  matches: NameMatch[],
): Promise<Candidate[]> {
  const streets = matches.filter(match => match.entry.kind === 'street');
  const pairs = streets
    .filter(first => first.startIndex === 0 && CONNECTOR_WORDS.has(tokens[first.endIndex]?.text ?? ''))
    .flatMap(first =>
      streets
        .filter(second => second.startIndex === first.endIndex + 1)
        .filter(second => isContextOf(second.entry, tokens.slice(second.endIndex)))
        .map(second => ({ first, second })),
    );
  if (pairs.length === 0) {
    return [];
  }
  const intersections = await findIntersections(database, [...new Set(streets.map(match => match.entry.entryId))]);
  return pairs.flatMap(({ first, second }) =>
    intersections
      .filter(row => row.streetId === first.entry.entryId && row.crossStreetId === second.entry.entryId)
      .map((row): Candidate => {
        const penalty = TRAILING_TOKEN_PENALTY * (tokens.length - second.endIndex);
        const score = (first.score + second.score) / 2 + INTERSECTION_BONUS - penalty;
        return { ...row, kind: 'intersection', label: `${first.entry.label} & ${second.entry.label}`, score };
      }),
  );
}
