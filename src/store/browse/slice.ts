import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface BrowseState {
  /** The videos of the container from which details were last opened, in Browse order. */
  filmIds: string[];
}

const initialState: BrowseState = { filmIds: [] };

export const browseSlice = createSlice({
  name: 'browse',
  initialState,
  reducers: {
    browsedFilmsOpened(state, action: PayloadAction<string[]>) {
      state.filmIds = action.payload;
    },
  },
  selectors: { selectBrowsedFilmIds: state => state.filmIds },
});

export const { browsedFilmsOpened } = browseSlice.actions;
export const { selectBrowsedFilmIds } = browseSlice.selectors;
