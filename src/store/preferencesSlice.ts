import type { Allergen, DietaryTag, Language, OrderRole, TravelMode } from '@porchplate/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

/** Choices that the device remembers. Sign-out resets all but the language. */
export interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  mode: OrderRole;
  travelMode: TravelMode;
  maxDistanceKm: number;
  excludedAllergens: Allergen[];
  dietaryTags: DietaryTag[];
  hasSeenNotificationPrompt: boolean;
}

const initialState: Preferences = {
  language: null,
  mode: 'customer',
  travelMode: 'walk',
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
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, state => ({ ...initialState, language: state.language }));
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
