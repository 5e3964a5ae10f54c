// The importer and the search both spell names through this module, so that their keys agree.

const LETTER_FOLDS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', þ: 'th' };
const LETTER_DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

/** Lower-case words that keep their accents. An apostrophe joins, so "O'Farrell" is one word. */
export function splitWords(text: string): string[] {
  const joinedText = text
    .normalize('NFC')
    .toLowerCase()
    .replace(/['’‘`´ʻʼ]/g, '')
    .replace(/(?<=\d)\s*(½|\s1\/2)/g, '½')
    .replace(/[&@+]/g, ' and ');
  return joinedText.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
}

/** "müller" gives "muller", and "straße" gives "strasse". */
export function foldWord(word: string): string {
  return word
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđıþ]/g, letter => LETTER_FOLDS[letter] ?? letter);
}

/** "müller" gives "mueller". */
export function transliterateWord(word: string): string {
  return foldWord(word.replace(/[äöüøå]/g, letter => LETTER_DIGRAPHS[letter] ?? letter));
}

/** "hauptstr" gives "hauptstrasse". */
export function expandCompoundWord(word: string): string {
  return word.replace(/(?<=...)str$/, 'strasse').replace(/(?<=...)pl$/, 'platz');
}

export function splitFoldedWords(text: string): string[] {
  return splitWords(text).map(foldWord);
}

/** Joins without spaces, so that "Haupt Strasse" equals "Hauptstrasse". Numbers stay apart: "1 9th" is not "19th". */
export function joinSearchKey(words: string[]): string {
  return words.join(' ').replace(/(?<!\d) | (?!\d)/g, '');
}

export function createSearchKey(text: string): string {
  return joinSearchKey(splitFoldedWords(text));
}

export function hasDigit(word: string): boolean {
  return /\d/.test(word);
}

/** The first number in the text, limited to the range of a PostgreSQL integer. */
export function parseNumericPart(text: string): number | undefined {
  const digits = /\d{1,9}/.exec(text)?.[0];
  return digits === undefined ? undefined : Number(digits);
}
