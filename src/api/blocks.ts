import type { Page, UserSummary } from '@porchplate/contract';
import { api, CURSOR_PAGING, toCursorParams } from './api';

const blocksApi = api.injectEndpoints({
  endpoints: build => ({
    listBlockedUsers: build.infiniteQuery<Page<UserSummary>, void, string>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/blocks', params: toCursorParams(pageParam) }),
      providesTags: ['Block'],
    }),
    setUserBlocked: build.mutation<void, { userId: string; isBlocked: boolean }>({
      query: ({ userId, isBlocked }) => ({ method: isBlocked ? 'PUT' : 'DELETE', url: `/blocks/${userId}` }),
      invalidatesTags: ['Block', 'Discover', 'Listing', 'Chef', 'Order', 'OrderList', 'Share'],
    }),
  }),
});

export const { useListBlockedUsersInfiniteQuery, useSetUserBlockedMutation } = blocksApi;
