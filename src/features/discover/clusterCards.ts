import type { Coordinates, ListingCard } from '@porchplate/contract';
import { getMetersPerLongitudeDegree, METERS_PER_LATITUDE_DEGREE } from '../../components/map/cameraBounds';

export interface CardCluster {
  /** The id of the first card. */
  id: string;
  /** The location of the first card. */
  location: Coordinates;
  cards: ListingCard[];
  cheapestCard: ListingCard;
}

/** The ground that one marker covers. */
export interface MarkerExtent {
  widthMeters: number;
  heightMeters: number;
}

function isOverlapping(first: Coordinates, second: Coordinates, extent: MarkerExtent): boolean {
  return (
    Math.abs(first.lat - second.lat) * METERS_PER_LATITUDE_DEGREE <= extent.heightMeters &&
    Math.abs(first.lng - second.lng) * getMetersPerLongitudeDegree(first.lat) <= extent.widthMeters
  );
}

/**
 * Joins the cards whose markers would overlap. Without an extent it joins only equal locations: a chef's dishes share
 * a point, and all hidden pins of one grid cell share its centre.
 */
export function clusterCards(
  cards: ListingCard[],
  extent: MarkerExtent = { widthMeters: 0, heightMeters: 0 },
): CardCluster[] {
  const clusters: CardCluster[] = [];
  for (const card of cards) {
    const cluster = clusters.find(({ location }) => isOverlapping(location, card.location, extent));
    if (!cluster) {
      clusters.push({ id: card.id, location: card.location, cards: [card], cheapestCard: card });
      continue;
    }
    cluster.cards.push(card);
    if (card.priceMinor < cluster.cheapestCard.priceMinor) {
      cluster.cheapestCard = card;
    }
  }
  return clusters;
}
