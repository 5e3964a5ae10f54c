import type { Order } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListOrdersInfiniteQuery } from '../../../api/orders';
import { listPageItems } from '../../../api/pages';
import { DishPhoto } from '../../../components/DishPhoto';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useNow } from '../../../hooks/useNow';
import { createStyles, RADIUS, SHADOWS, SPACING } from '../../../theme';
import { useStatusHeadline } from '../hooks/useStatusHeadline';

const CLOCK_INTERVAL_MS = 30_000;
const MAX_BAR_FONT_SCALE = 1.3;

function OrderBar({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const headline = useStatusHeadline(order, 'customer', useNow(CLOCK_INTERVAL_MS));
  const isHandedOver = order.status === 'handed_over';
  const title = order.isPickupPointRevoked && !isHandedOver ? t('tracking.notices.revokedTitle') : headline.title;
  const detail = isHandedOver ? order.listingName : `${headline.detail} · ${order.listingName}`;
  const textProps = { color: 'onInverseSurface', numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

  return (
    <Touchable
      onPress={() => navigation.navigate('Order', { orderId: order.id })}
      aria-label={t('tracking.activeOrder', { title, detail })}
      style={styles.bar}
    >
      <DishPhoto name={order.listingName} photoUrl={order.photoUrl} size="thumbnail" height={40} />
      <Column isFlexible>
        <Text variant="labelStrong" {...textProps}>
          {title}
        </Text>
        <Text variant="caption" {...textProps}>
          {detail}
        </Text>
      </Column>
      <Icon name="chevron-right" size={22} color="onInverseSurface" />
    </Touchable>
  );
}

/** Floats over the bottom of its parent, and opens the order that is ready, or else the soonest active one. */
export function ActiveOrderBar(): ReactElement | null {
  const { data } = useListOrdersInfiniteQuery({ role: 'customer', state: 'active' });
  const orders = listPageItems(data);
  const order = orders.find(({ status }) => status === 'ready') ?? orders[0];
  return order ? <OrderBar order={order} /> : null;
}

const useStyles = createStyles(colors => ({
  bar: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    left: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
  },
}));
