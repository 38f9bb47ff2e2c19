import type { UnknownAction } from '@reduxjs/toolkit';
import { describeFailure } from '@/domain/describeFailure';
import { type Download, RESERVED_BYTES } from '@/domain/download';
import { getPartialFileName } from '@/domain/downloadFileName';
import { getFailure, ServiceError } from '@/domain/failure';
import { getSourceId } from '@/domain/film';
import { transferFile } from '@/services/files/transferFile';
import type { TransferProgress } from '@/services/files/types';
import { runCancellable } from '../runCancellable';
import { sourceRemoved } from '../sources/slice';
import { resolveStream } from '../stream/resolveStream';
import type { AppDispatch, AsyncAppThunk } from '../types';
import {
  downloadCancelled,
  downloadCompleted,
  downloadFailed,
  downloadStarted,
} from './slice';
import { downloadProgressed } from './statusSlice';
import { refreshLocalFiles } from './thunks';

const PROGRESS_INTERVAL_MS = 250;
/** The transfer rate of a shorter time is too unsteady for an estimate. */
const MIN_ESTIMATE_ELAPSED_MS = 2000;

export function runDownload(download: Download): AsyncAppThunk {
  const { id, filmId } = download;
  const isCancelAction = (action: UnknownAction): boolean =>
    (downloadCancelled.match(action) && action.payload === id) ||
    (sourceRemoved.match(action) && action.payload === getSourceId(filmId));

  return async dispatch => {
    dispatch(downloadStarted(id));
    try {
      const sizeBytes = await dispatch(
        runCancellable(isCancelAction, signal =>
          dispatch(transferFilm(download, signal)),
        ),
      );
      dispatch(downloadCompleted({ id, sizeBytes }));
    } catch (error) {
      const failure = getFailure(error);
      if (failure.kind !== 'cancelled') {
        dispatch(downloadFailed({ id, error: describeFailure(failure) }));
      }
    }
    dispatch(refreshLocalFiles());
  };
}

function transferFilm(
  download: Download,
  signal: AbortSignal,
): AsyncAppThunk<number> {
  return async (dispatch, _getState, { downloadFiles }) => {
    const { filmId, localPath, totalBytes } = download;
    const freeBytes = downloadFiles.getFreeBytes();
    if (freeBytes < totalBytes + RESERVED_BYTES) {
      throw new ServiceError(
        { kind: 'diskFull' },
        `Insufficient space: freeBytes=${freeBytes}, totalBytes=${totalBytes}`,
      );
    }

    const stream = await dispatch(resolveStream(filmId, signal));
    const partialPath = getPartialFileName(download.id);
    const sizeBytes = await transferFile(downloadFiles, stream, partialPath, {
      signal,
      onProgress: createProgressReporter(dispatch, download),
    });
    downloadFiles.renameFile(partialPath, localPath);
    return sizeBytes;
  };
}

function createProgressReporter(
  dispatch: AppDispatch,
  download: Download,
): (progress: TransferProgress) => void {
  const startedAt = Date.now();
  let reportedAt = 0;

  return function reportProgress({
    doneBytes,
    totalBytes = download.totalBytes,
  }) {
    if (Date.now() - reportedAt < PROGRESS_INTERVAL_MS) return;
    reportedAt = Date.now();

    const elapsedMs = reportedAt - startedAt;
    const canEstimate =
      elapsedMs >= MIN_ESTIMATE_ELAPSED_MS && doneBytes > 0 && totalBytes > 0;
    const remainingSec = canEstimate
      ? ((totalBytes - doneBytes) / doneBytes) * (elapsedMs / 1000)
      : undefined;
    const downloadId = download.id;
    dispatch(
      downloadProgressed({ downloadId, doneBytes, totalBytes, remainingSec }),
    );
  };
}
