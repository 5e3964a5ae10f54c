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

/** The categories that fit each target type, in the order in which the app offers them. */
export const REPORT_CATEGORIES_BY_TARGET_TYPE: Record<ReportTargetType, ReportCategory[]> = {
  listing: ['food_safety', 'misleading', 'inappropriate', 'spam', 'other'],
  user: ['harassment', 'food_safety', 'misleading', 'inappropriate', 'spam', 'other'],
  rating: ['misleading', 'harassment', 'inappropriate', 'spam', 'other'],
  message: ['harassment', 'inappropriate', 'spam', 'other'],
  order: ['food_safety', 'not_received', 'misleading', 'harassment', 'other'],
};

export const createReportRequestSchema = z
  .object({
    targetType: reportTargetTypeSchema,
    targetId: idSchema,
    category: reportCategorySchema,
    details: createTextSchema(0, LIMITS.reportDetailsMaxLength).optional(),
  })
  .refine(report => REPORT_CATEGORIES_BY_TARGET_TYPE[report.targetType].includes(report.category), {
    path: ['category'],
    error: 'must be a category of the targetType',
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
