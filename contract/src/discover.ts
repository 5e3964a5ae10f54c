import { z } from 'zod';
import { pageQuerySchema } from './common';
import { latitudeSchema, longitudeSchema, queryNumberSchema } from './coordinates';
import { allergenSchema, dietaryTagSchema } from './dietary';
import { LIMITS } from './limits';
import { listingSummarySchema } from './listings';
import { visibleLocationSchema } from './pickupPoints';
import { pickupWindowSchema } from './pickupWindows';
import { createTextSchema } from './text';

export const DISTANCE_OPTIONS_KM = [1, 3, 5, 10, 25] as const;

export const PICKUP_TIME_FILTERS = ['now', 'today', 'tomorrow'] as const;
export const pickupTimeFilterSchema = z.enum(PICKUP_TIME_FILTERS);
export type PickupTimeFilter = z.infer<typeof pickupTimeFilterSchema>;

const commaSeparatedSchema = z.string().transform(text =>
  text
    .split(',')
    .map(value => value.trim().toLowerCase())
    .filter(value => value !== ''),
);

export const discoverFiltersSchema = z.object({
  lat: queryNumberSchema.pipe(latitudeSchema),
  lng: queryNumberSchema.pipe(longitudeSchema),
  maxDistanceKm: queryNumberSchema.pipe(
    z
      .number()
      .positive()
      .max(Math.max(...DISTANCE_OPTIONS_KM)),
  ),
  pickupTime: pickupTimeFilterSchema.optional(),
  q: createTextSchema(0, LIMITS.searchQueryMaxLength).optional(),
  excludeAllergens: commaSeparatedSchema.pipe(z.array(allergenSchema)).optional(),
  /** A listing must have every tag. A vegan listing also counts as vegetarian. */
  dietaryTags: commaSeparatedSchema.pipe(z.array(dietaryTagSchema)).optional(),
});
export type DiscoverFilters = z.infer<typeof discoverFiltersSchema>;

export const discoverQuerySchema = discoverFiltersSchema.extend(pageQuerySchema.shape);
export type DiscoverQuery = z.infer<typeof discoverQuerySchema>;

export const listingCardSchema = listingSummarySchema.extend({
  distanceMeters: z.number(),
  location: visibleLocationSchema,
  /** The earliest window that matches the time filter and can still be ordered. */
  nextWindow: pickupWindowSchema,
});
export type ListingCard = z.infer<typeof listingCardSchema>;

/** The smallest changes to an empty search that find listings. Each is null when no such change exists. */
export const discoverAlternativesSchema = z.object({
  widerDistanceKm: z.number().nullable(),
  laterPickupTime: z.enum(['today', 'tomorrow', 'any']).nullable(),
});
export type DiscoverAlternatives = z.infer<typeof discoverAlternativesSchema>;
