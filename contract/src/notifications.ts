import { z } from 'zod';
import { idSchema, timestampSchema } from './common';

export const NOTIFICATION_KINDS = [
  'order_requested',
  'order_accepted',
  'order_declined',
  'order_cancelled',
  'almost_ready',
  'order_ready',
  'ready_time_changed',
  'pickup_window_changed',
  'pickup_point_changed',
  'pickup_point_revoked',
  'allergens_added',
  'pickup_reminder',
  'nearby',
  'checked_in',
  'handed_over',
  'no_show',
  'message',
  'verification_approved',
  'verification_rejected',
  'listing_removed',
  'followed_chef_update',
] as const;
export const notificationKindSchema = z.enum(NOTIFICATION_KINDS);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

/** The resource that a notification opens. The id of a "chat" target is its order's. */
export const notificationTargetSchema = z.object({
  type: z.enum(['order', 'chat', 'listing', 'pickup_point', 'chef']),
  id: idSchema,
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** The server writes title and body in the recipient's language, so that the inbox and e-mail share one text. */
export const notificationSchema = z.object({
  id: idSchema,
  kind: notificationKindSchema,
  title: z.string(),
  body: z.string(),
  target: notificationTargetSchema,
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.int() });
export type UnreadCount = z.infer<typeof unreadCountSchema>;
