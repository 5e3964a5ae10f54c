import type { Order } from '@porchplate/contract';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';
import { isPickupImminent } from '../tripTiming';

/** When an open order can be collected: its ready time, or else its window. */
export function useReadinessText(order: Order, now: Date): string {
  const { t } = useTranslation();
  const { formatTime, formatWindow } = useFormatters();
  const { status, readyAt, startsAt, timeZone } = order;

  if (!readyAt || !isPickupImminent(order, now)) {
    return formatWindow(order, timeZone);
  }
  if (status === 'ready') {
    return now < new Date(startsAt)
      ? t('tracking.readiness.from', { time: formatTime(startsAt, timeZone) })
      : t('tracking.readiness.now');
  }
  return now > new Date(readyAt)
    ? t('tracking.readiness.soon')
    : t('tracking.readiness.about', { time: formatTime(readyAt, timeZone) });
}
