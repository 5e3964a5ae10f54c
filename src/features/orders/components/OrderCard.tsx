import type { Order } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { DishPhoto } from '../../../components/DishPhoto';
import { Icon } from '../../../components/Icon';
import { Column, Divider, Row } from '../../../components/Layout';
import { OrderStatusTag } from '../../../components/OrderStatusTag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme';
import { OrderCardFooter } from './OrderCardFooter';

export const OrderCard = memo(function OrderCard({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  const { formatMoney, formatWindow } = useFormatters();
  const chefName = useUserName()(order.chef);
  const isLargeText = useIsLargeText();

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Order', { orderId: order.id })} style={styles.link}>
        <Row gap="md">
          {!isLargeText && (
            <DishPhoto name={order.listingName} photoUrl={order.photoUrl} size="thumbnail" height={60} />
          )}
          <Column isFlexible gap="xs">
            <Text variant="heading">
              <Text variant="heading" color="primary">{`${order.quantity}× `}</Text>
              {order.listingName}
            </Text>
            <Text variant="detail" color="textMuted">
              {`${chefName} · ${formatMoney(order.priceMinor * order.quantity, order.currency)}`}
            </Text>
          </Column>
          <Icon name="chevron-right" size={22} color="textMuted" />
        </Row>
        <Row justify="space-between" isWrapping>
          <Row gap="xs" style={styles.pickupTime}>
            <Icon name="clock-outline" size={16} color="textMuted" />
            <Text variant="label">{formatWindow(order, order.timeZone)}</Text>
          </Row>
          <OrderStatusTag status={order.status} />
        </Row>
      </Touchable>
      <Divider />
      <OrderCardFooter order={order} />
    </Card>
  );
});

const styles = StyleSheet.create({ link: { gap: SPACING.md }, pickupTime: { flexShrink: 1 } });
