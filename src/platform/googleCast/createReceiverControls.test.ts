import { runUntilSettled } from '@test/support/cast/protocolTesting';
import { setUpPlayingGoogleCast } from '@test/support/cast/setUpGoogleCast';

test.each([
  ['pausePlayback', 'playing', 'paused'],
  ['resumePlayback', 'paused', 'playing'],
])(
  '%s changes the state from %s to %s',
  async (methodName, state, expectedState) => {
    const { sdk, protocol } = await setUpPlayingGoogleCast();
    sdk.setStatus(state);

    await runUntilSettled(protocol[methodName]());

    expect(sdk.status.playerState).toBe(expectedState);
  },
);

test('sends rapid seeks one at a time, with absolute positions and no resumeState', async () => {
  const { sdk, protocol } = await setUpPlayingGoogleCast();

  await runUntilSettled(Promise.all([30, 60, 90].map(protocol.seekToPosition)));

  expect(sdk.getCallArguments('seek')).toStrictEqual([
    { position: 30 },
    { position: 90 },
  ]);
});

test.each([
  [0.25, 0.25],
  [1.5, 1],
  [-1, 0],
])(
  'setVolume(%d) sets the device volume to %d',
  async (volume, expectedVolume) => {
    const { sdk, protocol } = await setUpPlayingGoogleCast();

    await runUntilSettled(protocol.setVolume(volume));

    expect(sdk.volume).toBe(expectedVolume);
  },
);

test.each([
  ['setVolume', 'volumeUnsupported'],
  ['seekToPosition', 'seekUnsupported'],
  ['pausePlayback', 'commandRejected'],
])('a refused %s rejects with %s', async (methodName, kind) => {
  const { sdk, protocol } = await setUpPlayingGoogleCast();
  sdk.refusedMethodNames = ['setVolume', 'seek', 'pause'];

  await expect(runUntilSettled(protocol[methodName](1))).rejects.toMatchObject({
    failure: { kind },
  });
});

test('delays a command until a suspended session resumes', async () => {
  const { sdk, protocol } = await setUpPlayingGoogleCast();
  sdk.suspendSession();
  setTimeout(() => sdk.resumeSession(), 3000);

  await runUntilSettled(protocol.pausePlayback());

  expect(sdk.status.playerState).toBe('paused');
});
