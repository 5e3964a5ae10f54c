import type { Order } from '@porchplate/contract';
import { useTranslation } from 'react-i18next';
import { useChangeOrderMutation } from '../../../api/orders';
import { useConfirm } from '../../../components/Confirm';
import { useErrorToast } from '../../../hooks/useErrorMessage';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import type { Trip } from './useTrip';

/** Returns a function that checks in. It asks first away from the pin and before the window. */
export function useCheckIn(order: Order, trip: Trip): () => Promise<void> {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const { formatDistance, formatWindow } = useFormatters();
  const name = useUserName()(order.chef);
  const confirm = useConfirm();
  const showError = useErrorToast();
  const [changeOrder] = useChangeOrderMutation();

  function listWarnings(): string[] {
    const warnings: string[] = [];
    if (trip.straightLineMeters === undefined) {
      warnings.push(t('tracking.checkIn.unknownPosition'));
    } else if (!trip.isAtDestination) {
      warnings.push(t('tracking.checkIn.far', { distance: formatDistance(trip.straightLineMeters) }));
    }
    if (clock.now() < new Date(order.startsAt)) {
      warnings.push(t('tracking.checkIn.early', { pickupTime: formatWindow(order, order.timeZone) }));
    }
    return warnings;
  }

  return async () => {
    const warnings = listWarnings();
    const isConfirmed =
      warnings.length === 0 ||
      (await confirm({
        title: t('tracking.checkIn.title'),
        message: [...warnings, t('tracking.checkIn.effect', { name })].join(' '),
        confirmLabel: t('tracking.checkIn.confirm'),
        cancelLabel: t('tracking.checkIn.cancel'),
      }));
    if (isConfirmed) {
      await changeOrder({ orderId: order.id, action: 'check-in' })
        .unwrap()
        .then(() => haptics.trigger('success'), showError);
    }
  };
}
