import { isHouseNumberToken, type Phrase, type QueryToken } from './queryParser';
import { hasDigit, parseNumericPart } from './words';

export interface HouseNumber {
  text: string;
  numericPart: number;
  /** The index of the first token after both the number and the street's name. */
  addressEndIndex: number;
}

/** Takes the house number from before the street's name, or else from after it. */
export function readHouseNumber(
  tokens: QueryToken[],
  { startIndex, endIndex }: Pick<Phrase, 'startIndex' | 'endIndex'>,
): HouseNumber | undefined {
  const isNumberFirst = startIndex > 0;
  const hasLetterSuffix = isHouseNumberToken(tokens, endIndex + 1) && !hasDigit(tokens[endIndex + 1]?.text ?? '');
  const [numberStart, numberEnd] = isNumberFirst ? [0, startIndex] : [endIndex, endIndex + (hasLetterSuffix ? 2 : 1)];
  const numberTexts = tokens.slice(numberStart, numberEnd).map(token => token.text);
  // Of "4/123" and "10-12", the number beside the name is the house's.
  const numericPart = parseNumericPart(numberTexts.findLast(hasDigit) ?? '');

  const isHouseNumber = numberTexts.every((_, offset) => isHouseNumberToken(tokens, numberStart + offset));
  return isHouseNumber && numericPart !== undefined
    ? { text: numberTexts.join(''), numericPart, addressEndIndex: Math.max(endIndex, numberEnd) }
    : undefined;
}
