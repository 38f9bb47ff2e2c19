import { selectFilmDownload } from '@/store/downloads/selectors';
import { requestDownload } from '@/store/downloads/thunks';
import {
  ALIEN,
  ALIEN_ID,
  createScannedLibrary,
  JAWS,
  JAWS_ID,
} from './testStore';

export function getDownload({ store }, filmId = ALIEN_ID) {
  return selectFilmDownload(store.getState(), filmId);
}

export function getStates({ store }) {
  return store.getState().downloads.map(download => download.state);
}

/** Alien is 40% transferred, and Jaws waits. Each film has 1 GB and takes 10 s. */
export async function startTwoDownloads() {
  const app = await createScannedLibrary([ALIEN, JAWS]);
  app.downloadFiles.stepCount = 10;
  app.downloadFiles.setDelay(1000);
  await app.store.dispatch(requestDownload(ALIEN_ID));
  await app.store.dispatch(requestDownload(JAWS_ID));
  await jest.advanceTimersByTimeAsync(4000);
  return app;
}

export function drainQueue() {
  return jest.advanceTimersByTimeAsync(120_000);
}
