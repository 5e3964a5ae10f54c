import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { coordinatesSchema } from './coordinates';
import { LIMITS } from './limits';
import { createTextSchema } from './text';

export const precisionModeSchema = z.enum(['after_accept', 'always']);
export type PrecisionMode = z.infer<typeof precisionModeSchema>;

export const verificationStatusSchema = z.enum(['none', 'pending', 'verified', 'rejected']);
export type VerificationStatus = z.infer<typeof verificationStatusSchema>;

export const visibleLocationSchema = coordinatesSchema.extend({ precision: z.enum(['approximate', 'exact']) });
export type VisibleLocation = z.infer<typeof visibleLocationSchema>;

/** A pickup point as its own chef sees it. */
export const pickupPointSchema = coordinatesSchema.extend({
  id: idSchema,
  label: z.string(),
  instructions: z.string(),
  precisionMode: precisionModeSchema,
  timeZone: z.string(),
  verification: verificationStatusSchema,
  verificationPhotoUrl: z.string().nullable(),
  rejectionReason: z.string().nullable(),
  published: z.boolean(),
  revokedAt: timestampSchema.nullable(),
  listingCount: z.int(),
  openOrderCount: z.int(),
  createdAt: timestampSchema,
});
export type PickupPoint = z.infer<typeof pickupPointSchema>;

export const createPickupPointRequestSchema = coordinatesSchema.extend({
  label: createTextSchema(1, LIMITS.pickupLabelMaxLength),
  instructions: createTextSchema(0, LIMITS.pickupInstructionsMaxLength),
  precisionMode: precisionModeSchema,
});
export type CreatePickupPointRequest = z.infer<typeof createPickupPointRequestSchema>;

export const updatePickupPointRequestSchema = createPickupPointRequestSchema.partial();
export type UpdatePickupPointRequest = z.infer<typeof updatePickupPointRequestSchema>;

export const moveListingsRequestSchema = z.object({ pickupPointId: idSchema });
export type MoveListingsRequest = z.infer<typeof moveListingsRequestSchema>;
