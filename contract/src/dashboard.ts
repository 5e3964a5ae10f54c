import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { createMessageRequestSchema } from './messages';
import { moneySchema } from './money';
import { orderSchema } from './orders';

export const DELAY_OPTIONS_MINUTES = [10, 20, 30] as const;

/** A pickup slot is all of a chef's windows with the same point, start and end. */
export const pickupSlotKeySchema = z.object({
  pickupPointId: idSchema,
  startsAt: timestampSchema,
  endsAt: timestampSchema,
});
export type PickupSlotKey = z.infer<typeof pickupSlotKeySchema>;

export const pickupSlotSchema = pickupSlotKeySchema.extend({
  pickupLabel: z.string(),
  timeZone: z.string(),
  /** Portions by listing, without declined and cancelled orders. */
  portionTotals: z.array(z.object({ listingId: idSchema, listingName: z.string(), portionCount: z.int() })),
  /** Orders in every status, oldest first. */
  orders: z.array(orderSchema),
});
export type PickupSlot = z.infer<typeof pickupSlotSchema>;

export const dashboardQuerySchema = z.object({
  /** A calendar day in each pickup point's time zone. Defaults to today. */
  date: z.iso.date().optional(),
});
export type DashboardQuery = z.infer<typeof dashboardQuerySchema>;

export const dashboardSchema = z.object({
  date: z.iso.date(),
  /** The current calendar day at the chef's pickup points. */
  today: z.iso.date(),
  orderCount: z.int(),
  portionCount: z.int(),
  /** One amount for each currency, over the day's open orders. */
  amountsToCollect: z.array(moneySchema),
  /** Unanswered requests for any date, earliest deadline first. */
  requests: z.array(orderSchema),
  /** Slots that overlap the date, by start. Today also lists earlier slots that still have open orders. */
  pickupSlots: z.array(pickupSlotSchema),
  /** Open orders by the calendar day of their start. */
  openOrderCounts: z.array(z.object({ date: z.iso.date(), orderCount: z.int() })),
  checklist: z.object({ hasPickupPoint: z.boolean(), hasListing: z.boolean(), hasPublishedListing: z.boolean() }),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const delaySlotRequestSchema = pickupSlotKeySchema.extend({ delayMinutes: z.literal(DELAY_OPTIONS_MINUTES) });
export type DelaySlotRequest = z.infer<typeof delaySlotRequestSchema>;

export const messageSlotRequestSchema = pickupSlotKeySchema.extend(createMessageRequestSchema.shape);
export type MessageSlotRequest = z.infer<typeof messageSlotRequestSchema>;

export const skipReasonSchema = z.enum(['has_note', 'invalid_transition', 'pickup_point_revoked', 'chat_closed']);
export type SkipReason = z.infer<typeof skipReasonSchema>;

export const slotActionResultSchema = z.object({
  updatedOrderIds: z.array(idSchema),
  /** Open orders that needed the action and did not get it. Orders already at or past it are not listed. */
  skippedOrders: z.array(z.object({ orderId: idSchema, reason: skipReasonSchema })),
});
export type SlotActionResult = z.infer<typeof slotActionResultSchema>;
