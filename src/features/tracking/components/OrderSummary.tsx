import { OPEN_ORDER_STATUSES, type Order, type OrderRole } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DietaryDeclaration } from '../../../components/DietaryDeclaration';
import { DishPhoto } from '../../../components/DishPhoto';
import { Icon, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';

function Fact({ icon, label, value }: { icon: IconName; label: string; value: string }): ReactElement {
  return (
    <Row accessible gap="md" align="flex-start">
      <Icon name={icon} color="textMuted" />
      <Column isFlexible>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="label">{value}</Text>
      </Column>
    </Row>
  );
}

export function OrderSummary({ order, role }: { order: Order; role: OrderRole }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatWindow } = useFormatters();
  const isOpen = OPEN_ORDER_STATUSES.includes(order.status);
  const allergens =
    order.addedAllergens.length > 0 ? [...(order.allergens ?? []), ...order.addedAllergens] : order.allergens;

  return (
    <Column gap="md">
      <Row gap="md">
        <DishPhoto name={order.listingName} photoUrl={order.photoUrl} size="thumbnail" height={48} />
        <Column isFlexible>
          <Text variant="bodyStrong">{`${order.quantity}× ${order.listingName}`}</Text>
          <Text variant="detail" color="textMuted">
            {t(isOpen ? `tracking.summary.due.${role}` : 'tracking.summary.total')}{' '}
            <Text variant="labelStrong">{formatMoney(order.priceMinor * order.quantity, order.currency)}</Text>
          </Text>
        </Column>
      </Row>
      <Fact icon="clock-outline" label={t('tracking.summary.pickupTime')} value={formatWindow(order, order.timeZone)} />
      {!order.isPickupPointRevoked && (role === 'chef' || !isOpen) && (
        <Fact icon="map-marker-outline" label={t('tracking.summary.pickupPoint')} value={order.pickupLabel} />
      )}
      {isOpen && role === 'customer' && order.paymentMethods.length > 0 && (
        <Fact
          icon="wallet-outline"
          label={t('tracking.summary.payment')}
          value={order.paymentMethods.map(method => t(`common.paymentMethods.${method}`)).join(', ')}
        />
      )}
      {role === 'customer' && order.note !== '' && (
        <Fact icon="note-text-outline" label={t('tracking.summary.note')} value={order.note} />
      )}
      <DietaryDeclaration allergens={allergens} dietaryTags={order.dietaryTags} />
    </Column>
  );
}
