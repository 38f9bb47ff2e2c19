import {
  advanceSeconds,
  createFailedEvent,
  OTHER_SENDER_URL,
  runUntilSettled,
} from '@test/support/cast/protocolTesting';
import { setUpPlayingRenderer } from '@test/support/cast/setUpRenderer';

const ENDED = { type: 'state', state: 'ended' };

test("reports changes that were made with the TV's remote", async () => {
  const { renderer, getLastEvent } = await setUpPlayingRenderer();

  Object.assign(renderer, {
    state: 'PAUSED_PLAYBACK',
    positionSec: 600,
    volumeLevel: 15,
  });
  await advanceSeconds(4);

  expect(['state', 'progress', 'volume'].map(getLastEvent)).toEqual([
    { type: 'state', state: 'paused' },
    { type: 'progress', positionSec: 600, durationSec: 7020 },
    { type: 'volume', volume: 0.15 },
  ]);
});

test.each(['TRANSITIONING', 'LG_TRANSITIONING'])(
  'reports %s as buffering',
  async state => {
    const { renderer, getLastEvent } = await setUpPlayingRenderer();

    renderer.state = state;
    await advanceSeconds(2);

    expect(getLastEvent('state').state).toBe('buffering');
  },
);

test.each([
  [7015, 'OK', ENDED],
  [6900, 'OK', { type: 'stopped' }],
  [600, 'ERROR_OCCURRED', createFailedEvent('playbackFailed')],
])(
  'reports STOPPED after %d of 7020 s with the status %s as %j',
  async (positionSec, transportStatus, expectedEvent) => {
    const { renderer, finalEvents } = await setUpPlayingRenderer();
    renderer.positionSec = positionSec;
    await advanceSeconds(2);

    Object.assign(renderer, {
      state: 'STOPPED',
      transportStatus,
      uri: '',
      positionSec: 0,
      durationSec: 0,
    });
    await advanceSeconds(10);

    expect(finalEvents).toEqual([expectedEvent]);
  },
);

test('reports the end after a seek to the last second', async () => {
  const { renderer, protocol, finalEvents } = await setUpPlayingRenderer();

  await runUntilSettled(protocol.seekToPosition(7019));
  Object.assign(renderer, { state: 'STOPPED', positionSec: 0 });
  await advanceSeconds(5);

  expect(finalEvents).toEqual([ENDED]);
});

test('reports another TrackURI as stopped, without its position', async () => {
  const { renderer, events } = await setUpPlayingRenderer();
  events.length = 0;

  Object.assign(renderer, { uri: OTHER_SENDER_URL, positionSec: 7015 });
  await advanceSeconds(5);

  expect(events).toEqual([{ type: 'stopped' }]);
});

test.each([
  'http://192.168.1.20/Alien (1979).mp4',
  'http://192.168.1.20/Alien%20%281979%29.mp4',
  '',
])('does not treat the TrackURI "%s" as other media', async uri => {
  const { renderer, finalEvents } = await setUpPlayingRenderer();

  renderer.uri = uri;
  await advanceSeconds(5);

  expect(finalEvents).toEqual([]);
});

test('ignores a STOPPED that lasts one poll', async () => {
  const { renderer, finalEvents } = await setUpPlayingRenderer();

  renderer.handlers.GetTransportInfo = jest
    .fn()
    .mockReturnValueOnce({ CurrentTransportState: 'STOPPED' });
  await advanceSeconds(5);

  expect(finalEvents).toEqual([]);
});

test.each([
  ['PLAYING', [createFailedEvent('playbackFailed')]],
  ['PAUSED_PLAYBACK', []],
])('a minute of %s at one position gives %j', async (state, expectedEvents) => {
  const { renderer, finalEvents } = await setUpPlayingRenderer();

  Object.assign(renderer, { state, canReadFile: false });
  await advanceSeconds(60);

  expect(finalEvents).toEqual(expectedEvents);
});

test.each(['unreachable', 'timeout'])(
  'reports a lasting %s failure as connectionLost',
  async failureKind => {
    const { renderer, finalEvents } = await setUpPlayingRenderer();

    renderer.failureKind = failureKind;
    await advanceSeconds(20);

    expect(finalEvents).toEqual([createFailedEvent('connectionLost')]);
  },
);

test.each(['unreachable', 'timeout'])(
  'tolerates 5 s of %s failures after the phone slept for an hour',
  async failureKind => {
    const { renderer, finalEvents } = await setUpPlayingRenderer();

    jest.setSystemTime(Date.now() + 3_600_000);
    renderer.failureKind = failureKind;
    await advanceSeconds(5);
    renderer.failureKind = undefined;
    await advanceSeconds(30);

    expect(finalEvents).toEqual([]);
  },
);
