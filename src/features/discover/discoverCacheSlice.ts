import type { ListingCard } from '@porchplate/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { typedOriginChanged } from '../../store/preferencesSlice';
import { sessionEnded } from '../../store/sessionSlice';

/** The last Discover result, without its origin, so that it also shows after the position changes. */
export interface DiscoverCache {
  cards: ListingCard[];
}

const initialState: DiscoverCache = { cards: [] };

export const discoverCacheSlice = createSlice({
  name: 'discoverCache',
  initialState,
  reducers: {
    discoverCacheChanged: (_state, { payload }: PayloadAction<DiscoverCache>) => payload,
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
    // The cards and their distances belong to the previous origin.
    builder.addCase(typedOriginChanged, () => initialState);
  },
});

export const { discoverCacheChanged } = discoverCacheSlice.actions;
