import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  isOnline: boolean;
  /** False while the first connection attempt is under way, so that a start shows no banner. */
  isSocketDown: boolean;
  /** The last time at which the data on the device was known to be current, as ISO 8601. */
  lastSyncedAt: string | null;
}

const initialState: ConnectionState = { isOnline: true, isSocketDown: false, lastSyncedAt: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    socketStatusChanged(state, { payload }: PayloadAction<{ isDown: boolean }>) {
      state.isSocketDown = payload.isDown;
    },
    dataSynced(state, { payload: time }: PayloadAction<string | null>) {
      state.lastSyncedAt = time;
    },
  },
});

export const { networkChanged, socketStatusChanged, dataSynced } = connectionSlice.actions;
