import type { ListingSummary, PickupWindow } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useFormatters } from '../i18n/useFormatters';
import { SPACING } from '../theme';
import { DishPhoto } from './DishPhoto';
import { Column } from './Layout';
import { NameAndPrice } from './NameAndPrice';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListingRowProps {
  listing: ListingSummary;
  pickupWindow: PickupWindow | undefined;
  detail: string;
}

/** A compact entry that opens the listing. */
export function ListingRow({ listing, pickupWindow, detail }: ListingRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatWindow } = useFormatters();
  const isLargeText = useIsLargeText();
  return (
    <Touchable onPress={() => navigation.navigate('Listing', { listingId: listing.id })} style={styles.row}>
      {!isLargeText && <DishPhoto name={listing.name} photoUrl={listing.photoUrl} size="thumbnail" height={68} />}
      <Column isFlexible style={styles.texts}>
        <NameAndPrice listing={listing} variant="bodyStrong" />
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
});
