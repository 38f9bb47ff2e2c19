import { getSession, startPlayback } from '@test/support/testPlayback';
import { getSnackbarText } from '@test/support/testStore';
import {
  seekToPosition,
  setVolume,
  skipPlayback,
  togglePlayback,
} from './controls';
import { stopPlayback } from './session';

describe.each(['videoPlayer', 'googleCast', 'dlnaRenderer'])(
  'on %s',
  playerName => {
    test('pauses and resumes', async () => {
      const { store, player } = await startPlayback(playerName);

      await store.dispatch(togglePlayback());
      expect(player.state).toBe('paused');
      await store.dispatch(togglePlayback());
      expect(player.state).toBe('playing');
    });

    test('sets the volume', async () => {
      const { store, player } = await startPlayback(playerName);

      await store.dispatch(setVolume(0.2));

      expect(player.volume).toBe(0.2);
    });

    test('stops', async () => {
      const app = await startPlayback(playerName);

      app.store.dispatch(stopPlayback());

      expect(app.player.state).toBe('idle');
      expect(getSession(app)).toBeUndefined();
    });
  },
);

test.each([
  [-20, 0],
  [9000, 7019],
])('clamps a seek to %d s to %d s', async (requestedSec, expectedSec) => {
  const { store, player } = await startPlayback('googleCast');

  await store.dispatch(seekToPosition(requestedSec));

  expect(player.positionSec).toBe(expectedSec);
});

describe('while a slow receiver catches up', () => {
  async function startSlowReceiver() {
    const app = await startPlayback('googleCast');
    app.player.setDelay(2000);
    return app;
  }

  test('repeated skips add up', async () => {
    const { store, player } = await startSlowReceiver();

    void store.dispatch(skipPlayback('forward'));
    player.advanceTime(1);
    void store.dispatch(skipPlayback('forward'));
    void store.dispatch(skipPlayback('forward'));
    await jest.advanceTimersByTimeAsync(2000);

    expect(player.positionSec).toBe(690);
  });

  test('the position does not jump back', async () => {
    const app = await startSlowReceiver();

    void app.store.dispatch(seekToPosition(3000));
    app.player.advanceTime(1);

    expect(getSession(app).positionSec).toBe(3000);
  });

  test('the volume does not jump back', async () => {
    const app = await startSlowReceiver();

    void app.store.dispatch(setVolume(0.9));
    app.player.emitEvent({ type: 'volume', volume: 0.5 });

    expect(getSession(app).volume).toBe(0.9);
  });
});

test('follows a receiver that silently ignored a seek', async () => {
  const app = await startPlayback('dlnaRenderer');
  app.player.hangAfter(0);
  void app.store.dispatch(seekToPosition(3000));

  await jest.advanceTimersByTimeAsync(10_000);
  app.player.advanceTime(10);

  expect(getSession(app).positionSec).toBe(610);
});

test.each([
  [
    'seekUnsupported',
    skipPlayback('forward'),
    'This TV can’t skip within this film.',
  ],
  [
    'volumeUnsupported',
    setVolume(1),
    'This TV’s volume can only be set with its own remote.',
  ],
])('on %s, says so and keeps playing', async (kind, command, expectedText) => {
  const app = await startPlayback('dlnaRenderer');
  app.player.setFailure({ kind });

  await app.store.dispatch(command);

  expect(getSnackbarText(app)).toBe(expectedText);
  expect(getSession(app)).toMatchObject({
    state: 'playing',
    positionSec: 600,
    volume: 0.5,
  });
});
