import { z } from 'zod';
import { idSchema, languageSchema, timestampSchema } from './common';
import { LIMITS } from './limits';
import { createTextSchema } from './text';

export const badgeSchema = z.enum(['verified_id', 'verified_location', 'top_rated']);
export type Badge = z.infer<typeof badgeSchema>;

export const PAYMENT_METHODS = ['cash', 'card', 'payment_app', 'bank_transfer'] as const;
export const paymentMethodSchema = z.enum(PAYMENT_METHODS);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

/** What one user sees of another. */
export const userSummarySchema = z.object({
  id: idSchema,
  /** Null after the account is deleted. */
  displayName: z.string().nullable(),
  photoUrl: z.string().nullable(),
  badges: z.array(badgeSchema),
  /** Null below three ratings. */
  rating: z.object({ average: z.number(), count: z.int() }).nullable(),
});
export type UserSummary = z.infer<typeof userSummarySchema>;

export const notificationSettingsSchema = z.object({
  orders: z.boolean(),
  arrivals: z.boolean(),
  messages: z.boolean(),
  followedChefs: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

/** The clock of the times in notifications: 12 or 24 hours. */
const hourCycleSchema = z.enum(['h12', 'h23']);
export type HourCycle = z.infer<typeof hourCycleSchema>;

export const userSchema = userSummarySchema.extend({
  displayName: z.string(),
  email: z.string(),
  photoId: idSchema.nullable(),
  isChef: z.boolean(),
  isModerator: z.boolean(),
  bio: z.string(),
  paymentMethods: z.array(paymentMethodSchema),
  language: languageSchema,
  /** Null selects the language's own. */
  hourCycle: hourCycleSchema.nullable(),
  notificationSettings: notificationSettingsSchema,
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

/** An omitted optional field keeps its stored value. */
export const saveProfileRequestSchema = z.object({
  displayName: createTextSchema(LIMITS.displayNameMinLength, LIMITS.displayNameMaxLength),
  isChef: z.boolean(),
  photoId: idSchema.nullish(),
  bio: createTextSchema(0, LIMITS.bioMaxLength).optional(),
  paymentMethods: z.array(paymentMethodSchema).max(PAYMENT_METHODS.length).optional(),
});
export type SaveProfileRequest = z.infer<typeof saveProfileRequestSchema>;

export const updateSettingsRequestSchema = z.object({
  language: languageSchema.optional(),
  hourCycle: hourCycleSchema.optional(),
  notificationSettings: notificationSettingsSchema.partial().optional(),
});
export type UpdateSettingsRequest = z.infer<typeof updateSettingsRequestSchema>;
