import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { messagesApi, type MessageDraft } from '../../api/messages';
import { listPageItems } from '../../api/pages';
import { toRequestError, type RequestError } from '../../api/requestError';
import { sessionEnded } from '../../store/sessionSlice';

export interface OutboxMessage extends MessageDraft {
  /** Null unless the latest attempt failed. */
  error: RequestError | null;
}

const { sendMessage, listMessages } = messagesApi.endpoints;
const initialState: OutboxMessage[] = [];

/** The user's messages that no fetched page holds yet, oldest first. Only the user resends one. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    // The app was closed during the attempt of a message that has no error.
    outboxRestored: (_state, { payload: messages }: PayloadAction<OutboxMessage[]>) =>
      messages.map(message => ({ ...message, error: message.error ?? { code: 'network_error' } })),
    messageDiscarded: (state, { payload: idempotencyKey }: PayloadAction<string>) =>
      state.filter(message => message.idempotencyKey !== idempotencyKey),
  },
  extraReducers: builder => {
    builder
      .addCase(sessionEnded, () => initialState)
      .addMatcher(sendMessage.matchPending, (state, { meta }) => {
        const draft = meta.arg.originalArgs;
        return [...state.filter(message => message.idempotencyKey !== draft.idempotencyKey), { ...draft, error: null }];
      })
      .addMatcher(sendMessage.matchRejected, (state, { meta, payload }) => {
        const failedMessage = state.find(message => message.idempotencyKey === meta.arg.originalArgs.idempotencyKey);
        if (failedMessage) {
          failedMessage.error = toRequestError(payload);
        }
      })
      .addMatcher(listMessages.matchFulfilled, (state, { payload }) => {
        const storedKeys = listPageItems(payload).map(message => message.idempotencyKey);
        return state.filter(message => !storedKeys.includes(message.idempotencyKey));
      });
  },
});

export const { messageDiscarded, outboxRestored } = outboxSlice.actions;
