import { sql } from 'kysely';
import { ApiError } from './apiError';
import type { Database } from './database';
import { addMinutes } from './time';

export interface RateLimitTables {
  rateLimits: { key: string; requestCount: number; resetsAt: Date };
}

const DAY_MINUTES = 24 * 60;

const RATE_LIMITS = {
  codesPerIp: { maxCount: 200, periodMinutes: 15 },
  codesPerIpAndAddress: { maxCount: 5, periodMinutes: 15 },
  dailyCodesPerIpAndAddress: { maxCount: 10, periodMinutes: DAY_MINUTES },
  dailyCodesPerAddress: { maxCount: 20, periodMinutes: DAY_MINUTES },
  messages: { maxCount: 120, periodMinutes: 1 },
  uploads: { maxCount: 300, periodMinutes: 60 },
  routes: { maxCount: 300, periodMinutes: 1 },
  lookups: { maxCount: 1200, periodMinutes: 1 },
  reports: { maxCount: 30, periodMinutes: 60 },
};

/** Counts one request of the subject in a fixed period, and throws rate_limited past the limit. */
export async function consumeRateLimit(
  database: Database,
  limitName: keyof typeof RATE_LIMITS,
  subject: string,
  now: Date,
): Promise<void> {
  const { maxCount, periodMinutes } = RATE_LIMITS[limitName];
  const isPeriodOver = sql<boolean>`rate_limits.resets_at <= ${now}`;
  const { requestCount, resetsAt } = await database
    .insertInto('rateLimits')
    .values({ key: `${limitName}:${subject}`, requestCount: 1, resetsAt: addMinutes(now, periodMinutes) })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        requestCount: sql`case when ${isPeriodOver} then 1 else rate_limits.request_count + 1 end`,
        resetsAt: sql`case when ${isPeriodOver} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['requestCount', 'resetsAt'])
    .executeTakeFirstOrThrow();

  if (requestCount > maxCount) {
    throw new ApiError('rate_limited', `${limitName} allows ${maxCount} requests in ${periodMinutes} minutes`, {
      retryAfterSec: Math.ceil((resetsAt.getTime() - now.getTime()) / 1000),
    });
  }
}
