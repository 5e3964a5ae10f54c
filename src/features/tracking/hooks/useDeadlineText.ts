import type { Order } from '@porchplate/contract';
import { useFormatters } from '../../../i18n/useFormatters';

/** The order's responseDeadline as "5:30 PM", or "5:30 PM (Friday)" on another day than now. */
export function useDeadlineText({ responseDeadline, timeZone }: Order, now: Date): string | null {
  const { formatTime, formatDay } = useFormatters();
  if (!responseDeadline) {
    return null;
  }
  const time = formatTime(responseDeadline, timeZone);
  const day = formatDay(responseDeadline, timeZone);
  return day === formatDay(now, timeZone) ? time : `${time} (${day})`;
}
