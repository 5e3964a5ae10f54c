import { buildListingCard, buildWindow, NOW } from '../../testing/factories';
import { filterCachedCards } from './filterCachedCards';

const NO_FILTERS = { maxDistanceKm: 3, excludedAllergens: [], dietaryTags: [] };

describe('filterCachedCards', () => {
  it.each([
    ['an excluded allergen', { allergens: ['peanuts'] }, { excludedAllergens: ['peanuts'] }],
    ['no declaration under an allergen filter', { allergens: null }, { excludedAllergens: ['peanuts'] }],
    ['a missing dietary tag', { dietaryTags: ['vegetarian'] }, { dietaryTags: ['vegan'] }],
    ['a distance past the maximum', { distanceMeters: 1100 }, { maxDistanceKm: 1 }],
    ['closed ordering', { nextWindow: buildWindow({ orderingClosesAt: NOW.toISOString() }) }, {}],
  ])('drops a card with %s', (_description, cardFields, filters) => {
    expect(filterCachedCards([buildListingCard(cardFields)], { ...NO_FILTERS, ...filters }, NOW)).toEqual([]);
  });

  it.each([
    ['no declaration and no allergen filter', { allergens: null }, {}],
    ['only other allergens', { allergens: ['milk'] }, { excludedAllergens: ['peanuts'] }],
    ['a vegan tag under the vegetarian filter', { dietaryTags: ['vegan'] }, { dietaryTags: ['vegetarian'] }],
  ])('keeps a card with %s', (_description, cardFields, filters) => {
    expect(filterCachedCards([buildListingCard(cardFields)], { ...NO_FILTERS, ...filters }, NOW)).toHaveLength(1);
  });
});
