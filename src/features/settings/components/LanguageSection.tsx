import { LANGUAGES } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { RowGroup, Section } from '../../../components/Section';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { preferencesChanged } from '../../../store/preferencesSlice';

export function LanguageSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosenLanguage = useAppSelector(state => state.preferences.language);
  return (
    <Section title={t('settings.language.title')}>
      <RowGroup>
        {[null, ...LANGUAGES].map(language => (
          <ListRow
            key={language ?? 'device'}
            label={t(`settings.language.${language ?? 'device'}`)}
            isSelected={language === chosenLanguage}
            onPress={() => dispatch(preferencesChanged({ language }))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
