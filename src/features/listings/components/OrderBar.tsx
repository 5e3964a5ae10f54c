import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toRequestError } from '../../../api/requestError';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { ScreenFooter } from '../../../components/Screen';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme';
import type { ListingView } from '../hooks/useListing';
import type { OrderDraft } from '../hooks/useOrderDraft';
import { getWindowAvailability } from '../windowAvailability';

const MAX_CAPTION_FONT_SCALE = 1.4;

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

function OrderError({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const message = useErrorMessage()(error);
  const { code } = toRequestError(error);
  if (code === 'sold_out') {
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title={message}
        message={t('listings.orderBar.soldOutDetail')}
      />
    );
  }
  return (
    <Notice tone={code === 'price_changed' ? 'warning' : 'danger'} icon="alert-circle-outline" message={message} />
  );
}

export function OrderBar({ listing, isLoaded, draft }: OrderBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatWindow } = useFormatters();
  const isOnline = useIsOnline();
  const { selectedWindow, upcomingWindows, quantity, now } = draft;
  const isOpen = selectedWindow !== undefined && getWindowAvailability(selectedWindow, now) === 'open';
  const total = formatMoney(listing.priceMinor * quantity, listing.currency);

  function getCaption(): string {
    if (!isOnline) {
      return t('listings.orderBar.offline');
    }
    if (isOpen) {
      return t('listings.orderBar.summary', { window: formatWindow(selectedWindow, listing.timeZone) });
    }
    const hasOpenWindow = upcomingWindows.some(pickupWindow => getWindowAvailability(pickupWindow, now) === 'open');
    return t(hasOpenWindow ? 'listings.orderBar.chooseWindow' : 'listings.orderBar.noWindow');
  }

  return (
    <ScreenFooter>
      {draft.error !== undefined && <OrderError error={draft.error} />}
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
          label={isOpen ? t('listings.orderBar.placeOrderWithTotal', { total }) : t('listings.orderBar.placeOrder')}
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

const styles = StyleSheet.create({ orderButton: { flex: 1, paddingHorizontal: SPACING.sm } });
