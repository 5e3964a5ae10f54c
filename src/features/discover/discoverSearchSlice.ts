import { calculateDistanceMeters, type Coordinates, type PickupTimeFilter } from '@porchplate/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Preferences } from '../../store/preferencesSlice';
import { sessionEnded } from '../../store/sessionSlice';

/** A smaller move is within the noise of a position, and would only restart the search. */
const MIN_POSITION_CHANGE_METERS = 100;

/** Held in memory only: the device's position is never stored. */
interface DiscoverSearch {
  position: Coordinates | null;
  pickupTime: PickupTimeFilter | null;
  query: string;
  /** Each increment empties the search field, which holds its own text. */
  queryResetCount: number;
}

const initialState: DiscoverSearch = {
  position: null,
  pickupTime: null,
  query: '',
  queryResetCount: 0,
};

export const discoverSearchSlice = createSlice({
  name: 'discoverSearch',
  initialState,
  reducers: {
    positionReceived(state, { payload }: PayloadAction<Coordinates>) {
      if (!state.position || calculateDistanceMeters(state.position, payload) >= MIN_POSITION_CHANGE_METERS) {
        state.position = { lat: payload.lat, lng: payload.lng };
      }
    },
    pickupTimeChanged(state, { payload }: PayloadAction<PickupTimeFilter | null>) {
      state.pickupTime = payload;
    },
    queryChanged(state, { payload }: PayloadAction<string>) {
      state.query = payload;
    },
    queryReset(state) {
      state.query = '';
      state.queryResetCount += 1;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const { positionReceived, pickupTimeChanged, queryChanged, queryReset } = discoverSearchSlice.actions;

export function selectOrigin(state: { discoverSearch: DiscoverSearch; preferences: Preferences }): Coordinates | null {
  return state.preferences.typedOrigin ?? state.discoverSearch.position;
}
