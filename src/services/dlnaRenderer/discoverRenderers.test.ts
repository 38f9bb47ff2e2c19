import { advanceSeconds } from '@test/support/cast/protocolTesting';
import { DLNA_TV, setUpRenderer } from '@test/support/cast/setUpRenderer';

function setUpDiscovery() {
  const context = setUpRenderer();
  let devices = [];
  const unsubscribe = context.protocol.subscribeToDevices(
    list => (devices = list),
  );
  return { ...context, unsubscribe, getDevices: () => devices };
}

test('lists a renderer once across repeated searches', async () => {
  const { getDevices } = setUpDiscovery();

  await advanceSeconds(25);

  expect(getDevices()).toEqual([DLNA_TV]);
});

test.each([
  [{ serviceNames: ['ContentDirectory'] }, 0],
  [{ sinkFormats: 'http-get:*:audio/mpeg:*' }, 0],
  [{ sinkFormats: 'http-get:*:audio/mpeg:*,http-get:*:*:*' }, 1],
  [{ sinkFormats: '' }, 1],
  [{ serviceNames: ['AVTransport'] }, 1],
])('with %j, lists %d devices', async (rendererState, expectedCount) => {
  const { renderer, getDevices } = setUpDiscovery();
  Object.assign(renderer, rendererState);

  await advanceSeconds(1);

  expect(getDevices()).toHaveLength(expectedCount);
});

test('removes a renderer that no longer answers the search', async () => {
  const { udpNetwork, getDevices } = setUpDiscovery();
  await advanceSeconds(1);

  udpNetwork.locations = [];
  await advanceSeconds(20);

  expect(getDevices()).toEqual([]);
});

test('searches again after a failed search', async () => {
  const { udpNetwork, getDevices } = setUpDiscovery();
  udpNetwork.failureKind = 'permissionDenied';
  await advanceSeconds(25);

  udpNetwork.failureKind = undefined;
  await advanceSeconds(3);

  expect(getDevices()).toEqual([DLNA_TV]);
});

test('closes its socket when unsubscribed', async () => {
  const { udpNetwork, unsubscribe } = setUpDiscovery();
  await advanceSeconds(1);

  unsubscribe();
  await advanceSeconds(30);

  expect(udpNetwork.sockets).toMatchObject([{ isClosed: true }]);
});
