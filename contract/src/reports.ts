import { z } from 'zod';
import { idSchema, timestampSchema } from './common';
import { LIMITS } from './limits';
import { createTextSchema } from './text';

export const reportTargetTypeSchema = z.enum(['listing', 'user', 'rating', 'message', 'order']);
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;

export const reportCategorySchema = z.enum([
  'food_safety',
  'not_received',
  'misleading',
  'harassment',
  'inappropriate',
  'spam',
  'other',
]);
export type ReportCategory = z.infer<typeof reportCategorySchema>;

export const createReportRequestSchema = z.object({
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  category: reportCategorySchema,
  details: createTextSchema(0, LIMITS.reportDetailsMaxLength).optional(),
});
export type CreateReportRequest = z.infer<typeof createReportRequestSchema>;

export const reportSchema = z.object({
  id: idSchema,
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  category: reportCategorySchema,
  details: z.string(),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;
