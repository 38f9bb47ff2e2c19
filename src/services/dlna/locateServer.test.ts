import { createFakeServer, FakeDlnaClient } from '@dev/fakes/fakeDlnaClient';
import { ServiceError } from '@/domain/failure';
import { locateServer } from './locateServer';

const SOURCE = createFakeServer('NAS', '192.0.2.1');

function createClient(servers) {
  const client = new FakeDlnaClient('http://nas.test/');
  client.servers = servers;
  return client;
}

function createServerWithNewUdn(host) {
  return { ...createFakeServer('NAS', host), deviceUdn: `uuid:${host}` };
}

function denyMulticast(client) {
  jest
    .spyOn(client, 'discoverServers')
    .mockRejectedValue(
      new ServiceError({ kind: 'permissionDenied' }, 'Send denied'),
    );
}

test('uses the stored description URL without a search', async () => {
  const client = createClient([SOURCE]);
  const discoverServers = jest.spyOn(client, 'discoverServers');

  expect(await locateServer(client, SOURCE)).toBe(SOURCE);
  expect(discoverServers).not.toHaveBeenCalled();
});

test('ends the search as soon as the UDN answers', async () => {
  const client = createClient([
    createFakeServer('Router', '192.0.2.1'),
    createFakeServer('NAS', '192.0.2.2'),
  ]);
  client.searchDurationMs = 3_600_000;

  expect((await locateServer(client, SOURCE)).host).toBe('192.0.2.2');
});

test('prefers the UDN to the friendly name', async () => {
  const client = createClient([
    createServerWithNewUdn('192.0.2.1'),
    createFakeServer('NAS', '192.0.2.2'),
  ]);

  expect((await locateServer(client, SOURCE)).host).toBe('192.0.2.2');
});

test.each(['192.0.2.1', '192.0.2.2'])(
  'accepts the only server with the friendly name, at %s',
  async host => {
    const client = createClient([createServerWithNewUdn(host)]);

    expect((await locateServer(client, SOURCE)).host).toBe(host);
  },
);

test.each([
  [
    'another server at the stored URL',
    [createFakeServer('Router', '192.0.2.1')],
  ],
  [
    'two servers with the friendly name',
    ['192.0.2.2', '192.0.2.3'].map(createServerWithNewUdn),
  ],
])('rejects %s', async (_, servers) => {
  await expect(
    locateServer(createClient(servers), SOURCE),
  ).rejects.toMatchObject({ failure: { kind: 'unreachable' } });
});

test('finds a new port on the stored host when multicast is denied', async () => {
  const descriptionUrl = 'http://192.0.2.1:9000/dev0/desc.xml';
  const client = createClient([{ ...SOURCE, descriptionUrl }]);
  denyMulticast(client);

  expect(await locateServer(client, SOURCE)).toMatchObject({ descriptionUrl });
});

test('rejects with the failure of the stored URL, not that of the search', async () => {
  const client = createClient([]);
  client.setFailure({ kind: 'timeout' }, 1);
  denyMulticast(client);

  await expect(locateServer(client, SOURCE)).rejects.toMatchObject({
    failure: { kind: 'timeout' },
  });
});

test('rejects when it is cancelled during the search', async () => {
  const client = createClient([]);
  const controller = new AbortController();
  jest
    .spyOn(client, 'discoverServers')
    .mockImplementation(async () => controller.abort());

  await expect(
    locateServer(client, SOURCE, controller.signal),
  ).rejects.toMatchObject({ failure: { kind: 'cancelled' } });
});
