import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetPickupPointQuery } from '../../../api/pickupPoints';
import { ErrorState } from '../../../components/ErrorState';
import { Screen, ScreenBody } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import type { ScreenProps } from '../../../navigation/types';
import { RADIUS } from '../../../theme';
import { PickupPointForm } from '../components/PickupPointForm';
import { ReplacementForm } from '../components/ReplacementForm';

function EditorSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={48} radius={RADIUS.control} />
      <SkeletonBlock height={320} radius={RADIUS.card} />
      <SkeletonBlock height={16} width="35%" />
      <SkeletonBlock height={52} radius={RADIUS.control} />
    </Skeleton>
  );
}

export function PickupPointEditorScreen({ route }: ScreenProps<'PickupPointEditor'>): ReactElement {
  const { t } = useTranslation();
  const { pickupPointId } = route.params;
  const { currentData: point, error, refetch } = useGetPickupPointQuery(pickupPointId ?? skipToken);
  const title = t(pickupPointId ? 'pickupPoints.editor.editTitle' : 'pickupPoints.editor.newTitle');

  function renderContent(): ReactElement {
    if (pickupPointId && !point) {
      return <ScreenBody>{error ? <ErrorState error={error} onRetry={refetch} /> : <EditorSkeleton />}</ScreenBody>;
    }
    return point?.revokedAt ? (
      <ReplacementForm revokedPoint={point} />
    ) : (
      <PickupPointForm key={point?.id} point={point} />
    );
  }

  return <Screen header={<StackHeader title={title} subtitle={point?.label} />}>{renderContent()}</Screen>;
}
