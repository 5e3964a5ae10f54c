import { getCurrencies, getLocales, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from '../types';

export const deviceLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  uses24HourClock,
  getCurrency: () => getCurrencies()[0] ?? 'USD',
};
