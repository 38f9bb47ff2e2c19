import { FakeCastProtocol } from '@dev/fakes/fakeCastProtocol';
import { createCastService } from './createCastService';

const CHROMECAST = {
  id: 'a',
  protocol: 'googleCast',
  name: 'Lounge',
  host: '192.168.1.30',
};
const DLNA_TV = {
  id: 'b',
  protocol: 'dlna',
  name: 'Bedroom',
  host: '192.168.1.31',
};
const MEDIA = {
  url: 'http://192.168.1.20/Alien.mp4',
  headers: {},
  startPositionSec: 0,
};

function createTestService() {
  const googleCast = new FakeCastProtocol();
  const dlna = new FakeCastProtocol();
  const service = createCastService({ googleCast, dlna });
  const events = [];
  service.subscribe(event => events.push(event));
  return { service, googleCast, dlna, events };
}

test('merges the devices of both protocols', () => {
  const { service, googleCast, dlna } = createTestService();
  googleCast.devices = [CHROMECAST];
  dlna.devices = [DLNA_TV];
  const listener = jest.fn();

  service.subscribeToDevices(listener);

  expect(listener).toHaveBeenLastCalledWith([CHROMECAST, DLNA_TV]);
});

test.each([CHROMECAST, DLNA_TV])(
  'routes the commands to $protocol',
  async device => {
    const { service, ...protocols } = createTestService();
    await service.loadMedia(device, MEDIA);

    await service.pausePlayback();
    await service.seekToPosition(30);
    await service.setVolume(0.2);

    expect(protocols[device.protocol]).toMatchObject({
      state: 'paused',
      positionSec: 30,
      volume: 0.2,
    });
  },
);

test('forwards no event of the inactive protocol', async () => {
  const { service, googleCast, events } = createTestService();
  await service.loadMedia(DLNA_TV, MEDIA);

  googleCast.emitEvent({ type: 'stopped' });

  expect(events.map(({ type }) => type)).toEqual([
    'volume',
    'state',
    'progress',
  ]);
});

test('forwards no event after stopPlayback', async () => {
  const { service, dlna, events } = createTestService();
  await service.loadMedia(DLNA_TV, MEDIA);
  await service.stopPlayback();

  dlna.emitEvent({ type: 'stopped' });

  expect(events).not.toContainEqual({ type: 'stopped' });
});

test.each([
  ['a TV of the other protocol', DLNA_TV, 1],
  ['another TV of the same protocol', { ...CHROMECAST, id: 'c' }, 1],
  ['the same TV', CHROMECAST, 0],
])(
  'stops the previous receiver only if the TV changes: %s',
  async (_, device, expectedStopCount) => {
    const { service, googleCast } = createTestService();
    const stopPlayback = jest.spyOn(googleCast, 'stopPlayback');
    await service.loadMedia(CHROMECAST, MEDIA);

    await service.loadMedia(device, MEDIA);

    expect(stopPlayback).toHaveBeenCalledTimes(expectedStopCount);
  },
);

test('does not wait for a previous receiver that does not answer', async () => {
  const { service, googleCast, dlna } = createTestService();
  jest.spyOn(googleCast, 'stopPlayback').mockReturnValue(new Promise(() => {}));
  await service.loadMedia(CHROMECAST, MEDIA);

  await service.loadMedia(DLNA_TV, MEDIA);

  expect(dlna.state).toBe('playing');
});

test('routes to the protocol of a rejoined session', async () => {
  const { service, dlna } = createTestService();
  await dlna.loadMedia(DLNA_TV, MEDIA);
  await service.rejoinSession(DLNA_TV, MEDIA.url);

  await service.pausePlayback();

  expect(dlna.state).toBe('paused');
});

test('rejects a loopback URL before it reaches the receiver', async () => {
  const { service, dlna } = createTestService();

  await expect(
    service.loadMedia(DLNA_TV, { ...MEDIA, url: 'http://localhost/a.mp4' }),
  ).rejects.toMatchObject({ failure: { kind: 'loopbackUrl' } });
  expect(dlna.loadCount).toBe(0);
});

test.each([
  ['nas.local', 'googleCast', 'receiverCannotResolveHost'],
  ['NAS.local.', 'googleCast', 'receiverCannotResolveHost'],
  ['nas', 'googleCast', 'receiverCannotResolveHost'],
  ['nas.fritz.box', 'googleCast', 'receiverCannotResolveHost'],
  ['fritz.box', 'googleCast', 'receiverCannotResolveHost'],
  ['192.168.1.20', 'googleCast', 'receiverLoadFailed'],
  ['[fd00::1]', 'googleCast', 'receiverLoadFailed'],
  ['local.example.com', 'googleCast', 'receiverLoadFailed'],
  ['nas.local', 'dlna', 'receiverLoadFailed'],
])(
  'rejects a failed load from %s on %s with %s',
  async (host, protocol, kind) => {
    const { service, ...protocols } = createTestService();
    protocols[protocol].setFailure({ kind: 'receiverLoadFailed' });

    await expect(
      service.loadMedia(
        { ...CHROMECAST, protocol },
        { ...MEDIA, url: `http://${host}/a.mp4` },
      ),
    ).rejects.toMatchObject({ failure: { kind } });
  },
);

test.each([
  ['receiverLoadFailed', 'receiverCannotResolveHost'],
  ['connectionLost', 'connectionLost'],
])(
  'forwards the failure %s for a LAN-only name as %s',
  async (kind, expectedKind) => {
    const { service, googleCast, events } = createTestService();
    await service.loadMedia(CHROMECAST, {
      ...MEDIA,
      url: 'http://nas.local/a.mp4',
    });

    googleCast.emitEvent({ type: 'failed', failure: { kind } });

    expect(events.at(-1)).toEqual({
      type: 'failed',
      failure: { kind: expectedKind },
    });
  },
);
