import { calculateDistanceMeters, type GeocodeQuery, type GeocodeResult, type Language } from '@porchplate/contract';
import type { Database } from '../../infrastructure/database';
import { findIntersectionCandidates, listAddressCandidates, listEntryCandidates, type Candidate } from './candidates';
import { addCorrections } from './corrections';
import { getCountryName } from './countries';
import { findNameMatches, type NameMatch } from './nameMatches';
import { isHouseNumberToken, listPhrases, tokenizeQuery, type QueryToken } from './queryParser';

const MAX_RESULT_COUNT = 8;
/** A candidate this far below the best one is noise beside it. */
const MAX_SCORE_GAP = 4;
/** The region and the world list can hold the same town or neighbourhood, with different centres. */
const DUPLICATE_AREA_METERS = 5_000;
const DUPLICATE_POINT_METERS = 300;

async function findCandidates(database: Database, tokens: QueryToken[], matches: NameMatch[]): Promise<Candidate[]> {
  return [
    ...listAddressCandidates(tokens, matches),
    ...listEntryCandidates(tokens, matches),
    ...(await findIntersectionCandidates(database, tokens, matches)),
  ];
}

function isDuplicate(first: Candidate, second: Candidate): boolean {
  const isWide = [first, second].every(({ kind }) => kind === 'town' || kind === 'neighbourhood' || kind === 'street');
  const maxDistanceMeters = isWide ? DUPLICATE_AREA_METERS : DUPLICATE_POINT_METERS;
  return first.label === second.label && calculateDistanceMeters(first, second) < maxDistanceMeters;
}

function selectBestCandidates(candidates: Candidate[]): Candidate[] {
  const selected: Candidate[] = [];
  for (const candidate of candidates.toSorted((first, second) => second.score - first.score)) {
    const isRelevant = candidate.score >= (selected[0] ?? candidate).score - MAX_SCORE_GAP;
    if (isRelevant && selected.length < MAX_RESULT_COUNT && !selected.some(other => isDuplicate(other, candidate))) {
      selected.push(candidate);
    }
  }
  return selected;
}

function toResult({ label, areaLabel, countryCode, kind, lat, lng }: Candidate, language: Language): GeocodeResult {
  const areaNames = [areaLabel, countryCode && getCountryName(countryCode, language)];
  return { label, areaLabel: areaNames.filter(Boolean).join(', '), kind, lat, lng };
}

/** "1837 Church Stret" reads as a postcode and the start of Church Stretton, but is more likely a misspelt address. */
function isDoubtful(candidate: Candidate, tokens: QueryToken[]): boolean {
  return candidate.kind === 'town' && isHouseNumberToken(tokens, 0);
}

/** Corrects spelling only when the query as typed finds nothing certain, so that a correction never displaces a match. */
export async function searchGazetteer(
  database: Database,
  query: GeocodeQuery,
  language: Language,
): Promise<GeocodeResult[]> {
  const tokens = tokenizeQuery(query.q);
  const matches = await findNameMatches(database, tokens, listPhrases(tokens), query.origin);
  let candidates = await findCandidates(database, tokens, matches);
  if (candidates.every(candidate => isDoubtful(candidate, tokens))) {
    const correctedTokens = await addCorrections(database, tokens);
    const phrases = listPhrases(correctedTokens).filter(phrase => phrase.isCorrected);
    const correctedMatches = await findNameMatches(database, correctedTokens, phrases, query.origin);
    candidates = await findCandidates(database, correctedTokens, [...matches, ...correctedMatches]);
  }
  return selectBestCandidates(candidates).map(candidate => toResult(candidate, language));
}
