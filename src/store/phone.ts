import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { dayOf, type Day } from '../domain/calendar';
import type { Journal } from '../services/journal';
import { DEFAULT_PREFERENCES, savePreferences } from '../services/preferences';
import { api, createUntaggedEndpoint } from './api';
import { useAppSelector } from './useStore';

const preferencesApi = api.injectEndpoints({
  endpoints: build => ({
    savePreferences: build.mutation(createUntaggedEndpoint(savePreferences)),
  }),
});

export const { useSavePreferencesMutation } = preferencesApi;

export const phoneStateOf = ({ preferences, clock }: Journal) => ({
  preferences,
  today: dayOf(clock.now()),
});

/** What every screen may need at once, without waiting for a read. */
export const phoneSlice = createSlice({
  name: 'phone',
  initialState: { preferences: DEFAULT_PREFERENCES, today: '' },
  reducers: {
    dayChanged: (state, { payload }: PayloadAction<Day>) => ({ ...state, today: payload }),
  },
  extraReducers: builder =>
    builder.addMatcher(
      preferencesApi.endpoints.savePreferences.matchPending,
      (state, { meta }) => ({
        ...state,
        preferences: { ...state.preferences, ...meta.arg.originalArgs },
      }),
    ),
});

export const usePreferences = () => useAppSelector(state => state.phone.preferences);
export const useToday = () => useAppSelector(state => state.phone.today);
