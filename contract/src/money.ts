import { z } from 'zod';

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/);

export const moneySchema = z.object({ amountMinor: z.int(), currency: z.string() });
export type Money = z.infer<typeof moneySchema>;

const ZERO_DIGIT_CURRENCIES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DIGIT_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** The ISO 4217 exponent. Intl is not used: its digits follow CLDR, which differs from ISO and between devices. */
export function getMinorUnitDigits(currency: string): number {
  if (ZERO_DIGIT_CURRENCIES.includes(currency)) {
    return 0;
  }
  return THREE_DIGIT_CURRENCIES.includes(currency) ? 3 : 2;
}
