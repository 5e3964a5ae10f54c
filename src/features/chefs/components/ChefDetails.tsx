import type { ChefProfile, Listing } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Badges } from '../../../components/Badges';
import { Card } from '../../../components/Card';
import { Gradient } from '../../../components/Gradient';
import { Column } from '../../../components/Layout';
import { ListingRow } from '../../../components/ListingRow';
import { RatingSummary } from '../../../components/RatingSummary';
import { RowGroup, Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useUserName } from '../../../hooks/useUserName';
import { useServices } from '../../../services/ServicesContext';
import { createStyles, RADIUS, SPACING } from '../../../theme';
import { useAvailabilityLabel } from '../../listings/hooks/useAvailabilityLabel';
import { getDefaultWindow } from '../../listings/windowAvailability';
import { FollowButton } from './FollowButton';
import { PaymentMethods } from './PaymentMethods';
import { RatingComment } from './RatingComment';

const AVATAR_SIZE = 80;

function ChefSummary({ chef }: { chef: ChefProfile }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      <View style={styles.cover}>
        <Gradient />
      </View>
      <Column gap="md" style={styles.summary}>
        <View style={styles.avatarRing}>
          <Avatar user={chef} size={AVATAR_SIZE} />
        </View>
        <Column gap="xs">
          <Text variant="title" role="heading">
            {useUserName()(chef)}
          </Text>
          {chef.rating ? (
            <RatingSummary rating={chef.rating} />
          ) : (
            <Text variant="detail" color="textMuted">
              {t('chefs.profile.noRating')}
            </Text>
          )}
        </Column>
        <Badges badges={chef.badges} variant="tags" />
        {chef.bio !== '' && <Text color="textMuted">{chef.bio}</Text>}
        <FollowButton chef={chef} isFollowed={chef.isFollowed} />
      </Column>
    </Card>
  );
}

function MenuRow({ listing }: { listing: Listing }): ReactElement {
  const now = useServices().clock.now();
  const getAvailabilityLabel = useAvailabilityLabel();
  const pickupWindow = getDefaultWindow(listing.windows, now);
  const detail = pickupWindow ? getAvailabilityLabel(pickupWindow, now) : listing.pickupLabel;
  return <ListingRow listing={listing} pickupWindow={pickupWindow} detail={detail} />;
}

export function ChefDetails({ chef }: { chef: ChefProfile }): ReactElement {
  const { t } = useTranslation();
  const hasListings = chef.listings.length > 0;
  const hasComments = chef.recentRatings.length > 0;
  return (
    <Column gap="xl">
      <ChefSummary chef={chef} />
      <Section
        title={t('chefs.profile.listings')}
        description={hasListings ? undefined : t('chefs.profile.noListings')}
      >
        {hasListings && (
          <RowGroup>
            {chef.listings.map(listing => (
              <MenuRow key={listing.id} listing={listing} />
            ))}
          </RowGroup>
        )}
      </Section>
      <PaymentMethods methods={chef.paymentMethods} />
      <Section
        title={t('chefs.profile.comments')}
        description={hasComments ? undefined : t('chefs.profile.noComments')}
      >
        {hasComments && (
          <RowGroup>
            {chef.recentRatings.map(rating => (
              <RatingComment key={rating.id} rating={rating} />
            ))}
          </RowGroup>
        )}
      </Section>
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  cover: { height: 72 },
  summary: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  avatarRing: {
    alignSelf: 'flex-start',
    marginTop: -AVATAR_SIZE / 2,
    marginLeft: -SPACING.xs,
    marginBottom: -SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
