import { isAnyOf } from '@reduxjs/toolkit';
import { connectionChanged, storeOpened } from '../app/slice';
import type { StartListening } from '../types';
import { recoverDownloads } from './recoverDownloads';
import { runDownload } from './runDownload';
import { selectNextDownload } from './selectors';
import { downloadQueued } from './slice';

const KEEP_AWAKE_TAG = 'download';

export function addDownloadListeners(startListening: StartListening): void {
  startListening({
    actionCreator: storeOpened,
    effect: (_, { dispatch }) => dispatch(recoverDownloads()),
  });

  // The stored records are the queue, so it continues once a launch has reported its connection.
  let isQueueRunning = false;
  startListening({
    matcher: isAnyOf(connectionChanged, downloadQueued),
    effect: async (_, { dispatch, getState, extra, signal }) => {
      let download = selectNextDownload(getState());
      if (isQueueRunning || !download) return;

      isQueueRunning = true;
      void extra.screenControl.activateKeepAwake(KEEP_AWAKE_TAG);
      try {
        while (download && !signal.aborted) {
          await dispatch(runDownload(download));
          download = selectNextDownload(getState());
        }
      } finally {
        isQueueRunning = false;
        void extra.screenControl.deactivateKeepAwake(KEEP_AWAKE_TAG);
      }
    },
  });
}
