import type { SaveProfileRequest, UpdateSettingsRequest, User } from '@porchplate/contract';
import type { UnknownAction } from '@reduxjs/toolkit';
import { sessionEnded } from '../store/sessionSlice';
import { api, OFFLINE_RETENTION_SEC } from './api';

const currentUserApi = api.injectEndpoints({
  endpoints: build => ({
    getMe: build.query<User, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Me'],
      keepUnusedDataFor: OFFLINE_RETENTION_SEC,
    }),
  }),
});

/** Shows the saved user at once, without a second request. A failed save is its caller's to report. */
async function cacheSavedUser(
  _request: unknown,
  { dispatch, queryFulfilled }: { dispatch(action: UnknownAction): unknown; queryFulfilled: Promise<{ data: User }> },
): Promise<void> {
  const result = await queryFulfilled.catch(() => undefined);
  if (result) {
    dispatch(currentUserApi.util.upsertQueryEntries([{ endpointName: 'getMe', arg: undefined, value: result.data }]));
  }
}

const usersApi = currentUserApi.injectEndpoints({
  endpoints: build => ({
    saveProfile: build.mutation<User, SaveProfileRequest>({
      query: data => ({ method: 'PUT', url: '/me', data }),
      onQueryStarted: cacheSavedUser,
      invalidatesTags: ['Listing', 'Discover', 'Chef', 'OrderList'],
    }),
    updateSettings: build.mutation<User, UpdateSettingsRequest>({
      query: data => ({ method: 'PATCH', url: '/me/settings', data }),
      onQueryStarted: cacheSavedUser,
      invalidatesTags: ['Notification'],
    }),
    deleteAccount: build.mutation<null, void>({
      // The closing socket can reset the API state first. That aborts a request with a signal, and skips its caller.
      async queryFn(_argument, { dispatch }, _options, baseQuery) {
        const { error } = await baseQuery({ method: 'DELETE', url: '/me', signal: undefined });
        if (error) {
          return { error };
        }
        dispatch(sessionEnded('account_deleted'));
        return { data: null };
      },
    }),
  }),
});

export const { useGetMeQuery, useSaveProfileMutation, useUpdateSettingsMutation, useDeleteAccountMutation } = usersApi;
