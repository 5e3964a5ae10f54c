import { z } from 'zod';
import { idSchema, pageQuerySchema, reasonSchema, timestampSchema } from './common';
import { coordinatesSchema } from './coordinates';
import { LIMITS } from './limits';
import { messageSchema } from './messages';
import { orderStatusSchema } from './orderTransitions';
import { ratingSchema } from './ratings';
import { reportSchema } from './reports';
import { createTextSchema } from './text';
import { userSummarySchema } from './users';

export const verificationRequestSchema = coordinatesSchema.extend({
  pickupPointId: idSchema,
  label: z.string(),
  instructions: z.string(),
  photoUrl: z.string(),
  chef: userSummarySchema,
  requestedAt: timestampSchema,
});
export type VerificationRequest = z.infer<typeof verificationRequestSchema>;

export const verificationParamsSchema = z.object({ pickupPointId: idSchema });

export const rejectVerificationRequestSchema = z.object({ reason: reasonSchema });
export type RejectVerificationRequest = z.infer<typeof rejectVerificationRequestSchema>;

export const GRANTABLE_BADGES = ['verified_id', 'top_rated'] as const;
export type GrantableBadge = (typeof GRANTABLE_BADGES)[number];
export const badgeParamsSchema = z.object({ id: idSchema, badge: z.enum(GRANTABLE_BADGES) });

export const searchUsersQuerySchema = pageQuerySchema.extend({
  /** Part of a display name, or a whole e-mail address. */
  q: createTextSchema(1, LIMITS.searchQueryMaxLength),
});

export const badgeProposalSchema = z.object({ chef: userSummarySchema, raterCount: z.int() });
export type BadgeProposal = z.infer<typeof badgeProposalSchema>;

export const queuedReportSchema = reportSchema.extend({ reporter: userSummarySchema, reportedUser: userSummarySchema });
export type QueuedReport = z.infer<typeof queuedReportSchema>;

export const reportResolutionSchema = z.enum(['dismiss', 'remove_listing', 'remove_rating', 'suspend_user']);
export type ReportResolution = z.infer<typeof reportResolutionSchema>;

/** A report with its evidence. Evidence that does not apply to the target type is null or empty. */
export const reportDetailSchema = queuedReportSchema.extend({
  listing: z
    .object({ id: idSchema, name: z.string(), description: z.string(), photoUrl: z.string().nullable() })
    .nullable(),
  order: z
    .object({
      id: idSchema,
      listingName: z.string(),
      quantity: z.int(),
      status: orderStatusSchema,
      handoffPhotoUrl: z.string().nullable(),
    })
    .nullable(),
  rating: ratingSchema.nullable(),
  /** Oldest first. */
  messages: z.array(messageSchema),
  /** The resolutions that would have an effect. */
  resolutions: z.array(reportResolutionSchema),
});
export type ReportDetail = z.infer<typeof reportDetailSchema>;

export const resolveReportRequestSchema = z.object({
  resolution: reportResolutionSchema,
  reason: reasonSchema.optional(),
});
export type ResolveReportRequest = z.infer<typeof resolveReportRequestSchema>;

export const moderationActionSchema = z.enum([
  'approve_verification',
  'reject_verification',
  'grant_badge',
  'withdraw_badge',
  ...reportResolutionSchema.options,
]);
export type ModerationAction = z.infer<typeof moderationActionSchema>;

export const moderationDecisionSchema = z.object({
  id: idSchema,
  action: moderationActionSchema,
  moderator: userSummarySchema,
  subject: userSummarySchema,
  badge: z.enum(GRANTABLE_BADGES).nullable(),
  reason: z.string().nullable(),
  createdAt: timestampSchema,
});
export type ModerationDecision = z.infer<typeof moderationDecisionSchema>;
