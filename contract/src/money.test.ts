import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LIMITS } from './limits';
import { currencySchema, formatPriceInput, parsePrice } from './money';

const PROPERTY_OPTIONS = { seed: 4217, numRuns: 1000 };
const priceArbitrary = fc.integer({ min: 0, max: LIMITS.maxPriceMinor });
const currencyArbitrary = fc.constantFrom('USD', 'JPY', 'KWD');

describe('currencySchema', () => {
  it('ignores case and surrounding spaces', () => {
    expect(currencySchema.parse(' eur ')).toBe('EUR');
  });

  it.each(['UDS', 'XXX', 'XAU', 'DEM', 'US', '$', ''])('refuses "%s"', code => {
    expect(currencySchema.safeParse(code).success).toBe(false);
  });
});

describe('parsePrice', () => {
  it.each([
    ['2,4', 'USD', 240],
    ['2.40', 'USD', 240],
    ['$2.40', 'USD', 240],
    [' 2.40 usd ', 'USD', 240],
    ['2,40 €', 'EUR', 240],
    ['12', 'USD', 1200],
    ['12.', 'USD', 1200],
    ['.5', 'USD', 50],
    ['0', 'USD', 0],
    ['19.99', 'USD', 1999],
    ['1,234.50', 'USD', 123450],
    ['1.234,50', 'EUR', 123450],
    ['1 234,50', 'EUR', 123450],
    ['1’234.50', 'CHF', 123450],
    ['500', 'JPY', 500],
    ['￥５００', 'JPY', 500],
    ['500.00', 'JPY', 500],
    ['1.500', 'CLP', 1500],
    ['1.250', 'KWD', 1250],
  ])('reads "%s" in %s as %i', (text, currency, priceMinor) => {
    expect(parsePrice(text, currency)).toEqual({ priceMinor });
  });

  it.each([
    ['1,234', 'USD', 'ambiguous_separator'],
    ['1.234', 'EUR', 'ambiguous_separator'],
    ['1,234', 'KWD', 'ambiguous_separator'],
    ['2.4055', 'USD', 'too_many_decimals'],
    ['500.5', 'JPY', 'too_many_decimals'],
    ['€2.40', 'USD', 'other_currency'],
    ['2.40 EUR', 'USD', 'other_currency'],
    ['1000000.01', 'USD', 'too_large'],
    ['', 'USD', 'not_a_number'],
    ['.', 'USD', 'not_a_number'],
    ['-5', 'USD', 'not_a_number'],
    ['1e3', 'USD', 'not_a_number'],
    ['2 40', 'USD', 'not_a_number'],
    ['2€40', 'EUR', 'not_a_number'],
    ['1,2,3', 'USD', 'not_a_number'],
    ['free', 'USD', 'not_a_number'],
  ])('refuses "%s" in %s as %s', (text, currency, error) => {
    expect(parsePrice(text, currency)).toEqual({ error });
  });

  it('reads back every price that formatPriceInput writes', () => {
    const property = fc.property(priceArbitrary, currencyArbitrary, (priceMinor, currency) => {
      expect(parsePrice(formatPriceInput(priceMinor, currency), currency)).toEqual({ priceMinor });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reads every price as English, German and French write it', () => {
    const property = fc.property(priceArbitrary, fc.constantFrom('en-GB', 'de-DE', 'fr-FR'), (priceMinor, locale) => {
      const text = (priceMinor / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' });

      expect(parsePrice(text, 'EUR')).toEqual({ priceMinor });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives any text an error or an integer within the limit', () => {
    const textArbitrary = fc.string({ unit: fc.constantFrom(..."0123456789.,' $-e"), maxLength: 24 });
    const property = fc.property(textArbitrary, currencyArbitrary, (text, currency) => {
      const { priceMinor = 0 } = parsePrice(text, currency);

      expect(Number.isInteger(priceMinor) && priceMinor >= 0 && priceMinor <= LIMITS.maxPriceMinor).toBe(true);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
