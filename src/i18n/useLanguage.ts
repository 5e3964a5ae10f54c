import { LANGUAGES, type Language } from '@porchplate/contract';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';

/** The language chosen in Settings, or else the device's most preferred supported one. */
export function useLanguage(): Language {
  const { locale } = useServices();
  const chosenLanguage = useAppSelector(state => state.preferences.language);
  const deviceLanguages = locale
    .getLanguageTags()
    .flatMap(tag => LANGUAGES.filter(language => tag.split('-')[0] === language));
  return chosenLanguage ?? deviceLanguages[0] ?? 'en';
}
