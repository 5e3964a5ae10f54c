import type { ListingSummary } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View, type Role } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useFormatters } from '../i18n/useFormatters';
import { SPACING, type TextVariant } from '../theme';
import { Text } from './Text';

interface NameAndPriceProps {
  listing: Pick<ListingSummary, 'name' | 'priceMinor' | 'currency'>;
  variant: TextVariant;
  nameRole?: Role;
}

/** A long name wraps beside the price. With large text it takes the whole width, and the price goes below. */
export function NameAndPrice({ listing, variant, nameRole }: NameAndPriceProps): ReactElement {
  const { formatMoney } = useFormatters();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, isLargeText && styles.wrapping]}>
      <Text variant={variant} role={nameRole}>
        {listing.name}
      </Text>
      <Text variant={variant} style={styles.price}>
        {formatMoney(listing.priceMinor, listing.currency)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', columnGap: SPACING.md },
  wrapping: { flexWrap: 'wrap' },
  price: { flexShrink: 0 },
});
