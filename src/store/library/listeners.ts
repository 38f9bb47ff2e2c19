import { isAnyOf } from '@reduxjs/toolkit';
import { getSearchText } from '@/domain/libraryEntry';
import { storeOpened } from '../app/slice';
import { lookupsFinished } from '../lookup/slice';
import { scanSucceeded } from '../scan/slice';
import { sourceActivated } from '../sources/slice';
import type { StartListening } from '../types';
import { selectEntriesByTitle } from './selectors';

const INDEX_START_DELAY_MS = 300;
const INDEX_BATCH_SIZE = 250;

/** Builds the search texts in small batches, so that the first keystroke is as fast as the others. */
export function addLibraryListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(
      storeOpened,
      sourceActivated,
      scanSucceeded,
      lookupsFinished,
    ),
    effect: async (_, { cancelActiveListeners, delay, getState }) => {
      cancelActiveListeners();
      await delay(INDEX_START_DELAY_MS);
      const entries = selectEntriesByTitle(getState());
      for (let index = 0; index < entries.length; index += INDEX_BATCH_SIZE) {
        entries.slice(index, index + INDEX_BATCH_SIZE).forEach(getSearchText);
        await delay(0);
      }
    },
  });
}
