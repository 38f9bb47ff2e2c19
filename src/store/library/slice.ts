import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { LibraryFilters } from '@/domain/libraryFilters';
import { sourceActivated, sourceRemoved } from '../sources/slice';

interface LibraryState {
  query: string;
  filters: LibraryFilters;
}

const initialState: LibraryState = { query: '', filters: {} };

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    queryChanged(state, action: PayloadAction<string>) {
      state.query = action.payload;
    },
    filtersChanged(state, action: PayloadAction<LibraryFilters>) {
      Object.assign(state.filters, action.payload);
    },
    filtersCleared(state) {
      state.filters = {};
    },
    searchReset: () => initialState,
  },
  extraReducers: builder => {
    builder.addMatcher(
      isAnyOf(sourceActivated, sourceRemoved),
      () => initialState,
    );
  },
  selectors: {
    selectQuery: state => state.query,
    selectFilters: state => state.filters,
    selectHasFilters: state => Object.values(state.filters).some(Boolean),
  },
});

export const { queryChanged, filtersChanged, filtersCleared, searchReset } =
  librarySlice.actions;
export const { selectQuery, selectFilters, selectHasFilters } =
  librarySlice.selectors;
