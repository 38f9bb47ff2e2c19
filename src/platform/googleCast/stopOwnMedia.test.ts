import {
  advanceSeconds,
  ALIEN,
  HEAT,
  OTHER_SENDER_URL,
  runUntilSettled,
} from '@test/support/cast/protocolTesting';
import {
  LOUNGE_TV,
  setUpGoogleCast,
  setUpPlayingGoogleCast,
} from '@test/support/cast/setUpGoogleCast';

test('ends the session with stopCasting=true', async () => {
  const { sdk, protocol } = await setUpPlayingGoogleCast();
  sdk.calls = [];

  await runUntilSettled(protocol.stopPlayback());

  expect(sdk.getCallArguments('endCurrentSession')).toEqual([true]);
});

test('emits no event and keeps no timer after a stop', async () => {
  const { protocol, events } = await setUpPlayingGoogleCast();
  events.length = 0;

  await runUntilSettled(protocol.stopPlayback());

  expect(events).toEqual([]);
  expect(jest.getTimerCount()).toBe(0);
});

test.each([0, 5])(
  "leaves another sender's media playing %d s after its takeover",
  async delaySec => {
    const { sdk, protocol } = await setUpPlayingGoogleCast();
    sdk.setStatus('playing', { contentId: OTHER_SENDER_URL });
    await advanceSeconds(delaySec);

    await runUntilSettled(protocol.stopPlayback());

    expect(sdk).toMatchObject({
      device: null,
      status: { playerState: 'playing' },
    });
  },
);

test("leaves another sender's media playing after a rejected load", async () => {
  const { sdk, protocol } = setUpGoogleCast();
  sdk.setStatus('playing', { contentId: OTHER_SENDER_URL });
  sdk.loadResult = 'rejection';
  await runUntilSettled(protocol.loadMedia(LOUNGE_TV, ALIEN).catch(() => {}));

  await runUntilSettled(protocol.stopPlayback());

  expect(sdk.status.playerState).toBe('playing');
});

test('stops the previous film after a rejected load', async () => {
  const { sdk, protocol } = await setUpPlayingGoogleCast();
  sdk.loadResult = 'rejection';
  await runUntilSettled(protocol.loadMedia(LOUNGE_TV, HEAT).catch(() => {}));

  await runUntilSettled(protocol.stopPlayback());

  expect(sdk.status).toBeNull();
});

test("keeps a session with another TV that was chosen in Google's dialog", async () => {
  const { sdk, protocol } = await setUpPlayingGoogleCast();
  sdk.closeSession('NETWORK_ERROR');
  sdk.startSession('bedroom');

  await runUntilSettled(protocol.stopPlayback());

  expect(sdk.device.deviceId).toBe('bedroom');
});

test('cancels a load that is still connecting', async () => {
  const { sdk, protocol } = setUpGoogleCast();
  const failure = protocol
    .loadMedia(LOUNGE_TV, ALIEN)
    .catch(error => error.failure);
  await advanceSeconds(0.1);

  await runUntilSettled(protocol.stopPlayback());
  await advanceSeconds(5);

  expect(await failure).toEqual({ kind: 'cancelled' });
  expect(sdk).toMatchObject({ device: null, status: null });
});
