import { z } from 'zod';
import { timestampSchema } from './common';
import { listingSchema } from './listings';
import { ratingSchema } from './ratings';
import { paymentMethodSchema, userSummarySchema } from './users';

export const chefProfileSchema = userSummarySchema.extend({
  bio: z.string(),
  paymentMethods: z.array(paymentMethodSchema),
  isFollowed: z.boolean(),
  /** The most recent ratings that have a comment. */
  recentRatings: z.array(ratingSchema),
  /** Published listings with an upcoming window. */
  listings: z.array(listingSchema),
  createdAt: timestampSchema,
});
export type ChefProfile = z.infer<typeof chefProfileSchema>;

export const followedChefSchema = userSummarySchema.extend({ bio: z.string(), currentListingCount: z.int() });
export type FollowedChef = z.infer<typeof followedChefSchema>;
