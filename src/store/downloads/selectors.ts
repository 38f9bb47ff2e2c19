import { type Download, isActiveDownload } from '@/domain/download';
import { isSameFileName } from '@/domain/downloadFileName';
import { getSourceId } from '@/domain/film';
import { selectIsOffline } from '../app/slice';
import { createAppSelector } from '../createAppSelector';
import type { RootState } from '../types';
import { selectDownloadProgress, selectLocalFiles } from './statusSlice';

/** Every download but the cancelled ones, oldest first. */
export const selectDownloads = createAppSelector(
  [state => state.downloads],
  downloads => downloads.filter(({ state }) => state !== 'cancelled'),
);

export const selectDownloadedFilmIds = createAppSelector(
  [selectDownloads],
  downloads =>
    new Set(
      downloads
        .filter(({ state }) => state === 'done')
        .map(({ filmId }) => filmId),
    ),
);

/** The files that the viewer kept when deleting their source. */
export const selectKeptFiles = createAppSelector(
  [selectLocalFiles, selectDownloads],
  (files, downloads) =>
    files.filter(
      file =>
        !downloads.some(({ localPath }) =>
          isSameFileName(localPath, file.localPath),
        ),
    ),
);

export function selectFilmDownload(
  state: RootState,
  filmId: string,
): Download | undefined {
  return selectDownloads(state).find(download => download.filmId === filmId);
}

export function selectSourceDownloads(
  state: RootState,
  sourceId: string,
): Download[] {
  return selectDownloads(state).filter(
    download =>
      download.state === 'done' && getSourceId(download.filmId) === sourceId,
  );
}

/** The space that the queued and running downloads still need. */
export function selectOutstandingBytes(state: RootState): number {
  let outstandingBytes = 0;
  for (const download of selectDownloads(state).filter(isActiveDownload)) {
    const { totalBytes, doneBytes } =
      selectDownloadProgress(state, download.id) ?? download;
    outstandingBytes += Math.max(0, totalBytes - doneBytes);
  }
  return outstandingBytes;
}

/** The queue waits while the device is offline. */
export function selectNextDownload(state: RootState): Download | undefined {
  if (selectIsOffline(state)) return undefined;
  return selectDownloads(state).find(download => download.state === 'queued');
}
