import type { ListingCard } from '@porchplate/contract';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';

const APPROXIMATE_STEP_METERS = 100;

/** The distance to an approximate location is rounded, because it is measured to the centre of an area. */
export function useCardDistance({ distanceMeters, location }: ListingCard): string {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  if (location.precision === 'exact') {
    return formatDistance(distanceMeters);
  }
  const stepCount = Math.max(1, Math.round(distanceMeters / APPROXIMATE_STEP_METERS));
  return t('discover.card.approximateDistance', { distance: formatDistance(stepCount * APPROXIMATE_STEP_METERS) });
}
