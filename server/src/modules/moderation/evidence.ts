import type { ReportResolution } from '@porchplate/contract';
import type { Database } from '../../infrastructure/database';
import { findChefListing } from '../listings/repository';
import type { ListingRow } from '../listings/tables';
import { findOrder, matchOrderIds } from '../orders/repository';
import type { OrderRow } from '../orders/tables';
import { findRating, type RatingDetailRow } from '../ratings/repository';
import type { ReportCaseRow } from './reportRepository';

export interface Evidence {
  order: OrderRow | undefined;
  /** The reported listing, or the listing of the reported order when its chef is the reported user. */
  listing: ListingRow | undefined;
  rating: RatingDetailRow | undefined;
}

export async function loadEvidence(database: Database, report: ReportCaseRow): Promise<Evidence> {
  const { targetType, targetId, orderId, reportedUserId } = report;
  const order = orderId ? await findOrder(database, matchOrderIds([orderId])) : undefined;
  const orderListingId = targetType === 'order' ? order?.listingId : undefined;
  const listingId = targetType === 'listing' ? targetId : orderListingId;
  return {
    order,
    listing: listingId ? await findChefListing(database, reportedUserId, listingId) : undefined,
    rating: targetType === 'rating' ? await findRating(database, targetId) : undefined,
  };
}

export function listResolutions(report: ReportCaseRow, { listing, rating }: Evidence): ReportResolution[] {
  const resolutions: ReportResolution[] = ['dismiss'];
  if (listing && !listing.removedAt) {
    resolutions.push('remove_listing');
  }
  if (rating && !rating.removedAt) {
    resolutions.push('remove_rating');
  }
  if (report.isReportedUserActive) {
    resolutions.push('suspend_user');
  }
  return resolutions;
}
