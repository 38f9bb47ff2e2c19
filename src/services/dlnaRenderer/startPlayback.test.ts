import {
  advanceSeconds,
  ALIEN,
  HEAT,
  OTHER_SENDER_URL,
  runUntilSettled,
} from '@test/support/cast/protocolTesting';
import {
  DLNA_TV,
  setUpPlayingRenderer,
  setUpRenderer,
} from '@test/support/cast/setUpRenderer';

function loadMedia(protocol, changes = {}) {
  return runUntilSettled(protocol.loadMedia(DLNA_TV, { ...ALIEN, ...changes }));
}

test('sends Stop, SetAVTransportURI and Play, although the idle renderer refuses Stop', async () => {
  const { renderer, protocol } = setUpRenderer();

  await loadMedia(protocol);

  expect(renderer.getCommandNames()).toEqual([
    'Stop',
    'SetAVTransportURI',
    'Play',
  ]);
});

test('sends the URL with DIDL metadata', async () => {
  const { renderer, protocol } = setUpRenderer();

  await loadMedia(protocol);

  expect(renderer.getActionArguments('SetAVTransportURI')).toEqual([
    {
      InstanceID: '0',
      CurrentURI: ALIEN.url,
      CurrentURIMetaData: expect.stringContaining('<dc:title>Alien</dc:title>'),
    },
  ]);
});

test.each([
  ['SetAVTransportURI', 705],
  ['Play', 701],
])('repeats %s after the fault %d', async (actionName, faultCode) => {
  const { renderer, protocol } = setUpRenderer();
  renderer.handlers[actionName] = jest.fn().mockReturnValueOnce(faultCode);

  await loadMedia(protocol);

  expect(renderer.getActionArguments(actionName)).toHaveLength(2);
});

test('accepts a refused Play from a renderer that started by itself', async () => {
  const { renderer, protocol } = setUpRenderer();
  renderer.handlers.Play = () => {
    renderer.state = 'PLAYING';
    return 701;
  };

  await loadMedia(protocol);

  expect(renderer.getActionArguments('Play')).toHaveLength(1);
});

test.each([
  [
    'reports PLAYING without progress',
    'receiverLoadFailed',
    { canReadFile: false },
  ],
  [
    'refuses the MIME type',
    'receiverLoadFailed',
    { handlers: { SetAVTransportURI: () => 714 } },
  ],
  ['stays busy', 'receiverLoadFailed', { handlers: { Play: () => 701 } }],
  [
    "keeps the previous film's position",
    'receiverLoadFailed',
    { handlers: { GetPositionInfo: () => ({ RelTime: '0:10:00' }) } },
  ],
  ['does not answer', 'receiverUnreachable', { failureKind: 'timeout' }],
  ['is another device', 'receiverUnreachable', { deviceUdn: 'uuid:other' }],
])('if the renderer %s, rejects with %s', async (_, kind, rendererState) => {
  const { renderer, protocol } = setUpRenderer();
  Object.assign(renderer, rendererState);

  await expect(loadMedia(protocol)).rejects.toMatchObject({
    failure: { kind },
  });
});

test('fails before the load timeout if the renderer returns to STOPPED', async () => {
  const { renderer, protocol } = setUpRenderer();
  const failures = [];
  renderer.canReadFile = false;
  protocol
    .loadMedia(DLNA_TV, ALIEN)
    .catch(error => failures.push(error.failure));
  await advanceSeconds(1);

  renderer.state = 'STOPPED';
  await advanceSeconds(5);

  expect(failures).toEqual([{ kind: 'receiverLoadFailed' }]);
});

test('starts at the position after a NAS has taken 25 s to wake, and reports no earlier one', async () => {
  const { renderer, protocol, events } = setUpRenderer();
  renderer.canReadFile = false;
  setTimeout(() => (renderer.canReadFile = true), 25_000);

  await loadMedia(protocol, { startPositionSec: 3725.5 });
  await advanceSeconds(1);

  expect(events.find(({ type }) => type === 'progress').positionSec).toBe(3725);
});

test('reports no position while the renderer delays the resume seek', async () => {
  const { renderer, protocol, events } = setUpRenderer();
  renderer.handlers.Seek = () => {
    setTimeout(() => (renderer.positionSec = 600), 5000);
    return {};
  };

  await loadMedia(protocol, { startPositionSec: 600 });
  await advanceSeconds(1);

  expect(events.find(({ type }) => type === 'progress').positionSec).toBe(600);
});

test.each([
  ['refuses', 710],
  ['ignores', {}],
])(
  'warns and keeps playing if the renderer %s the resume seek',
  async (_, seekResult) => {
    const { renderer, protocol, events } = setUpRenderer();
    renderer.handlers.Seek = () => seekResult;

    await loadMedia(protocol, { startPositionSec: 600 });
    await advanceSeconds(1);

    expect(events.slice(0, 2)).toEqual([
      { type: 'warning', failure: { kind: 'seekUnsupported' } },
      { type: 'state', state: 'playing' },
    ]);
  },
);

test('plays on a renderer that reports no position', async () => {
  const { renderer, protocol, finalEvents } = setUpRenderer();
  renderer.handlers.GetPositionInfo = () => ({ RelTime: 'NOT_IMPLEMENTED' });

  await loadMedia(protocol);
  await advanceSeconds(60);

  expect(finalEvents).toEqual([]);
});

test('does not seek in the media of a sender that took over during the load', async () => {
  const { renderer, protocol, events } = setUpRenderer();
  setTimeout(() => (renderer.uri = OTHER_SENDER_URL), 500);

  await loadMedia(protocol, { startPositionSec: 600 });

  expect(events).toEqual([{ type: 'stopped' }]);
  expect(renderer.getActionArguments('Seek')).toEqual([]);
});

test('rejects a replaced load with cancelled', async () => {
  const { renderer, protocol } = setUpRenderer();
  const firstFailure = protocol
    .loadMedia(DLNA_TV, ALIEN)
    .catch(error => error.failure);
  await advanceSeconds(0.2);

  await loadMedia(protocol, HEAT);

  expect(await firstFailure).toEqual({ kind: 'cancelled' });
  expect(renderer.uri).toBe(HEAT.url);
});

test('lets a pending stop finish before it loads', async () => {
  const { renderer, protocol } = await setUpPlayingRenderer();

  void protocol.stopPlayback();
  await loadMedia(protocol);

  expect(renderer.getCommandNames()).toEqual([
    'Stop',
    'Stop',
    'SetAVTransportURI',
    'Play',
  ]);
});
