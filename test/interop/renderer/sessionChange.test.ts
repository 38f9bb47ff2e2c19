import { waitUntil } from '../support/waitUntil';
import {
  createSender,
  discoverDevice,
  startCastScenario,
} from './startCastScenario';
import { startGmediarender } from './startGmediarender';

test('replaces a film without an event of the first one', async () => {
  const { castService, device, events, films, waitForEvent } =
    await startCastScenario({ Alien: 600, Heat: 180 });
  await castService.loadMedia(device, {
    ...films.Alien,
    startPositionSec: 300,
  });
  events.length = 0;

  await castService.loadMedia(device, films.Heat);

  await waitForEvent({ type: 'progress', durationSec: 180 });
  expect(
    events.filter(
      ({ type, positionSec }) => type === 'stopped' || positionSec >= 300,
    ),
  ).toEqual([]);
});

test('stops the first TV when a second one is chosen', async () => {
  const { castService, device, films, renderer } = await startCastScenario();
  const secondRenderer = await startGmediarender({
    name: 'Second TV',
    uuid: '00000000-0000-4000-8000-000000000002',
  });
  const secondDevice = await discoverDevice(castService, 'Second TV');
  await castService.loadMedia(device, films.Alien);

  await castService.loadMedia(secondDevice, films.Alien);

  await waitUntil(
    async () => (await renderer.fetchState()).transportState === 'STOPPED',
  );
  expect((await secondRenderer.fetchState()).transportState).toBe('PLAYING');
});

test('finds a renderer that restarted on another port', async () => {
  const { castService, device, films, renderer } = await startCastScenario();
  await renderer.stopProcess();
  const restartedRenderer = await startGmediarender();

  await castService.loadMedia(device, films.Alien);

  expect((await restartedRenderer.fetchState()).transportState).toBe('PLAYING');
});

test('rejoins from a new protocol instance without reloading', async () => {
  const { castService, device, films, renderer } = await startCastScenario();
  await castService.loadMedia(device, films.Alien);
  await castService.pausePlayback();
  await castService.seekToPosition(45);
  await castService.setVolume(0.2);

  const status = await createSender().castService.rejoinSession(
    device,
    films.Alien.url,
  );

  expect(status).toEqual({
    state: 'paused',
    positionSec: 45,
    durationSec: 120,
    volume: 0.2,
  });
  expect(await renderer.fetchState()).toMatchObject({
    transportState: 'PAUSED_PLAYBACK',
    positionSec: 45,
  });
});

test('controls the renderer after a rejoin', async () => {
  const { castService, device, films, renderer } = await startCastScenario();
  await castService.loadMedia(device, films.Alien);
  const relaunched = createSender();
  await relaunched.castService.rejoinSession(device, films.Alien.url);

  await relaunched.castService.pausePlayback();

  await relaunched.waitForEvent({ type: 'state', state: 'paused' });
  expect((await renderer.fetchState()).transportState).toBe('PAUSED_PLAYBACK');
});

test('does not rejoin a renderer that was stopped', async () => {
  const { castService, device, films } = await startCastScenario();
  await castService.loadMedia(device, films.Alien);
  await castService.stopPlayback();

  const status = await createSender().castService.rejoinSession(
    device,
    films.Alien.url,
  );

  expect(status).toBeUndefined();
});
