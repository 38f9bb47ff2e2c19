import {
  advanceSeconds,
  HEAT,
  OTHER_SENDER_URL,
  runUntilSettled,
} from '@test/support/cast/protocolTesting';
import {
  DLNA_TV,
  setUpPlayingRenderer,
} from '@test/support/cast/setUpRenderer';

test('stops the renderer and emits no further event', async () => {
  const { renderer, protocol, events } = await setUpPlayingRenderer();
  events.length = 0;

  await runUntilSettled(protocol.stopPlayback());
  await advanceSeconds(30);

  expect(renderer.state).toBe('STOPPED');
  expect(events).toEqual([]);
});

test("does not stop another sender's media that no poll has seen yet", async () => {
  const { renderer, protocol } = await setUpPlayingRenderer();
  renderer.uri = OTHER_SENDER_URL;

  await runUntilSettled(protocol.stopPlayback());

  expect(renderer.state).toBe('PLAYING');
});

test('does not stop media without a URI that started after the film ended', async () => {
  const { renderer, protocol } = await setUpPlayingRenderer();
  Object.assign(renderer, { state: 'STOPPED', positionSec: 7020 });
  await advanceSeconds(5);
  Object.assign(renderer, { state: 'PLAYING', uri: '' });

  await runUntilSettled(protocol.stopPlayback());

  expect(renderer.state).toBe('PLAYING');
});

test('stops a renderer that answers again after a lost connection', async () => {
  const { renderer, protocol } = await setUpPlayingRenderer();
  renderer.failureKind = 'unreachable';
  await advanceSeconds(30);
  renderer.failureKind = undefined;

  await runUntilSettled(protocol.stopPlayback());

  expect(renderer.state).toBe('STOPPED');
});

test('cancels a pending load and stops the film that it was replacing', async () => {
  const { renderer, protocol } = await setUpPlayingRenderer();
  const failure = protocol
    .loadMedia(DLNA_TV, HEAT)
    .catch(error => error.failure);

  await runUntilSettled(protocol.stopPlayback());

  expect(await failure).toEqual({ kind: 'cancelled' });
  expect(renderer.getCommandNames()).toEqual(['Stop']);
});
