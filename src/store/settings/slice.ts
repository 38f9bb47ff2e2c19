import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type SortOrder } from '@/domain/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    languageChanged(state, action: PayloadAction<string | undefined>) {
      state.language = action.payload;
    },
    cacheLimitChanged(state, action: PayloadAction<number>) {
      state.cacheLimitMb = action.payload;
    },
    sortOrderChanged(state, action: PayloadAction<SortOrder>) {
      state.sortOrder = action.payload;
    },
  },
  selectors: {
    selectLanguage: state => state.language,
    selectCacheLimitMb: state => state.cacheLimitMb,
    selectSortOrder: state => state.sortOrder,
  },
});

export const { languageChanged, cacheLimitChanged, sortOrderChanged } =
  settingsSlice.actions;
export const { selectLanguage, selectCacheLimitMb, selectSortOrder } =
  settingsSlice.selectors;
