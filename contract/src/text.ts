import { z } from 'zod';

// PostgreSQL text holds neither NUL nor an unpaired surrogate. With the u flag, a paired surrogate does not match.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTER = /[\u0000\ud800-\udfff]/u;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trimmed, NFC-normalized text. The length counts code points, as PostgreSQL's char_length does. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .superRefine((text, context) => {
      const length = countCodePoints(text);
      if (length < minLength) {
        context.addIssue({ code: 'too_small', origin: 'string', minimum: minLength, inclusive: true });
      }
      if (length > maxLength) {
        context.addIssue({ code: 'too_big', origin: 'string', maximum: maxLength, inclusive: true });
      }
      if (UNSTORABLE_CHARACTER.test(text)) {
        context.addIssue({ code: 'custom', message: 'must not contain NUL or an unpaired surrogate' });
      }
    });
}
