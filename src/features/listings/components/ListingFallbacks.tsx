import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { HeroSkeleton } from '../../../components/HeroSkeleton';
import { Row } from '../../../components/Layout';
import { SkeletonBlock } from '../../../components/Skeleton';
import { RADIUS } from '../../../theme';
import { PHOTO_HEIGHT_RATIO } from './ListingLayout';

export function ListingSkeleton(): ReactElement {
  return (
    <HeroSkeleton heroHeightRatio={PHOTO_HEIGHT_RATIO}>
      <SkeletonBlock width="65%" height={24} />
      <SkeletonBlock height={14} />
      <SkeletonBlock width="80%" height={14} />
      <Row gap="md">
        <SkeletonBlock width={44} height={44} radius={RADIUS.pill} />
        <SkeletonBlock width="35%" height={16} />
      </Row>
      <Row>
        <SkeletonBlock width={136} height={80} radius={RADIUS.control} />
        <SkeletonBlock width={136} height={80} radius={RADIUS.control} />
      </Row>
    </HeroSkeleton>
  );
}

export function UnavailableListing(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="plate"
      title={t('listings.unavailable.title')}
      message={t('listings.unavailable.message')}
      action={{ label: t('listings.unavailable.action'), onPress: () => navigation.goBack() }}
    />
  );
}
