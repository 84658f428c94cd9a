import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LanguagePreference } from '../../domain/languages';
import { draftConfirmed } from './enrolment-slice';

type AppearancePreference = 'dark' | 'light' | 'system';

interface PreferencesState {
  language: LanguagePreference;
  appearance: AppearancePreference;
  notificationOffer: 'not_due' | 'due' | 'shown';
}

const initialState: PreferencesState = {
  language: 'system',
  appearance: 'dark',
  notificationOffer: 'not_due',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<PreferencesState>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(draftConfirmed, state => {
      if (state.notificationOffer === 'not_due') {
        state.notificationOffer = 'due';
      }
    }),
});

export const { preferencesChanged } = preferencesSlice.actions;
