import { formatQueryCoordinates, type ListingCard } from '@porchplate/contract';

export interface CardGroup {
  id: string;
  cards: ListingCard[];
  cheapestCard: ListingCard;
}

/** A chef's dishes share a point, and all hidden pins of one grid cell share its centre. */
export function groupCardsByLocation(cards: ListingCard[]): CardGroup[] {
  const groupById = new Map<string, CardGroup>();
  for (const card of cards) {
    const id = formatQueryCoordinates(card.location);
    const group = groupById.get(id) ?? { id, cards: [], cheapestCard: card };
    group.cards.push(card);
    if (card.priceMinor < group.cheapestCard.priceMinor) {
      group.cheapestCard = card;
    }
    groupById.set(id, group);
  }
  return [...groupById.values()];
}
