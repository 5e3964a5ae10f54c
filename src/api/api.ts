import type { Page } from '@porchplate/contract';
import { createApi } from '@reduxjs/toolkit/query/react';
import { axiosBaseQuery } from './baseQuery';

/** Data that another user or the server's timed rules can change. */
export const LIVE_TAGS = ['Order', 'OrderList', 'Message', 'Share', 'Notification'] as const;

export const ALL_TAGS = [
  ...LIVE_TAGS,
  'Me',
  'Listing',
  'Discover',
  'PickupPoint',
  'Chef',
  'Block',
  'Moderation',
] as const;

/** How long the offline cache's endpoints keep data that no screen shows. */
export const OFFLINE_RETENTION_SEC = 7 * 24 * 3600;

/** infiniteQueryOptions of every list endpoint. */
export const CURSOR_PAGING = {
  initialPageParam: '',
  getNextPageParam: (lastPage: Page<unknown>): string | null => lastPage.nextCursor,
};

/** The first page's parameter is the empty string, which the request omits. */
export function toCursorParams(pageParam: string): { cursor?: string } {
  return pageParam ? { cursor: pageParam } : {};
}

/** Each file beside this one injects the endpoints of one resource. */
export const api = createApi({
  baseQuery: axiosBaseQuery,
  tagTypes: ALL_TAGS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
