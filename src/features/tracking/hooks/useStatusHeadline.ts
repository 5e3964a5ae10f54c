import { systemCancellationReasonSchema, type Order, type OrderRole } from '@porchplate/contract';
import { useTranslation } from 'react-i18next';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { getOtherParty } from '../../orders/orderParties';
import { useReadinessText } from './useReadinessText';

export interface Headline {
  title: string;
  detail: string;
}

/** The order's status in words, for either party. A closed order says who closed it and why. */
export function useStatusHeadline(order: Order, role: OrderRole, now: Date): Headline {
  const { t } = useTranslation();
  const { formatWindow } = useFormatters();
  const name = useUserName()(getOtherParty(order, role));
  const readiness = useReadinessText(order, now);
  const { status } = order;

  function describeClosure(closedStatus: 'declined' | 'cancelled'): string {
    const { actor = 'system', reason } = order.statusChanges.at(-1) ?? {};
    if (actor === 'system') {
      const systemReason = systemCancellationReasonSchema.safeParse(reason).data ?? 'party_unavailable';
      return t(`tracking.closure.system.${systemReason}`);
    }
    const subject = actor === role ? 'own' : 'other';
    const sentence = t(`tracking.closure.${closedStatus}.${subject}`, { name });
    return reason ? `${sentence} ${t('tracking.closure.reason', { reason })}` : sentence;
  }

  function getDetail(): string {
    switch (status) {
      case 'declined':
      case 'cancelled':
        return describeClosure(status);
      case 'no_show':
        return t('tracking.closure.noShow');
      case 'handed_over':
        return t(`tracking.handoff.${role}`, { name });
      case 'completed':
        return t(order.customerConfirmedAt ? `tracking.completion.${role}` : 'tracking.completion.automatic', { name });
      case 'requested':
        return formatWindow(order, order.timeZone);
      default:
        return readiness;
    }
  }

  return { title: t(`tracking.title.${role}.${status}`, { name }), detail: getDetail() };
}
