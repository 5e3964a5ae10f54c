import { AWAITING_HANDOFF_STATUSES, OPEN_ORDER_STATUSES, type Order } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useNow } from '../../../hooks/useNow';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../services/ServicesContext';
import { ChefOrderActions } from '../../dashboard/components/ChefOrderActions';
import { OwnShareControl } from '../../shares/components/OwnShareControl';
import { ReceivedShareNotice } from '../../shares/components/ReceivedShareNotice';
import { useStatusHeadline } from '../hooks/useStatusHeadline';
import { ChefNotices } from './ChefNotices';
import { OrderLayout } from './OrderLayout';

const CLOCK_INTERVAL_MS = 10_000;

export function ChefOrderView({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const now = useNow(CLOCK_INTERVAL_MS);
  const permission = usePermission('location');
  const { title, detail } = useStatusHeadline(order, 'chef', now);
  const isOpen = OPEN_ORDER_STATUSES.includes(order.status);

  return (
    <OrderLayout
      order={order}
      role="chef"
      headline={{ title, detail: isOpen ? `${order.quantity}× ${order.listingName}\n${detail}` : detail }}
      notices={<ChefNotices order={order} now={now} />}
      actions={isOpen ? <ChefOrderActions order={order} size="large" /> : null}
    >
      {AWAITING_HANDOFF_STATUSES.includes(order.status) && (
        <>
          <ReceivedShareNotice order={order} sharer={order.customer} />
          <OwnShareControl order={order} role="chef" permission={permission} />
          {permission.status === 'blocked' && (
            <Button
              variant="plain"
              size="small"
              label={t('common.openSettings')}
              onPress={() => permissions.openSettings()}
            />
          )}
        </>
      )}
      {order.ratingStars !== null && (
        <Notice tone="primary" icon="star" message={t('tracking.rating', { count: order.ratingStars })} />
      )}
    </OrderLayout>
  );
}
