import type { Order } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { useUserName } from '../../../hooks/useUserName';

/** The customer's note, never truncated: it may name an allergy. */
export function OrderNote({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const getUserName = useUserName();
  if (order.note === '') {
    return null;
  }
  return (
    <View accessible aria-label={t('dashboard.order.note', { name: getUserName(order.customer), note: order.note })}>
      <Notice tone="warning" icon="note-text-outline" message={order.note} />
    </View>
  );
}
