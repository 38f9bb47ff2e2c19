import {
  advanceSeconds,
  ALIEN,
  createFailedEvent,
  HEAT,
  runUntilSettled,
} from '@test/support/cast/protocolTesting';
import {
  BEDROOM_TV,
  LOUNGE_TV,
  setUpGoogleCast,
  setUpPlayingGoogleCast,
} from '@test/support/cast/setUpGoogleCast';

test('sends a request without tracks and without keys for absent values', async () => {
  const { sdk, protocol } = setUpGoogleCast();
  const url = 'http://192.168.1.20/Alien%20[HD].mp4';

  await runUntilSettled(
    protocol.loadMedia(LOUNGE_TV, {
      ...ALIEN,
      url,
      year: undefined,
      startPositionSec: 95,
    }),
  );

  expect(sdk.getCallArguments('loadMedia')).toStrictEqual([
    {
      autoplay: true,
      startTime: 95,
      mediaInfo: {
        contentId: url,
        contentUrl: 'http://192.168.1.20/Alien%20%5BHD%5D.mp4',
        contentType: 'video/mp4',
        streamType: 'buffered',
        metadata: { type: 'movie', title: 'Alien' },
      },
    },
  ]);
});

test('sends the year and the poster', async () => {
  const { sdk, protocol } = setUpGoogleCast();
  const posterUrl = 'http://192.168.1.20/poster.jpg';

  await runUntilSettled(
    protocol.loadMedia(LOUNGE_TV, { ...ALIEN, year: 1979, posterUrl }),
  );

  const [{ mediaInfo }] = sdk.getCallArguments('loadMedia');
  expect(mediaInfo.metadata).toMatchObject({
    subtitle: '1979',
    images: [{ url: posterUrl }],
  });
});

test.each([
  [{ loadResult: 'rejection' }, 'receiverLoadFailed'],
  [{ loadResult: 'errorBeforeResponse' }, 'receiverLoadFailed'],
  [{ startError: 'TIMEOUT' }, 'receiverUnreachable'],
  [{ devices: [] }, 'receiverUnreachable'],
])('with %j, rejects with %s', async (sdkState, kind) => {
  const { sdk, protocol } = setUpGoogleCast();
  Object.assign(sdk, sdkState);

  await expect(
    runUntilSettled(protocol.loadMedia(LOUNGE_TV, ALIEN)),
  ).rejects.toMatchObject({ failure: { kind } });
});

test.each([
  ['errorAfterResponse', 1],
  ['buffering', 46],
])(
  'with loadResult=%s, reports a load failure within %d s',
  async (loadResult, delaySec) => {
    const { sdk, protocol, finalEvents } = setUpGoogleCast();
    sdk.loadResult = loadResult;

    await runUntilSettled(
      protocol.loadMedia(LOUNGE_TV, { ...ALIEN, startPositionSec: 95 }),
    );
    await advanceSeconds(delaySec);

    expect(finalEvents).toEqual([createFailedEvent('receiverLoadFailed')]);
  },
);

test('waits for a NAS that takes 25 s to wake', async () => {
  const { sdk, protocol, finalEvents } = setUpGoogleCast();
  sdk.loadResult = 'buffering';
  await runUntilSettled(protocol.loadMedia(LOUNGE_TV, ALIEN));

  await advanceSeconds(25);
  sdk.setStatus('playing');
  await advanceSeconds(60);

  expect(finalEvents).toEqual([]);
});

test('waits for the SDK to discover the device', async () => {
  const { sdk, protocol } = setUpGoogleCast();
  const devices = sdk.devices.splice(0);
  setTimeout(() => (sdk.devices = devices), 3000);

  await runUntilSettled(protocol.loadMedia(LOUNGE_TV, ALIEN));

  expect(sdk.device.deviceId).toBe('lounge');
});

test("reuses a session that Google's dialog is starting", async () => {
  const { sdk, protocol } = setUpGoogleCast();
  sdk.startSession('lounge');

  await runUntilSettled(protocol.loadMedia(LOUNGE_TV, ALIEN));

  expect(sdk.getCallArguments('startSession')).toEqual([]);
});

test.each([ALIEN, HEAT])(
  'ignores "interrupted" when $title replaces Alien',
  async media => {
    const { protocol, finalEvents } = await setUpPlayingGoogleCast();

    await runUntilSettled(protocol.loadMedia(LOUNGE_TV, media));
    await advanceSeconds(60);

    expect(finalEvents).toEqual([]);
  },
);

test('ignores an "interrupted" that arrives after the new film has started', async () => {
  const { sdk, protocol, finalEvents } = await setUpPlayingGoogleCast();
  await runUntilSettled(protocol.loadMedia(LOUNGE_TV, HEAT));
  await advanceSeconds(1);

  sdk.publishStatus({
    playerState: 'idle',
    idleReason: 'interrupted',
    mediaInfo: null,
  });
  await advanceSeconds(5);

  expect(finalEvents).toEqual([]);
});

test.each([0, 0.1, 0.6])(
  'rejects a load that is replaced after %d s with cancelled',
  async delaySec => {
    const { sdk, protocol } = setUpGoogleCast();
    const firstFailure = protocol
      .loadMedia(LOUNGE_TV, ALIEN)
      .catch(error => error.failure);
    await advanceSeconds(delaySec);

    await runUntilSettled(protocol.loadMedia(LOUNGE_TV, HEAT));

    expect(await firstFailure).toEqual({ kind: 'cancelled' });
    expect(sdk.status.mediaInfo.contentId).toBe(HEAT.url);
  },
);

test('connects to a second TV while the first session is still ending', async () => {
  const { sdk, protocol, finalEvents } = await setUpPlayingGoogleCast();

  void protocol.stopPlayback();
  await runUntilSettled(protocol.loadMedia(BEDROOM_TV, ALIEN));
  await advanceSeconds(60);

  expect(sdk.device.deviceId).toBe('bedroom');
  expect(finalEvents).toEqual([]);
});

test('continues a load whose request is aborted by a suspension', async () => {
  const { sdk, protocol, events, getLastEvent } =
    await setUpPlayingGoogleCast();
  const load = protocol.loadMedia(LOUNGE_TV, HEAT);
  await advanceSeconds(0.1);
  events.length = 0;

  sdk.suspendSession();
  await runUntilSettled(load);
  sdk.resumeSession();
  await advanceSeconds(2);

  expect(getLastEvent('state').state).toBe('playing');
});
