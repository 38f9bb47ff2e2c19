import { createSender, startCastScenario } from './startCastScenario';

test('reports the end of the film', async () => {
  const { castService, device, films, renderer, waitForEvent } =
    await startCastScenario({ Alien: 60 });
  await castService.loadMedia(device, films.Alien);

  await castService.seekToPosition(57);

  await waitForEvent({ type: 'state', state: 'ended' });
  expect((await renderer.fetchState()).transportState).toBe('STOPPED');
});

test('fails the load of a missing file, although the renderer reports PLAYING', async () => {
  const { castService, device, films, renderer } = await startCastScenario();
  const url = new URL('999999.mp4', films.Alien.url).href;

  await expect(
    castService.loadMedia(device, { ...films.Alien, url }),
  ).rejects.toMatchObject({ failure: { kind: 'receiverLoadFailed' } });
  expect((await renderer.fetchState()).transportState).toBe('PLAYING');
});

test('reports a lost connection when the renderer is killed', async () => {
  const { castService, device, films, renderer, waitForEvent } =
    await startCastScenario();
  await castService.loadMedia(device, films.Alien);

  await renderer.stopProcess('SIGKILL');

  expect(await waitForEvent({ type: 'failed' })).toEqual({
    type: 'failed',
    failure: { kind: 'connectionLost' },
  });
});

test('leaves the film of a sender that took over playing', async () => {
  const { castService, device, films, renderer, waitForEvent } =
    await startCastScenario({ Alien: 120, Heat: 180 });
  await castService.loadMedia(device, films.Alien);

  await Promise.all([
    waitForEvent({ type: 'stopped' }),
    createSender().castService.loadMedia(device, films.Heat),
  ]);
  await castService.stopPlayback();

  expect(await renderer.fetchState()).toMatchObject({
    transportState: 'PLAYING',
    uri: films.Heat.url,
  });
});
