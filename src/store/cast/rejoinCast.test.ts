import { getSession, startPlayback } from '@test/support/testPlayback';
import {
  getFilm,
  getSnackbarText,
  relaunchStore,
  runBackgroundWork,
} from '@test/support/testStore';
import { reconnectCast } from './rejoinCast';

const CONNECTION_LOST_EVENT = {
  type: 'failed',
  failure: { kind: 'connectionLost' },
};

async function lockAndUnlockScreen({ appLifecycle }, changeTv) {
  appLifecycle.emit(false);
  changeTv();
  appLifecycle.emit(true);
  await runBackgroundWork();
}

test.each(['googleCast', 'dlnaRenderer'])(
  'a relaunch rejoins %s without reloading',
  async playerName => {
    const firstLaunch = await startPlayback(playerName);
    firstLaunch.player.positionSec = 900;

    const app = await relaunchStore(firstLaunch);

    expect(getSession(app)).toMatchObject({
      item: { title: 'Alien' },
      state: 'playing',
      positionSec: 900,
    });
    expect(app.player.loadCount).toBe(1);
  },
);

test('a relaunch leaves a TV alone that plays something else', async () => {
  const firstLaunch = await startPlayback('googleCast');
  firstLaunch.player.media = { url: 'http://other/film.mp4' };

  const app = await relaunchStore(firstLaunch);

  expect(getSession(app)).toBeUndefined();
  expect(app.player.state).toBe('playing');
});

test('a relaunch says nothing about a TV that is switched off', async () => {
  const firstLaunch = await startPlayback('googleCast');
  firstLaunch.player.setFailure({ kind: 'receiverUnreachable' });

  const app = await relaunchStore(firstLaunch);

  expect([getSession(app), getSnackbarText(app)]).toEqual([
    undefined,
    undefined,
  ]);
});

test('unlocking the screen stores the position that the TV has reached', async () => {
  const app = await startPlayback('googleCast');

  await lockAndUnlockScreen(app, () => (app.player.positionSec = 2400));

  expect(getFilm(app).positionSec).toBe(2400);
});

test('unlocking the screen ends a cast that the TV has stopped', async () => {
  const app = await startPlayback('dlnaRenderer');

  await lockAndUnlockScreen(app, () => app.player.stopPlayback());

  expect(getSession(app)).toBeUndefined();
});

test('Reconnect restores the remote of a TV that kept playing', async () => {
  const app = await startPlayback('googleCast');
  app.player.emitEvent(CONNECTION_LOST_EVENT);

  await app.store.dispatch(reconnectCast());

  expect(getSession(app).state).toBe('playing');
  expect(app.player.loadCount).toBe(1);
});

test('Reconnect casts again at the last position if the TV has stopped', async () => {
  const app = await startPlayback('googleCast');
  app.player.emitEvent(CONNECTION_LOST_EVENT);
  await app.player.stopPlayback();

  await app.store.dispatch(reconnectCast());

  expect(app.player.media.startPositionSec).toBe(600);
});

test('a film that the TV finished while the app was closed is watched', async () => {
  const firstLaunch = await startPlayback('googleCast');
  firstLaunch.store.close();
  firstLaunch.player.advanceTime(Infinity);

  expect(getFilm(await relaunchStore(firstLaunch)).watched).toBe(true);
});

test('rejoins a lost TV when Wi-Fi returns', async () => {
  const app = await startPlayback('googleCast');
  app.player.emitEvent(CONNECTION_LOST_EVENT);

  app.networkMonitor.setConnectionType('lan');
  await runBackgroundWork();

  expect(getSession(app).state).toBe('playing');
});
