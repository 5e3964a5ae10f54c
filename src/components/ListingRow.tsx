import type { ListingSummary, PickupWindow } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DishPhoto } from './DishPhoto';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFormatters } from '../i18n/useFormatters';
import { SPACING } from '../theme';

interface ListingRowProps {
  listing: ListingSummary;
  pickupWindow: PickupWindow | undefined;
  detail: string;
}

/** A compact entry that opens the listing. */
export function ListingRow({ listing, pickupWindow, detail }: ListingRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatMoney, formatWindow } = useFormatters();
  return (
    <Touchable onPress={() => navigation.navigate('Listing', { listingId: listing.id })} style={styles.row}>
      <DishPhoto name={listing.name} photoUrl={listing.photoUrl} size="thumbnail" height={68} />
      <Column isFlexible style={styles.texts}>
        <Row justify="space-between" align="flex-start">
          <Text variant="bodyStrong">{listing.name}</Text>
          <Text variant="bodyStrong" style={styles.price}>
            {formatMoney(listing.priceMinor, listing.currency)}
          </Text>
        </Row>
        {pickupWindow && (
          <Text variant="label" color="primary">
            {formatWindow(pickupWindow, listing.timeZone)}
          </Text>
        )}
        <Text variant="detail" color="textMuted">
          {detail}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  texts: { gap: 2 },
  price: { flexShrink: 0 },
});
