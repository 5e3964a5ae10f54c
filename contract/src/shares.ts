import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { coordinatesSchema } from './coordinates';
import { travelModeSchema } from './routing';

export const SHARE_DURATIONS_MINUTES = [15, 30, 60] as const;

export const positionSchema = coordinatesSchema.extend({ accuracyMeters: z.number().min(0).max(1_000_000) });
export type Position = z.infer<typeof positionSchema>;

export const sharedPositionSchema = positionSchema.extend({ recordedAt: timestampSchema });
export type SharedPosition = z.infer<typeof sharedPositionSchema>;

export const locationShareSchema = z.object({
  id: idSchema,
  orderId: idSchema,
  sharerId: idSchema,
  travelMode: travelModeSchema,
  /** Absolute link to the share page. Null for everyone but the sharer. */
  url: z.string().nullable(),
  expiresAt: timestampSchema,
  isEnded: z.boolean(),
  position: sharedPositionSchema.nullable(),
  etaSec: z.number().nullable(),
});
export type LocationShare = z.infer<typeof locationShareSchema>;

/** One of the caller's own active shares. */
export const activeShareSchema = locationShareSchema.extend({
  listingName: z.string(),
  recipientName: z.string().nullable(),
});
export type ActiveShare = z.infer<typeof activeShareSchema>;

export const createShareRequestSchema = z.object({
  durationMinutes: z.literal(SHARE_DURATIONS_MINUTES),
  travelMode: travelModeSchema,
});
export type CreateShareRequest = z.infer<typeof createShareRequestSchema>;
