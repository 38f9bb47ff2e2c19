import { describeFailure } from '@/domain/describeFailure';
import { isPartialFileName } from '@/domain/downloadFileName';
import type { AppThunk } from '../types';
import { selectDownloads } from './selectors';
import { downloadCompleted, downloadFailed } from './slice';
import { refreshLocalFiles } from './thunks';

/** Brings the stored records in line with the downloads directory after a launch. */
export function recoverDownloads(): AppThunk {
  return (dispatch, getState, { downloadFiles }) => {
    const partialPaths = downloadFiles
      .listFileNames()
      .filter(isPartialFileName);
    for (const partialPath of partialPaths) {
      downloadFiles.deleteFile(partialPath);
    }

    for (const { id, localPath, state } of selectDownloads(getState())) {
      if (state !== 'running' && state !== 'done') continue;
      // A file has its final name only once it is complete.
      const sizeBytes = downloadFiles.getFileSize(localPath);
      if (sizeBytes === undefined) {
        const kind = state === 'running' ? 'appTerminated' : 'localFileMissing';
        dispatch(downloadFailed({ id, error: describeFailure({ kind }) }));
      } else if (state === 'running') {
        dispatch(downloadCompleted({ id, sizeBytes }));
      }
    }
    dispatch(refreshLocalFiles());
  };
}
