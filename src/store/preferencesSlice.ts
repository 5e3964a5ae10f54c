import type { Allergen, DietaryTag, GeocodeResult, Language, OrderRole, TravelMode } from '@porchplate/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

/** Choices that the device remembers. Sign-out resets all but the language. */
export interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  mode: OrderRole;
  travelMode: TravelMode;
  /** Discover's origin, in place of the device's position. Always a search result, never that position. */
  typedOrigin: GeocodeResult | null;
  maxDistanceKm: number;
  excludedAllergens: Allergen[];
  dietaryTags: DietaryTag[];
  hasSeenNotificationPrompt: boolean;
}

const initialState: Preferences = {
  language: null,
  mode: 'customer',
  travelMode: 'walk',
  typedOrigin: null,
  maxDistanceKm: 3,
  excludedAllergens: [],
  dietaryTags: [],
  hasSeenNotificationPrompt: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({ ...state, ...payload }),
    typedOriginChanged(state, { payload }: PayloadAction<GeocodeResult | null>) {
      state.typedOrigin = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, state => ({ ...initialState, language: state.language }));
  },
});

export const { preferencesChanged, typedOriginChanged } = preferencesSlice.actions;
