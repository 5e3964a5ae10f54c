import type { PickupPoint } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/ServicesContext';
import { SPACING } from '../../../theme';
import { VerificationTag } from './VerificationTag';

const MAP_SPAN_METERS = 200;

function PointMap({ point: { id, lat, lng } }: { point: PickupPoint }): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const coordinates = { lat, lng };
  return (
    <View aria-hidden style={styles.map}>
      <MapView
        accessibilityLabel={t('pickupPoints.pin.map')}
        camera={{ key: `${id} ${lat} ${lng}`, points: [coordinates], minSpanMeters: MAP_SPAN_METERS }}
        markers={[{ id, kind: 'pin', coordinates, accessibilityLabel: t('pickupPoints.pin.marker') }]}
        isInteractive={false}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function PickupPointCard({ point, onPress }: { point: PickupPoint; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const usage = [
    t('pickupPoints.listingCount', { count: point.listingCount }),
    point.openOrderCount > 0 && t('pickupPoints.openOrderCount', { count: point.openOrderCount }),
  ];

  return (
    <Card isPadded={false} onPress={onPress}>
      {!point.revokedAt && <PointMap point={point} />}
      <Column gap="sm" style={styles.details}>
        <Row>
          <Column isFlexible>
            <Text variant="heading">{point.label}</Text>
            <Text variant="detail" color="textMuted">
              {usage.filter(Boolean).join(' · ')}
            </Text>
          </Column>
          <Icon name="chevron-right" size={22} color="textMuted" />
        </Row>
        {point.revokedAt ? (
          <Row isWrapping>
            <Tag tone="danger" icon="map-marker-off-outline" label={t('pickupPoints.revoked.tag')} />
            <Text variant="labelStrong" color="primary">
              {t('pickupPoints.revoked.choose')}
            </Text>
          </Row>
        ) : (
          <Row isWrapping>
            <VerificationTag status={point.verification} />
            <Tag
              icon={point.precisionMode === 'always' ? 'earth' : 'lock-outline'}
              label={t(`pickupPoints.visibility.${point.precisionMode}.tag`)}
            />
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 132, pointerEvents: 'none' },
  details: { padding: SPACING.lg },
});
