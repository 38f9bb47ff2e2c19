import type { Failure } from '@/domain/failure';
import { catalogChanged } from '@/store/catalog/slice';
import { setWatched, toggleHighlight } from '@/store/filmUserData/thunks';
import { queryChanged } from '@/store/library/slice';
import { rescanSource } from '@/store/scan/thunks';
import { DEMO_FILMS } from '../demo/demoFilms';
import { pressButton } from './support/browserInput';
import { downloadFilms } from './support/demoDownloads';
import {
  addDemoSource,
  findFilmId,
  loadDemoLibrary,
  openTab,
  removeBundledKey,
  setResumePosition,
} from './support/demoLibrary';
import type { RunningApp, Scenario } from './types';

const LIST_AGE_MS = 2.5 * 3_600_000;

/** A library with a highlight, a watched film and a download, last scanned hours ago. */
async function loadUsedLibrary(app: RunningApp): Promise<string> {
  const { dispatch } = app.store;
  const sourceId = await loadDemoLibrary(app);
  dispatch(toggleHighlight(await findFilmId(app, 'Alien')));
  dispatch(setWatched(await findFilmId(app, 'Amélie'), true));
  await downloadFilms(app, ['2001']);
  dispatch(
    catalogChanged({ lastSeenAt: [[sourceId, Date.now() - LIST_AGE_MS]] }),
  );
  return sourceId;
}

async function searchLibrary(app: RunningApp, query: string): Promise<void> {
  await loadUsedLibrary(app);
  app.store.dispatch(queryChanged(query));
}

async function openSheet(app: RunningApp, buttonLabel: string): Promise<void> {
  await loadUsedLibrary(app);
  await pressButton(buttonLabel);
}

async function failRescan(
  app: RunningApp,
  failure: Failure,
  isSilent: boolean,
): Promise<void> {
  const sourceId = await loadUsedLibrary(app);
  app.fakes.httpClient.setFailure(failure);
  await app.store.dispatch(rescanSource(sourceId, { isSilent }));
}

export const libraryScenarios: Scenario[] = [
  {
    name: 'library-no-source',
    start: app => openTab(app, 'Library'),
    expectedTexts: ['Your films will appear here'],
  },
  {
    name: 'library-loading',
    prepare: fakes => fakes.httpClient.hangAfter(0),
    start: addDemoSource,
    expectedTexts: ['Finding your films'],
  },
  {
    name: 'library-first-scan',
    prepare: fakes => fakes.httpClient.hangAfter(1),
    start: addDemoSource,
    expectedTexts: ['25 films so far'],
  },
  {
    name: 'library-lookup-progress',
    prepare: fakes => fakes.movieDb.hangAfter(24),
    start: addDemoSource,
    expectedTexts: ['Getting covers and details…', '12 of 28 films'],
  },
  {
    name: 'library-full',
    start: loadUsedLibrary,
    expectedTexts: ['28 films', 'Alien, 1979, highlighted'],
    isMainScreen: true,
  },
  {
    name: 'library-continue-watching',
    async start(app) {
      await loadUsedLibrary(app);
      await setResumePosition(app, 'Spirited Away', 1500, 7500);
      await setResumePosition(app, 'Blade Runner', 5590, 7020);
      await setResumePosition(app, 'Dune', 3540, 9300);
    },
    expectedTexts: ['Continue watching', '1 h 36 min left', 'All films'],
    isMainScreen: true,
  },
  {
    name: 'library-search',
    start: app => searchLibrary(app, 'comedy 19'),
    expectedTexts: ['4 results', 'Life of Brian'],
  },
  {
    name: 'library-unmatched',
    start: app => searchLibrary(app, 'kid'),
    expectedTexts: ['kids_play_final.mp4, No match'],
  },
  {
    name: 'library-no-results',
    start: app => searchLibrary(app, 'western 1931'),
    expectedTexts: ['No films match', 'Show all films'],
  },
  {
    name: 'library-filter-sheet',
    start: app => openSheet(app, 'Genre'),
    expectedTexts: ['Sort by', 'Comedy', 'Show 28 films'],
    isMainScreen: true,
  },
  {
    name: 'library-source-switcher',
    start: app => openSheet(app, 'Switch source'),
    expectedTexts: ['Add or manage sources'],
  },
  {
    name: 'library-menu',
    start: app => openSheet(app, 'More options'),
    expectedTexts: ['Email list', 'Rescan'],
  },
  {
    name: 'library-empty',
    start: app => addDemoSource(app, {}),
    expectedTexts: ['No .mp4, .m4v or .mkv files here.'],
  },
  {
    name: 'library-first-scan-failed',
    prepare: fakes => fakes.httpClient.setFailure({ kind: 'unreachable' }),
    start: addDemoSource,
    expectedTexts: ['Can’t open Living room NAS', 'Retry'],
  },
  {
    name: 'library-offline',
    async start(app) {
      await loadUsedLibrary(app);
      app.fakes.networkMonitor.setConnectionType('none');
    },
    expectedTexts: ['You’re offline', 'Showing the list saved 2 hours ago'],
  },
  {
    name: 'library-unreachable',
    start: app => failRescan(app, { kind: 'unreachable' }, true),
    expectedTexts: ['Can’t reach Living room NAS', 'Retry'],
  },
  {
    name: 'library-rescan-failed',
    start: app => failRescan(app, { kind: 'serverError' }, false),
    expectedTexts: ['Couldn’t refresh.', 'Can’t refresh Living room NAS'],
  },
  {
    name: 'library-20000-films',
    prepare: removeBundledKey,
    start(app) {
      const paths = Array.from(
        { length: 20_000 },
        (_, index) =>
          `${DEMO_FILMS[index % DEMO_FILMS.length]?.title} ${index} (${1930 + (index % 90)}).mp4`,
      );
      return addDemoSource(
        app,
        Object.fromEntries(paths.map(path => [path, 4e9])),
      );
    },
    expectedTexts: ['20,000 films'],
  },
  {
    name: 'library-no-key',
    prepare: removeBundledKey,
    start: addDemoSource,
    expectedTexts: ['Add a free movie database key'],
  },
];
