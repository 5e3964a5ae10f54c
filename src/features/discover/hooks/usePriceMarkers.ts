import type { ListingCard } from '@porchplate/contract';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { estimateLabelSize } from '../../../components/map/MarkerView';
import { useFormatters } from '../../../i18n/useFormatters';
import type { MapMarker } from '../../../services/mapTypes';
import { clusterCards } from '../clusterCards';

export interface PriceMarker extends MapMarker {
  cards: ListingCard[];
}

/** One marker for each cluster of cards, so that none overlap on a map with the scale metersPerPoint. */
export function usePriceMarkers(cards: ListingCard[], metersPerPoint: number): PriceMarker[] {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { formatMoney, formatShortMoney } = useFormatters();

  function formatMarkerText({ priceMinor, currency }: ListingCard, hasOtherCards: boolean): string {
    const price = formatShortMoney(priceMinor, currency);
    return hasOtherCards ? t('discover.map.groupMarker', { price }) : price;
  }

  const maxTextLength = Math.max(0, ...cards.map(card => formatMarkerText(card, true).length));
  const { width, height } = estimateLabelSize(maxTextLength, fontScale);
  const clusters = clusterCards(cards, { widthMeters: width * metersPerPoint, heightMeters: height * metersPerPoint });

  return clusters.map(cluster => {
    const { name, priceMinor, currency } = cluster.cheapestCard;
    const price = formatMoney(priceMinor, currency);
    const count = cluster.cards.length;
    return {
      id: cluster.id,
      kind: 'label',
      coordinates: cluster.location,
      text: formatMarkerText(cluster.cheapestCard, count > 1),
      accessibilityLabel:
        count > 1 ? t('discover.map.groupMarkerLabel', { count, price }) : t('discover.map.marker', { name, price }),
      cards: cluster.cards,
    };
  });
}
