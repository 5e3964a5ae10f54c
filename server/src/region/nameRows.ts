import type { Coordinates, GeocodeKind } from '@porchplate/contract';
import type { GazetteerSource, NameRow } from '../modules/geocoding/tables';
import { GENERIC_WORDS, TITLE_EXPANSIONS } from '../modules/geocoding/vocabulary';
import { foldWord, joinSearchKey, splitWords, transliterateWord } from '../modules/geocoding/words';

/** Anything that is found by its name. */
export interface GazetteerEntry extends Coordinates {
  id: number;
  kind: GeocodeKind;
  name: string;
  alternativeNames: string[];
  /** How likely a user is to mean this entry, from about 2 for a hamlet to 8 for a capital. */
  weight: number;
  areaLabel: string;
  countryCode?: string;
  /** Search keys of what may follow the name in a query. */
  contextKeys: string[];
  radiusMeters?: number;
}

const ALTERNATIVE_NAME_PENALTY = 0.3;
const GENERIC_WORD_PENALTY = 0.6;
const PARTIAL_NAME_PENALTY = 1.6;
const MAX_PARTIAL_NAME_COUNT = 4;

export function getTownWeight(population: number): number {
  return 1.5 * Math.log10(Math.max(population, 1_000)) - 2.3;
}

/** The radius of a town of typical density: 1.9 km for 1,000 people and 13.5 km for a million. */
export function getTownRadiusMeters(population: number): number {
  return 1_500 + 12 * Math.sqrt(population);
}

function listSpellings(name: string): string[][] {
  const words = splitWords(name);
  const foldedWords = words.map(foldWord);
  const expandedWords = foldedWords.map(
    (word, index) => (index < words.length - 1 && TITLE_EXPANSIONS.get(word)?.[0]) || word,
  );
  const isPlain = words.every((word, index) => word === expandedWords[index]);
  return isPlain ? [words] : [foldedWords, words.map(transliterateWord), expandedWords];
}

/** The parts of a name that people type for the whole, each with its penalty. */
function listNameParts(words: string[], source: GazetteerSource): [string[], number][] {
  const firstIndex = words.findIndex(word => !GENERIC_WORDS.has(word));
  const endIndex = words.findLastIndex(word => !GENERIC_WORDS.has(word)) + 1;
  if (firstIndex === -1) {
    return [[words, 0]];
  }
  if (source === 'world') {
    // "New York" is the usual name of "New York City".
    return [
      [words, 0],
      [words.at(-1) === 'city' ? words.slice(0, -1) : words, ALTERNATIVE_NAME_PENALTY],
    ];
  }
  const parts: [string[], number][] = [
    [words, 0],
    [words.slice(0, endIndex), GENERIC_WORD_PENALTY],
    [words.slice(0, endIndex + 1), GENERIC_WORD_PENALTY],
    [words.slice(firstIndex), GENERIC_WORD_PENALTY],
    [words.filter(word => !GENERIC_WORDS.has(word)), 2 * GENERIC_WORD_PENALTY],
    [words.slice(firstIndex, endIndex), 2 * GENERIC_WORD_PENALTY],
  ];
  for (let index = firstIndex + 1; index < Math.min(endIndex, firstIndex + 1 + MAX_PARTIAL_NAME_COUNT); index++) {
    if (!GENERIC_WORDS.has(words[index]!)) {
      parts.push([words.slice(index), PARTIAL_NAME_PENALTY]);
    }
  }
  return parts;
}

function listPenaltiesBySearchKey(entry: GazetteerEntry, source: GazetteerSource): Map<string, number> {
  const penalties = new Map<string, number>();
  [entry.name, ...entry.alternativeNames].forEach((name, nameIndex) => {
    for (const [words, partPenalty] of listSpellings(name).flatMap(spelling => listNameParts(spelling, source))) {
      const searchKey = joinSearchKey(words);
      const penalty = partPenalty + (nameIndex === 0 ? 0 : ALTERNATIVE_NAME_PENALTY);
      penalties.set(searchKey, Math.min(penalty, penalties.get(searchKey) ?? Infinity));
    }
  });
  penalties.delete('');
  return penalties;
}

export function createNameRows(entry: GazetteerEntry, source: GazetteerSource): NameRow[] {
  const contextKeys = entry.contextKeys.join(',');
  return [...listPenaltiesBySearchKey(entry, source)].map(([searchKey, penalty], index) => ({
    source,
    searchKey,
    weight: entry.weight - penalty,
    entryId: entry.id,
    kind: entry.kind,
    label: entry.name,
    areaLabel: entry.areaLabel,
    countryCode: entry.countryCode ?? null,
    contextKeys,
    lat: entry.lat,
    lng: entry.lng,
    radiusMeters: (index === 0 && entry.radiusMeters) || null,
  }));
}

/** The words to which a misspelling may be corrected. */
export function listEntryWords({ name, alternativeNames }: GazetteerEntry): string[] {
  return [name, ...alternativeNames].flatMap(listSpellings).flat();
}

/** The keys of a name that is typed after another one, such as the town after a street. */
export function listLocalityKeys(name: string): string[] {
  return listSpellings(name)
    .flatMap(words => [words, words.filter(word => !GENERIC_WORDS.has(word))])
    .map(joinSearchKey)
    .filter(Boolean);
}
