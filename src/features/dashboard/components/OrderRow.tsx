import { AWAITING_HANDOFF_STATUSES, isReadyTimeEditable, type Order } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { OrderStatusTag } from '../../../components/OrderStatusTag';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { SPACING } from '../../../theme';
import { ArrivalTag } from '../../shares/components/ArrivalTag';
import { useCustomerShare } from '../../shares/hooks/useCustomerShare';
import { calculateEarlyArrivalSec } from '../readyTime';
import { ChefOrderActions } from './ChefOrderActions';
import { OrderNote } from './OrderNote';

function EarlyArrivalTag({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDuration } = useFormatters();
  const share = useCustomerShare(order);
  const earlySec = share?.state === 'live' ? calculateEarlyArrivalSec(order, share.etaSec, clock.now()) : null;
  if (earlySec === null) {
    return null;
  }
  const label = t('dashboard.order.arrivesEarly', { duration: formatDuration(earlySec) });
  return (
    <Row>
      <Tag tone="danger" icon="timer-sand" label={label} />
    </Row>
  );
}

/** The times that the chef needs at the order's status. */
function useTimeDetails(order: Order): string {
  const { t } = useTranslation();
  const { formatTime, formatDayAndTime } = useFormatters();
  const { status, readyAt, checkedInAt, startsAt, timeZone } = order;
  return [
    status === 'requested' && formatDayAndTime(startsAt, timeZone),
    isReadyTimeEditable(status) && readyAt && t('dashboard.order.readyAt', { time: formatTime(readyAt, timeZone) }),
    AWAITING_HANDOFF_STATUSES.includes(status) &&
      checkedInAt &&
      t('dashboard.order.checkedInAt', { time: formatTime(checkedInAt, timeZone) }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Only the two arrival tags subscribe to the customer's position. */
export const OrderRow = memo(function OrderRow({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getUserName = useUserName();
  const timeDetails = useTimeDetails(order);
  const hasArrivalTag =
    AWAITING_HANDOFF_STATUSES.includes(order.status) &&
    (order.checkedInAt !== null || order.shares.some(share => share.sharerId === order.customer.id));
  const statusTag =
    order.status === 'requested' ? (
      <Tag tone="info" label={t('dashboard.requests.new')} />
    ) : (
      <OrderStatusTag status={order.status} />
    );

  return (
    <Column gap="md">
      <Touchable onPress={() => navigation.navigate('Order', { orderId: order.id })} style={styles.summary}>
        <Column gap="xs">
          <Row align="flex-start" isWrapping gap="xs">
            <Text variant="bodyStrong" style={styles.title}>
              <Text variant="bodyStrong" color="primary">
                {order.quantity}×
              </Text>{' '}
              {order.listingName}
            </Text>
            {hasArrivalTag ? <ArrivalTag order={order} /> : statusTag}
          </Row>
          <Text variant="detail" color="textMuted">
            {getUserName(order.customer)} · <Text variant="labelStrong">{order.pickupCode}</Text>
            {timeDetails && ` · ${timeDetails}`}
          </Text>
        </Column>
        {isReadyTimeEditable(order.status) && !order.checkedInAt && <EarlyArrivalTag order={order} />}
        {order.unreadMessageCount > 0 && (
          <Row>
            <Tag
              tone="primary"
              icon="message-text"
              label={t('dashboard.order.unread', { count: order.unreadMessageCount })}
            />
          </Row>
        )}
      </Touchable>
      <OrderNote order={order} />
      {/* The list recycles rows, and the key keeps one order's open sheet from passing to another. */}
      <ChefOrderActions key={order.id} order={order} />
    </Column>
  );
});

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  title: { flexGrow: 1, flexBasis: 130 },
});
