import type { DietaryTag, ListingCard } from '@porchplate/contract';
import type { Preferences } from '../../store/preferencesSlice';
import { hasAllergenConflict } from '../listings/allergenConflict';
import { getWindowAvailability } from '../listings/windowAvailability';

type RememberedFilters = Pick<Preferences, 'maxDistanceKm' | 'excludedAllergens' | 'dietaryTags'>;

function hasDietaryTag(card: ListingCard, tag: DietaryTag): boolean {
  return card.dietaryTags.includes(tag) || (tag === 'vegetarian' && card.dietaryTags.includes('vegan'));
}

/** The cache may have been filled earlier and under other filters. */
export function filterCachedCards(cards: ListingCard[], filters: RememberedFilters, now: Date): ListingCard[] {
  return cards.filter(
    card =>
      !hasAllergenConflict(card.allergens, filters.excludedAllergens) &&
      filters.dietaryTags.every(tag => hasDietaryTag(card, tag)) &&
      card.distanceMeters <= filters.maxDistanceKm * 1000 &&
      getWindowAvailability(card.nextWindow, now) === 'open',
  );
}
