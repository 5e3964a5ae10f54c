import type { Allergen } from '@porchplate/contract';

/** An undeclared dish (allergens is null) conflicts with any exclusion. */
export function hasAllergenConflict(allergens: Allergen[] | null, excludedAllergens: Allergen[]): boolean {
  return excludedAllergens.some(allergen => allergens === null || allergens.includes(allergen));
}
