import { getInteropAddress } from '../support/network';
import { waitUntil } from '../support/waitUntil';
import { startCastScenario } from './startCastScenario';

test('discovers gmediarender', async () => {
  const { device } = await startCastScenario();

  expect(device).toMatchObject({
    id: 'uuid:00000000-0000-4000-8000-000000000001',
    protocol: 'dlna',
    name: 'Test TV',
    host: getInteropAddress(),
  });
});

test('Acceptance check 9: a film on minidlna is cast to gmediarender, paused and skipped 30 s', async () => {
  const { castService, device, films, renderer, waitForEvent } =
    await startCastScenario();
  await castService.loadMedia(device, films.Alien);

  await castService.pausePlayback();
  await waitForEvent({ type: 'state', state: 'paused' });
  const { positionSec } = await waitForEvent({ type: 'progress' });
  await castService.seekToPosition(positionSec + 30);

  expect(await waitForEvent({ type: 'progress' })).toEqual({
    type: 'progress',
    positionSec: positionSec + 30,
    durationSec: 120,
  });
  expect(await renderer.fetchState()).toMatchObject({
    transportState: 'PAUSED_PLAYBACK',
    uri: films.Alien.url,
    positionSec: positionSec + 30,
  });
});

test('resumes from the target of a seek that was made while paused', async () => {
  const { castService, device, events, films, waitForEvent } =
    await startCastScenario();
  await castService.loadMedia(device, films.Alien);
  await castService.pausePlayback();
  await castService.seekToPosition(60);
  await waitForEvent({ type: 'progress', positionSec: 60 });

  await castService.resumePlayback();

  // gmediarender echoes the target, so only the next position proves the seek.
  const getPositionSec = () =>
    events.findLast(({ type }) => type === 'progress').positionSec;
  await waitUntil(() => getPositionSec() !== 60);
  expect(getPositionSec()).toBeGreaterThan(60);
});

test('sets the volume and reports it back', async () => {
  const { castService, device, films, renderer, waitForEvent } =
    await startCastScenario();
  await castService.loadMedia(device, films.Alien);

  await castService.setVolume(0.37);

  await waitForEvent({ type: 'volume', volume: 0.37 });
  expect((await renderer.fetchState()).volumeLevel).toBe(37);
});

test('stops the renderer', async () => {
  const { castService, device, films, renderer } = await startCastScenario();
  await castService.loadMedia(device, films.Alien);

  await castService.stopPlayback();

  expect((await renderer.fetchState()).transportState).toBe('STOPPED');
});

test('starts at a position and reports no earlier one', async () => {
  const { castService, device, events, films, waitForEvent } =
    await startCastScenario({ Alien: 600 });

  await castService.loadMedia(device, {
    ...films.Alien,
    startPositionSec: 300,
  });

  await waitForEvent({ type: 'state', state: 'playing' });
  await waitUntil(() => events.some(({ positionSec }) => positionSec > 300));
  expect(events.filter(({ positionSec }) => positionSec < 300)).toEqual([]);
});

test('plays a film whose title contains markup characters', async () => {
  const { castService, device, films, renderer } = await startCastScenario();

  await castService.loadMedia(device, {
    ...films.Alien,
    title: 'Léon & <七人> "1"',
  });

  expect((await renderer.fetchState()).transportState).toBe('PLAYING');
});
