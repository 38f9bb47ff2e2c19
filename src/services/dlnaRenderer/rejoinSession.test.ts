import {
  advanceSeconds,
  ALIEN,
  OTHER_SENDER_URL,
  runUntilSettled,
} from '@test/support/cast/protocolTesting';
import {
  DLNA_TV,
  setUpPlayingRenderer,
  setUpRenderer,
} from '@test/support/cast/setUpRenderer';

function setUpRelaunch(rendererState = {}) {
  const context = setUpRenderer();
  Object.assign(context.renderer, {
    state: 'PAUSED_PLAYBACK',
    uri: ALIEN.url,
    positionSec: 600,
    ...rendererState,
  });
  return context;
}

function rejoinSession(protocol) {
  return runUntilSettled(protocol.rejoinSession(DLNA_TV, ALIEN.url));
}

test('returns the status without sending a command', async () => {
  const { renderer, protocol } = setUpRelaunch();

  expect(await rejoinSession(protocol)).toEqual({
    state: 'paused',
    positionSec: 600,
    durationSec: 7020,
    volume: 0.4,
  });
  expect(renderer.getCommandNames()).toEqual([]);
});

test('identifies the film by CurrentURI if TrackURI is empty', async () => {
  const { protocol } = setUpRelaunch({
    handlers: { GetPositionInfo: () => ({ TrackURI: '', RelTime: '0:10:00' }) },
  });

  expect(await rejoinSession(protocol)).toMatchObject({ positionSec: 600 });
});

test.each([
  { state: 'STOPPED' },
  { uri: OTHER_SENDER_URL },
  { uri: '' },
  { state: 'STOPPED', uri: '', positionSec: 7020 },
])('returns undefined for a renderer with %j', async rendererState => {
  const { protocol } = setUpRelaunch(rendererState);

  expect(await rejoinSession(protocol)).toBeUndefined();
});

test('rejects if the renderer does not answer', async () => {
  const { protocol } = setUpRelaunch({ failureKind: 'unreachable' });

  await expect(rejoinSession(protocol)).rejects.toMatchObject({
    failure: { kind: 'connectionLost' },
  });
});

test('waits for a phone that takes 5 s to rejoin the network', async () => {
  const { renderer, protocol } = setUpRelaunch({ failureKind: 'unreachable' });
  setTimeout(() => (renderer.failureKind = undefined), 5000);

  expect(await rejoinSession(protocol)).toMatchObject({ positionSec: 600 });
});

test('does not duplicate the events of a live session', async () => {
  const { renderer, protocol, finalEvents } = await setUpPlayingRenderer();
  await rejoinSession(protocol);

  Object.assign(renderer, { state: 'STOPPED', positionSec: 7020 });
  await advanceSeconds(5);

  expect(finalEvents).toEqual([{ type: 'state', state: 'ended' }]);
});

test('reports the end of a film that finished while the phone slept', async () => {
  const { renderer, protocol } = await setUpPlayingRenderer();
  Object.assign(renderer, { state: 'STOPPED', uri: '', positionSec: 7020 });

  expect(await rejoinSession(protocol)).toMatchObject({ state: 'ended' });
});

test('reports the end of a film that finished before a relaunch', async () => {
  const { protocol } = setUpRelaunch({ state: 'STOPPED', positionSec: 7020 });

  expect(await rejoinSession(protocol)).toMatchObject({ state: 'ended' });
});
