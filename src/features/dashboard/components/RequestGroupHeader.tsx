import type { Order } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useFormatters } from '../../../i18n/useFormatters';
import { useSlotAction } from '../hooks/useSlotAction';

export function RequestGroupHeader({ orders }: { orders: [Order, ...Order[]] }): ReactElement {
  const { t } = useTranslation();
  const { formatWindow } = useFormatters();
  const showError = useErrorToast();
  const runSlotAction = useSlotAction(orders);
  const isLargeText = useIsLargeText();
  const [slot] = orders;

  return (
    <Row isWrapping>
      <Column style={[styles.description, isLargeText && styles.fullWidth]}>
        <Text variant="labelStrong">{formatWindow(slot, slot.timeZone)}</Text>
        <Text variant="detail" color="textMuted">
          {t('dashboard.requests.groupCount', { count: orders.length })} · {slot.pickupLabel}
        </Text>
      </Column>
      {orders.some(order => order.note === '') && (
        <Button
          label={t('dashboard.slot.accept')}
          variant="tonal"
          size="small"
          onPress={() => runSlotAction({ action: 'accept', slot }).catch(showError)}
          requiresConnection
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ description: { flexGrow: 1, flexBasis: 140 }, fullWidth: { flexBasis: '100%' } });
