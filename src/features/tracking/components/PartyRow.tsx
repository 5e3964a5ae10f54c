import { OPEN_ORDER_STATUSES, type Order, type OrderRole } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Badges } from '../../../components/Badges';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { ArrivalTag } from '../../shares/components/ArrivalTag';
import { getOtherParty } from '../../orders/orderParties';

/** The other party of the order, and the way to their chat. */
export function PartyRow({ order, role }: { order: Order; role: OrderRole }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const party = getOtherParty(order, role);
  const name = useUserName()(party);
  const hasChat = order.statusChanges.some(change => change.status === 'accepted');
  const chatLabel = t('tracking.party.chat', { name });
  const count = order.unreadMessageCount;

  function getDescription(): string {
    if (role === 'customer') {
      const isPointCurrent = OPEN_ORDER_STATUSES.includes(order.status) && !order.isPickupPointRevoked;
      return isPointCurrent ? order.pickupLabel : t('tracking.party.chef');
    }
    return order.checkedInAt
      ? t('tracking.party.checkedIn', { time: formatTime(order.checkedInAt, order.timeZone) })
      : t('tracking.party.customer');
  }

  return (
    <Row gap="md">
      <Avatar user={party} />
      <Column isFlexible>
        <Row isWrapping>
          <Text variant="bodyStrong" style={styles.name}>
            {name}
          </Text>
          {role === 'chef' ? <ArrivalTag order={order} /> : <Badges badges={party.badges} />}
        </Row>
        <Text variant="detail" color="textMuted">
          {getDescription()}
        </Text>
      </Column>
      {hasChat && (
        <IconButton
          icon="message-text-outline"
          variant="muted"
          label={count > 0 ? t('common.labelWithCount', { label: chatLabel, count }) : chatLabel}
          badgeCount={count}
          onPress={() => navigation.navigate('Chat', { orderId: order.id })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: '100%' } });
