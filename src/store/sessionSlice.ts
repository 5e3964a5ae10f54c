import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  /** False until the token and the offline cache have been read from the device. */
  isRestored: boolean;
  token: string | null;
  /** True when the server, not the user, ended the last session. */
  isExpired: boolean;
}

const initialState: SessionState = { isRestored: false, token: null, isExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (_state, { payload: token }: PayloadAction<string | null>) => ({
      isRestored: true,
      token,
      isExpired: false,
    }),
    sessionStarted: (_state, { payload: token }: PayloadAction<string>) => ({
      isRestored: true,
      token,
      isExpired: false,
    }),
    sessionEnded(state, { payload }: PayloadAction<{ isExpired: boolean }>) {
      // After a sign-out the server also closes the socket, which is no expiry.
      state.isExpired = payload.isExpired && (state.token !== null || state.isExpired);
      state.token = null;
    },
  },
});

export const { sessionRestored, sessionStarted, sessionEnded } = sessionSlice.actions;
