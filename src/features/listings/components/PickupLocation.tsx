import { formatQueryCoordinates, type VisibleLocation } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Layout';
import { AREA_RADIUS_METERS } from '../../../components/map/approximateArea';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useUserName } from '../../../hooks/useUserName';
import { useServices } from '../../../services/ServicesContext';
import { RADIUS, SPACING } from '../../../theme';
import type { ListingView } from '../hooks/useListing';

const EXACT_SPAN_METERS = 250;

export function PickupLocation({
  listing,
  location,
}: {
  listing: ListingView;
  location: VisibleLocation;
}): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const name = useUserName()(listing.chef);
  const isExact = location.precision === 'exact';

  return (
    <Section title={t(isExact ? 'listings.location.exactTitle' : 'listings.location.areaTitle')}>
      <Column>
        <Text variant="labelStrong">{listing.pickupLabel}</Text>
        <Text variant="detail" color="textMuted">
          {isExact
            ? listing.pickupInstructions || t('listings.location.exactPin')
            : t('listings.location.hiddenPin', { name })}
        </Text>
      </Column>
      <MapView
        accessibilityLabel={t(isExact ? 'listings.location.exactMap' : 'listings.location.areaMap')}
        camera={{
          key: formatQueryCoordinates(location),
          points: [location],
          minSpanMeters: isExact ? EXACT_SPAN_METERS : 2 * AREA_RADIUS_METERS,
        }}
        area={isExact ? undefined : { centre: location, radiusMeters: AREA_RADIUS_METERS }}
        markers={
          isExact
            ? [{ id: 'pin', kind: 'pin', coordinates: location, accessibilityLabel: t('listings.location.pin') }]
            : []
        }
        isInteractive={false}
        style={styles.map}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: 156, marginTop: SPACING.xs, overflow: 'hidden', borderRadius: RADIUS.control },
});
