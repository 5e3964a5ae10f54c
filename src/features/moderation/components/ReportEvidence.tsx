import type { Rating, ReportDetail } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { DishPhoto } from '../../../components/DishPhoto';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { OrderStatusTag } from '../../../components/OrderStatusTag';
import { Photo } from '../../../components/Photo';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { RADIUS, SPACING } from '../../../theme';
import { Stars } from '../../ratings/components/Stars';
import { ChatEvidence } from './ChatEvidence';
import { UserRow } from './UserRow';

function ListingEvidence({ listing }: { listing: NonNullable<ReportDetail['listing']> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('moderation.review.listing')}>
      <Card isPadded={false}>
        <DishPhoto name={listing.name} photoUrl={listing.photoUrl} size="card" height={180} />
        <Column gap="xs" style={styles.listingTexts}>
          <Text variant="bodyStrong">{listing.name}</Text>
          {listing.description !== '' && <Text color="textMuted">{listing.description}</Text>}
        </Column>
      </Card>
    </Section>
  );
}

function RatingEvidence({ rating }: { rating: Rating }): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  return (
    <Section title={t('moderation.review.rating')}>
      <Card>
        <Stars stars={rating.stars} size={20} />
        {rating.comment !== '' && <Text>{rating.comment}</Text>}
        <Text variant="caption" color="textMuted">{`${rating.listingName} · ${formatAge(rating.createdAt)}`}</Text>
      </Card>
    </Section>
  );
}

function OrderEvidence({ order }: { order: NonNullable<ReportDetail['order']> }): ReactElement {
  const { t } = useTranslation();
  const photoLabel = t('moderation.review.handoffPhoto');
  return (
    <Section title={t('moderation.review.order')}>
      <Card>
        <Row justify="space-between" isWrapping>
          <Text variant="bodyStrong">{`${order.quantity}× ${order.listingName}`}</Text>
          <OrderStatusTag status={order.status} />
        </Row>
        {order.handoffPhotoUrl && (
          <Column gap="xs">
            <Photo
              url={order.handoffPhotoUrl}
              size="full"
              isPrivate
              contentFit="contain"
              accessibilityLabel={photoLabel}
              style={styles.photo}
            />
            <Text variant="caption" color="textMuted" aria-hidden>
              {photoLabel}
            </Text>
          </Column>
        )}
      </Card>
    </Section>
  );
}

export function ReportEvidence({ report }: { report: ReportDetail }): ReactElement {
  const { t } = useTranslation();
  const { targetType, listing, order, rating } = report;
  return (
    <>
      <Section title={t('moderation.review.reportedUser')}>
        <Card>
          <UserRow user={report.reportedUser} />
        </Card>
      </Section>
      {rating && <RatingEvidence rating={rating} />}
      {targetType === 'message' && <ChatEvidence report={report} />}
      {order && <OrderEvidence order={order} />}
      {targetType === 'order' && <ChatEvidence report={report} />}
      {listing && <ListingEvidence listing={listing} />}
      {targetType === 'listing' && !listing && (
        <Notice tone="neutral" icon="information-outline" message={t('moderation.review.deletedListing')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  listingTexts: { padding: SPACING.lg },
  photo: { aspectRatio: 4 / 3, borderRadius: RADIUS.control },
});
