import { z } from 'zod';
import { coordinatesSchema, queryCoordinatesSchema } from './coordinates';
import { LIMITS } from './limits';
import { createTextSchema } from './text';

export const geocodeKindSchema = z.enum([
  'address',
  'street',
  'intersection',
  'neighbourhood',
  'park',
  'market',
  'station',
  'postcode',
  'landmark',
  'town',
]);
export type GeocodeKind = z.infer<typeof geocodeKindSchema>;

export const geocodeQuerySchema = z.object({
  q: createTextSchema(1, LIMITS.searchQueryMaxLength),
  origin: queryCoordinatesSchema.optional(),
});
export type GeocodeQuery = z.infer<typeof geocodeQuerySchema>;

export const geocodeResultSchema = coordinatesSchema.extend({
  label: z.string(),
  /** The enclosing neighbourhood, town or country. Empty when unknown. */
  areaLabel: z.string(),
  kind: geocodeKindSchema,
});
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;

export const reverseGeocodeQuerySchema = z.object({ position: queryCoordinatesSchema });

export const reverseGeocodeResultSchema = z.object({ label: z.string().nullable() });
export type ReverseGeocodeResult = z.infer<typeof reverseGeocodeResultSchema>;
