import type {
  BadgeProposal,
  Coordinates,
  GrantableBadge,
  ModerationDecision,
  Page,
  PickupPoint,
  QueuedReport,
  RejectVerificationRequest,
  ReportDetail,
  ResolveReportRequest,
  UserSummary,
  VerificationRequest,
} from '@porchplate/contract';
import { api, CURSOR_PAGING, toCursorParams } from './api';

export type VerificationDecision =
  ({ action: 'approve' } & Coordinates) | ({ action: 'reject' } & RejectVerificationRequest);

// A refusal also invalidates: it means that another moderator decided first or that the case changed.
const DECISION_TAGS = ['Moderation', 'Discover', 'Listing', 'Chef'] as const;

const moderationApi = api.injectEndpoints({
  endpoints: build => ({
    listVerificationRequests: build.infiniteQuery<Page<VerificationRequest>, void, string>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/moderation/verifications', params: toCursorParams(pageParam) }),
      providesTags: ['Moderation'],
    }),
    decideVerification: build.mutation<PickupPoint, VerificationDecision & { pickupPointId: string }>({
      query: ({ pickupPointId, action, ...data }) => ({
        method: 'POST',
        url: `/moderation/verifications/${pickupPointId}/${action}`,
        data,
      }),
      invalidatesTags: DECISION_TAGS,
    }),
    listBadgeProposals: build.infiniteQuery<Page<BadgeProposal>, void, string>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/moderation/badge-proposals', params: toCursorParams(pageParam) }),
      providesTags: ['Moderation'],
    }),
    searchUsers: build.infiniteQuery<Page<UserSummary>, string, string>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/moderation/users',
        params: { q: queryArg, ...toCursorParams(pageParam) },
      }),
      providesTags: ['Moderation'],
    }),
    setBadge: build.mutation<UserSummary, { userId: string; badge: GrantableBadge; isGranted: boolean }>({
      query: ({ userId, badge, isGranted }) => ({
        method: isGranted ? 'PUT' : 'DELETE',
        url: `/moderation/users/${userId}/badges/${badge}`,
      }),
      invalidatesTags: DECISION_TAGS,
    }),
    listOpenReports: build.infiniteQuery<Page<QueuedReport>, void, string>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/moderation/reports', params: toCursorParams(pageParam) }),
      providesTags: ['Moderation'],
    }),
    getReportDetail: build.query<ReportDetail, string>({
      query: reportId => ({ url: `/moderation/reports/${reportId}` }),
      // The evidence is private, and is readable only while the report is open.
      keepUnusedDataFor: 0,
    }),
    resolveReport: build.mutation<void, ResolveReportRequest & { reportId: string }>({
      query: ({ reportId, ...data }) => ({ method: 'POST', url: `/moderation/reports/${reportId}/resolve`, data }),
      invalidatesTags: DECISION_TAGS,
    }),
    listDecisions: build.infiniteQuery<Page<ModerationDecision>, void, string>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/moderation/decisions', params: toCursorParams(pageParam) }),
      providesTags: ['Moderation'],
    }),
  }),
});

export const {
  useListVerificationRequestsInfiniteQuery,
  useDecideVerificationMutation,
  useListBadgeProposalsInfiniteQuery,
  useSearchUsersInfiniteQuery,
  useSetBadgeMutation,
  useListOpenReportsInfiniteQuery,
  useGetReportDetailQuery,
  useResolveReportMutation,
  useListDecisionsInfiniteQuery,
} = moderationApi;
