import type { ReportDetail, VerificationRequest } from '@porchplate/contract';
import { buildUserSummary, NOW, PIN } from './factories';

/** Sam's report of an order from Priya. */
export function buildReportDetail(fields = {}): ReportDetail {
  return {
    id: 'report-1',
    targetType: 'order',
    targetId: 'order-1',
    category: 'not_received',
    details: 'Nobody came.',
    createdAt: NOW.toISOString(),
    reporter: buildUserSummary({ id: 'customer-1', displayName: 'Sam' }),
    reportedUser: buildUserSummary(),
    listing: null,
    order: { id: 'order-1', listingName: 'Lasagne', quantity: 2, status: 'completed', handoffPhotoUrl: '/photos/1' },
    rating: null,
    messages: [],
    resolutions: ['dismiss', 'suspend_user'],
    ...fields,
  };
}

export function buildVerificationRequest(): VerificationRequest {
  return {
    pickupPointId: 'point-1',
    label: 'Side gate',
    instructions: 'Ring the top bell',
    ...PIN,
    photoUrl: '/photos/2',
    chef: buildUserSummary(),
    requestedAt: NOW.toISOString(),
  };
}
