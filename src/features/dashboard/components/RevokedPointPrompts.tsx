import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { usePickupPoints } from '../../pickupPoints/hooks/usePickupPoints';

/** One prompt for each revoked point that still has open orders, on any date. */
export function RevokedPointPrompts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { points = [] } = usePickupPoints();

  return (
    <>
      {points
        .filter(point => point.revokedAt && point.openOrderCount > 0)
        .map(point => (
          <Notice
            key={point.id}
            tone="danger"
            icon="map-marker-off-outline"
            title={t('dashboard.revokedPoint.title', { count: point.openOrderCount })}
            message={t('dashboard.revokedPoint.message', { label: point.label })}
            action={{
              label: t('dashboard.revokedPoint.action'),
              onPress: () => navigation.navigate('PickupPointEditor', { pickupPointId: point.id }),
            }}
          />
        ))}
    </>
  );
}
