import type { Order } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { createStyles, RADIUS, SPACING } from '../../../theme';
import { PickupCode } from './PickupCode';

/** What the customer needs for the last metres: where to go and the code to give. */
export function ArrivalGuide({ order }: { order: Order }): ReactElement {
  const styles = useStyles();
  const instructions = order.pickupLocation?.instructions;
  return (
    <Column gap="md" style={styles.card}>
      <Row align="flex-start">
        <Icon name="map-marker" size={22} color="primary" />
        <Column isFlexible>
          <Text variant="heading">{order.pickupLabel}</Text>
          {instructions ? <Text>{instructions}</Text> : null}
        </Column>
      </Row>
      <PickupCode code={order.pickupCode} isLarge />
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  card: { padding: SPACING.md, borderRadius: RADIUS.card, backgroundColor: colors.primaryContainer },
}));
