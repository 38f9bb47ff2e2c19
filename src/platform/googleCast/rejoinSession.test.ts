import {
  advanceSeconds,
  ALIEN,
  OTHER_SENDER_URL,
  runUntilSettled,
} from '@test/support/cast/protocolTesting';
import {
  createNativeDevice,
  LOUNGE_TV,
  setUpGoogleCast,
  setUpPlayingGoogleCast,
} from '@test/support/cast/setUpGoogleCast';

/** The receiver holds Alien, paused at 600 s, and the SDK resumes its session after 2 s. */
function setUpRelaunch() {
  const context = setUpGoogleCast();
  context.sdk.setStatus('paused', { contentId: ALIEN.url });
  context.sdk.positionSec = 600;
  setTimeout(
    () => context.sdk.resumeSession(createNativeDevice('lounge')),
    2000,
  );
  return context;
}

function rejoinSession(protocol) {
  return runUntilSettled(protocol.rejoinSession(LOUNGE_TV, ALIEN.url));
}

test('returns the status after a relaunch, without reloading', async () => {
  const { sdk, protocol } = setUpRelaunch();

  expect(await rejoinSession(protocol)).toEqual({
    state: 'paused',
    positionSec: 600,
    durationSec: 7020,
    volume: 0.4,
  });
  expect(sdk.getCallArguments('loadMedia')).toEqual([]);
});

test('restores the commands and events after a relaunch', async () => {
  const { protocol, getLastEvent } = setUpRelaunch();
  await rejoinSession(protocol);

  await runUntilSettled(protocol.resumePlayback());

  expect(getLastEvent('state').state).toBe('playing');
});

test.each([
  ['playing', { contentId: OTHER_SENDER_URL }],
  ['idle', { idleReason: 'cancelled' }],
  ['idle', { idleReason: 'finished', contentId: OTHER_SENDER_URL }],
])(
  'returns undefined if the receiver is %s with %j',
  async (playerState, details) => {
    const { sdk, protocol } = setUpRelaunch();
    sdk.setStatus(playerState, details);

    expect(await rejoinSession(protocol)).toBeUndefined();
  },
);

test('reports the end of a film that finished before a relaunch', async () => {
  const { sdk, protocol } = setUpRelaunch();
  sdk.setStatus('idle', { idleReason: 'finished' });

  expect(await rejoinSession(protocol)).toEqual({
    state: 'ended',
    positionSec: 0,
  });
});

test('returns undefined if the receiver does not say which media finished', async () => {
  const { sdk, protocol } = setUpRelaunch();
  sdk.status = { playerState: 'idle', idleReason: 'finished', mediaInfo: null };

  expect(await rejoinSession(protocol)).toBeUndefined();
});

test('rejects, and starts no session, if the SDK does not resume', async () => {
  const { sdk, protocol } = setUpGoogleCast();

  await expect(rejoinSession(protocol)).rejects.toMatchObject({
    failure: { kind: 'connectionLost' },
  });
  expect(sdk.getCallArguments('startSession')).toEqual([]);
});

test('does not duplicate the events of a live session', async () => {
  const { sdk, protocol, finalEvents } = await setUpPlayingGoogleCast();
  await rejoinSession(protocol);
  await advanceSeconds(1);

  sdk.setStatus('idle', { idleReason: 'finished' });

  expect(finalEvents).toEqual([{ type: 'state', state: 'ended' }]);
});

test('reports the end of a film that finished during a suspension', async () => {
  const { sdk, protocol, finalEvents } = await setUpPlayingGoogleCast();
  sdk.suspendSession();
  sdk.setStatus('idle', { idleReason: 'finished' });
  sdk.resumeSession();

  await rejoinSession(protocol);

  expect(finalEvents).toEqual([{ type: 'state', state: 'ended' }]);
});

test('restores the events after a lost connection', async () => {
  const { sdk, protocol, getLastEvent } = await setUpPlayingGoogleCast();
  sdk.suspendSession();
  await advanceSeconds(30);
  sdk.resumeSession();
  sdk.positionSec = 600;

  await rejoinSession(protocol);
  await advanceSeconds(1);

  expect(getLastEvent('progress').positionSec).toBe(600);
});
