import type { Database } from '../../infrastructure/database';
import type { QueryToken } from './queryParser';
import { findKnownWords } from './repository';
import { EXPANSIONS, GENERIC_WORDS } from './vocabulary';
import { expandCompoundWord, hasDigit } from './words';

// Corrections are lookups of single edits, since similarity misses short words: "oka" and "oak" share 1 trigram of 7.

const CORRECTABLE_WORD = /^(?=.*\D).{1,24}$/;
const MAX_CORRECTED_TOKEN_COUNT = 8;
const MAX_CORRECTIONS_PER_TOKEN = 30;

/** Every word at one deletion, transposition, substitution or insertion of a letter. Digits are never edited. */
function listSingleEdits(word: string): string[] {
  const letters = [...new Set(`abcdefghijklmnopqrstuvwxyz${word.replace(/\d/g, '')}`)];
  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    letters.forEach(letter => edits.add(head + letter + tail));
    if (tail && !hasDigit(tail.charAt(0))) {
      edits.add(head + tail.slice(1));
      edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
      letters.forEach(letter => edits.add(head + letter + tail.slice(1)));
    }
  }
  edits.delete(word);
  return [...edits];
}

function listTokenEdits({ text }: QueryToken): Set<string> {
  const spellings = new Set(CORRECTABLE_WORD.test(text) ? [text, expandCompoundWord(text)] : []);
  return new Set([...spellings].flatMap(listSingleEdits));
}

/** Gives each token that may hold the typo the gazetteer's words, and the street types, that are one edit away. */
export async function addCorrections(database: Database, tokens: QueryToken[]): Promise<QueryToken[]> {
  const editsByToken = tokens.slice(0, MAX_CORRECTED_TOKEN_COUNT).map(listTokenEdits);
  const typedWords = tokens.flatMap(token => token.spellings);
  const knownWords = await findKnownWords(database, [...typedWords, ...editsByToken.flatMap(edits => [...edits])]);

  const isRegionWord = ({ spellings }: QueryToken): boolean =>
    knownWords.some(({ word, source }) => source === 'region' && spellings.includes(word));
  // An unknown word is the typo. Only without one can the typo have produced another real word.
  const hasUnknownWord = tokens.some(token => /^\D{4,}$/.test(token.text) && !isRegionWord(token));

  return tokens.map((token, index) => {
    const edits = editsByToken[index];
    if (!edits || (hasUnknownWord && isRegionWord(token))) {
      return token;
    }
    const streetTypes = [...edits].flatMap(edit => EXPANSIONS.get(edit) ?? []).filter(word => GENERIC_WORDS.has(word));
    const words = token.text.length > 1 ? knownWords.map(({ word }) => word).filter(word => edits.has(word)) : [];
    return { ...token, corrections: [...new Set([...streetTypes, ...words])].slice(0, MAX_CORRECTIONS_PER_TOKEN) };
  });
}
