import type { Page, PageQuery, QueuedReport, ReportDetail, ResolveReportRequest } from '@porchplate/contract';
import type { RequestContext } from '../../context';
import { ApiError, createNotFoundError, createValidationError } from '../../infrastructure/apiError';
import { createPage, parsePageQuery, timeCursorSchema } from '../../infrastructure/pagination';
import { toMessage } from '../messages/service';
import { getPhotoUrl } from '../photos/url';
import { removeRating, toRating } from '../ratings/service';
import { toReport } from '../reports/service';
import { toUserSummary } from '../users/summary';
import { assertModerator, assertNotOwnCase } from './access';
import { recordDecision } from './decisions';
import { listResolutions, loadEvidence } from './evidence';
import {
  findReportCase,
  listEvidenceMessages,
  listOpenReportCases,
  markReportResolved,
  type ReportCaseRow,
} from './reportRepository';
import { removeListing, suspendUser } from './sanctions';

function toQueuedReport(row: ReportCaseRow): QueuedReport {
  return { ...toReport(row), reporter: toUserSummary(row.reporter), reportedUser: toUserSummary(row.reportedUser) };
}

function createResolvedError(id: string): ApiError {
  return new ApiError('already_decided', `report ${id} is already resolved`);
}

async function getOpenReport(context: RequestContext, id: string): Promise<ReportCaseRow> {
  assertModerator(context);
  const report = await findReportCase(context.database, id);
  if (!report) {
    throw createNotFoundError('report', id);
  }
  assertNotOwnCase(context, report.involvedUserIds);
  if (report.resolvedAt) {
    throw createResolvedError(id);
  }
  return report;
}

export async function listOpenReports(context: RequestContext, query: PageQuery): Promise<Page<QueuedReport>> {
  assertModerator(context);
  const page = parsePageQuery(query, timeCursorSchema);
  const rows = await listOpenReportCases(context.database, context.userId, page);
  return createPage(rows, query.limit, row => [row.createdAt, row.id], toQueuedReport);
}

export async function getReportDetail(context: RequestContext, id: string): Promise<ReportDetail> {
  const report = await getOpenReport(context, id);
  const evidence = await loadEvidence(context.database, report);
  const { listing, order, rating } = evidence;
  const messages = order ? await listEvidenceMessages(context.database, report) : [];
  return {
    ...toQueuedReport(report),
    listing: listing
      ? { id: listing.id, name: listing.name, description: listing.description, photoUrl: getPhotoUrl(listing.photoId) }
      : null,
    order: order
      ? {
          id: order.id,
          listingName: order.listingName,
          quantity: order.quantity,
          status: order.status,
          handoffPhotoUrl: getPhotoUrl(order.handoffPhotoId),
        }
      : null,
    rating: rating ? toRating(rating) : null,
    messages: messages.map(message => ({ ...toMessage(message), idempotencyKey: null })),
    resolutions: listResolutions(report, evidence),
  };
}

export async function resolveReport(
  context: RequestContext,
  id: string,
  { resolution, reason }: ResolveReportRequest,
): Promise<void> {
  const report = await getOpenReport(context, id);
  const evidence = await loadEvidence(context.database, report);
  const resolutions = listResolutions(report, evidence);
  if (!resolutions.includes(resolution)) {
    throw createValidationError('resolution', `must be one of ${resolutions.join(', ')} for this report`);
  }

  const now = context.clock.now();
  const subjectId = report.reportedUserId;
  await context.database.transaction().execute(async transaction => {
    if (resolution === 'remove_listing' && evidence.listing) {
      await removeListing(transaction, evidence.listing, now);
    } else if (resolution === 'remove_rating') {
      await removeRating(transaction, report.targetId, now);
    } else if (resolution === 'suspend_user') {
      await suspendUser(transaction, subjectId, now);
    }
    // The report is locked after listings and orders, as in an account deletion. The later of two moderators rolls back.
    if (!(await markReportResolved(transaction, id, now))) {
      throw createResolvedError(id);
    }
    await recordDecision(transaction, context, { action: resolution, subjectId, reportId: id, reason });
  });
}
