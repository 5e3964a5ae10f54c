import type { ReactElement } from 'react';
import { HeroSkeleton } from '../../../components/HeroSkeleton';
import { Column, Row } from '../../../components/Layout';
import { SkeletonBlock } from '../../../components/Skeleton';
import { MIN_TARGET_SIZE, RADIUS } from '../../../theme';

export function OrderSkeleton(): ReactElement {
  return (
    <HeroSkeleton heroHeightRatio={0.38}>
      <Row gap="lg">
        <Column isFlexible gap="sm">
          <SkeletonBlock width="75%" height={26} />
          <SkeletonBlock width="90%" height={14} />
        </Column>
        <SkeletonBlock width={92} height={56} radius={RADIUS.control} />
      </Row>
      <SkeletonBlock height={6} />
      <Row gap="md">
        <SkeletonBlock width={MIN_TARGET_SIZE} height={MIN_TARGET_SIZE} radius={RADIUS.pill} />
        <SkeletonBlock width="50%" height={16} />
      </Row>
      <SkeletonBlock height={60} radius={RADIUS.button} />
    </HeroSkeleton>
  );
}
