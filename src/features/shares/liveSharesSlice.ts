import type { Order } from '@porchplate/contract';
import { createSlice } from '@reduxjs/toolkit';
import { serverEventReceived } from '../../api/serverEventAction';
import { sharesApi } from '../../api/shares';
import { sessionEnded } from '../../store/sessionSlice';
import { ENDED_SHARE_UPDATE, findShare, getNewestUpdate, type ShareUpdate } from './liveShare';

type UpdateByShareId = Record<string, ShareUpdate>;

const initialState: UpdateByShareId = {};

/** Positions stay outside the cached orders, so that one re-renders no list and none reaches the offline cache. */
export const liveSharesSlice = createSlice({
  name: 'liveShares',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(serverEventReceived, (state, { payload: event }) => {
        if (event.type === 'share.position') {
          const { shareId, position, etaSec } = event.payload;
          const update = { isEnded: false, position, etaSec };
          state[shareId] = getNewestUpdate(state[shareId] ?? update, update);
        } else if (event.type === 'share.ended') {
          state[event.payload.shareId] = ENDED_SHARE_UPDATE;
        }
      })
      .addMatcher(sharesApi.endpoints.revokeShare.matchFulfilled, (state, { meta }) => {
        state[meta.arg.originalArgs.id] = ENDED_SHARE_UPDATE;
      });
  },
});

/** The customer's latest ETA, or null without an active share. */
export function selectLiveEtaSec(state: { liveShares: UpdateByShareId }, order: Order): number | null {
  const share = findShare(order, order.customer.id);
  return share ? getNewestUpdate(share, state.liveShares[share.id]).etaSec : null;
}
