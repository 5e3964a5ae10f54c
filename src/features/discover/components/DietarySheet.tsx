import { ALLERGENS, DIETARY_TAGS } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { preferencesChanged } from '../../../store/preferencesSlice';

/** Each choice applies at once, so closing the sheet in any way keeps an allergen exclusion. */
export function DietarySheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { dietaryTags, excludedAllergens } = useAppSelector(state => state.preferences);

  const footer = (
    <Row align="stretch">
      <Button
        variant="secondary"
        label={t('discover.dietarySheet.clear')}
        isDisabled={dietaryTags.length + excludedAllergens.length === 0}
        onPress={() => dispatch(preferencesChanged({ dietaryTags: [], excludedAllergens: [] }))}
      />
      <Button label={t('discover.dietarySheet.apply')} onPress={onClose} style={styles.applyButton} />
    </Row>
  );

  return (
    <Sheet isOpen={isOpen} title={t('discover.dietarySheet.title')} onClose={onClose} footer={footer}>
      <Section title={t('discover.dietarySheet.dietaryTags')}>
        <ChipGroup
          options={DIETARY_TAGS}
          selectedValues={dietaryTags}
          getLabel={tag => t(`common.dietaryTags.${tag}`)}
          onChange={tags => dispatch(preferencesChanged({ dietaryTags: tags }))}
        />
      </Section>
      <Section
        title={t('discover.dietarySheet.allergens')}
        description={t('discover.dietarySheet.allergensDescription')}
      >
        <ChipGroup
          options={ALLERGENS}
          selectedValues={excludedAllergens}
          getLabel={allergen => t(`common.allergens.${allergen}`)}
          onChange={allergens => dispatch(preferencesChanged({ excludedAllergens: allergens }))}
        />
      </Section>
      <Notice tone="neutral" icon="information-outline" message={t('common.declaration.source')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ applyButton: { flex: 1 } });
