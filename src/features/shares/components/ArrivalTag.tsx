import { AWAITING_HANDOFF_STATUSES, calculateDistanceMeters, type Order } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../../components/Tag';
import { useFormatters } from '../../../i18n/useFormatters';
import { useCustomerShare } from '../hooks/useCustomerShare';
import { ICON_BY_TRAVEL_MODE } from '../travelModeIcons';

/** Tells the chef how close the customer is. */
export function ArrivalTag({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration, formatDistance } = useFormatters();
  const share = useCustomerShare(order);

  if (!AWAITING_HANDOFF_STATUSES.includes(order.status)) {
    return null;
  }
  if (order.checkedInAt) {
    return <Tag tone="success" icon="map-marker-check" label={t('shares.arrival.here')} />;
  }
  if (!share) {
    return null;
  }
  if (share.state === 'ended') {
    return <Tag icon="map-marker-off-outline" label={t('shares.ended')} />;
  }
  if (share.state === 'paused') {
    return <Tag tone="warning" icon="pause" label={t('shares.paused')} />;
  }
  if (!share.position || !order.pickupLocation) {
    return <Tag tone="info" icon="access-point" label={t('shares.arrival.sharing')} />;
  }
  const remaining =
    share.etaSec === null
      ? formatDistance(calculateDistanceMeters(share.position, order.pickupLocation))
      : formatDuration(share.etaSec);
  return (
    <Tag tone="info" icon={ICON_BY_TRAVEL_MODE[share.travelMode]} label={t('shares.arrival.away', { remaining })} />
  );
}
