import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { SavedCast } from '@/domain/cast';
import { sessionEnded, sessionStarted } from '../playback/slice';

export const savedCastSlice = createSlice({
  name: 'savedCast',
  initialState: null as SavedCast | null,
  reducers: {
    castSaved: (_, action: PayloadAction<SavedCast>) => action.payload,
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(sessionStarted, sessionEnded), () => null);
  },
  selectors: { selectSavedCast: state => state },
});

export const { castSaved } = savedCastSlice.actions;
export const { selectSavedCast } = savedCastSlice.selectors;
