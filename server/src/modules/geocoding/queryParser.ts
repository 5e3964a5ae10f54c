import type { GazetteerSource } from './tables';
import { CONNECTOR_WORDS, EXPANSIONS, UNIT_WORDS } from './vocabulary';
import { expandCompoundWord, foldWord, hasDigit, joinSearchKey, splitWords, transliterateWord } from './words';

export interface QueryToken {
  text: string;
  /** The folded text and what it may abbreviate. */
  spellings: string[];
  /** Each source's words at one edit from a spelling. Empty until the query has failed as typed. */
  corrections: Record<GazetteerSource, string[]>;
}

/** A run of tokens, from startIndex up to endIndex (exclusive), that may be a name. */
export interface Phrase {
  source: GazetteerSource;
  startIndex: number;
  endIndex: number;
  searchKey: string;
  /** Whether the user may still be typing the phrase's last word. */
  allowsPrefix: boolean;
  isCorrected: boolean;
}

const MAX_TOKEN_COUNT = 20;
const MAX_PHRASE_TOKEN_COUNT = 8;
const MAX_HOUSE_NUMBER_TOKEN_COUNT = 3;
const MAX_SPELLINGS_PER_PHRASE = 200;
const MAX_PHRASE_COUNT = 400;
const MAX_START_COUNT = 4;

const UNIT_WORD = `(?:${UNIT_WORDS.join('|')})`;
const UNIT_NUMBER = String.raw`(?:\d{1,4}-?[a-z]{0,2}|[a-z]-?\d{0,4})`;
/** Matches "Apt 4B", "Unit #2", "#12", "3rd floor" and "2. OG". */
const UNIT_PATTERN = new RegExp(
  String.raw`(?:\b\d+(?:st|nd|rd|th|\.|º)\s*(?:floor|fl|piso|og)|\b${UNIT_WORD}(?![a-z])[\s.#]*${UNIT_NUMBER}|#\s*${UNIT_NUMBER})(?![\p{L}\p{N}])`,
  'giu',
);
/** Matches "corner of" and the "No." before a house number. */
const FILLER_PATTERN = /^(?:the )?corner of\b|\b(?:no|nr|nº|n°|num)\.?\s*(?=\d)/giu;

function formatOrdinal(number: number): string {
  const isTeen = number % 100 >= 11 && number % 100 <= 13;
  return `${number}${(!isTeen && ['th', 'st', 'nd', 'rd'][number % 10]) || 'th'}`;
}

function createLiteralToken(text: string): QueryToken {
  return { text, spellings: [text], corrections: { region: [], world: [] } };
}

function createToken(word: string): QueryToken {
  const text = foldWord(word);
  const spellings = [text, transliterateWord(word)].flatMap(spelling => [
    spelling,
    ...(EXPANSIONS.get(spelling) ?? []),
    expandCompoundWord(spelling),
  ]);
  // "24" and "24t" may both stand for "24th".
  const ordinal = formatOrdinal(parseInt(text, 10));
  const ordinals =
    /^\d{1,3}[stndrh]?$/.test(text) && [...text].every(letter => ordinal.includes(letter)) ? [ordinal] : [];
  return { ...createLiteralToken(text), spellings: [...new Set([...spellings, ...ordinals])] };
}

