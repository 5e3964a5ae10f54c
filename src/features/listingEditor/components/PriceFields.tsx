import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldError } from '../../../components/FieldError';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { FormTextField } from '../../../components/TextField';
import { useFormatters } from '../../../i18n/useFormatters';
import type { ListingFormControl } from '../listingForm';

/** The two fields share one line for their message, which needs the full width. */
export function PriceFields({ control }: { control: ListingFormControl }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { errors } = useFormState({ control, name: ['priceMinor', 'currency'] });
  const errorMessage = (errors.currency ?? errors.priceMinor)?.message;

  return (
    <Column gap="sm">
      <Row align="flex-end" gap="md">
        <Column isFlexible>
          <FormTextField
            control={control}
            name="priceMinor"
            label={t('listingEditor.fields.price')}
            error={undefined}
            isInvalid={errors.priceMinor !== undefined}
            placeholder={formatNumber(0, 2)}
            inputMode="decimal"
            enterKeyHint="done"
          />
        </Column>
        <Column style={styles.currency}>
          <FormTextField
            control={control}
            name="currency"
            label={t('listingEditor.fields.currency')}
            error={undefined}
            isInvalid={errors.currency !== undefined}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
            selectTextOnFocus
          />
        </Column>
      </Row>
      {errorMessage ? (
        <FieldError message={errorMessage} />
      ) : (
        <Text variant="detail" color="textMuted">
          {t('listingEditor.fields.priceHint')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ currency: { width: '38%' } });
