import type { Database } from '../../infrastructure/database';
import type { QueryToken } from './queryParser';
import { findSimilarWords, type SimilarWords } from './repository';
import { EXPANSIONS, GENERIC_WORDS } from './vocabulary';
import { expandCompoundWord, hasDigit } from './words';

// Corrections are single edits, since similarity misses short words: "oka" and "oak" share 1 trigram of 7.

const CORRECTABLE_WORD = /^(?=.*\D).{1,24}$/;
const MAX_CORRECTED_TOKEN_COUNT = 8;
const MAX_CORRECTIONS_PER_SOURCE = 40;

const STREET_TYPE_ABBREVIATIONS = [...EXPANSIONS].flatMap(([abbreviation, words]) =>
  words.filter(word => GENERIC_WORDS.has(word)).map(streetType => ({ abbreviation, streetType })),
);

/** Whether one deletion, insertion, substitution or transposition turns typedWord into word. A digit is never changed. */
function isSingleEdit(typedWord: string, word: string): boolean {
  let startIndex = 0;
  while (startIndex < typedWord.length && typedWord[startIndex] === word[startIndex]) {
    startIndex++;
  }
  const typedTail = typedWord.slice(startIndex);
  const tail = word.slice(startIndex);
  const isTypedLetter = typedTail !== '' && !hasDigit(typedTail.charAt(0));
  const isLetter = tail !== '' && !hasDigit(tail.charAt(0));
  return (
    (isTypedLetter && typedTail.slice(1) === tail) ||
    (isLetter && typedTail === tail.slice(1)) ||
    (isTypedLetter && isLetter && typedTail.slice(1) === tail.slice(1)) ||
    (isTypedLetter && typedTail.charAt(1) + typedTail.charAt(0) + typedTail.slice(2) === tail)
  );
}

function listCorrections({ text }: QueryToken, similarWords: SimilarWords): QueryToken['corrections'] {
  const typedWords = [...new Set([text, expandCompoundWord(text)])];
  const isCorrection = (word: string): boolean => typedWords.some(typedWord => isSingleEdit(typedWord, word));
  // Dozens of words are one edit from a letter or an abbreviation, which is rarely a typo of any but a street type.
  const selectCorrections = (words: string[]): string[] =>
    text.length > 1 && !EXPANSIONS.has(text) ? words.filter(isCorrection).slice(0, MAX_CORRECTIONS_PER_SOURCE) : [];
  const streetTypes = STREET_TYPE_ABBREVIATIONS.filter(({ abbreviation }) => isCorrection(abbreviation));
  return {
    region: [
      ...new Set([...streetTypes.map(({ streetType }) => streetType), ...selectCorrections(similarWords.region)]),
    ],
    world: selectCorrections(similarWords.world),
  };
}

/** Gives each token that may hold the typo the gazetteer's words, and the street types, that are one edit away. */
export async function addCorrections(database: Database, tokens: QueryToken[]): Promise<QueryToken[]> {
  const wordTokens = tokens.filter(token => CORRECTABLE_WORD.test(token.text));
  const similarWords = await findSimilarWords(
    database,
    wordTokens.flatMap(token => token.spellings),
  );

  const isRegionWord = ({ spellings }: QueryToken): boolean =>
    spellings.some(word => similarWords.region.includes(word));
  // An unknown word is the typo. Only without one can the typo have produced another real word.
  const hasUnknownWord = tokens.some(token => /^\D{3,}$/.test(token.text) && !isRegionWord(token));

  return tokens.map((token, index) => {
    const isCorrectable = index < MAX_CORRECTED_TOKEN_COUNT && wordTokens.includes(token);
    return isCorrectable && !(hasUnknownWord && isRegionWord(token))
      ? { ...token, corrections: listCorrections(token, similarWords) }
      : token;
  });
}
