import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { Row } from '../../../components/Layout';
import { ScreenFooter } from '../../../components/Screen';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme';
import type { ListingView } from '../hooks/useListing';
import type { OrderDraft } from '../hooks/useOrderDraft';
import { getWindowAvailability } from '../windowAvailability';
import { OrderError } from './OrderError';

const MAX_CAPTION_FONT_SCALE = 1.4;
/** Below this width, at the default text size, the total would wrap the button's label. */
const MIN_WIDTH_FOR_TOTAL = 360;

interface OrderBarProps {
  listing: ListingView;
  isLoaded: boolean;
  draft: OrderDraft;
}

function Caption({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}>
      {text}
    </Text>
  );
}

export function OrderBar({ listing, isLoaded, draft }: OrderBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatWindow } = useFormatters();
  const isOnline = useIsOnline();
  const { width, fontScale } = useWindowDimensions();
  const { selectedWindow, upcomingWindows, quantity, now } = draft;
  const isOpen = selectedWindow !== undefined && getWindowAvailability(selectedWindow, now) === 'open';
  const total = formatMoney(listing.priceMinor * quantity, listing.currency);
  const isTotalInLabel = isOpen && width / fontScale >= MIN_WIDTH_FOR_TOTAL;

  function getCaption(): string {
    if (!isOnline) {
      return t('listings.orderBar.offline');
    }
    if (isOpen) {
      return t('listings.orderBar.summary', { window: formatWindow(selectedWindow, listing.timeZone), total });
    }
    const hasOpenWindow = upcomingWindows.some(pickupWindow => getWindowAvailability(pickupWindow, now) === 'open');
    return t(hasOpenWindow ? 'listings.orderBar.chooseWindow' : 'listings.orderBar.noWindow');
  }

  return (
    <ScreenFooter>
      <ConnectionBanner style={styles.banner} />
      {draft.error !== undefined && <OrderError error={draft.error} windowId={selectedWindow?.id} />}
      <Row align="stretch">
        {isOpen && (
          <Stepper
            label={t('listings.orderBar.quantity')}
            value={quantity}
            minValue={1}
            maxValue={draft.maxQuantity}
            onChange={draft.changeQuantity}
          />
        )}
        <Button
          label={
            isTotalInLabel ? t('listings.orderBar.placeOrderWithTotal', { total }) : t('listings.orderBar.placeOrder')
          }
          isDisabled={!isOpen || !isLoaded}
          onPress={draft.submit}
          requiresConnection
          style={styles.orderButton}
        />
      </Row>
      <Caption text={getCaption()} />
    </ScreenFooter>
  );
}

/** Replaces the order bar for the listing's own chef. */
export function OwnListingBar({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenFooter>
      <ConnectionBanner style={styles.banner} />
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('listings.orderBar.edit')}
        onPress={() => navigation.navigate('ListingEditor', { listingId })}
      />
      <Caption text={t('listings.orderBar.ownListing')} />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: 0, marginTop: 0 },
  orderButton: { flex: 1, paddingHorizontal: SPACING.sm },
});
