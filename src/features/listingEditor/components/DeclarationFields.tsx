import { ALLERGENS, DIETARY_TAGS, type Allergen } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipGroup } from '../../../components/ChipGroup';
import { FieldError } from '../../../components/FieldError';
import { FieldAnchor } from '../../../components/FormBody';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { RowGroup, Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme';
import type { ListingFormControl } from '../listingForm';

interface DeclarationFieldsProps {
  control: ListingFormControl;
  /** A stored listing can have orders, which an added allergen alerts. */
  isStored: boolean;
}

export function DeclarationFields({ control, isStored }: DeclarationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: allergens, fieldState } = useController({ control, name: 'allergens' });
  const { field: hasAllergens } = useController({ control, name: 'hasAllergens' });
  const { field: dietaryTags } = useController({ control, name: 'dietaryTags' });

  function setDeclaration(isListed: boolean, values: Allergen[] | null): void {
    hasAllergens.onChange(isListed);
    allergens.onChange(values);
  }

  return (
    <>
      <FieldAnchor ref={allergens.ref}>
        <Section title={t('listingEditor.allergens.title')} description={t('listingEditor.allergens.description')}>
          <RowGroup>
            <Column>
              <ListRow
                label={t('listingEditor.allergens.listed')}
                isSelected={hasAllergens.value}
                onPress={() => hasAllergens.onChange(true)}
              />
              {hasAllergens.value && (
                <Column gap="sm" style={styles.allergens}>
                  <FieldError message={fieldState.error?.message} />
                  <ChipGroup
                    options={ALLERGENS}
                    selectedValues={allergens.value ?? []}
                    getLabel={allergen => t(`common.allergens.${allergen}`)}
                    onChange={allergens.onChange}
                  />
                  {isStored && (
                    <Text variant="detail" color="textMuted">
                      {t('listingEditor.allergens.alert')}
                    </Text>
                  )}
                </Column>
              )}
            </Column>
            <ListRow
              label={t('listingEditor.allergens.none')}
              isSelected={!hasAllergens.value && allergens.value !== null}
              onPress={() => setDeclaration(false, [])}
            />
            <ListRow
              label={t('listingEditor.allergens.undeclared')}
              description={t('listingEditor.allergens.undeclaredHint')}
              isSelected={!hasAllergens.value && allergens.value === null}
              onPress={() => setDeclaration(false, null)}
            />
          </RowGroup>
        </Section>
      </FieldAnchor>
      <Section title={t('listingEditor.dietaryTags')}>
        <ChipGroup
          options={DIETARY_TAGS}
          selectedValues={dietaryTags.value}
          getLabel={tag => t(`common.dietaryTags.${tag}`)}
          onChange={dietaryTags.onChange}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ allergens: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });
