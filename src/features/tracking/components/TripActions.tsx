import type { Order } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useToast } from '../../../components/Toast';
import { useServices } from '../../../services/ServicesContext';
import { useCheckIn } from '../hooks/useCheckIn';
import type { Trip } from '../hooks/useTrip';

type ButtonProps = ComponentProps<typeof Button>;

/** The main action is Directions on the way, Check in at the pickup point, and the chat after that or without a pin. */
export function TripActions({ order, trip }: { order: Order; trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const checkIn = useCheckIn(order, trip);
  const { destination } = trip;

  const checkInAction: ButtonProps | undefined = order.checkedInAt
    ? undefined
    : {
        label: t('tracking.actions.checkIn'),
        icon: trip.isAtDestination ? 'map-marker-check' : undefined,
        onPress: checkIn,
        requiresConnection: true,
      };
  const messageAction: ButtonProps = {
    label: t('tracking.actions.message'),
    icon: 'message-text-outline',
    onPress: () => navigation.navigate('Chat', { orderId: order.id }),
  };
  const directionsAction: ButtonProps | undefined = destination && {
    label: t('tracking.actions.directions'),
    icon: 'navigation-variant',
    onPress: () =>
      links
        .openDirections(destination, trip.mode)
        .catch(() => showToast({ kind: 'error', message: t('tracking.actions.directionsFailed') })),
  };

  function selectActions(): { mainAction: ButtonProps; otherAction?: ButtonProps } {
    if (!directionsAction) {
      return { mainAction: messageAction, otherAction: checkInAction };
    }
    const arrivalAction = checkInAction ?? messageAction;
    return trip.isAtDestination
      ? { mainAction: arrivalAction, otherAction: directionsAction }
      : { mainAction: directionsAction, otherAction: arrivalAction };
  }

  const { mainAction, otherAction } = selectActions();

  return (
    <Row align="stretch" isWrapping>
      {otherAction && <Button key={otherAction.label} {...otherAction} variant="secondary" style={styles.button} />}
      <Button key={mainAction.label} {...mainAction} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' } });
