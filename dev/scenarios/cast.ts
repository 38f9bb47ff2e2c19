import { waitForDelay } from '@/services/cancellation';
import type { PlaybackEvent } from '@/services/playback/types';
import { togglePlayback } from '@/store/playback/controls';
import { playFilm } from '@/store/playback/session';
import type { Fakes } from '../fakes/createFakes';
import { createDemoTv } from '../fakes/demoData';
import { pressButton } from './support/browserInput';
import {
  findFilmId,
  loadDemoLibrary,
  openDetails,
  openTab,
} from './support/demoLibrary';
import type { RunningApp, Scenario } from './types';

function removeTvs({ googleCast, dlnaRenderer }: Fakes): void {
  googleCast.devices = [];
  dlnaRenderer.devices = [];
}

async function openChooser(app: RunningApp, title = 'Alien'): Promise<void> {
  await loadDemoLibrary(app);
  await openDetails(app, title);
  await pressButton('Cast');
}

async function openRemote(app: RunningApp): Promise<void> {
  const { googleCast } = app.fakes;
  googleCast.durationSec = 9300;
  await loadDemoLibrary(app);
  const options = { device: googleCast.devices[0], startPositionSec: 3534 };
  void app.store.dispatch(playFilm(await findFilmId(app, 'Dune'), options));
  app.navigation.navigate('Player');
  await waitForDelay(0);
}

async function emitTvEvent(
  app: RunningApp,
  event: PlaybackEvent,
): Promise<void> {
  await openRemote(app);
  app.fakes.googleCast.emitEvent(event);
}

export const castScenarios: Scenario[] = [
  {
    name: 'cast-chooser-searching',
    prepare: removeTvs,
    start: openChooser,
    expectedTexts: ['Looking for TVs…'],
  },
  {
    name: 'cast-chooser-devices',
    start: openChooser,
    expectedTexts: ['Living Room TV', 'Bedroom TV', 'Chromecast not listed?'],
    isMainScreen: true,
  },
  {
    name: 'cast-chooser-empty',
    prepare: removeTvs,
    start: openChooser,
    expectedTexts: ['No TVs found yet'],
  },
  {
    name: 'cast-format-warning',
    async start(app) {
      await openChooser(app, 'Heat');
      await pressButton('Living Room TV');
    },
    expectedTexts: ['The TV may play no sound', 'Cast anyway'],
  },
  {
    name: 'cast-connecting',
    prepare: fakes => fakes.googleCast.hangAfter(0),
    start: openRemote,
    expectedTexts: ['Connecting…'],
  },
  {
    name: 'cast-playing',
    start: openRemote,
    expectedTexts: ['Living Room TV', 'Pause', 'TV volume', 'Stop'],
    isMainScreen: true,
  },
  {
    name: 'cast-paused',
    async start(app) {
      await openRemote(app);
      await app.store.dispatch(togglePlayback());
    },
    expectedTexts: ['Paused'],
  },
  {
    name: 'cast-buffering',
    start: app => emitTvEvent(app, { type: 'state', state: 'buffering' }),
    expectedTexts: ['Buffering…'],
  },
  {
    name: 'cast-ended',
    async start(app) {
      await openRemote(app);
      app.fakes.googleCast.advanceTime(Infinity);
    },
    expectedTexts: ['Finished', 'Watch again'],
  },
  {
    name: 'cast-load-error',
    prepare: fakes =>
      fakes.googleCast.setFailure({ kind: 'receiverLoadFailed' }),
    start: openRemote,
    expectedTexts: [
      'The TV could not play this file – try re-encoding to a standard MP4.',
    ],
  },
  {
    name: 'cast-unreachable-url',
    prepare({ googleCast }) {
      googleCast.devices = [createDemoTv('googleCast', '192.168.1.30')];
    },
    start: openRemote,
    expectedTexts: ['The TV can’t reach a localhost address.', 'Edit address'],
  },
  {
    name: 'cast-connection-lost',
    start: app =>
      emitTvEvent(app, { type: 'failed', failure: { kind: 'connectionLost' } }),
    expectedTexts: ['Connection lost', 'Resume on this device'],
  },
  {
    name: 'details-casting',
    async start(app) {
      await openRemote(app);
      openTab(app, 'Library');
      await openDetails(app, 'Dune');
    },
    expectedTexts: ['This film is on the TV now.', 'Remote'],
  },
  {
    name: 'cast-mini-controller',
    async start(app) {
      await openRemote(app);
      openTab(app, 'Library');
    },
    expectedTexts: ['Casting to Living Room TV'],
    isMainScreen: true,
  },
];
