import { isReadyTimeEditable, OPEN_ORDER_STATUSES, type Order } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { OrderNote } from '../../dashboard/components/OrderNote';
import { calculateEarlyArrivalSec } from '../../dashboard/readyTime';
import { useCustomerShare } from '../../shares/hooks/useCustomerShare';
import { useDeadlineText } from '../hooks/useDeadlineText';

function EarlyArrivalNotice({ order, now }: { order: Order; now: Date }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const name = useUserName()(order.customer);
  const share = useCustomerShare(order);
  const earlyArrivalSec = share?.state === 'live' ? calculateEarlyArrivalSec(order, share.etaSec, now) : null;
  if (earlyArrivalSec === null) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      message={t('tracking.chefNotices.early', { name, duration: formatDuration(earlyArrivalSec) })}
    />
  );
}

export function ChefNotices({ order, now }: { order: Order; now: Date }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, pickupPointId } = order;
  const isRevoked = order.isPickupPointRevoked && OPEN_ORDER_STATUSES.includes(status);
  const deadline = useDeadlineText(order, now);

  return (
    <>
      {isRevoked && (
        <Notice
          tone="danger"
          icon="map-marker-off-outline"
          title={t('tracking.chefNotices.revokedTitle')}
          message={[
            t('tracking.chefNotices.revokedMessage'),
            deadline && t('tracking.notices.revokedDeadline', { deadline }),
          ].join(' ')}
          action={{
            label: t('tracking.chefNotices.revokedAction'),
            onPress: () => navigation.navigate('PickupPointEditor', { pickupPointId }),
          }}
        />
      )}
      <OrderNote order={order} />
      {status === 'requested' && !isRevoked && deadline && (
        <Notice tone="info" icon="timer-sand" message={t('tracking.notices.requestDeadline', { deadline })} />
      )}
      {isReadyTimeEditable(status) && !order.checkedInAt && <EarlyArrivalNotice order={order} now={now} />}
    </>
  );
}
