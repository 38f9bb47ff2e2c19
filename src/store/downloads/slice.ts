import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Download, isActiveDownload } from '@/domain/download';
import { getSourceId } from '@/domain/film';
import { storeOpened } from '../app/slice';
import { filmsMoved } from '../filmUserData/slice';
import { sourceRemoved } from '../sources/slice';

const initialState: Download[] = [];

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    /** Replaces an earlier, unsuccessful download of the same film. */
    downloadQueued(state, { payload: download }: PayloadAction<Download>) {
      const others = state.filter(({ filmId }) => filmId !== download.filmId);
      return [...others, download];
    },
    downloadStarted(state, { payload: id }: PayloadAction<string>) {
      updateDownload(state, id, { state: 'running' });
    },
    downloadCompleted(
      state,
      action: PayloadAction<{ id: string; sizeBytes: number }>,
    ) {
      const { id, sizeBytes } = action.payload;
      updateDownload(state, id, {
        state: 'done',
        doneBytes: sizeBytes,
        totalBytes: sizeBytes,
      });
    },
    downloadFailed(
      state,
      action: PayloadAction<{ id: string; error: string }>,
    ) {
      const { id, error } = action.payload;
      updateDownload(state, id, { state: 'failed', doneBytes: 0, error });
    },
    downloadCancelled(state, { payload: id }: PayloadAction<string>) {
      updateDownload(state.filter(isActiveDownload), id, {
        state: 'cancelled',
      });
    },
    downloadRemoved(state, { payload: localPath }: PayloadAction<string>) {
      return state.filter(download => download.localPath !== localPath);
    },
  },
  extraReducers: builder => {
    builder.addCase(storeOpened, state =>
      state.filter(download => download.state !== 'cancelled'),
    );
    builder.addCase(filmsMoved, (state, { payload: moves }) => {
      for (const download of state) {
        const move = moves.find(
          ({ oldFilmId }) => oldFilmId === download.filmId,
        );
        if (move) download.filmId = move.newFilmId;
      }
    });
    builder.addCase(sourceRemoved, (state, { payload: sourceId }) =>
      state.filter(({ filmId }) => getSourceId(filmId) !== sourceId),
    );
  },
});

function updateDownload(
  downloads: Download[],
  id: string,
  changes: Partial<Download>,
): void {
  const download = downloads.find(candidate => candidate.id === id);
  if (download) Object.assign(download, changes);
}

export const {
  downloadQueued,
  downloadStarted,
  downloadCompleted,
  downloadFailed,
  downloadCancelled,
  downloadRemoved,
} = downloadsSlice.actions;
