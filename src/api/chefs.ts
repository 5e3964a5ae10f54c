import type { ChefProfile, FollowedChef, Page } from '@porchplate/contract';
import { api, CURSOR_PAGING, toCursorParams } from './api';

const chefsApi = api.injectEndpoints({
  endpoints: build => ({
    getChefProfile: build.query<ChefProfile, string>({
      query: chefId => ({ url: `/chefs/${chefId}` }),
      providesTags: ['Chef'],
    }),
    listFollowedChefs: build.infiniteQuery<Page<FollowedChef>, void, string>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/follows', params: toCursorParams(pageParam) }),
      providesTags: ['Chef'],
    }),
    setChefFollowed: build.mutation<void, { chefId: string; isFollowed: boolean }>({
      query: ({ chefId, isFollowed }) => ({ method: isFollowed ? 'PUT' : 'DELETE', url: `/follows/${chefId}` }),
      invalidatesTags: ['Chef', 'Listing'],
    }),
  }),
});

export const { useGetChefProfileQuery, useListFollowedChefsInfiniteQuery, useSetChefFollowedMutation } = chefsApi;
