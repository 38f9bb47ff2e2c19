import { RESERVED_BYTES } from '@/domain/download';
import {
  createDownloadFileName,
  isPartialFileName,
} from '@/domain/downloadFileName';
import { formatTitleWithYear } from '@/domain/formatting';
import { getVideoMimeType, removeVideoExtension } from '@/domain/videoFile';
import { selectFilm, selectFilmRecord } from '../catalog/selectors';
import { reportError } from '../snackbar/thunks';
import { resolveStream } from '../stream/resolveStream';
import type { AppThunk, AsyncAppThunk } from '../types';
import {
  selectDownloads,
  selectFilmDownload,
  selectOutstandingBytes,
} from './selectors';
import { downloadQueued, downloadRemoved } from './slice';
import { localFilesListed, spaceShortageChanged } from './statusSlice';

/** Queues a download of the film, unless it has one. If space is short, it creates no record. */
export function requestDownload(filmId: string): AsyncAppThunk {
  return async dispatch => {
    try {
      const totalBytes = await dispatch(fetchFilmSize(filmId));
      dispatch(queueDownload(filmId, totalBytes ?? 0));
    } catch (error) {
      dispatch(reportError(error));
    }
  };
}

function fetchFilmSize(filmId: string): AsyncAppThunk<number | undefined> {
  return async (dispatch, getState, { mediaFileClient }) =>
    selectFilmRecord(getState(), filmId)?.sizeBytes ??
    mediaFileClient.fetchFileSize(await dispatch(resolveStream(filmId)));
}

function queueDownload(filmId: string, totalBytes: number): AppThunk {
  return (dispatch, getState, { downloadFiles, createId }) => {
    const film = selectFilm(getState(), filmId);
    const existing = selectFilmDownload(getState(), filmId);
    if (!film || (existing && existing.state !== 'failed')) return;

    const requiredBytes = totalBytes + RESERVED_BYTES;
    const availableBytes = Math.max(
      0,
      downloadFiles.getFreeBytes() - selectOutstandingBytes(getState()),
    );
    if (availableBytes < requiredBytes) {
      dispatch(spaceShortageChanged({ requiredBytes, availableBytes }));
      return;
    }

    const { title, year, posterUri } = film.metadata;
    const otherDownloads = selectDownloads(getState()).filter(
      download => download !== existing,
    );
    const localPath = createDownloadFileName(
      formatTitleWithYear({ title: removeVideoExtension(title), year }),
      film.fileName,
      [
        ...downloadFiles.listFileNames(),
        ...otherDownloads.map(download => download.localPath),
      ],
    );
    dispatch(
      downloadQueued({
        id: createId(),
        filmId,
        localPath,
        totalBytes,
        doneBytes: 0,
        state: 'queued',
        title,
        year,
        posterUri,
      }),
    );
  };
}

export function refreshLocalFiles(): AppThunk {
  return (dispatch, _getState, { downloadFiles }) => {
    const files = downloadFiles
      .listFileNames()
      .filter(localPath => !isPartialFileName(localPath))
      .map(localPath => ({
        localPath,
        sizeBytes: downloadFiles.getFileSize(localPath) ?? 0,
      }));
    dispatch(
      localFilesListed({ files, freeBytes: downloadFiles.getFreeBytes() }),
    );
  };
}

/** Deletes the file and its download record. Either may be absent. */
export function deleteLocalFile(localPath: string): AppThunk {
  return (dispatch, _getState, { downloadFiles }) => {
    try {
      downloadFiles.deleteFile(localPath);
      dispatch(downloadRemoved(localPath));
      dispatch(refreshLocalFiles());
    } catch (error) {
      dispatch(reportError(error));
    }
  };
}

export function shareLocalFile(localPath: string): AsyncAppThunk {
  return async (dispatch, _getState, { downloadFiles, sharing }) => {
    try {
      await sharing.shareFile(
        downloadFiles.getFileUri(localPath),
        getVideoMimeType(localPath),
      );
    } catch (error) {
      dispatch(reportError(error));
    }
  };
}
