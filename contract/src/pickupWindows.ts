import { z } from 'zod';
import { idSchema, inputTimestampSchema, timestampSchema } from './common';
import { LIMITS } from './limits';

export const MAX_WINDOW_DURATION_MS = LIMITS.maxWindowDurationHours * 3_600_000;
const START_TOLERANCE_MS = LIMITS.windowStartToleranceMinutes * 60_000;

/** Times carry the UTC offset of the pickup point. */
export const pickupWindowSchema = z.object({
  id: idSchema,
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  orderingClosesAt: timestampSchema,
  portions: z.int(),
  remainingPortions: z.int(),
});
export type PickupWindow = z.infer<typeof pickupWindowSchema>;

export const pickupWindowInputSchema = z
  .object({
    id: idSchema.optional(),
    startsAt: inputTimestampSchema,
    endsAt: inputTimestampSchema,
    portions: z.int().min(1).max(LIMITS.maxPortions),
  })
  .refine(({ startsAt, endsAt }) => Date.parse(endsAt) > Date.parse(startsAt), {
    path: ['endsAt'],
    message: 'must be after startsAt',
    params: { rule: 'windowEndBeforeStart' },
  })
  .refine(({ startsAt, endsAt }) => Date.parse(endsAt) - Date.parse(startsAt) <= MAX_WINDOW_DURATION_MS, {
    path: ['endsAt'],
    message: `must be at most ${LIMITS.maxWindowDurationHours} hours after startsAt`,
    params: { rule: 'windowTooLong' },
  });
export type PickupWindowInput = z.infer<typeof pickupWindowInputSchema>;

/** Applies only when a start is set or changed. The tolerance lets a window start "now". */
export function isWindowStartInPast(startsAt: Date, now: Date): boolean {
  return startsAt.getTime() < now.getTime() - START_TOLERANCE_MS;
}

export const windowParamsSchema = z.object({ id: idSchema, windowId: idSchema });

export const repeatWindowRequestSchema = z.object({ weekCount: z.int().min(1).max(LIMITS.maxRepeatWeekCount) });
export type RepeatWindowRequest = z.infer<typeof repeatWindowRequestSchema>;
