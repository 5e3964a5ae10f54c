// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { LANGUAGES, type Language } from '@porchplate/contract';
import { createInstance, type i18n } from 'i18next';
import { getTranslation, type Translation } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: Object.fromEntries(LANGUAGES.map(name => [name, { translation: getTranslation(name) }])),
    initAsync: false,
    // React Native draws text as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
