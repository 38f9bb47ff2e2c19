import type { Credentials } from '@/domain/credentials';
import { encodeContainerPath } from '@/domain/containerPath';
import { createDefaultName } from '@/domain/describeSource';
import type { DlnaSource } from '@/domain/source';
import type { DlnaServer } from '@/services/dlna/types';
import { sourceFilmsCleared } from '../catalog/slice';
import { selectSourceDownloads } from '../downloads/selectors';
import { deleteLocalFile } from '../downloads/thunks';
import { deleteUnusedMovies } from '../lookup/cache';
import { rescanSource } from '../scan/thunks';
import { snackbarShown } from '../snackbar/slice';
import { reportError } from '../snackbar/thunks';
import type { AppThunk, AsyncAppThunk } from '../types';
import { writeCredentials } from './credentials';
import {
  selectDlnaSourceByUdn,
  selectHttpSourceByUrl,
  selectSource,
  serverLocated,
  sourceActivated,
  sourceAdded,
  sourceRemoved,
  sourceUpdated,
} from './slice';

export interface HttpSourceInput {
  name: string;
  baseUrl: string;
  includeSubdirectories: boolean;
  credentials?: Credentials;
}

/**
 * Adds a source, or updates the source `editedSourceId`, and activates it.
 * Adding an address a second time activates the existing source instead.
 */
export function saveHttpSource(
  { name, baseUrl, includeSubdirectories, credentials }: HttpSourceInput,
  editedSourceId?: string,
): AsyncAppThunk<string> {
  return async (dispatch, getState, { createId }) => {
    const duplicate = selectHttpSourceByUrl(getState(), baseUrl);
    if (duplicate && !editedSourceId) {
      if (credentials)
        await dispatch(setCredentials(duplicate.id, credentials));
      dispatch(sourceActivated(duplicate.id));
      return duplicate.id;
    }

    const sourceId = editedSourceId ?? createId();

    const fields = {
      name: name.trim() || createDefaultName(baseUrl),
      host: new URL(baseUrl).host,
      baseUrl,
      includeSubdirectories,
      hasCredentials: credentials !== undefined,
    };
    await dispatch(writeCredentials(sourceId, credentials));
    dispatch(
      editedSourceId
        ? sourceUpdated({ sourceId, changes: fields })
        : sourceAdded({
            ...fields,
            id: sourceId,
            mode: 'http',
            createdAt: Date.now(),
          }),
    );
    dispatch(sourceActivated(sourceId));
    return sourceId;
  };
}

function setCredentials(
  sourceId: string,
  credentials: Credentials,
): AsyncAppThunk {
  return async dispatch => {
    await dispatch(writeCredentials(sourceId, credentials));
    dispatch(sourceUpdated({ sourceId, changes: { hasCredentials: true } }));
  };
}

/** Returns the source of `server`, which is added unless it exists. */
export function saveDlnaSource(server: DlnaServer): AppThunk<DlnaSource> {
  return (dispatch, getState, { createId }) => {
    const { deviceUdn, friendlyName, host, descriptionUrl } = server;
    const duplicate = selectDlnaSourceByUdn(getState(), deviceUdn);
    if (duplicate) {
      dispatch(serverLocated({ sourceId: duplicate.id, server }));
      return duplicate;
    }

    const source: DlnaSource = {
      id: createId(),
      mode: 'dlna',
      name: friendlyName,
      host,
      deviceUdn,
      friendlyName,
      descriptionUrl,
      includeSubdirectories: true,
      createdAt: Date.now(),
    };
    dispatch(sourceAdded(source));
    return source;
  };
}

export function changeDlnaServer(
  sourceId: string,
  server: DlnaServer,
): AsyncAppThunk {
  return async (dispatch, getState) => {
    const duplicate = selectDlnaSourceByUdn(getState(), server.deviceUdn);
    if (duplicate && duplicate.id !== sourceId) {
      dispatch(snackbarShown(`${duplicate.name} already has this address.`));
      return;
    }
    dispatch(serverLocated({ sourceId, server }));
    await dispatch(rescanSource(sourceId));
  };
}

export function pinContainer(
  sourceId: string,
  pinnedContainerId: string,
  containerTitles: string[],
): AppThunk {
  return (dispatch, getState) => {
    const source = selectSource(getState(), sourceId);
    const pinnedPath = encodeContainerPath(containerTitles);
    if (source?.mode === 'dlna' && source.pinnedPath !== pinnedPath) {
      dispatch(sourceFilmsCleared(sourceId));
    }
    const changes = { pinnedPath, pinnedContainerId };
    dispatch(sourceUpdated({ sourceId, changes }));
    dispatch(sourceActivated(sourceId));
  };
}

export function deleteSource(
  sourceId: string,
  { deleteFiles }: { deleteFiles: boolean },
): AsyncAppThunk {
  return async (dispatch, getState) => {
    const downloads = selectSourceDownloads(getState(), sourceId);
    dispatch(sourceRemoved(sourceId));
    dispatch(deleteUnusedMovies());
    if (deleteFiles) {
      for (const { localPath } of downloads) {
        dispatch(deleteLocalFile(localPath));
      }
    }
    try {
      await dispatch(writeCredentials(sourceId, undefined));
    } catch (error) {
      dispatch(reportError(error));
    }
  };
}
