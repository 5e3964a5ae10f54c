import { useState, type ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { FormTextField } from '../../../components/TextField';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme';
import type { ListingFormControl } from '../listingForm';

const CUTOFF_OPTIONS_MINUTES = [null, 0, 60, 3 * 60, 12 * 60, 24 * 60, 48 * 60];

function CutoffField({ control }: { control: ListingFormControl }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { field } = useController({ control, name: 'orderCutoffMinutes' });
  const [options] = useState(() => [...new Set([...CUTOFF_OPTIONS_MINUTES, field.value])]);

  function getLabel(minutes: number | null): string {
    if (minutes === null) {
      return t('listingEditor.advanced.cutoffAtEnd');
    }
    return minutes === 0
      ? t('listingEditor.advanced.cutoffAtStart')
      : t('listingEditor.advanced.cutoffBefore', { duration: formatDuration(minutes * 60) });
  }

  return (
    <Column gap="xs">
      <Text variant="labelStrong">{t('listingEditor.advanced.cutoff')}</Text>
      <ChipRow role="radiogroup">
        {options.map(minutes => (
          <Chip
            key={String(minutes)}
            role="radio"
            label={getLabel(minutes)}
            isSelected={field.value === minutes}
            onPress={() => field.onChange(minutes)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}

/** Settings that most dishes leave alone. They stay folded unless one has an error. */
export function AdvancedFields({ control }: { control: ListingFormControl }): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState({ control, name: ['preparationMinutes', 'maxQuantity'] });
  const [isExpanded, setIsExpanded] = useState(false);

  if (!isExpanded && (errors.preparationMinutes || errors.maxQuantity)) {
    setIsExpanded(true);
  }
  return (
    <Card isPadded={false}>
      <ListRow
        icon="tune-variant"
        label={t('listingEditor.advanced.title')}
        description={isExpanded ? undefined : t('listingEditor.advanced.summary')}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} color="textMuted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column gap="lg" style={styles.fields}>
          <CutoffField control={control} />
          <FormTextField
            control={control}
            name="preparationMinutes"
            label={t('listingEditor.advanced.preparation')}
            hint={t('listingEditor.advanced.preparationHint')}
            inputMode="numeric"
            enterKeyHint="done"
            isOptional
          />
          <FormTextField
            control={control}
            name="maxQuantity"
            label={t('listingEditor.advanced.maxQuantity')}
            inputMode="numeric"
            enterKeyHint="done"
            isOptional
          />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { padding: SPACING.lg, paddingTop: SPACING.xs },
});
