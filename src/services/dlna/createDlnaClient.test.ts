import { createFakeUdpNetwork } from '@test/support/upnp/fakeUdpNetwork';
import { createStubHttpClient } from '@test/support/upnp/stubHttpClient';
import {
  formatDescription,
  formatDevice,
} from '@test/support/upnp/upnpDocuments';
import { getFailure } from '@/domain/failure';
import { createDlnaClient } from './createDlnaClient';

const WELL_KNOWN_URL = 'http://192.0.2.20:8200/rootDesc.xml';
const UNUSUAL_URL = 'http://192.0.2.20:41234/7f3a.xml';
const DESCRIPTION = formatDescription();
const RENDERER_DESCRIPTION = formatDescription(
  formatDevice({ serviceType: 'urn:schemas-upnp-org:service:AVTransport:1' }),
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createClient(responsesByUrl, networkOptions) {
  const httpClient = createStubHttpClient(responsesByUrl);
  const { createUdpSocket, sentMessages } =
    createFakeUdpNetwork(networkOptions);
  const client = createDlnaClient({ httpClient, createUdpSocket });
  return { client, sentMessages, requests: httpClient.requests };
}

describe('discoverServers', () => {
  async function collectServers(client, elapsedMs) {
    const servers = [];
    client.discoverServers(server => servers.push(server));
    await jest.advanceTimersByTimeAsync(elapsedMs);
    return servers;
  }

  test('reports a server as soon as it answers', async () => {
    const { client } = createClient(
      { [WELL_KNOWN_URL]: DESCRIPTION },
      { locations: [WELL_KNOWN_URL] },
    );

    expect(await collectServers(client, 0)).toEqual([
      {
        deviceUdn: 'uuid:nas',
        friendlyName: 'NAS',
        host: '192.0.2.20',
        descriptionUrl: WELL_KNOWN_URL,
        contentDirectory: {
          serviceType: 'urn:schemas-upnp-org:service:ContentDirectory:1',
          controlUrl: 'http://192.0.2.20:8200/control',
        },
      },
    ]);
  });

  test('reports a server with two locations once', async () => {
    const { client, requests } = createClient(
      { [WELL_KNOWN_URL]: DESCRIPTION, [UNUSUAL_URL]: DESCRIPTION },
      { locations: [WELL_KNOWN_URL, UNUSUAL_URL] },
    );

    expect(await collectServers(client, 10_000)).toHaveLength(1);
    expect(requests).toHaveLength(2);
  });

  test('omits a device without a ContentDirectory', async () => {
    const { client } = createClient(
      { [UNUSUAL_URL]: RENDERER_DESCRIPTION },
      { locations: [UNUSUAL_URL] },
    );

    expect(await collectServers(client, 10_000)).toEqual([]);
  });

  test('requests a failed description again after the next response', async () => {
    const responsesByUrl = {};
    const { client } = createClient(responsesByUrl, {
      locations: [UNUSUAL_URL],
    });
    const servers = await collectServers(client, 0);

    responsesByUrl[UNUSUAL_URL] = DESCRIPTION;
    await jest.advanceTimersByTimeAsync(2000);

    expect(servers).toHaveLength(1);
  });
});

describe('describeServer', () => {
  /** Resolves with the description URL of the server at `address`, or with the failure kind. */
  async function resolveAddress(client, address, signal) {
    const outcome = client.describeServer(address, signal).then(
      server => server.descriptionUrl,
      error => getFailure(error).kind,
    );
    await jest.runAllTimersAsync();
    return outcome;
  }

  test.each([
    ['192.0.2.20', WELL_KNOWN_URL],
    ['192.0.2.20', 'http://192.0.2.20:50001/desc/device.xml'],
    ['192.0.2.20:1234', 'http://192.0.2.20:1234/rootDesc.xml'],
    [' http://nas.test:8200/ ', 'http://nas.test:8200/rootDesc.xml'],
    [UNUSUAL_URL, UNUSUAL_URL],
  ])('finds %p at %s without UDP', async (address, descriptionUrl) => {
    const { client } = createClient(
      { [descriptionUrl]: DESCRIPTION },
      { failureKind: 'permissionDenied' },
    );

    expect(await resolveAddress(client, address)).toBe(descriptionUrl);
  });

  test('finds an unusual description URL with a unicast search', async () => {
    const { client } = createClient(
      { [UNUSUAL_URL]: DESCRIPTION },
      { locations: [UNUSUAL_URL] },
    );

    expect(await resolveAddress(client, '192.0.2.20')).toBe(UNUSUAL_URL);
  });

  test('chooses the server on the typed port', async () => {
    const { client } = createClient(
      {
        [WELL_KNOWN_URL]: DESCRIPTION,
        [UNUSUAL_URL]: formatDescription(formatDevice({ deviceUdn: 'uuid:2' })),
      },
      { locations: [WELL_KNOWN_URL, UNUSUAL_URL] },
    );

    expect(await resolveAddress(client, '192.0.2.20:41234')).toBe(UNUSUAL_URL);
  });

  test('contacts only the typed host', async () => {
    const { client, requests, sentMessages } = createClient(
      {},
      { locations: [UNUSUAL_URL] },
    );

    await resolveAddress(client, '192.0.2.99');

    const hosts = new Set([
      ...requests.map(request => new URL(request.url).hostname),
      ...sentMessages.map(message => message.host),
    ]);
    expect([...hosts]).toEqual(['192.0.2.99']);
  });

  test.each([
    ['ftp://nas.test', 'invalidUrl', {}],
    ['192.0.2.20', 'unreachable', {}],
    ['192.0.2.20', 'notMediaServer', { 'http://192.0.2.20/': '<html></html>' }],
    [UNUSUAL_URL, 'unreachable', { [WELL_KNOWN_URL]: DESCRIPTION }],
    [UNUSUAL_URL, 'notMediaServer', { [UNUSUAL_URL]: { status: 404 } }],
    [UNUSUAL_URL, 'notMediaServer', { [UNUSUAL_URL]: RENDERER_DESCRIPTION }],
  ])('rejects %s with %s (%#)', async (address, expected, responsesByUrl) => {
    const { client } = createClient(responsesByUrl);

    expect(await resolveAddress(client, address)).toBe(expected);
  });

  test('rejects when it is cancelled', async () => {
    const { client } = createClient({});

    expect(
      await resolveAddress(client, '192.0.2.20', AbortSignal.abort()),
    ).toBe('cancelled');
  });
});
