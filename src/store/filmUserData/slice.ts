import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getSourceId } from '@/domain/film';
import type { FilmMove, FilmUserData } from '@/domain/filmUserData';
import { sourceRemoved } from '../sources/slice';

/** By film id. An entry outlives its film, so that it returns with the file. */
type FilmUserDataState = Record<string, FilmUserData>;

const initialState: FilmUserDataState = {};

export const filmUserDataSlice = createSlice({
  name: 'filmUserData',
  initialState,
  reducers: {
    filmUserDataChanged(
      state,
      action: PayloadAction<{ filmId: string; changes: FilmUserData }>,
    ) {
      const { filmId, changes } = action.payload;
      const fields = Object.entries({ ...state[filmId], ...changes });
      const setFields = fields.filter(([, value]) => value);
      if (setFields.length > 0) {
        state[filmId] = Object.fromEntries(setFields);
      } else {
        delete state[filmId];
      }
    },
    filmsMoved(state, action: PayloadAction<FilmMove[]>) {
      for (const { oldFilmId, newFilmId } of action.payload) {
        if (!state[oldFilmId]) continue;
        state[newFilmId] = { ...state[oldFilmId], ...state[newFilmId] };
        delete state[oldFilmId];
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(sourceRemoved, (state, { payload: sourceId }) => {
      for (const filmId of Object.keys(state)) {
        if (getSourceId(filmId) === sourceId) delete state[filmId];
      }
    });
  },
  selectors: {
    selectUserDataByFilmId: state => state,
    selectFilmUserData: (state, filmId: string) => state[filmId],
  },
});

export const { filmUserDataChanged, filmsMoved } = filmUserDataSlice.actions;
export const { selectUserDataByFilmId, selectFilmUserData } =
  filmUserDataSlice.selectors;
