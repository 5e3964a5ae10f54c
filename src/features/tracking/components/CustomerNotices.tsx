import { OPEN_ORDER_STATUSES, PORTION_RELEASING_STATUSES, type Order } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { useDeadlineText } from '../hooks/useDeadlineText';
import type { Trip } from '../hooks/useTrip';
import { getDepartureAdvice } from '../tripTiming';

export function CustomerNotices({ order, trip, now }: { order: Order; trip: Trip; now: Date }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatDistance } = useFormatters();
  const name = useUserName()(order.chef);
  const { status, timeZone, addedAllergens } = order;
  const isRevoked = order.isPickupPointRevoked && OPEN_ORDER_STATUSES.includes(status);
  const advice = trip.route && !order.checkedInAt ? getDepartureAdvice(order, trip.route.durationSec, now) : undefined;
  const deadline = useDeadlineText(order, now);

  return (
    <>
      {addedAllergens.length > 0 && !PORTION_RELEASING_STATUSES.includes(status) && (
        <Notice
          tone="danger"
          icon="alert-outline"
          title={t('tracking.notices.allergensTitle', { count: addedAllergens.length })}
          message={t('tracking.notices.allergensMessage', {
            name,
            allergens: addedAllergens.map(allergen => t(`common.allergens.${allergen}`).toLowerCase()).join(', '),
          })}
        />
      )}
      {isRevoked && (
        <Notice
          tone="warning"
          icon="map-marker-off-outline"
          title={t('tracking.notices.revokedTitle')}
          message={[
            t('tracking.notices.revokedMessage', { name }),
            deadline && t('tracking.notices.revokedDeadline', { deadline }),
          ].join(' ')}
        />
      )}
      {status === 'requested' && !isRevoked && (
        <Notice
          tone="info"
          icon="timer-sand"
          message={[
            t(order.pickupLocation ? 'tracking.notices.requestedExact' : 'tracking.notices.requestedApproximate', {
              name,
            }),
            deadline && t('tracking.notices.requestDeadline', { deadline }),
          ].join(' ')}
        />
      )}
      {trip.isEtaUnavailable && trip.straightLineMeters !== undefined && (
        <Notice
          tone="neutral"
          icon="map-marker-distance"
          title={t('tracking.trip.etaUnavailable')}
          message={t('tracking.trip.straightLine', { distance: formatDistance(trip.straightLineMeters) })}
        />
      )}
      {advice?.type === 'late' && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title={t('tracking.notices.lateTitle')}
          message={t('tracking.notices.lateMessage', {
            name,
            arrivalTime: formatTime(advice.arrivalTime, timeZone),
            endTime: formatTime(order.endsAt, timeZone),
          })}
        />
      )}
    </>
  );
}
