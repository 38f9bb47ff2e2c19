import {
  advanceSeconds,
  ALIEN,
  runUntilSettled,
} from '@test/support/cast/protocolTesting';
import {
  DLNA_TV,
  setUpPlayingRenderer,
  setUpRenderer,
} from '@test/support/cast/setUpRenderer';
import { waitForDelay } from '../cancellation';

test('sends the first and the latest of rapid seeks, in order', async () => {
  const { renderer, protocol } = await setUpPlayingRenderer();

  await runUntilSettled(Promise.all([30, 60, 90].map(protocol.seekToPosition)));

  expect(renderer.getActionArguments('Seek')).toEqual([
    { InstanceID: '0', Unit: 'REL_TIME', Target: '00:00:30' },
    { InstanceID: '0', Unit: 'REL_TIME', Target: '00:01:30' },
  ]);
});

test('sends the first and the latest of rapid volume changes, in order', async () => {
  const { renderer, protocol } = await setUpPlayingRenderer();

  await runUntilSettled(Promise.all([0.1, 0.2, 0.375].map(protocol.setVolume)));

  expect(renderer.getActionArguments('SetVolume')).toEqual([
    { InstanceID: '0', Channel: 'Master', DesiredVolume: '10' },
    { InstanceID: '0', Channel: 'Master', DesiredVolume: '38' },
  ]);
});

test('seeks and stays paused on a renderer that refuses Seek while paused', async () => {
  const { renderer, protocol } = await setUpPlayingRenderer();
  renderer.handlers.Seek = () =>
    renderer.state === 'PLAYING' ? undefined : 701;
  await runUntilSettled(protocol.pausePlayback());

  await runUntilSettled(protocol.seekToPosition(600));

  expect(renderer).toMatchObject({
    state: 'PAUSED_PLAYBACK',
    positionSec: 600,
  });
});

test.each([
  ['Seek', 'seekUnsupported', 'seekToPosition'],
  ['SetVolume', 'volumeUnsupported', 'setVolume'],
  ['Pause', 'commandRejected', 'pausePlayback'],
])(
  'a refused %s rejects with %s, and playback continues',
  async (actionName, kind, methodName) => {
    const { renderer, protocol, finalEvents } = await setUpPlayingRenderer();
    renderer.handlers[actionName] = () => 501;

    await expect(
      runUntilSettled(protocol[methodName](1)),
    ).rejects.toMatchObject({ failure: { kind } });
    await advanceSeconds(5);

    expect(renderer.state).toBe('PLAYING');
    expect(finalEvents).toEqual([]);
  },
);

test('rejects with volumeUnsupported if the renderer has no RenderingControl', async () => {
  const { renderer, protocol } = setUpRenderer();
  renderer.serviceNames = ['AVTransport'];
  await runUntilSettled(protocol.loadMedia(DLNA_TV, ALIEN));

  await expect(protocol.setVolume(0.5)).rejects.toMatchObject({
    failure: { kind: 'volumeUnsupported' },
  });
});

test('rejects an unanswered seek with receiverUnreachable', async () => {
  const { renderer, protocol } = await setUpPlayingRenderer();
  renderer.failureKind = 'unreachable';

  await expect(
    runUntilSettled(protocol.seekToPosition(30)),
  ).rejects.toMatchObject({ failure: { kind: 'receiverUnreachable' } });
});

test('does not report the old state while Pause is pending', async () => {
  const { renderer, protocol, events } = await setUpPlayingRenderer();
  renderer.handlers.Pause = () => waitForDelay(3000);
  events.length = 0;

  await runUntilSettled(protocol.pausePlayback());
  await advanceSeconds(2);

  expect(events.find(({ type }) => type === 'state').state).toBe('paused');
});
