import type { Notification, Page, UnreadCount } from '@porchplate/contract';
import { api, CURSOR_PAGING, OFFLINE_RETENTION_SEC, toCursorParams } from './api';

export const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery<Page<Notification>, void, string>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/notifications', params: toCursorParams(pageParam) }),
      providesTags: ['Notification'],
      keepUnusedDataFor: OFFLINE_RETENTION_SEC,
    }),
    getNotification: build.query<Notification, string>({
      query: notificationId => ({ url: `/notifications/${notificationId}` }),
    }),
    getUnreadCount: build.query<UnreadCount, void>({
      query: () => ({ url: '/notifications/unread-count' }),
      providesTags: ['Notification'],
    }),
    markNotificationRead: build.mutation<void, string>({
      query: notificationId => ({ method: 'POST', url: `/notifications/${notificationId}/read` }),
      invalidatesTags: ['Notification'],
    }),
    markAllNotificationsRead: build.mutation<void, void>({
      query: () => ({ method: 'POST', url: '/notifications/read' }),
      invalidatesTags: ['Notification'],
    }),
  }),
});

export const {
  useListNotificationsInfiniteQuery,
  useGetUnreadCountQuery,
  useMarkNotificationReadMutation,
  useMarkAllNotificationsReadMutation,
} = notificationsApi;
