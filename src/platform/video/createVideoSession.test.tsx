import { createVideoSession } from './createVideoSession';

jest.mock('expo-video', () =>
  jest.requireActual('@test/support/platform/fakeExpoVideo'),
);
jest.useFakeTimers();

function loadFilm(media = {}) {
  const events = [];
  const session = createVideoSession(
    { url: 'http://nas/a.mp4', headers: {}, startPositionSec: 0, ...media },
    event => events.push(event),
  );
  return { session, player: session.player, events };
}

function playFilm() {
  const film = loadFilm();
  film.player.finishBuffering();
  film.events.length = 0;
  return film;
}

function getEventNames(events) {
  return events.map(event => event.state ?? event.failure?.kind ?? event.type);
}

test('requests the escaped URL with the headers', () => {
  const headers = { Authorization: 'Basic YTpi' };

  const { player } = loadFilm({ url: 'http://nas/A%20[HD].mp4', headers });

  expect(player.source).toMatchObject({
    uri: 'http://nas/A%20%5BHD%5D.mp4',
    headers,
  });
});

test('goes from buffering to playing without a pause in between', () => {
  const { player, events } = loadFilm();

  player.finishBuffering();
  jest.runAllTimers();

  expect(getEventNames(events)).toEqual(['buffering', 'playing']);
});

test('starts at the start position', () => {
  const { player } = loadFilm({ startPositionSec: 600 });

  player.finishBuffering();

  expect(player.currentTime).toBe(600);
});

test('does not return to the start position after buffering again', () => {
  const { session, player } = loadFilm({ startPositionSec: 600 });
  player.finishBuffering();

  session.seekToPosition(900);
  player.startBuffering();
  player.finishBuffering();

  expect(player.currentTime).toBe(900);
});

test('applies a seek that was made while loading', () => {
  const { session, player } = loadFilm({ startPositionSec: 600 });

  session.seekToPosition(630);
  player.finishBuffering();

  expect(player.currentTime).toBe(630);
});

test('stays paused when paused while loading', () => {
  const { session, player, events } = loadFilm();

  session.pausePlayback();
  player.finishBuffering();
  jest.runAllTimers();

  expect(getEventNames(events)).toEqual(['buffering', 'paused']);
});

test('resumes after a pause', () => {
  const { session, player } = playFilm();

  session.pausePlayback();
  session.resumePlayback();

  expect(player.isPlayRequested).toBe(true);
});

test('reports a pause that the system made', () => {
  const { player, events } = playFilm();

  player.emit('playingChange', { isPlaying: false });
  jest.runAllTimers();

  expect(getEventNames(events)).toEqual(['paused']);
});

test('reports no position before the seek to the start position', () => {
  const { player, events } = loadFilm({ startPositionSec: 600 });

  player.emitTimeUpdate(0);
  player.finishBuffering();
  player.emitTimeUpdate(0);

  expect(getEventNames(events)).toEqual(['buffering', 'playing']);
});

test.each([
  [7020, 7020],
  [0, undefined],
  [-9.2e15, undefined],
])('reports a duration of %d as %s', (duration, durationSec) => {
  const { player, events } = playFilm();

  player.duration = duration;
  player.emitTimeUpdate(12.5);

  expect(events).toEqual([
    { type: 'progress', positionSec: 12.5, durationSec },
  ]);
});

test('reports an unchanged position once', () => {
  const { player, events } = playFilm();

  player.emitTimeUpdate(12.5);
  player.emitTimeUpdate(12.5);

  expect(getEventNames(events)).toEqual(['progress']);
});

test('stays ended when the player then becomes idle', () => {
  const { player, events } = playFilm();

  player.emit('playToEnd');
  player.emit('statusChange', { status: 'idle' });
  player.emit('playingChange', { isPlaying: false });
  jest.runAllTimers();

  expect(getEventNames(events)).toEqual(['ended']);
});

test('fails when a file ends before it was ever ready', () => {
  const { player, events } = loadFilm();

  player.emit('playToEnd');

  expect(getEventNames(events)).toEqual(['buffering', 'unsupportedFormat']);
});

test.each([
  ['Failed to load the player item: Cannot Open', 'unsupportedFormat'],
  ['Source error None of the available extractors (…)', 'unsupportedFormat'],
  ['Renderer error, format_supported=NO_UNSUPPORTED_TYPE', 'unsupportedFormat'],
  ['Renderer error, format_supported=YES', 'playbackFailed'],
  ['Source error Response code: 404', 'playbackFailed'],
])('reports "%s" as %s', (message, expectedKind) => {
  const { player, events } = playFilm();

  player.failPlayback(message);

  expect(getEventNames(events)).toEqual([expectedKind]);
});

test('reports nothing after a failure', () => {
  const { player, events } = playFilm();

  player.failPlayback('Source error');
  player.emitTimeUpdate(1);
  player.emit('playToEnd');
  jest.runAllTimers();

  expect(getEventNames(events)).toEqual(['playbackFailed']);
});

test('waits for a NAS that takes 30 s to answer', () => {
  const { player, events } = loadFilm();

  jest.advanceTimersByTime(30_000);
  player.finishBuffering();

  expect(getEventNames(events)).toEqual(['buffering', 'playing']);
});

test('fails when the load never ends', () => {
  const { events } = loadFilm();

  jest.advanceTimersByTime(45_000);

  expect(getEventNames(events)).toEqual(['buffering', 'playbackFailed']);
});

test('fails and stops the player when buffering never ends', () => {
  const { player, events } = playFilm();

  player.startBuffering();
  jest.advanceTimersByTime(45_000);

  expect(getEventNames(events)).toEqual(['buffering', 'playbackFailed']);
  expect(player.isPlayRequested).toBe(false);
});
