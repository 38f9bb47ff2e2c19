import fc from 'fast-check';
import { createFakeUdpNetwork } from '@test/support/upnp/fakeUdpNetwork';
import { createMalformedTextArbitrary } from '@test/support/upnp/malformedText';
import { getFailure } from '@/domain/failure';
import { parseSearchResponse, searchLocations } from './ssdp';

const LOCATION = 'http://192.0.2.1:8200/rootDesc.xml';
const RESPONSE = `HTTP/1.1 200 OK\r\nEXT:\r\nLOCATION: ${LOCATION}\r\n\r\n`;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** `failure` resolves with undefined if the search succeeds. */
function startSearch(network, options = {}) {
  const locations = [];
  const failure = searchLocations(
    network.createUdpSocket,
    { searchTarget: 'upnp:rootdevice', ...options },
    location => locations.push(location),
  ).catch(getFailure);
  return { locations, failure };
}

test('multicasts an M-SEARCH with MX and a quoted MAN', async () => {
  const network = createFakeUdpNetwork();

  startSearch(network);
  await jest.advanceTimersByTimeAsync(0);

  expect(network.sentMessages).toEqual([
    {
      host: '239.255.255.250',
      port: 1900,
      message:
        'M-SEARCH * HTTP/1.1\r\nHOST: 239.255.255.250:1900\r\nMAN: "ssdp:discover"\r\nMX: 1\r\nST: upnp:rootdevice\r\n\r\n',
    },
  ]);
});

test('sends five searches in 10 s on one socket, then closes it', async () => {
  const network = createFakeUdpNetwork();

  startSearch(network);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(network.sentMessages).toHaveLength(5);
  expect(network.sockets).toMatchObject([{ isClosed: true }]);
});

test('closes the socket when the search is cancelled', async () => {
  const network = createFakeUdpNetwork();
  const controller = new AbortController();
  const { failure } = startSearch(network, { signal: controller.signal });

  controller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(await failure).toEqual({ kind: 'cancelled' });
  expect(network.sockets).toMatchObject([{ isClosed: true }]);
});

test('rejects when every send is denied', async () => {
  const network = createFakeUdpNetwork({ failureKind: 'permissionDenied' });

  const { failure } = startSearch(network);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await failure).toEqual({ kind: 'permissionDenied' });
});

test('continues on a new socket once the permission is granted', async () => {
  const network = createFakeUdpNetwork({ failureKind: 'permissionDenied' });
  const { failure } = startSearch(network);
  await jest.advanceTimersByTimeAsync(1000);

  network.failureKind = undefined;
  await jest.advanceTimersByTimeAsync(9000);

  expect(await failure).toBeUndefined();
  expect(network.sockets).toMatchObject([
    { isClosed: true },
    { isClosed: true },
  ]);
});

test('ignores a location on another host in a unicast search', async () => {
  const network = createFakeUdpNetwork({ locations: [LOCATION] });

  const { locations } = startSearch(network, { unicastHost: '192.0.2.9' });
  await jest.advanceTimersByTimeAsync(0);

  expect(locations).toEqual([]);
});

test('accepts the sender’s IP address in a unicast search by name', async () => {
  const network = createFakeUdpNetwork();
  const { locations } = startSearch(network, { unicastHost: 'nas.test' });
  await jest.advanceTimersByTimeAsync(0);

  network.sockets[0].receiveMessage(RESPONSE, '192.0.2.1');

  expect(locations).toEqual([LOCATION]);
});

test.each([
  [RESPONSE, LOCATION],
  [`HTTP/1.0 200 OK\nLocation:${LOCATION} \n`, LOCATION],
  [`NOTIFY * HTTP/1.1\r\nLOCATION: ${LOCATION}\r\n`, undefined],
  [`HTTP/1.1 200 OK\r\nX-LOCATION: ${LOCATION}\r\n`, undefined],
  ['HTTP/1.1 200 OK\r\nLOCATION: file:///device.xml\r\n', undefined],
])('reads the location of %j as %p', (message, expected) => {
  expect(parseSearchResponse(message)?.href).toBe(expected);
});

test('reads any message as an http(s) URL or as nothing', () => {
  fc.assert(
    fc.property(createMalformedTextArbitrary(RESPONSE), message => {
      expect([undefined, 'http:', 'https:']).toContain(
        parseSearchResponse(message)?.protocol,
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
