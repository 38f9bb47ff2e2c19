import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface DownloadProgress {
  downloadId: string;
  doneBytes: number;
  totalBytes: number;
  remainingSec?: number;
}

export interface LocalFile {
  localPath: string;
  sizeBytes: number;
}

interface SpaceShortage {
  requiredBytes: number;
  /** The free space less what the downloads already queued will take. */
  availableBytes: number;
}

/** What changes too often, or too independently of the app, to be stored. */
interface DownloadStatusState {
  progress?: DownloadProgress;
  /** The complete files in the downloads directory. */
  files: LocalFile[];
  freeBytes: number;
  /** Why the last download was refused, until the viewer has seen it. */
  spaceShortage?: SpaceShortage;
}

const initialState: DownloadStatusState = { files: [], freeBytes: 0 };

export const downloadStatusSlice = createSlice({
  name: 'downloadStatus',
  initialState,
  reducers: {
    downloadProgressed(state, action: PayloadAction<DownloadProgress>) {
      state.progress = action.payload;
    },
    spaceShortageChanged(
      state,
      action: PayloadAction<SpaceShortage | undefined>,
    ) {
      state.spaceShortage = action.payload;
    },
    localFilesListed(
      state,
      action: PayloadAction<{ files: LocalFile[]; freeBytes: number }>,
    ) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectDownloadProgress: (state, downloadId: string | undefined) =>
      state.progress?.downloadId === downloadId ? state.progress : undefined,
    selectSpaceShortage: state => state.spaceShortage,
    selectLocalFiles: state => state.files,
    selectFreeBytes: state => state.freeBytes,
    selectUsedBytes: state =>
      state.files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0),
  },
});

export const { downloadProgressed, spaceShortageChanged, localFilesListed } =
  downloadStatusSlice.actions;
export const {
  selectDownloadProgress,
  selectSpaceShortage,
  selectLocalFiles,
  selectFreeBytes,
  selectUsedBytes,
} = downloadStatusSlice.selectors;
