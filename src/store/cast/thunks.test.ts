import { startPlayback } from '@test/support/testPlayback';
import { launchStore } from '@test/support/testStore';
import { selectCurrentDevice } from './selectors';
import { chooseCastDevice, disconnectCast } from './thunks';

test('choosing the TV that already plays the film does not reload it', async () => {
  const { store, player } = await startPlayback('googleCast');

  store.dispatch(chooseCastDevice(player.devices[0], {}));
  await jest.advanceTimersByTimeAsync(0);

  expect(player.loadCount).toBe(1);
});

test('choosing a TV does not restart a finished film', async () => {
  const { store, player, dlnaRenderer } = await startPlayback('googleCast');
  player.advanceTime(Infinity);

  store.dispatch(chooseCastDevice(dlnaRenderer.devices[0], {}));
  await jest.advanceTimersByTimeAsync(0);

  expect(dlnaRenderer.loadCount).toBe(0);
});

test('disconnecting clears a TV that was chosen without a film', async () => {
  const { store, googleCast } = await launchStore();
  store.dispatch(chooseCastDevice(googleCast.devices[0], {}));

  store.dispatch(disconnectCast());

  expect(selectCurrentDevice(store.getState())).toBeUndefined();
});
