import { z } from 'zod';
import { CURRENCY_CODES } from './currencyCodes';
import { LIMITS } from './limits';

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(code => CURRENCY_CODES.has(code), 'must be an ISO 4217 currency code');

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

const CURRENCIES_BY_SYMBOL: Record<string, string> = {
  $: 'ARS AUD BBD BMD BND BRL BSD BZD CAD CLP COP CUP DOP FJD GYD HKD JMD KYD LRD MXN NAD NIO NZD SBD SGD SRD TTD TWD USD UYU XCD',
  '€': 'EUR',
  '£': 'EGP FKP GBP GIP LBP SHP SSP SYP',
  '¥': 'CNY JPY',
  '₹': 'INR',
  '₩': 'KRW',
};
const CURRENCY_MARK = new RegExp(`[A-Z]{3}|[${Object.keys(CURRENCIES_BY_SYMBOL).join('')}]`, 'g');

const UNGROUPED_AMOUNT = /^(\d*)(?:[.,](\d*))?$/;
// The separator of the thousands is the same throughout, and differs from the decimal separator.
const GROUPED_AMOUNT = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;

export type PriceError = 'not_a_number' | 'ambiguous_separator' | 'too_many_decimals' | 'too_large' | 'other_currency';

export type ParsedPrice = { priceMinor: number; error?: undefined } | { priceMinor?: undefined; error: PriceError };

/** The digits before and after the decimal separator, or null when the amount is malformed. */
function splitAmount(amount: string, minorUnitDigits: number): { whole: string; fraction: string } | null {
  const grouped = GROUPED_AMOUNT.exec(amount);
  const isThreeDigitFraction = minorUnitDigits === 3 && AMBIGUOUS_AMOUNT.test(amount);
  if (grouped && !isThreeDigitFraction) {
    const [, whole = '', , fraction = ''] = grouped;
    return { whole: whole.replace(/\D/g, ''), fraction };
  }
  const [, whole = '', fraction = ''] = UNGROUPED_AMOUNT.exec(amount) ?? [];
  return whole || fraction ? { whole, fraction } : null;
}

/**
 * One separator before three digits can mark thousands or decimals. A currency without decimals leaves only the first
 * reading, and a currency with three reads a full stop as formatPriceInput writes it.
 */
function isAmbiguousAmount(amount: string, minorUnitDigits: number): boolean {
  return AMBIGUOUS_AMOUNT.test(amount) && minorUnitDigits > 0 && !(minorUnitDigits === 3 && amount.includes('.'));
}

/** Reads a price as people type it, with either decimal separator and an optional currency symbol or code. */
export function parsePrice(text: string, currency: string): ParsedPrice {
  const normalizedText = text.normalize('NFKC').toUpperCase().replace(/’/g, "'");
  const amount = normalizedText.replace(CURRENCY_MARK, ' ').trim();
  const minorUnitDigits = getMinorUnitDigits(currency);
  const parts = splitAmount(amount, minorUnitDigits);
  if (!parts) {
    return { error: 'not_a_number' };
  }
  const currencyMarks = normalizedText.match(CURRENCY_MARK) ?? [];
  if (currencyMarks.some(mark => !(CURRENCIES_BY_SYMBOL[mark] ?? mark).includes(currency))) {
    return { error: 'other_currency' };
  }
  if (isAmbiguousAmount(amount, minorUnitDigits)) {
    return { error: 'ambiguous_separator' };
  }
  const fraction = parts.fraction.replace(/0+$/, '');
  if (fraction.length > minorUnitDigits) {
    return { error: 'too_many_decimals' };
  }
  const priceMinor = Number(parts.whole + fraction.padEnd(minorUnitDigits, '0'));
  return priceMinor > LIMITS.maxPriceMinor ? { error: 'too_large' } : { priceMinor };
}

/** The text of a price field, which parsePrice reads back as priceMinor. */
export function formatPriceInput(priceMinor: number, currency: string): string {
  const minorUnitDigits = getMinorUnitDigits(currency);
  return (priceMinor / 10 ** minorUnitDigits).toFixed(minorUnitDigits);
}
