import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { SavedCast } from '@/domain/cast';
import { getSourceId } from '@/domain/film';
import {
  sessionEnded,
  sessionStarted,
  sessionUpdated,
} from '../playback/slice';
import { sourceRemoved } from '../sources/slice';

export const savedCastSlice = createSlice({
  name: 'savedCast',
  initialState: null as SavedCast | null,
  reducers: {
    castSaved: (_, action: PayloadAction<SavedCast>) => action.payload,
  },
  extraReducers: builder => {
    builder.addCase(sourceRemoved, (state, { payload: sourceId }) =>
      state?.item.filmId && getSourceId(state.item.filmId) === sourceId
        ? null
        : state,
    );
    builder.addCase(sessionUpdated, (state, { payload }) =>
      payload.state === 'ended' ? null : state,
    );
    builder.addMatcher(isAnyOf(sessionStarted, sessionEnded), () => null);
  },
  selectors: { selectSavedCast: state => state },
});

export const { castSaved } = savedCastSlice.actions;
export const { selectSavedCast } = savedCastSlice.selectors;
