import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

export type ApiKeyStatus = 'unknown' | 'missing' | 'present' | 'rejected';

interface LookupProgress {
  doneCount: number;
  totalCount: number;
}

interface LookupState {
  /** The key itself never enters the store. */
  apiKeyStatus: ApiKeyStatus;
  /** Whether the viewer entered the key, as opposed to the build supplying it. */
  hasStoredApiKey: boolean;
  /** Present while lookups run. */
  progress?: LookupProgress;
  /** The films on screen, which are looked up first. */
  priorityFilmIds: string[];
}

const initialState: LookupState = {
  apiKeyStatus: 'unknown',
  hasStoredApiKey: false,
  priorityFilmIds: [],
};

export const lookupsRequested = createAction('lookup/lookupsRequested');

export const lookupSlice = createSlice({
  name: 'lookup',
  initialState,
  reducers: {
    apiKeyLoaded(
      state,
      action: PayloadAction<{ isStored: boolean; isBundled: boolean }>,
    ) {
      const { isStored, isBundled } = action.payload;
      state.apiKeyStatus = isStored || isBundled ? 'present' : 'missing';
      state.hasStoredApiKey = isStored;
    },
    apiKeyRejected(state) {
      state.apiKeyStatus = 'rejected';
    },
    lookupsStarted(state, { payload: totalCount }: PayloadAction<number>) {
      state.progress = { doneCount: 0, totalCount };
    },
    lookupsAdvanced(state, { payload: filmCount }: PayloadAction<number>) {
      if (state.progress) state.progress.doneCount += filmCount;
    },
    lookupsFinished(state) {
      state.progress = undefined;
    },
    priorityFilmsChanged(state, action: PayloadAction<string[]>) {
      state.priorityFilmIds = action.payload;
    },
  },
  selectors: {
    selectApiKeyStatus: state => state.apiKeyStatus,
    selectHasStoredApiKey: state => state.hasStoredApiKey,
    selectLookupProgress: state => state.progress,
    selectPriorityFilmIds: state => state.priorityFilmIds,
  },
});

export const {
  apiKeyLoaded,
  apiKeyRejected,
  lookupsStarted,
  lookupsAdvanced,
  lookupsFinished,
  priorityFilmsChanged,
} = lookupSlice.actions;
export const {
  selectApiKeyStatus,
  selectHasStoredApiKey,
  selectLookupProgress,
  selectPriorityFilmIds,
} = lookupSlice.selectors;
