import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { allergenDeclarationSchema, dietaryTagListSchema } from './dietary';
import { LIMITS } from './limits';
import { currencySchema } from './money';
import { visibleLocationSchema } from './pickupPoints';
import { pickupWindowInputSchema, pickupWindowSchema } from './pickupWindows';
import { createTextSchema } from './text';
import { paymentMethodSchema, userSummarySchema } from './users';

export const listingSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string(),
  photoUrl: z.string().nullable(),
  priceMinor: z.int(),
  currency: z.string(),
  allergens: allergenDeclarationSchema,
  dietaryTags: dietaryTagListSchema,
  /** The badges include verified_location only while this listing's own point is verified. */
  chef: userSummarySchema,
  pickupLabel: z.string(),
  timeZone: z.string(),
});
export type ListingSummary = z.infer<typeof listingSummarySchema>;

export const listingSchema = listingSummarySchema.extend({
  photoId: idSchema.nullable(),
  published: z.boolean(),
  /** True after a moderator removed the listing. */
  isRemoved: z.boolean(),
  pickupPointId: idSchema,
  /** Null while the point is revoked. Only the listing's chef can read such a listing. */
  location: visibleLocationSchema.nullable(),
  /** Null unless location is exact. */
  pickupInstructions: z.string().nullable(),
  /** Minutes before a window's start. Null closes ordering at the window's end. */
  orderCutoffMinutes: z.int().nullable(),
  preparationMinutes: z.int().nullable(),
  maxQuantity: z.int().nullable(),
  paymentMethods: z.array(paymentMethodSchema),
  isChefFollowed: z.boolean(),
  windows: z.array(pickupWindowSchema),
  createdAt: timestampSchema,
});
export type Listing = z.infer<typeof listingSchema>;

export const createListingRequestSchema = z.object({
  pickupPointId: idSchema,
  name: createTextSchema(LIMITS.listingNameMinLength, LIMITS.listingNameMaxLength),
  description: createTextSchema(0, LIMITS.listingDescriptionMaxLength),
  priceMinor: z.int().min(0).max(LIMITS.maxPriceMinor),
  currency: currencySchema,
  published: z.boolean(),
  windows: z.array(pickupWindowInputSchema).max(LIMITS.maxUpcomingWindowCount),
  photoId: idSchema.nullish(),
  allergens: allergenDeclarationSchema.optional(),
  dietaryTags: dietaryTagListSchema.optional(),
  orderCutoffMinutes: z.int().min(0).max(LIMITS.maxOrderCutoffMinutes).nullish(),
  preparationMinutes: z.int().min(1).max(LIMITS.maxPreparationMinutes).nullish(),
  maxQuantity: z.int().min(1).max(LIMITS.maxPortions).nullish(),
});
export type CreateListingRequest = z.infer<typeof createListingRequestSchema>;

/** windows may also hold past windows, which do not count towards the limit. The server counts the upcoming ones. */
export const updateListingRequestSchema = createListingRequestSchema
  .extend({ windows: z.array(pickupWindowInputSchema) })
  .partial();
export type UpdateListingRequest = z.infer<typeof updateListingRequestSchema>;
