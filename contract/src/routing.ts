import { z } from 'zod';
import { languageSchema } from './common';
import { coordinatesSchema, queryCoordinatesSchema } from './coordinates';

export const travelModeSchema = z.enum(['walk', 'drive']);
export type TravelMode = z.infer<typeof travelModeSchema>;

export const routeQuerySchema = z.object({
  from: queryCoordinatesSchema,
  to: queryCoordinatesSchema,
  mode: travelModeSchema,
  /** Language of the maneuver instructions. Defaults to the caller's stored language. */
  language: languageSchema.optional(),
});
export type RouteQuery = z.infer<typeof routeQuerySchema>;

export const maneuverTypeSchema = z.enum([
  'depart',
  'straight',
  'slight_left',
  'left',
  'slight_right',
  'right',
  'u_turn',
  'roundabout',
  'merge',
  'stairs',
  'ferry',
  'arrive',
]);
export type ManeuverType = z.infer<typeof maneuverTypeSchema>;

export const maneuverSchema = z.object({
  type: maneuverTypeSchema,
  instruction: z.string(),
  distanceMeters: z.number(),
  durationSec: z.number(),
  /** Index into the route's geometry at which the maneuver starts. */
  geometryIndex: z.int(),
});
export type Maneuver = z.infer<typeof maneuverSchema>;

export const routeSchema = z.object({
  durationSec: z.number(),
  distanceMeters: z.number(),
  geometry: z.array(coordinatesSchema),
  maneuvers: z.array(maneuverSchema),
});
export type Route = z.infer<typeof routeSchema>;
