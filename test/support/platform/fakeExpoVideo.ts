// Stands in for expo-video, whose JavaScript only forwards to native classes.
import { Component, createElement } from 'react';
import { View } from 'react-native';

class FakePlayer {
  listeners = new Set();
  currentTime = 0;
  duration = 0;
  volume = 1;
  timeUpdateEventInterval = 0;
  isPlayRequested = false;
  isReleased = false;

  constructor(source) {
    this.source = source;
  }
  addListener(eventName, listener) {
    const entry = { eventName, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }
  play() {
    this.assertNotReleased();
    this.isPlayRequested = true;
  }
  pause() {
    this.assertNotReleased();
    this.isPlayRequested = false;
  }
  release() {
    this.isReleased = true;
  }
  assertNotReleased() {
    if (this.isReleased) throw new Error('The shared object was released');
  }

  emit(eventName, payload) {
    for (const entry of [...this.listeners]) {
      if (entry.eventName === eventName) entry.listener(payload);
    }
  }
  emitTimeUpdate(currentTime) {
    if (this.timeUpdateEventInterval > 0)
      this.emit('timeUpdate', { currentTime });
  }
  // On both platforms the status changes before `isPlaying` does.
  startBuffering() {
    this.emit('statusChange', { status: 'loading' });
    this.emit('playingChange', { isPlaying: false });
  }
  finishBuffering() {
    this.emit('statusChange', { status: 'readyToPlay' });
    if (this.isPlayRequested) this.emit('playingChange', { isPlaying: true });
  }
  failPlayback(message) {
    this.emit('statusChange', { status: 'error', error: { message } });
    this.emit('playingChange', { isPlaying: false });
  }
}

export const createVideoPlayer = jest.fn(source => new FakePlayer(source));

export const startPictureInPicture = jest.fn();

export class VideoView extends Component {
  startPictureInPicture = startPictureInPicture;

  render() {
    this.props.player.assertNotReleased();
    return createElement(View, { ...this.props, testID: 'native-video' });
  }
}

export function getLastPlayer() {
  return createVideoPlayer.mock.results.at(-1).value;
}
