import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListOrdersInfiniteQuery } from '../../../api/orders';
import { listPageItems } from '../../../api/pages';
import { toRequestError } from '../../../api/requestError';
import { Notice } from '../../../components/Notice';
import { useErrorMessage } from '../../../hooks/useErrorMessage';

export function OrderError({ error, windowId }: { error: unknown; windowId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const message = useErrorMessage()(error);
  const { code } = toRequestError(error);
  const { data: activeOrders } = useListOrdersInfiniteQuery({ role: 'customer', state: 'active' });
  const existingOrder = listPageItems(activeOrders).find(order => order.windowId === windowId);

  // The server may have stored the order and only the response was lost.
  if (code === 'network_error' && existingOrder) {
    return (
      <Notice
        tone="info"
        icon="information-outline"
        message={t('listings.orderBar.existingOrder')}
        action={{
          label: t('listings.orderBar.viewOrder'),
          onPress: () => navigation.navigate('Order', { orderId: existingOrder.id }),
        }}
      />
    );
  }
  if (code === 'sold_out') {
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title={message}
        message={t('listings.orderBar.soldOutDetail')}
      />
    );
  }
  return (
    <Notice tone={code === 'price_changed' ? 'warning' : 'danger'} icon="alert-circle-outline" message={message} />
  );
}
