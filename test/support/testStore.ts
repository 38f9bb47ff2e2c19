import { createFakes } from '@dev/fakes/createFakes';
import { selectFilm } from '@/store/catalog/selectors';
import { selectVisibleFilmIds } from '@/store/library/selectors';
import { openStore } from '@/store/openStore';
import { rescanSource } from '@/store/scan/thunks';
import {
  pinContainer,
  saveDlnaSource,
  saveHttpSource,
} from '@/store/sources/thunks';
import { registerCleanup } from './cleanup';

const ORIGIN = 'http://192.168.1.20';
export const BASE_URL = `${ORIGIN}/films/`;
/** The id of the first source that a test adds. */
export const SOURCE_ID = 'id1';

export const ALIEN = 'Alien.1979.mp4';
export const JAWS = 'Jaws.1975.mp4';
export const MOON = 'Moon.2009.mp4';
export const ALIEN_ID = `${SOURCE_ID}/${ALIEN}`;
export const JAWS_ID = `${SOURCE_ID}/${JAWS}`;
export const MOON_ID = `${SOURCE_ID}/${MOON}`;
const FILM_BYTES = 1_000_000_000;

/** Also switches to fake timers. */
export function createTestFakes() {
  jest.useFakeTimers({ now: Date.UTC(2026, 0, 1) });
  const fakes = createFakes(ORIGIN);
  let idCount = 0;
  fakes.createId = () => `id${(idCount += 1)}`;
  fakes.downloadFiles.getRemoteSize = () => FILM_BYTES;
  return fakes;
}

/** Advances past every debounce and batch delay of the store. */
export function runBackgroundWork() {
  return jest.advanceTimersByTimeAsync(5000);
}

/** Returns `fakes` together with a store that runs on them. */
export async function launchStore(fakes = createTestFakes()) {
  const store = await openStore(fakes);
  registerCleanup(store.close);
  await runBackgroundWork();
  return { ...fakes, store };
}

/** Ends `app` at once, as the system would, and launches it again. */
export function relaunchStore(app) {
  app.store.close();
  return launchStore(app);
}

/** `files` is a list of film paths, or file contents by path. */
export function setServerFiles(fakes, files, credentials) {
  const filesByPath = Array.isArray(files)
    ? Object.fromEntries(files.map(path => [path, FILM_BYTES]))
    : files;
  fakes.httpClient.setDirectory(BASE_URL, filesByPath, credentials);
}

export function createSourceInput(fields) {
  return {
    name: 'Home NAS',
    baseUrl: BASE_URL,
    includeSubdirectories: true,
    ...fields,
  };
}

export async function createScannedLibrary(
  files,
  { fakes = createTestFakes(), credentials } = {},
) {
  setServerFiles(fakes, files, credentials);
  const app = await launchStore(fakes);
  await app.store.dispatch(saveHttpSource(createSourceInput({ credentials })));
  await runBackgroundWork();
  return app;
}

export function createDlnaItems(fileNames) {
  return {
    items: fileNames.map(fileName => ({ fileName, sizeBytes: FILM_BYTES })),
  };
}

/** Pins the container "Films" of a DLNA server. */
export async function createPinnedLibrary(fileNames) {
  const app = await launchStore();
  app.dlnaClient.setTree({ containers: { Films: createDlnaItems(fileNames) } });
  app.store.dispatch(saveDlnaSource(app.dlnaClient.servers[0]));
  app.store.dispatch(pinContainer(SOURCE_ID, '1', ['Films']));
  await runBackgroundWork();
  return app;
}

/** Rescans, after replacing the HTTP server's files if `files` is given. */
export async function rescanLibrary(app, files) {
  if (files) setServerFiles(app, files);
  void app.store.dispatch(rescanSource(SOURCE_ID));
  await runBackgroundWork();
}

export function getFilm({ store }, filmId = ALIEN_ID) {
  return selectFilm(store.getState(), filmId);
}

/** The file names of the visible films, in the Library's order. */
export function getFileNames(app) {
  return selectVisibleFilmIds(app.store.getState()).map(
    filmId => getFilm(app, filmId).fileName,
  );
}

export function getSnackbarText({ store }) {
  return store.getState().snackbar.text;
}

export function createFileNames(filmCount) {
  return Array.from(
    { length: filmCount },
    (_, index) => `Film ${index + 1} (2000).mp4`,
  );
}
