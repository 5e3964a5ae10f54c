import type { SaveProfileRequest, UpdateSettingsRequest, User } from '@porchplate/contract';
import { api, OFFLINE_RETENTION_SEC } from './api';

export const usersApi = api.injectEndpoints({
  endpoints: build => ({
    getMe: build.query<User, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Me'],
      keepUnusedDataFor: OFFLINE_RETENTION_SEC,
    }),
    saveProfile: build.mutation<User, SaveProfileRequest>({
      query: data => ({ method: 'PUT', url: '/me', data }),
      invalidatesTags: user => (user ? ['Me', 'Listing', 'Chef', 'OrderList'] : []),
    }),
    updateSettings: build.mutation<User, UpdateSettingsRequest>({
      query: data => ({ method: 'PATCH', url: '/me/settings', data }),
      invalidatesTags: user => (user ? ['Me', 'Notification'] : []),
    }),
    deleteAccount: build.mutation<void, void>({
      query: () => ({ method: 'DELETE', url: '/me' }),
    }),
  }),
});

export const { useGetMeQuery, useSaveProfileMutation, useUpdateSettingsMutation, useDeleteAccountMutation } = usersApi;
