import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { createFormatters, type Formatters } from './formatters';
import { useLanguage } from './useLanguage';

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const { locale, clock } = useServices();
  const language = useLanguage();

  return useMemo(() => {
    const languageTag = locale.getLanguageTags().find(tag => tag.startsWith(`${language}-`)) ?? language;
    return createFormatters({ t, language, languageTag, uses24HourClock: locale.uses24HourClock(), clock });
  }, [t, language, locale, clock]);
}
