import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { hasLibrary, type Source } from '@/domain/source';
import type { DlnaServer } from '@/services/dlna/types';

interface SourcesState {
  items: Source[];
  /** The source that the Library shows. */
  activeSourceId?: string;
}

const initialState: SourcesState = { items: [] };

export const sourcesSlice = createSlice({
  name: 'sources',
  initialState,
  reducers: {
    sourceAdded(state, action: PayloadAction<Source>) {
      state.items.push(action.payload);
      state.activeSourceId ??= action.payload.id;
    },
    sourceUpdated(
      state,
      action: PayloadAction<{ sourceId: string; changes: Partial<Source> }>,
    ) {
      const source = findSource(state, action.payload.sourceId);
      if (source) Object.assign(source, action.payload.changes);
    },
    serverLocated(
      state,
      action: PayloadAction<{ sourceId: string; server: DlnaServer }>,
    ) {
      const source = findSource(state, action.payload.sourceId);
      if (source?.mode !== 'dlna') return;
      const { server } = action.payload;
      source.deviceUdn = server.deviceUdn;
      source.friendlyName = server.friendlyName;
      source.host = server.host;
      source.descriptionUrl = server.descriptionUrl;
    },
    sourceActivated(state, action: PayloadAction<string>) {
      state.activeSourceId = action.payload;
    },
    sourceRemoved(state, { payload: sourceId }: PayloadAction<string>) {
      state.items = state.items.filter(source => source.id !== sourceId);
      if (state.activeSourceId === sourceId) {
        const nextSource = state.items.find(hasLibrary) ?? state.items[0];
        state.activeSourceId = nextSource?.id;
      }
    },
  },
  selectors: {
    selectSources: state => state.items,
    selectSource: findSource,
    selectDlnaSourceByUdn: (state, deviceUdn: string) =>
      state.items
        .filter(source => source.mode === 'dlna')
        .find(source => source.deviceUdn === deviceUdn),
    selectHttpSourceByUrl: (state, baseUrl: string | undefined) =>
      state.items.find(
        source => source.mode === 'http' && source.baseUrl === baseUrl,
      ),
    selectActiveSourceId: state => state.activeSourceId,
    selectActiveSource: state => findSource(state, state.activeSourceId),
  },
});

function findSource(
  state: SourcesState,
  sourceId: string | undefined,
): Source | undefined {
  return state.items.find(source => source.id === sourceId);
}

export const {
  sourceAdded,
  sourceUpdated,
  serverLocated,
  sourceActivated,
  sourceRemoved,
} = sourcesSlice.actions;
export const {
  selectSources,
  selectSource,
  selectDlnaSourceByUdn,
  selectHttpSourceByUrl,
  selectActiveSourceId,
  selectActiveSource,
} = sourcesSlice.selectors;
