import type { PickupPoint } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoveListingsMutation } from '../../../api/pickupPoints';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Notice } from '../../../components/Notice';
import { ScreenBody, ScreenFooter } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { RowListSkeleton } from '../../../components/Skeleton';
import { useToast } from '../../../components/Toast';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { usePickupPoints } from '../hooks/usePickupPoints';
import { PickupPointOptions } from './PickupPointOptions';

/** Moves a revoked point's listings and open orders to another point. */
export function ReplacementForm({ revokedPoint }: { revokedPoint: PickupPoint }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const { points, error, refetch } = usePickupPoints();
  const [moveListings, { isUninitialized }] = useMoveListingsMutation();
  const [selectedId, setSelectedId] = useState<string>();

  const candidates = points?.filter(point => !point.revokedAt && point.id !== revokedPoint.id);
  // The newest point is the default, so that one added from here is selected on return.
  const destination = candidates?.find(point => point.id === selectedId) ?? candidates?.at(-1);
  const { id: sourcePointId, listingCount, openOrderCount } = revokedPoint;

  async function moveTo({ id, label }: PickupPoint): Promise<void> {
    const result = await moveListings({ sourcePointId, pickupPointId: id });
    if (result.error) {
      showError(result.error);
    } else {
      showToast({ kind: 'success', message: t('pickupPoints.revoked.moved', { label }) });
      navigation.goBack();
    }
  }

  if (listingCount === 0 && isUninitialized) {
    return (
      <ScreenBody>
        <EmptyState
          illustration="pin"
          title={t('pickupPoints.revoked.title')}
          message={t('pickupPoints.revoked.unused')}
          action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
        />
      </ScreenBody>
    );
  }
  return (
    <>
      <ScreenBody>
        <Notice
          tone={openOrderCount > 0 ? 'danger' : 'warning'}
          icon="map-marker-off-outline"
          title={t('pickupPoints.revoked.title')}
          message={
            openOrderCount > 0
              ? t('pickupPoints.revoked.orders', { count: openOrderCount })
              : t('pickupPoints.revoked.listings')
          }
        />
        <Section title={t('pickupPoints.revoked.choose')} description={t('pickupPoints.revoked.chooseHint')}>
          {candidates && (
            <PickupPointOptions
              points={candidates}
              selectedId={destination?.id}
              onSelect={point => setSelectedId(point.id)}
            />
          )}
          {!candidates && (error ? <ErrorState error={error} onRetry={refetch} /> : <RowListSkeleton rowCount={2} />)}
        </Section>
      </ScreenBody>
      {destination && (
        <ScreenFooter>
          <Button label={t('pickupPoints.revoked.move')} onPress={() => moveTo(destination)} requiresConnection />
        </ScreenFooter>
      )}
    </>
  );
}
