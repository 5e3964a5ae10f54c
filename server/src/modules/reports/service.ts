import type { CreateReportRequest, Report } from '@porchplate/contract';
import type { RequestContext } from '../../context';
import { createValidationError } from '../../infrastructure/apiError';
import { consumeRateLimit } from '../../infrastructure/rateLimit';
import { runForActiveAccount } from '../users/locks';
import { insertReport } from './repository';
import type { ReportRow } from './tables';
import { TARGET_LOADERS } from './targets';

export function toReport({ id, targetType, targetId, category, details, createdAt }: ReportRow): Report {
  return { id, targetType, targetId, category, details, createdAt: createdAt.toISOString() };
}

export async function createReport(
  context: RequestContext,
  { details = '', ...report }: CreateReportRequest,
): Promise<Report> {
  const { database, userId: reporterId } = context;
  const target = await TARGET_LOADERS[report.targetType](database, reporterId, report.targetId);
  if (target.reportedUserId === reporterId) {
    throw createValidationError('targetId', "must not be the caller or the caller's own content");
  }

  const now = context.clock.now();
  await consumeRateLimit(database, 'reports', reporterId, now);
  const values = { ...report, ...target, details, reporterId, createdAt: now };
  return toReport(await runForActiveAccount(context, transaction => insertReport(transaction, values)));
}
