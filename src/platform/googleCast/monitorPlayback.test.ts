import {
  advanceSeconds,
  createFailedEvent,
  OTHER_SENDER_URL,
} from '@test/support/cast/protocolTesting';
import { setUpPlayingGoogleCast } from '@test/support/cast/setUpGoogleCast';

test('reports the current position although no status arrives', async () => {
  const { sdk, getLastEvent } = await setUpPlayingGoogleCast();

  sdk.positionSec = 600;
  await advanceSeconds(1);

  expect(getLastEvent('progress')).toEqual({
    type: 'progress',
    positionSec: 600,
    durationSec: 7020,
  });
});

test.each([null, 0])('does not report the position %s', async positionSec => {
  const { sdk, getLastEvent } = await setUpPlayingGoogleCast();
  sdk.positionSec = 600;
  await advanceSeconds(1);

  sdk.positionSec = positionSec;
  await advanceSeconds(2);

  expect(getLastEvent('progress').positionSec).toBe(600);
});

test("reports a device volume that was changed with the TV's remote", async () => {
  const { sdk, getLastEvent } = await setUpPlayingGoogleCast();

  sdk.volume = 0.15;
  await advanceSeconds(1);

  expect(getLastEvent('volume').volume).toBe(0.15);
});

test('reports each change of state once', async () => {
  const { sdk, events } = await setUpPlayingGoogleCast();

  sdk.setStatus('paused');
  await advanceSeconds(5);

  const states = events
    .filter(({ type }) => type === 'state')
    .map(({ state }) => state);
  expect(states).toEqual(['buffering', 'playing', 'paused']);
});

test.each([
  ['finished', { type: 'state', state: 'ended' }],
  ['cancelled', { type: 'stopped' }],
  ['interrupted', { type: 'stopped' }],
  ['error', createFailedEvent('playbackFailed')],
])(
  'reports idleReason=%s during playback as %j',
  async (idleReason, expectedEvent) => {
    const { sdk, finalEvents } = await setUpPlayingGoogleCast();
    sdk.positionSec = 600;
    await advanceSeconds(1);

    sdk.setStatus('idle', { idleReason });
    await advanceSeconds(60);

    expect(finalEvents).toEqual([expectedEvent]);
  },
);

test('reports a takeover by another sender as stopped', async () => {
  const { sdk, finalEvents } = await setUpPlayingGoogleCast();

  sdk.setStatus('playing', { contentId: OTHER_SENDER_URL });
  await advanceSeconds(5);

  expect(finalEvents).toEqual([{ type: 'stopped' }]);
});

test("does not report the position of another sender's media", async () => {
  const { sdk, getLastEvent } = await setUpPlayingGoogleCast();

  sdk.setStatus('playing', { contentId: OTHER_SENDER_URL });
  sdk.positionSec = 7000;
  await advanceSeconds(5);

  expect(getLastEvent('progress')).toBeUndefined();
});

test.each([
  [undefined, { type: 'stopped' }],
  [null, { type: 'stopped' }],
  ['APPLICATION_NOT_RUNNING', { type: 'stopped' }],
  ['NETWORK_ERROR', createFailedEvent('connectionLost')],
])(
  'reports a session that ends with the error %s as %j',
  async (error, expectedEvent) => {
    const { sdk, finalEvents } = await setUpPlayingGoogleCast();

    sdk.closeSession(error);
    await advanceSeconds(60);

    expect(finalEvents).toEqual([expectedEvent]);
  },
);

test('makes no native call after the session is lost, since each would reject with "No session"', async () => {
  const { sdk } = await setUpPlayingGoogleCast();
  sdk.calls = [];

  sdk.closeSession('NETWORK_ERROR');
  await advanceSeconds(60);

  expect(sdk.calls).toEqual([]);
});

test.each(['suspendSession', 'dropSession'])(
  'reports a lost connection after %s in the foreground',
  async methodName => {
    const { sdk, finalEvents } = await setUpPlayingGoogleCast();

    sdk[methodName]();
    await advanceSeconds(17);

    expect(finalEvents).toEqual([createFailedEvent('connectionLost')]);
  },
);

test('keeps a session that is suspended in the background and resumes in the foreground', async () => {
  const { sdk, finalEvents } = await setUpPlayingGoogleCast();

  sdk.appState.currentState = 'background';
  sdk.suspendSession();
  await advanceSeconds(120);
  sdk.appState.currentState = 'active';
  await advanceSeconds(10);
  sdk.resumeSession();
  await advanceSeconds(60);

  expect(finalEvents).toEqual([]);
});
