import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { LIMITS } from './limits';
import { createTextSchema } from './text';

export const ratingSchema = z.object({
  id: idSchema,
  stars: z.int(),
  comment: z.string(),
  /** Null after the author's account is deleted. */
  authorName: z.string().nullable(),
  listingName: z.string(),
  createdAt: timestampSchema,
});
export type Rating = z.infer<typeof ratingSchema>;

export const createRatingRequestSchema = z.object({
  stars: z.int().min(1).max(5),
  comment: createTextSchema(0, LIMITS.ratingCommentMaxLength).optional(),
});
export type CreateRatingRequest = z.infer<typeof createRatingRequestSchema>;
