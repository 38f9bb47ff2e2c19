import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import {
  getLastPlayer,
  startPictureInPicture,
} from '@test/support/platform/fakeExpoVideo';
import { createExpoVideo } from './createExpoVideo';

jest.mock('expo-video', () =>
  jest.requireActual('@test/support/platform/fakeExpoVideo'),
);
jest.useFakeTimers();

const ALIEN = { url: 'http://nas/alien.mp4', headers: {}, startPositionSec: 0 };
const HEAT = { ...ALIEN, url: 'http://nas/heat.mp4' };

async function playAlien() {
  const video = createExpoVideo();
  await video.videoPlayer.loadMedia(ALIEN);
  const player = getLastPlayer();
  player.finishBuffering();
  const events = [];
  video.videoPlayer.subscribe(event => events.push(event));
  return { ...video, player, events };
}

function getDisplayedUrl() {
  return screen.queryByTestId('native-video')?.props.player.source.uri;
}

test('shows a film that was loaded before the view mounted', async () => {
  const { VideoView } = await playAlien();

  render(<VideoView />);

  expect(getDisplayedUrl()).toBe('http://nas/alien.mp4');
});

test('shows the next film in a mounted view', async () => {
  const { videoPlayer, VideoView } = await playAlien();
  render(<VideoView />);

  await act(() => videoPlayer.loadMedia(HEAT));

  expect(getDisplayedUrl()).toBe('http://nas/heat.mp4');
});

test('removes the native view when playback stops', async () => {
  const { videoPlayer, VideoView } = await playAlien();
  render(<VideoView />);

  await act(() => videoPlayer.stopPlayback());

  expect(getDisplayedUrl()).toBeUndefined();
});

test('releases the player of a replaced film', async () => {
  const { videoPlayer, player } = await playAlien();

  await videoPlayer.loadMedia(HEAT);

  expect(player.isReleased).toBe(true);
});

test('ignores a late event of a replaced film', async () => {
  const { videoPlayer, player, events } = await playAlien();

  await videoPlayer.loadMedia(HEAT);
  player.emit('playToEnd');

  expect(events).toEqual([
    { type: 'state', state: 'buffering' },
    { type: 'volume', volume: 1 },
  ]);
});

test('emits nothing after a stop', async () => {
  const { videoPlayer, player, events } = await playAlien();
  player.emit('playingChange', { isPlaying: false });

  await videoPlayer.stopPlayback();
  await videoPlayer.resumePlayback();
  player.emit('playToEnd');
  jest.runAllTimers();

  expect(events).toEqual([]);
});

test('keeps the volume for the next film and reports it', async () => {
  const { videoPlayer, events } = await playAlien();

  await videoPlayer.setVolume(0.4);
  await videoPlayer.loadMedia(HEAT);

  expect(getLastPlayer().volume).toBe(0.4);
  expect(events).toContainEqual({ type: 'volume', volume: 0.4 });
});

test('starts picture-in-picture through the ref', async () => {
  const { VideoView } = await playAlien();
  const ref = createRef();
  render(<VideoView ref={ref} />);

  await ref.current.startPictureInPicture();

  expect(startPictureInPicture).toHaveBeenCalledTimes(1);
});

test('enters picture-in-picture automatically', async () => {
  const { VideoView } = await playAlien();

  render(<VideoView />);

  expect(screen.getByTestId('native-video')).toHaveProp(
    'startsPictureInPictureAutomatically',
    true,
  );
});

test.each([
  ['video/mp4', { ios: true, android: true }],
  ['video/x-matroska', { ios: false, android: true }],
])('can play %s on %j', (mimeType, expected) => {
  const { videoPlayer } = createExpoVideo();

  expect(videoPlayer.canPlayMimeType(mimeType)).toBe(expected[Platform.OS]);
});

test('has an AirPlay button on iOS only', () => {
  const { AirPlayButton } = createExpoVideo();

  expect(AirPlayButton !== undefined).toBe(Platform.OS === 'ios');
});
