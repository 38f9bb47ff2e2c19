import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { LibraryFilters } from '@/domain/libraryFilters';
import { sourceActivated, sourceRemoved } from '../sources/slice';

type FilterName = keyof LibraryFilters;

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
    /** Sets the filter `name` to `value`, or clears it if it has that value. */
    filterToggled(
      state,
      action: PayloadAction<{
        name: FilterName;
        value: LibraryFilters[FilterName];
      }>,
    ) {
      const { name, value } = action.payload;
      const newValue = state.filters[name] === value ? undefined : value;
      Object.assign(state.filters, { [name]: newValue });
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

export const { queryChanged, filterToggled, filtersCleared, searchReset } =
  librarySlice.actions;
export const { selectQuery, selectFilters, selectHasFilters } =
  librarySlice.selectors;