export function tokenizeQuery(query: string): QueryToken[] {
  const text = query
    .replace(/^#(?=\d+\s+\p{L})/u, '')
    .replace(UNIT_PATTERN, ' ')
    .replace(FILLER_PATTERN, ' ')
    .replace(/(?<=\p{L}\.?)\s*\/\s*(?=\p{L}|\d+(?:st|nd|rd|th))/gu, ' and ');
  return splitWords(text).slice(0, MAX_TOKEN_COUNT).map(createToken);
}

/** Whether the token can be part of a house number, as both tokens of "12 b" are. */
export function isHouseNumberToken(tokens: QueryToken[], index: number): boolean {
  const text = tokens[index]?.text ?? '';
  const isLetterSuffix = text.length === 1 && /^\d+$/.test(tokens[index - 1]?.text ?? '');
  return /^\d+[a-z½]?$/.test(text) || isLetterSuffix;
}

/** Whether the token at startIndex starts the query, or follows a postcode as in "10115 Berlin". */
export function hasOnlyPostcodeBefore(tokens: QueryToken[], startIndex: number): boolean {
  return tokens.slice(0, startIndex).every(token => /^\d{4,}$/.test(token.text));
}

/** A name starts the query, or follows a leading house number or the connector of an intersection. */
function canStartName(tokens: QueryToken[], index: number): boolean {
  const precedingTokens = tokens.slice(0, index);
  return (
    (index <= MAX_HOUSE_NUMBER_TOKEN_COUNT &&
      precedingTokens.every((_, precedingIndex) => isHouseNumberToken(tokens, precedingIndex))) ||
    CONNECTOR_WORDS.has(precedingTokens.at(-1)?.text ?? '')
  );
}

interface PhraseSpelling {
  searchKey: string;
  lastWord: string;
  isCorrected: boolean;
}

function appendWords(spellings: PhraseSpelling[], words: string[], isCorrection: boolean): PhraseSpelling[] {
  return spellings.flatMap(({ searchKey, isCorrected }) =>
    words.map(word => ({
      searchKey: joinSearchKey([searchKey, word]),
      lastWord: word,
      isCorrected: isCorrected || isCorrection,
    })),
  );
}

function listPhrasesFrom(tokens: QueryToken[], startIndex: number, source: GazetteerSource): Phrase[] {
  const phrases: Phrase[] = [];
  let spellings: PhraseSpelling[] = [{ searchKey: '', lastWord: '', isCorrected: false }];
  let allowsCorrection = true;
  tokens.slice(startIndex, startIndex + MAX_PHRASE_TOKEN_COUNT).forEach((token, offset) => {
    const endIndex = startIndex + offset + 1;
    // A phrase holds at most one correction.
    const uncorrectedSpellings = spellings.filter(({ isCorrected }) => !isCorrected);
    spellings = [
      ...appendWords(allowsCorrection ? spellings : uncorrectedSpellings, token.spellings, false),
      ...appendWords(allowsCorrection ? uncorrectedSpellings : [], token.corrections[source], true),
    ].slice(0, MAX_SPELLINGS_PER_PHRASE);
    // A corrected name ends at most one word after a number, as "24 Stret" does. A longer one is an address.
    allowsCorrection &&= offset === 0 || !isHouseNumberToken(tokens, endIndex - 2);

    for (const { searchKey, lastWord, isCorrected } of spellings) {
      // A number after a name is a house number or a postcode, not an unfinished word.
      const isUnfinished = endIndex === tokens.length && lastWord === token.text;
      const allowsPrefix = isUnfinished && !(offset > 0 && hasDigit(token.text));
      phrases.push({ source, startIndex, endIndex, searchKey, allowsPrefix, isCorrected });
    }
  });
  return phrases;
}

function listTownPhrasesFrom(tokens: QueryToken[], startIndex: number): Phrase[] {
  if (!hasOnlyPostcodeBefore(tokens, startIndex)) {
    return [];
  }
  // Most addresses start with a number and few towns do, so "100 Mile House" is found only as typed.
  const isLiteral = isHouseNumberToken(tokens, startIndex);
  return listPhrasesFrom(isLiteral ? tokens.map(({ text }) => createLiteralToken(text)) : tokens, startIndex, 'world');
}

/** Every way to read a part of the query as a name, shortest first. */
export function listPhrases(tokens: QueryToken[]): Phrase[] {
  return tokens
    .flatMap((_, index) => (canStartName(tokens, index) ? [index] : []))
    .slice(0, MAX_START_COUNT)
    .flatMap(startIndex => [
      ...listPhrasesFrom(tokens, startIndex, 'region'),
      ...listTownPhrasesFrom(tokens, startIndex),
    ])
    .sort((first, second) => first.endIndex - first.startIndex - (second.endIndex - second.startIndex))
    .slice(0, MAX_PHRASE_COUNT);
}
