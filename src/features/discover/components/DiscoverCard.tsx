import type { ListingCard, UserSummary } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Badges } from '../../../components/Badges';
import { Card } from '../../../components/Card';
import { DishPhoto } from '../../../components/DishPhoto';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { NameAndPrice } from '../../../components/NameAndPrice';
import { RatingSummary } from '../../../components/RatingSummary';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../theme';
import { hasFewPortions } from '../../listings/windowAvailability';
import { useCardDistance } from '../hooks/useCardDistance';

const PHOTO_HEIGHT_RATIO = 0.21;

function usePhotoHeight(): number {
  return Math.round(useWindowDimensions().height * PHOTO_HEIGHT_RATIO);
}

/** Lies outside the card's main control, because the name and the badges are controls of their own. */
function ChefLine({ chef }: { chef: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useUserName()(chef);
  return (
    <Row style={styles.chefLine}>
      <Touchable
        aria-label={t('listings.viewChef', { name })}
        onPress={() => navigation.navigate('ChefProfile', { chefId: chef.id })}
        style={styles.chefLink}
      >
        <Avatar user={chef} size={24} />
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
      </Touchable>
      <Badges key={chef.id} badges={chef.badges} />
      <Row justify="flex-end" style={styles.rating}>
        <RatingSummary rating={chef.rating} />
      </Row>
    </Row>
  );
}

export const DiscoverCard = memo(function DiscoverCard({ card }: { card: ListingCard }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWindow } = useFormatters();
  const distance = useCardDistance(card);
  const photoHeight = usePhotoHeight();
  const [dietaryTag] = card.dietaryTags;

  return (
    <Card isPadded={false}>
      <Touchable onPress={() => navigation.navigate('Listing', { listingId: card.id })}>
        <DishPhoto name={card.name} photoUrl={card.photoUrl} size="card" height={photoHeight} />
        <Column gap="sm" style={styles.facts}>
          <NameAndPrice listing={card} variant="heading" />
          <Row justify="space-between" isWrapping>
            <Tag tone="primary" icon="clock-outline" label={formatWindow(card.nextWindow, card.timeZone)} />
            <Row gap="xs">
              <Icon name="map-marker-outline" size={16} color="textMuted" />
              <Text variant="detail" color="textMuted">
                {distance}
              </Text>
            </Row>
          </Row>
        </Column>
        <Row justify="space-between" isWrapping style={styles.photoTags}>
          <Tag
            tone={hasFewPortions(card.nextWindow) ? 'warning' : 'surface'}
            label={t('listings.remainingPortions', { count: card.nextWindow.remainingPortions })}
          />
          {dietaryTag && <Tag tone="success" label={t(`common.dietaryTags.${dietaryTag}`)} />}
        </Row>
      </Touchable>
      <ChefLine chef={card.chef} />
    </Card>
  );
});

export function DiscoverSkeleton(): ReactElement {
  const photoHeight = usePhotoHeight();
  return (
    <Skeleton>
      {Array.from({ length: 2 }, (_, index) => (
        <Card key={index} isPadded={false}>
          <SkeletonBlock height={photoHeight} radius={0} />
          <Column gap="md" style={styles.skeletonFacts}>
            <SkeletonBlock width="65%" height={18} />
            <SkeletonBlock width="45%" height={22} radius={RADIUS.pill} />
            <SkeletonBlock width="30%" height={16} />
          </Column>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  photoTags: { position: 'absolute', top: SPACING.md, left: SPACING.md, right: SPACING.md },
  facts: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  chefLine: { paddingHorizontal: SPACING.lg, paddingBottom: 2 },
  chefLink: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.sm, minHeight: MIN_TARGET_SIZE },
  rating: { flexGrow: 1 },
  skeletonFacts: { padding: SPACING.lg },
});
