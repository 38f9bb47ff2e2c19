import { isActiveDownload } from '@/domain/download';
import { selectDownloads } from '@/store/downloads/selectors';
import { downloadProgressed } from '@/store/downloads/statusSlice';
import { requestDownload } from '@/store/downloads/thunks';
import type { RunningApp } from '../types';
import { findFilmId } from './demoLibrary';
import { waitUntil } from './waitUntil';

export async function downloadFilms(
  app: RunningApp,
  titles: string[],
): Promise<void> {
  app.fakes.downloadFiles.setDelay(0);
  for (const title of titles) {
    await app.store.dispatch(requestDownload(await findFilmId(app, title)));
  }
}

/** Starts downloads, of which the first stays at 42%. */
export async function startDownloads(
  app: RunningApp,
  titles: string[],
): Promise<void> {
  const { fakes, store } = app;
  await waitUntil(
    'an idle queue',
    () => !selectDownloads(store.getState()).some(isActiveDownload),
  );
  fakes.downloadFiles.hangAfter(0);
  await downloadFilms(app, titles);
  const { id, totalBytes } = await waitUntil('a running download', () =>
    selectDownloads(store.getState()).find(({ state }) => state === 'running'),
  );
  store.dispatch(
    downloadProgressed({
      downloadId: id,
      totalBytes,
      doneBytes: totalBytes * 0.42,
      remainingSec: 170,
    }),
  );
}
