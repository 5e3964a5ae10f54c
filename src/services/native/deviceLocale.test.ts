import { getCurrencies, getLocales } from 'react-native-localize';
import { deviceLocale } from './deviceLocale';

jest.mock('react-native-localize', () => ({ getCurrencies: jest.fn(), getLocales: jest.fn() }));

it('lists the language tags in order of preference', () => {
  jest.mocked(getLocales).mockReturnValueOnce([{ languageTag: 'es-MX' }, { languageTag: 'en-US' }]);

  expect(deviceLocale.getLanguageTags()).toEqual(['es-MX', 'en-US']);
});

it.each([
  [['MXN', 'USD'], 'MXN'],
  [[], 'USD'],
])('chooses from the currencies %j the code %s', (currencies, expected) => {
  jest.mocked(getCurrencies).mockReturnValueOnce(currencies);

  expect(deviceLocale.getCurrency()).toBe(expected);
});
