import type { Listing } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { DishPhoto } from '../../../components/DishPhoto';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useNow } from '../../../hooks/useNow';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING, type Tone } from '../../../theme';
import { listUpcomingWindows } from '../windowDraft';

const CLOCK_INTERVAL_MS = 60_000;

const TONE_BY_STATUS = {
  published: 'success',
  draft: 'neutral',
  noWindows: 'warning',
  pointRevoked: 'danger',
  removed: 'danger',
} satisfies Record<string, Tone>;

/** "published" means that customers can find the listing. Each other status names what prevents it. */
function getListingStatus(listing: Listing, hasUpcomingWindow: boolean): keyof typeof TONE_BY_STATUS {
  if (listing.isRemoved) {
    return 'removed';
  }
  if (!listing.location) {
    return 'pointRevoked';
  }
  if (!listing.published) {
    return 'draft';
  }
  return hasUpcomingWindow ? 'published' : 'noWindows';
}

interface OwnListingCardProps {
  listing: Listing;
  onPress(): void;
  onOptionsPress(): void;
}

export function OwnListingCard({ listing, onPress, onOptionsPress }: OwnListingCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatWindow } = useFormatters();
  const [nextWindow] = listUpcomingWindows(listing.windows, useNow(CLOCK_INTERVAL_MS));
  const status = getListingStatus(listing, nextWindow !== undefined);
  const portionsTaken = nextWindow ? nextWindow.portions - nextWindow.remainingPortions : 0;
  const isLargeText = useIsLargeText();

  return (
    <Card isPadded={false}>
      <Touchable onPress={onPress} style={styles.summary}>
        {!isLargeText && <DishPhoto name={listing.name} photoUrl={listing.photoUrl} size="thumbnail" height={76} />}
        <Column isFlexible gap="xs">
          <Column style={styles.title}>
            <Text variant="heading">{listing.name}</Text>
            <Text variant="label">{formatMoney(listing.priceMinor, listing.currency)}</Text>
          </Column>
          {nextWindow && (
            <Text variant="detail" color="textMuted">
              {formatWindow(nextWindow, listing.timeZone)}
            </Text>
          )}
          <Row isWrapping gap="xs">
            <Tag tone={TONE_BY_STATUS[status]} label={t(`listingEditor.status.${status}`)} />
            {nextWindow && portionsTaken > 0 && (
              <Tag label={t('listingEditor.ordered', { taken: portionsTaken, portions: nextWindow.portions })} />
            )}
          </Row>
        </Column>
      </Touchable>
      <Column style={styles.options}>
        <IconButton
          icon="dots-vertical"
          label={t('listingEditor.options', { name: listing.name })}
          onPress={onOptionsPress}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  title: { paddingRight: SPACING.xxl },
  options: { position: 'absolute', top: 0, right: 0 },
});
