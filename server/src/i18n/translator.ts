import type { Language } from '@porchplate/contract';
import { createInstance, type TFunction } from 'i18next';
import { en } from './en';
import { es } from './es';

const i18n = createInstance();
await i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  fallbackLng: 'en',
  // Translations are plain text. The mail layout escapes what it places in HTML.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
