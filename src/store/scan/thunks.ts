import { isAnyOf } from '@reduxjs/toolkit';
import { describeFailure } from '@/domain/describeFailure';
import { getFailure } from '@/domain/failure';
import type { ScannedFile } from '@/domain/film';
import { hasLibrary, type Source } from '@/domain/source';
import { throwIfAborted } from '@/services/cancellation';
import { scanPinnedContainer } from '@/services/dlna/scanPinnedContainer';
import { listSourceFilms, selectLastSeenAt } from '../catalog/selectors';
import { createBatcher } from '../createBatcher';
import { runCancellable } from '../runCancellable';
import { snackbarShown } from '../snackbar/slice';
import { readCredentials } from '../sources/credentials';
import { locateSourceServer } from '../sources/locateSourceServer';
import { selectSource, sourceRemoved, sourceUpdated } from '../sources/slice';
import type { AsyncAppThunk } from '../types';
import { addScannedFiles, replaceSourceFilms } from './catalogUpdates';
import { scanFailed, scanStarted, scanSucceeded } from './slice';

const isScanEndingAction = isAnyOf(scanStarted, sourceRemoved);

/** Scans the source, replacing a scan of it in progress. A failure keeps the cached films. */
export function rescanSource(
  sourceId: string,
  { isSilent = false } = {},
): AsyncAppThunk {
  return async (dispatch, getState) => {
    const source = selectSource(getState(), sourceId);
    if (!source || !hasLibrary(source)) return;

    dispatch(scanStarted(sourceId));
    try {
      await dispatch(
        runCancellable(
          action => isScanEndingAction(action) && action.payload === sourceId,
          signal => dispatch(scanIntoCatalog(source, signal)),
        ),
      );
      dispatch(scanSucceeded(sourceId));
    } catch (error) {
      const failure = getFailure(error);
      if (failure.kind === 'cancelled') return;
      dispatch(scanFailed({ sourceId, failure }));
      // Without a cached list, the Library itself shows the failure.
      if (!isSilent && selectLastSeenAt(getState(), sourceId)) {
        dispatch(
          snackbarShown(`Couldn’t refresh. ${describeFailure(failure)}`),
        );
      }
    }
  };
}

function scanIntoCatalog(source: Source, signal: AbortSignal): AsyncAppThunk {
  return async (dispatch, getState) => {
    const scan = {
      source,
      startedAt: Date.now(),
      isFirstScan:
        listSourceFilms(getState().catalog.films, source.id).length === 0,
      lastSeenAt: selectLastSeenAt(getState(), source.id),
    };
    const batcher = createBatcher<ScannedFile>(files => {
      if (!signal.aborted) dispatch(addScannedFiles(scan, files));
    });
    // A rescan already has a list to show, so only a first scan stores partial results.
    const onFiles = scan.isFirstScan
      ? (files: ScannedFile[]) => files.forEach(batcher.addItem)
      : undefined;

    try {
      const files = await dispatch(listSourceFiles(source, signal, onFiles));
      throwIfAborted(signal);
      dispatch(replaceSourceFilms(scan, files));
    } finally {
      batcher.discardItems();
    }
  };
}

function listSourceFiles(
  source: Source,
  signal: AbortSignal,
  onFiles?: (files: ScannedFile[]) => void,
): AsyncAppThunk<ScannedFile[]> {
  return async (dispatch, _getState, { httpDirectoryClient, dlnaClient }) => {
    if (source.mode === 'http') {
      return httpDirectoryClient.scanDirectory({
        baseUrl: source.baseUrl,
        includeSubdirectories: source.includeSubdirectories,
        credentials: await dispatch(readCredentials(source)),
        signal,
        onFiles,
      });
    }

    const server = await dispatch(locateSourceServer(source, signal));
    const { containerId, files } = await scanPinnedContainer(
      dlnaClient,
      server,
      source,
      { signal, onFiles },
    );
    const changes = { pinnedContainerId: containerId };
    dispatch(sourceUpdated({ sourceId: source.id, changes }));
    return files;
  };
}
