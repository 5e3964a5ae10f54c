import type { PickupWindow } from '@porchplate/contract';
import { useTranslation } from 'react-i18next';
import { getWindowAvailability } from '../windowAvailability';

/** Returns a function that gives "3 left", "Sold out" or "Ordering closed". */
export function useAvailabilityLabel(): (pickupWindow: PickupWindow, now: Date) => string {
  const { t } = useTranslation();
  return (pickupWindow, now) => {
    const availability = getWindowAvailability(pickupWindow, now);
    return availability === 'open'
      ? t('listings.remainingPortions', { count: pickupWindow.remainingPortions })
      : t(`listings.${availability}`);
  };
}
