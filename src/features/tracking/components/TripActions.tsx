import type { Coordinates, Order } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useToast } from '../../../components/Toast';
import { useServices } from '../../../services/ServicesContext';
import { useCheckIn } from '../hooks/useCheckIn';
import type { Trip } from '../hooks/useTrip';

/** The main action is Directions on the way, Check in at the pickup point, and the chat after that. */
export function TripActions({ order, trip }: { order: Order; trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const checkIn = useCheckIn(order, trip);
  const { destination } = trip;
  const isTravelling = destination !== undefined && !trip.isAtDestination;
  const variant = isTravelling ? 'secondary' : 'primary';

  const openDirections = (coordinates: Coordinates): Promise<void> =>
    links
      .openDirections(coordinates, trip.mode)
      .catch(() => showToast({ kind: 'error', message: t('tracking.actions.directionsFailed') }));

  return (
    <Row align="stretch" isWrapping style={!isTravelling && styles.reversed}>
      {order.checkedInAt || !destination ? (
        <Button
          variant={variant}
          icon="message-text-outline"
          label={t('tracking.actions.message')}
          onPress={() => navigation.navigate('Chat', { orderId: order.id })}
          style={styles.button}
        />
      ) : (
        <Button
          variant={variant}
          label={t('tracking.actions.checkIn')}
          onPress={checkIn}
          requiresConnection
          style={styles.button}
        />
      )}
      {destination && (
        <Button
          variant={isTravelling ? 'primary' : 'secondary'}
          icon="navigation-variant"
          label={t('tracking.actions.directions')}
          onPress={() => openDirections(destination)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The main action stays at the trailing edge.
  reversed: { flexDirection: 'row-reverse' },
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
