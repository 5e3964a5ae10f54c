import { z } from 'zod';
import { idSchema, inputTimestampSchema, pageQuerySchema, timestampSchema } from './common';
import { coordinatesSchema } from './coordinates';
import { allergenDeclarationSchema, allergenSchema, dietaryTagSchema } from './dietary';
import { LIMITS } from './limits';
import { orderActorSchema, orderRoleSchema, orderStatusSchema } from './orderTransitions';
import { locationShareSchema } from './shares';
import { createTextSchema } from './text';
import { paymentMethodSchema, userSummarySchema } from './users';

export const systemCancellationReasonSchema = z.enum([
  'request_unanswered',
  'pickup_point_revoked',
  'handoff_missing',
  'party_unavailable',
  'listing_removed',
]);
export type SystemCancellationReason = z.infer<typeof systemCancellationReasonSchema>;

export const orderStatusChangeSchema = z.object({
  status: orderStatusSchema,
  actor: orderActorSchema,
  /** The party's own words, or a SystemCancellationReason when the actor is the system. */
  reason: z.string().nullable(),
  createdAt: timestampSchema,
});
export type OrderStatusChange = z.infer<typeof orderStatusChangeSchema>;

export const pickupLocationSchema = coordinatesSchema.extend({ instructions: z.string() });

/** Every time carries the UTC offset of the pickup point. */
export const orderSchema = z.object({
  id: idSchema,
  /** Increases with every change, so that a client can discard older state. */
  version: z.int(),
  status: orderStatusSchema,
  listingId: idSchema,
  windowId: idSchema,
  customer: userSummarySchema,
  chef: userSummarySchema,
  listingName: z.string(),
  photoUrl: z.string().nullable(),
  /** The unit price that the order was placed with. */
  priceMinor: z.int(),
  currency: z.string(),
  quantity: z.int(),
  paymentMethods: z.array(paymentMethodSchema),
  allergens: allergenDeclarationSchema,
  /** Allergens that the chef declared after the order was placed. */
  addedAllergens: z.array(allergenSchema),
  dietaryTags: z.array(dietaryTagSchema),
  note: z.string(),
  pickupCode: z.string(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  timeZone: z.string(),
  pickupPointId: idSchema,
  pickupLabel: z.string(),
  isPickupPointRevoked: z.boolean(),
  /** Null unless the caller may see the exact pin. */
  pickupLocation: pickupLocationSchema.nullable(),
  /** The centre of the public area. Null when pickupLocation is set, the point is revoked or the order is closed. */
  approximateLocation: coordinatesSchema.nullable(),
  /** When the system cancels the order if the chef has not answered it or replaced its revoked point. */
  responseDeadline: timestampSchema.nullable(),
  /** Null until the listing's preparationMinutes or the chef give an estimate. */
  readyAt: timestampSchema.nullable(),
  checkedInAt: timestampSchema.nullable(),
  customerEtaSec: z.number().nullable(),
  handoffPhotoUrl: z.string().nullable(),
  chefConfirmedAt: timestampSchema.nullable(),
  customerConfirmedAt: timestampSchema.nullable(),
  /** Oldest first, starting with "requested". */
  statusChanges: z.array(orderStatusChangeSchema),
  /** The most recent share of each party. */
  shares: z.array(locationShareSchema),
  unreadMessageCount: z.int(),
  ratingStars: z.int().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Order = z.infer<typeof orderSchema>;

export const createOrderRequestSchema = z.object({
  windowId: idSchema,
  quantity: z.int().min(1).max(LIMITS.maxPortions),
  expectedPriceMinor: z.int().min(0).max(LIMITS.maxPriceMinor),
  /** When set, a changed currency is refused like a changed price. */
  expectedCurrency: createTextSchema(3, 3).optional(),
  note: createTextSchema(0, LIMITS.orderNoteMaxLength).optional(),
});
export type CreateOrderRequest = z.infer<typeof createOrderRequestSchema>;

export const listOrdersQuerySchema = pageQuerySchema.extend({
  role: orderRoleSchema,
  /** "active" lists unclosed orders, soonest window first. "past" and no state list the newest first. */
  state: z.enum(['active', 'past']).optional(),
});
export type ListOrdersQuery = z.infer<typeof listOrdersQuerySchema>;

export const closeOrderRequestSchema = z.object({ reason: createTextSchema(0, LIMITS.reasonMaxLength).nullish() });

export const setReadyTimeRequestSchema = z.object({ readyAt: inputTimestampSchema });
