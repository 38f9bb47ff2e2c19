import { getSession, startPlayback } from '@test/support/testPlayback';
import {
  createScannedLibrary,
  getFilm,
  getSnackbarText,
  JAWS_ID,
  runBackgroundWork,
} from '@test/support/testStore';
import { openInVlc } from './openInVlc';
import { playFilm, stopPlayback, transferPlayback } from './session';

test.each([
  ['videoPlayer', 'googleCast'],
  ['googleCast', 'dlnaRenderer'],
  ['dlnaRenderer', 'videoPlayer'],
])(
  'a transfer from %s to %s continues at the same second',
  async (fromName, toName) => {
    const app = await startPlayback(fromName);
    app.player.advanceTime(3);

    await app.store.dispatch(transferPlayback(app[toName].devices?.[0]));

    expect(app[toName]).toMatchObject({ state: 'playing', positionSec: 603 });
    expect(app[fromName].state).toBe('idle');
  },
);

test.each([
  ['googleCast', 'connectionLost'],
  ['videoPlayer', 'playbackFailed'],
])(
  'after %s fails with %s, this device resumes at the last position',
  async (playerName, kind) => {
    const { store, player, videoPlayer } = await startPlayback(playerName);
    player.emitEvent({ type: 'failed', failure: { kind } });

    await store.dispatch(transferPlayback());

    expect(videoPlayer.media.startPositionSec).toBe(600);
  },
);

test('casting another film replaces the first and keeps its position', async () => {
  const app = await startPlayback('googleCast');
  app.player.advanceTime(5);

  await app.store.dispatch(
    playFilm(JAWS_ID, { device: app.player.devices[0] }),
  );

  expect(app.player.media.title).toBe('Jaws');
  expect(getFilm(app).positionSec).toBe(605);
});

test('a stop on the TV ends the cast quietly', async () => {
  const app = await startPlayback('googleCast');

  app.player.emitEvent({ type: 'stopped' });

  expect([getSession(app), getSnackbarText(app)]).toEqual([
    undefined,
    undefined,
  ]);
});

test('a film that is closed while it loads never starts', async () => {
  const { store, player } = await startPlayback('videoPlayer');

  void store.dispatch(playFilm(JAWS_ID));
  store.dispatch(stopPlayback());
  await runBackgroundWork();

  expect(player).toMatchObject({ state: 'idle', loadCount: 1 });
});

describe('a format that this device cannot play', () => {
  async function playUnsupportedFilm() {
    const app = await createScannedLibrary(['Tom & Jerry.mkv']);
    app.videoPlayer.unsupportedMimeType = 'video/x-matroska';
    await app.store.dispatch(playFilm('id1/Tom & Jerry.mkv'));
    return app;
  }

  test('fails without loading', async () => {
    const app = await playUnsupportedFilm();

    expect(getSession(app).failure).toEqual({ kind: 'unsupportedFormat' });
    expect(app.videoPlayer.loadCount).toBe(0);
  });

  test('opens in VLC with the whole URL encoded', async () => {
    const app = await playUnsupportedFilm();

    await app.store.dispatch(openInVlc(getSession(app).item));

    expect(app.sharing.openedUrls).toEqual([
      'vlc-x-callback://x-callback-url/stream?url=http%3A%2F%2F192.168.1.20%2Ffilms%2FTom%2520%2526%2520Jerry.mkv',
    ]);
  });

  test('says so when VLC is not installed', async () => {
    const app = await playUnsupportedFilm();
    app.sharing.canOpenUrls = false;

    await app.store.dispatch(openInVlc(getSession(app).item));

    expect(getSnackbarText(app)).toBe('Install VLC from the App Store first.');
  });
});
