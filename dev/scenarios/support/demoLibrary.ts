import { createResumePosition } from '@/domain/watchProgress';
import type { TabParamList } from '@/router/routes';
import { filmUserDataChanged } from '@/store/filmUserData/slice';
import { selectEntriesByTitle } from '@/store/library/selectors';
import { saveHttpSource } from '@/store/sources/thunks';
import { DEMO_DIRECTORY_PATH } from '../../demo/demoAddress';
import type { Fakes } from '../../fakes/createFakes';
import { createDemoFiles } from '../../fakes/demoData';
import type { RunningApp } from '../types';
import { waitUntil } from './waitUntil';

export function removeBundledKey({ environment }: Fakes): void {
  environment.bundledApiKey = undefined;
}

export function openTab(
  { navigation }: RunningApp,
  screen: keyof TabParamList,
): void {
  navigation.navigate('Tabs', { screen }, { pop: true });
}

/** Adds the demo source and opens the Library. Returns the source id without waiting for the scan. */
export async function addDemoSource(
  app: RunningApp,
  files = createDemoFiles(),
): Promise<string> {
  const baseUrl = app.fakes.origin + DEMO_DIRECTORY_PATH;
  app.fakes.httpClient.setDirectory(baseUrl, files);
  const input = {
    name: 'Living room NAS',
    baseUrl,
    includeSubdirectories: true,
  };
  const sourceId = await app.store.dispatch(saveHttpSource(input));
  openTab(app, 'Library');
  return sourceId;
}

/** Also waits until every film has been looked up. */
export async function loadDemoLibrary(app: RunningApp): Promise<string> {
  const sourceId = await addDemoSource(app);
  await waitUntil('the lookups', () => {
    const entries = selectEntriesByTitle(app.store.getState());
    return (
      entries.length > 0 &&
      entries.every(({ metadata }) => metadata.matchState !== 'pending')
    );
  });
  return sourceId;
}

export function findFilmId(
  { store }: RunningApp,
  titlePrefix: string,
): Promise<string> {
  return waitUntil(
    `the film "${titlePrefix}"`,
    () =>
      selectEntriesByTitle(store.getState()).find(({ metadata }) =>
        metadata.title.startsWith(titlePrefix),
      )?.filmId,
  );
}

export async function openDetails(
  app: RunningApp,
  title: string,
): Promise<string> {
  const filmId = await findFilmId(app, title);
  app.navigation.navigate('FilmDetails', { filmId, listName: 'library' });
  return filmId;
}

export async function setResumePosition(
  app: RunningApp,
  title: string,
  positionSec: number,
  durationSec: number,
): Promise<void> {
  const filmId = await findFilmId(app, title);
  const changes = createResumePosition(positionSec, durationSec, Date.now());
  app.store.dispatch(filmUserDataChanged({ filmId, changes }));
}
