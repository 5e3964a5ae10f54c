import type { Coordinates, Order, OrderRole } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AREA_RADIUS_METERS } from '../../../components/map/approximateArea';
import { useUserName } from '../../../hooks/useUserName';
import type { MapCamera, MapMarker, MapViewProps } from '../../../services/mapTypes';
import { useServices } from '../../../services/ServicesContext';
import { useLiveShare } from '../../shares/hooks/useLiveShare';
import { findShare } from '../../shares/liveShare';
import type { Trip } from '../hooks/useTrip';
import { getOtherParty } from '../../orders/orderParties';

const MIN_SPAN_METERS = 250;

interface OrderMapProps {
  order: Order;
  role: OrderRole;
  /** The pin, or the centre of the approximate area. */
  centre: Coordinates;
  trip?: Trip;
  insets: MapViewProps['insets'];
}

export function OrderMap({ order, role, centre, trip, insets }: OrderMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const otherParty = getOtherParty(order, role);
  const name = useUserName()(otherParty);
  const sharedPosition = useLiveShare(findShare(order, otherParty.id))?.position;
  const isExact = order.pickupLocation !== null;
  // A route ends on the road, and the pin can lie off it.
  const route = trip?.route && [...trip.route.geometry, centre];

  const markers: MapMarker[] = [];
  if (isExact) {
    const accessibilityLabel = t('tracking.map.pin', { label: order.pickupLabel });
    markers.push({ id: 'pin', kind: 'pin', coordinates: centre, accessibilityLabel });
  }
  if (trip?.position) {
    const accessibilityLabel = t('tracking.map.position');
    markers.push({ id: 'position', kind: 'position', coordinates: trip.position, accessibilityLabel });
  }
  if (sharedPosition) {
    const accessibilityLabel = t('tracking.map.person', { name });
    markers.push({ id: 'person', kind: 'person', coordinates: sharedPosition, text: name, accessibilityLabel });
  }

  const camera: MapCamera = {
    // The camera reframes when what the map shows changes, and not when a marker moves.
    key: [centre.lat, centre.lng, route && trip.mode, trip?.isAtDestination, ...markers.map(({ id }) => id)].join(),
    points: [centre, ...markers.map(marker => marker.coordinates), ...(route ?? [])],
    minSpanMeters: isExact ? MIN_SPAN_METERS : 2 * AREA_RADIUS_METERS,
  };

  return (
    <MapView
      accessibilityLabel={t(isExact ? 'tracking.map.exact' : 'tracking.map.approximate')}
      camera={camera}
      markers={markers}
      area={isExact ? undefined : { centre, radiusMeters: AREA_RADIUS_METERS }}
      route={route}
      insets={insets}
      style={StyleSheet.absoluteFill}
    />
  );
}
