import type { Order } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { createStyles, RADIUS, SPACING } from '../../../theme';
import { OrderNote } from '../../dashboard/components/OrderNote';

/** What the chef checks before the food changes hands. */
export function HandoffSummary({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const getUserName = useUserName();

  return (
    <Card>
      <Row gap="md">
        <Avatar user={order.customer} />
        <Column isFlexible>
          <Text variant="heading">{getUserName(order.customer)}</Text>
          <Text variant="detail" color="textMuted">
            {order.quantity}× {order.listingName}
          </Text>
        </Column>
      </Row>
      <Row align="stretch" isWrapping>
        <Column accessible style={[styles.tile, styles.codeTile]}>
          <Text variant="caption" color="primary">
            {t('handoff.code')}
          </Text>
          <Text variant="display" color="primary" style={styles.code}>
            {order.pickupCode}
          </Text>
        </Column>
        <Column accessible style={styles.tile}>
          <Text variant="caption" color="textMuted">
            {t('handoff.amount')}
          </Text>
          <Text variant="display">{formatMoney(order.priceMinor * order.quantity, order.currency)}</Text>
        </Column>
      </Row>
      <OrderNote order={order} />
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  codeTile: { backgroundColor: colors.primaryContainer },
  code: { letterSpacing: 3 },
}));
