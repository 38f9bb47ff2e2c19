import { toggleHighlight } from '@/store/filmUserData/thunks';
import { setManualMatch } from '@/store/lookup/manualMatch';
import { pressButton } from './support/browserInput';
import {
  addDemoSource,
  loadDemoLibrary,
  openDetails,
  setResumePosition,
} from './support/demoLibrary';
import type { RunningApp, Scenario } from './types';

async function showFilm(app: RunningApp, title: string): Promise<string> {
  await loadDemoLibrary(app);
  return openDetails(app, title);
}

async function openFixMatch(app: RunningApp, title: string): Promise<string> {
  const filmId = await showFilm(app, title);
  await pressButton('Fix match');
  return filmId;
}

export const detailsScenarios: Scenario[] = [
  {
    name: 'details-matched',
    async start(app) {
      app.store.dispatch(toggleHighlight(await showFilm(app, 'Alien')));
    },
    expectedTexts: ['2 of 28', '1979 · 1 h 57 min', 'Horror', 'Play here'],
    isMainScreen: true,
  },
  {
    name: 'details-pending',
    prepare: fakes => fakes.movieDb.hangAfter(0),
    async start(app) {
      await addDemoSource(app);
      await openDetails(app, 'Alien');
    },
    expectedTexts: ['Getting details…'],
  },
  {
    name: 'details-not-found',
    start: app => showFilm(app, 'kids_play_final.mp4'),
    expectedTexts: ['No match in the movie database', '1080p · H.264 · AAC'],
  },
  {
    name: 'details-no-backdrop',
    prepare({ movieDb }) {
      for (const movie of movieDb.movies) movie.backdropUri = undefined;
    },
    start: app => showFilm(app, 'Jaws'),
    expectedTexts: ['1975 · 2 h 4 min'],
  },
  {
    name: 'details-long-title',
    start: app => showFilm(app, 'Dr. Strangelove'),
    expectedTexts: ['How I Learned to Stop Worrying and Love the Bomb'],
  },
  {
    name: 'details-resume',
    async start(app) {
      await showFilm(app, 'Dune');
      await setResumePosition(app, 'Dune', 3540, 9300);
    },
    expectedTexts: ['1 h 36 min left', 'Start over', 'Resume here'],
  },
  {
    name: 'details-offline',
    async start(app) {
      await showFilm(app, 'Moon');
      app.fakes.networkMonitor.setConnectionType('none');
    },
    expectedTexts: ['This film can play once you’re connected again.'],
  },
  {
    name: 'fix-match-results',
    start: app => openFixMatch(app, 'Dune'),
    expectedTexts: ['Dune (2021),', 'Dune (1984),'],
  },
  {
    name: 'fix-match-searching',
    async start(app) {
      await openFixMatch(app, 'Dune');
      app.fakes.movieDb.hangAfter(0);
    },
    expectedTexts: ['Searching'],
  },
  {
    name: 'fix-match-none',
    start: app => openFixMatch(app, 'kids_play_final.mp4'),
    expectedTexts: ['No films found'],
  },
  {
    name: 'fix-match-offline',
    async start(app) {
      await openFixMatch(app, 'Dune');
      app.fakes.networkMonitor.setConnectionType('none');
    },
    expectedTexts: ['The search continues as soon as'],
  },
  {
    name: 'fix-match-undo',
    async start(app) {
      const filmId = await openFixMatch(app, 'Dune');
      await app.store.dispatch(setManualMatch(filmId, 'dune-1984'));
    },
    expectedTexts: ['You chose this match', 'Undo', '2 results'],
  },
];
