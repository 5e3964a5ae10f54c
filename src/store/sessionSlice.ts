import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type SessionEndReason = 'signed_out' | 'expired' | 'account_deleted';

export interface SessionState {
  /** False until the token and the offline cache have been read from the device. */
  isRestored: boolean;
  token: string | null;
  /** Why the last session ended, for the sign-in screen to explain. */
  endReason: SessionEndReason | null;
}

const initialState: SessionState = { isRestored: false, token: null, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (_state, { payload: token }: PayloadAction<string | null>) => ({
      isRestored: true,
      token,
      endReason: null,
    }),
    sessionStarted: (_state, { payload: token }: PayloadAction<string>) => ({
      isRestored: true,
      token,
      endReason: null,
    }),
    sessionEnded(state, { payload: reason }: PayloadAction<SessionEndReason>) {
      // A sign-out or a deletion also closes the socket, which looks like an expiry and can arrive first or second.
      state.endReason = reason === 'expired' ? (state.endReason ?? reason) : reason;
      state.token = null;
    },
  },
});

export const { sessionRestored, sessionStarted, sessionEnded } = sessionSlice.actions;
