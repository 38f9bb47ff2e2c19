import { startPlayback } from '@test/support/testPlayback';
import {
  ALIEN_ID,
  getFilm,
  JAWS_ID,
  relaunchStore,
  runBackgroundWork,
} from '@test/support/testStore';
import { setWatched } from '../filmUserData/thunks';
import { seekToPosition } from './controls';
import { playFilm, stopPlayback, transferPlayback } from './session';

const FAILED_EVENT = { type: 'failed', failure: { kind: 'playbackFailed' } };

test('a TV resumes where this device stopped', async () => {
  const { store, player, dlnaRenderer } = await startPlayback('videoPlayer');
  player.advanceTime(4);
  store.dispatch(stopPlayback());

  await store.dispatch(playFilm(ALIEN_ID, { device: dlnaRenderer.devices[0] }));

  expect(dlnaRenderer.positionSec).toBe(604);
});

test('Start over ignores the resume position', async () => {
  const { store, player } = await startPlayback('videoPlayer');

  await store.dispatch(playFilm(ALIEN_ID, { startPositionSec: 0 }));

  expect(player.positionSec).toBe(0);
});

test('the position survives the app being killed during playback', async () => {
  const app = await relaunchStore(await startPlayback('videoPlayer'));

  expect(getFilm(app)).toMatchObject({ positionSec: 600, durationSec: 7020 });
});

test('a progress tick writes nothing to the catalog', async () => {
  const { player, keyValueStorage } = await startPlayback('videoPlayer');
  keyValueStorage.writtenKeys.length = 0;

  for (let tick = 0; tick < 10; tick += 1) player.advanceTime(1);
  await runBackgroundWork();

  expect(keyValueStorage.writtenKeys).toEqual(['persist:userData']);
});

test('the 0 of an idle receiver does not overwrite the position', async () => {
  const app = await startPlayback('googleCast');

  app.player.emitEvent({ type: 'progress', positionSec: 0 });
  app.player.emitEvent({ type: 'stopped' });

  expect(getFilm(app).positionSec).toBe(600);
});

test('a load that fails does not overwrite the position', async () => {
  const app = await startPlayback('googleCast');
  app.player.setFailure({ kind: 'receiverLoadFailed' });

  await app.store.dispatch(
    playFilm(ALIEN_ID, { device: app.player.devices[0], startPositionSec: 0 }),
  );
  app.store.dispatch(stopPlayback());

  expect(getFilm(app).positionSec).toBe(600);
});

test('a late tick of the previous film does not become the position of the next', async () => {
  const app = await startPlayback('googleCast');

  const loading = app.store.dispatch(
    playFilm(JAWS_ID, { device: app.player.devices[0] }),
  );
  app.player.advanceTime(20);
  await loading;

  expect(getFilm(app, JAWS_ID).positionSec).toBeUndefined();
});

test.each([
  [6310, { watched: false, positionSec: 6310 }],
  [6330, { watched: true, positionSec: undefined }],
])('at %d of 7020 s, the film has %j', async (positionSec, expected) => {
  const app = await startPlayback('videoPlayer');

  app.player.advanceTime(positionSec - 600);

  const film = getFilm(app);
  expect({ watched: film.watched, positionSec: film.positionSec }).toEqual(
    expected,
  );
});

test.each([
  ['fails', FAILED_EVENT],
  ['ends early', { type: 'state', state: 'ended' }],
])(
  'a stream that %s keeps its position and is not watched',
  async (_, event) => {
    const app = await startPlayback('videoPlayer');

    app.player.emitEvent(event);
    app.store.dispatch(stopPlayback());

    expect(getFilm(app)).toMatchObject({ watched: false, positionSec: 600 });
  },
);

test('a seek to the end that fails does not mark the film watched', async () => {
  const app = await startPlayback('videoPlayer');
  app.player.hangAfter(0);

  void app.store.dispatch(seekToPosition(7000));
  app.player.emitEvent(FAILED_EVENT);
  app.store.dispatch(stopPlayback());

  expect(getFilm(app).watched).toBe(false);
});

test('a TV that cannot seek to the resume position does not overwrite it', async () => {
  const app = await startPlayback('videoPlayer');
  app.dlnaRenderer.hangAfter(0);
  void app.store.dispatch(transferPlayback(app.dlnaRenderer.devices[0]));
  await runBackgroundWork();

  app.dlnaRenderer.emitEvent({
    type: 'warning',
    failure: { kind: 'seekUnsupported' },
  });
  app.dlnaRenderer.emitEvent({ type: 'progress', positionSec: 4 });
  app.store.dispatch(stopPlayback());

  expect(getFilm(app).positionSec).toBe(600);
});

test('closing a failed session does not undo Mark as watched', async () => {
  const app = await startPlayback('googleCast');
  app.player.emitEvent(FAILED_EVENT);
  app.store.dispatch(setWatched(ALIEN_ID, true));

  app.store.dispatch(stopPlayback());

  expect(getFilm(app).positionSec).toBeUndefined();
});
