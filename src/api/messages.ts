import type { Message, Page } from '@porchplate/contract';
import { api, CURSOR_PAGING, toCursorParams } from './api';

export interface MessageDraft {
  orderId: string;
  body: string;
  /** A retry repeats the key, so the server stores the message once. */
  idempotencyKey: string;
}

export const messagesApi = api.injectEndpoints({
  endpoints: build => ({
    listMessages: build.infiniteQuery<Page<Message>, string, string>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: orderId, pageParam }) => ({
        url: `/orders/${orderId}/messages`,
        params: toCursorParams(pageParam),
      }),
      providesTags: (_pages, _error, orderId) => [{ type: 'Message', id: orderId }],
    }),
    sendMessage: build.mutation<Message, MessageDraft>({
      query: ({ orderId, body, idempotencyKey }) => ({
        method: 'POST',
        url: `/orders/${orderId}/messages`,
        data: { body },
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
      // Also after a failure: the server may have stored a message whose response was lost.
      invalidatesTags: (_message, _error, { orderId }) => [{ type: 'Message', id: orderId }],
    }),
    markMessagesRead: build.mutation<void, string>({
      query: orderId => ({ method: 'POST', url: `/orders/${orderId}/messages/read` }),
      invalidatesTags: (_result, _error, orderId) => [{ type: 'Order', id: orderId }, 'OrderList', 'Notification'],
    }),
  }),
});

export const { useListMessagesInfiniteQuery, useSendMessageMutation, useMarkMessagesReadMutation } = messagesApi;
