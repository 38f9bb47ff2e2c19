import { MATROSKA_MIME_TYPE } from '@/domain/videoFile';
import { waitForDelay } from '@/services/cancellation';
import type { PlaybackEvent } from '@/services/playback/types';
import { togglePlayback } from '@/store/playback/controls';
import { playFilm } from '@/store/playback/session';
import { findFilmId, loadDemoLibrary } from './support/demoLibrary';
import type { RunningApp, Scenario } from './types';

const CONTROLS_FADE_WAIT_MS = 5000;

async function openPlayer(
  app: RunningApp,
  title = 'Blade Runner',
): Promise<void> {
  await loadDemoLibrary(app);
  const filmId = await findFilmId(app, title);
  void app.store.dispatch(playFilm(filmId, { startPositionSec: 5590 }));
  app.navigation.navigate('Player');
  await waitForDelay(0);
}

async function emitPlayerEvent(
  app: RunningApp,
  event: PlaybackEvent,
): Promise<void> {
  await openPlayer(app);
  app.fakes.videoPlayer.emitEvent(event);
}

const scenarios: Scenario[] = [
  {
    name: 'player-loading',
    prepare: fakes => fakes.videoPlayer.hangAfter(0),
    start: openPlayer,
    expectedTexts: ['Loading…'],
  },
  {
    name: 'player-playing',
    start: openPlayer,
    expectedTexts: ['Pause'],
  },
  {
    name: 'player-controls-hidden',
    async start(app) {
      await openPlayer(app);
      await waitForDelay(CONTROLS_FADE_WAIT_MS);
    },
    expectedTexts: ['Show the controls'],
  },
  {
    name: 'player-paused',
    async start(app) {
      await openPlayer(app);
      await app.store.dispatch(togglePlayback());
    },
    expectedTexts: ['Play', 'Ends at', 'Skip forward 30 seconds', 'Volume'],
    isMainScreen: true,
  },
  {
    name: 'player-buffering',
    start: app => emitPlayerEvent(app, { type: 'state', state: 'buffering' }),
    expectedTexts: ['Buffering…'],
  },
  {
    name: 'player-ended',
    async start(app) {
      await openPlayer(app);
      app.fakes.videoPlayer.advanceTime(Infinity);
    },
    expectedTexts: ['Finished', 'Watch again'],
  },
  {
    name: 'player-error',
    start: app =>
      emitPlayerEvent(app, {
        type: 'failed',
        failure: { kind: 'playbackFailed' },
      }),
    expectedTexts: ['Playback stopped', 'Retry'],
  },
  {
    name: 'player-unsupported-format',
    prepare({ videoPlayer }) {
      videoPlayer.unsupportedMimeType = MATROSKA_MIME_TYPE;
    },
    start: app => openPlayer(app, 'Interstellar'),
    expectedTexts: ['Cast to a TV', 'Open in VLC'],
  },
];

export const playerScenarios: Scenario[] = scenarios.map(scenario => ({
  ...scenario,
  isLandscape: true,
  hasFakePlayer: true,
}));
