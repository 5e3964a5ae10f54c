import type { Order } from '@porchplate/contract';
import { useTranslation } from 'react-i18next';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { getDepartureAdvice, isPickupImminent } from '../tripTiming';
import { useStatusHeadline, type Headline } from './useStatusHeadline';
import type { Trip } from './useTrip';

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** Answers "when do I leave" whenever there is an ETA, and otherwise states the status. */
export function useCustomerHeadline(order: Order, trip: Trip, now: Date): Headline {
  const { t } = useTranslation();
  const { formatTime, formatDistance } = useFormatters();
  const name = useUserName()(order.chef);
  const headline = useStatusHeadline(order, 'customer', now);
  const { route } = trip;
  const appendDetail = (text: string): string => `${headline.detail} · ${text}`;

  if (!trip.destination) {
    return headline;
  }
  if (order.checkedInAt) {
    return { title: t('tracking.arrival.checkedIn'), detail: appendDetail(t('tracking.arrival.chefKnows', { name })) };
  }
  if (trip.isAtDestination) {
    return { ...headline, title: t('tracking.arrival.title') };
  }
  if (!route) {
    return headline;
  }

  const distance = t(`tracking.trip.distance.${trip.mode}`, { distance: formatDistance(route.distanceMeters) });
  const detail = appendDetail(preventLineBreaks(distance));
  if (!isPickupImminent(order, now)) {
    return { ...headline, detail };
  }
  const advice = getDepartureAdvice(order, route.durationSec, now);
  const title =
    advice.type === 'leave_by'
      ? t('tracking.trip.leaveBy', { time: preventLineBreaks(formatTime(advice.departureTime, order.timeZone)) })
      : t('tracking.trip.leaveNow');
  return { title, detail };
}
