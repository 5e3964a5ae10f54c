import {
  calculateDistanceMeters,
  type Coordinates,
  type GeocodeResult,
  type PickupTimeFilter,
} from '@porchplate/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from '../../store/sessionSlice';

/** A smaller move is within the noise of a position, and would only restart the search. */
const MIN_POSITION_CHANGE_METERS = 100;

/** Held in memory only: the customer's location is never stored. */
interface DiscoverSearch {
  position: Coordinates | null;
  /** Takes precedence over position. */
  typedOrigin: GeocodeResult | null;
  pickupTime: PickupTimeFilter | null;
  query: string;
  /** Each increment empties the search field, which holds its own text. */
  queryResetCount: number;
}

const initialState: DiscoverSearch = {
  position: null,
  typedOrigin: null,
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
    typedOriginChanged(state, { payload }: PayloadAction<GeocodeResult | null>) {
      state.typedOrigin = payload;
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
  selectors: {
    selectOrigin: (state): Coordinates | null => state.typedOrigin ?? state.position,
  },
});

export const { positionReceived, typedOriginChanged, pickupTimeChanged, queryChanged, queryReset } =
  discoverSearchSlice.actions;
export const { selectOrigin } = discoverSearchSlice.selectors;
