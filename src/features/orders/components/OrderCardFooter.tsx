import { AWAITING_HANDOFF_STATUSES, CLOSED_ORDER_STATUSES, type Order } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useUserName } from '../../../hooks/useUserName';

function ChatButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = order.unreadMessageCount;
  return (
    <Button
      size="small"
      variant={count > 0 ? 'tonal' : 'secondary'}
      icon={count > 0 ? 'message-badge' : 'message-text-outline'}
      label={count > 0 ? t('orders.unreadMessages', { count }) : t('orders.chat')}
      onPress={() => navigation.navigate('Chat', { orderId: order.id })}
    />
  );
}

function ActiveFooter({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chefName = useUserName()(order.chef);
  if (order.status === 'requested') {
    return (
      <Text variant="detail" color="textMuted">
        {t('orders.awaitingAnswer', { name: chefName })}
      </Text>
    );
  }
  return (
    <Row justify="space-between" isWrapping>
      {AWAITING_HANDOFF_STATUSES.includes(order.status) ? (
        // The spaces make a screen reader spell the code.
        <Column accessible aria-label={`${t('orders.pickupCode')} ${Array.from(order.pickupCode).join(' ')}`}>
          <Text variant="caption" color="textMuted">
            {t('orders.pickupCode')}
          </Text>
          <Text variant="title" style={styles.pickupCode}>
            {order.pickupCode}
          </Text>
        </Column>
      ) : (
        <Button
          size="small"
          label={t('orders.reviewHandoff')}
          onPress={() => navigation.navigate('Order', { orderId: order.id })}
          style={styles.growing}
        />
      )}
      <ChatButton order={order} />
    </Row>
  );
}

function PastFooter({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row isWrapping>
      {order.unreadMessageCount > 0 && <ChatButton order={order} />}
      {order.ratingStars !== null && (
        <Row style={styles.growing}>
          <Tag tone="warning" icon="star" label={t('orders.ownRating', { stars: order.ratingStars })} />
        </Row>
      )}
      {order.status === 'completed' && order.ratingStars === null && (
        <Button
          size="small"
          variant="secondary"
          icon="star-outline"
          label={t('orders.rate')}
          onPress={() => navigation.navigate('RateOrder', { orderId: order.id })}
          style={styles.growing}
        />
      )}
      <Button
        size="small"
        variant="tonal"
        icon="repeat"
        label={t('orders.orderAgain')}
        isDisabled={order.chef.displayName === null}
        onPress={() => navigation.navigate('Listing', { listingId: order.listingId, quantity: order.quantity })}
        requiresConnection
        style={styles.growing}
      />
    </Row>
  );
}

export function OrderCardFooter({ order }: { order: Order }): ReactElement {
  return CLOSED_ORDER_STATUSES.includes(order.status) ? <PastFooter order={order} /> : <ActiveFooter order={order} />;
}

const styles = StyleSheet.create({ pickupCode: { letterSpacing: 1 }, growing: { flexGrow: 1 } });
