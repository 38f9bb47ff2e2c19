import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  advanceTime,
  launchAppWithFilms,
  openFilm,
  pressButton,
} from '@test/support/testApp';
import { ALIEN } from '@test/support/testStore';

async function playAlien(fileName = ALIEN) {
  const app = await launchAppWithFilms([fileName]);
  app.videoPlayer.unsupportedMimeType = 'video/x-matroska';
  await openFilm('Alien');
  await pressButton('Play here');
  act(() => app.videoPlayer.advanceTime(100));
  return app;
}

async function sendGesture(testId, event = {}) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...event, state: State.ACTIVE },
    ]),
  );
}

test('locks the landscape orientation and keeps the screen awake', async () => {
  const { screenControl } = await playAlien();

  expect(screenControl).toMatchObject({
    isLandscapeLocked: true,
    keepAwakeTags: new Set(['playback']),
  });
});

test.each([
  ['closing', ['Close']],
  ['a transfer to a TV', ['Choose a TV', /^Bedroom TV/]],
])('%s releases the player and the screen', async (_, buttonNames) => {
  const { screenControl, videoPlayer } = await playAlien();

  for (const name of buttonNames) await pressButton(name);

  expect(videoPlayer.state).toBe('idle');
  expect(screenControl).toMatchObject({
    isLandscapeLocked: false,
    keepAwakeTags: new Set(),
  });
});

test('seeks to where the slider is released', async () => {
  const { videoPlayer } = await playAlien();

  fireEvent(screen.getByTestId('Position slider'), 'slidingComplete', 3000);
  await advanceTime();

  expect(videoPlayer.positionSec).toBe(3000);
});

test.each([
  ['Position', { positionSec: 130 }],
  ['Volume', { volume: 0.55 }],
])('a screen reader can adjust the %s slider', async (name, expected) => {
  const { videoPlayer } = await playAlien();

  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await advanceTime();

  expect(videoPlayer).toMatchObject(expected);
});

test('hides the controls during playback, until a tap', async () => {
  await playAlien();
  await advanceTime(5000);
  expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();

  await sendGesture('single-tap');

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('keeps the controls while paused', async () => {
  await playAlien();

  await pressButton('Pause');
  await advanceTime(60_000);

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test.each([
  [10, 70],
  [740, 130],
])('a double tap at x=%d skips from 100 s to %d s', async (x, expectedSec) => {
  const { videoPlayer } = await playAlien();

  await sendGesture('double-tap', { x });

  expect(videoPlayer.positionSec).toBe(expectedSec);
});

test('retries a dropped stream at the same position', async () => {
  const { videoPlayer } = await playAlien();
  act(() =>
    videoPlayer.emitEvent({
      type: 'failed',
      failure: { kind: 'playbackFailed' },
    }),
  );

  await pressButton('Retry');

  expect(videoPlayer).toMatchObject({
    loadCount: 2,
    media: { startPositionSec: 100 },
  });
});

test('offers to cast a format that this device cannot play', async () => {
  const { dlnaRenderer } = await playAlien('Alien.1979.mkv');

  await pressButton('Cast to a TV');
  await pressButton(/^Bedroom TV/);
  await pressButton('Cast anyway');

  expect(dlnaRenderer.state).toBe('playing');
});

test('offers VLC for a format that this device cannot play', async () => {
  const { sharing } = await playAlien('Alien.1979.mkv');

  await pressButton('Open in VLC');

  expect(sharing.openedUrls).toEqual([
    expect.stringMatching(/^vlc-x-callback:/),
  ]);
});
