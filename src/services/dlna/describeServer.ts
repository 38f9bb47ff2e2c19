import {
  getFailure,
  isConnectionFailure,
  ServiceError,
} from '@/domain/failure';
import { SOURCE_TIMEOUT_MS } from '@/domain/limits';
import { throwIfAborted } from '../cancellation';
import { runInAbortScope } from '../runInAbortScope';
import type { UpnpTransport } from '../upnp/types';
import {
  createNotMediaServerError,
  discoverServers,
  fetchServer,
} from './mediaServer';
import { parseServerAddress, type ServerAddress } from './parseServerAddress';
import type { DlnaServer } from './types';

const PROBE_TIMEOUT_MS = 10_000;
const UNICAST_SEARCH_DURATION_MS = 4000;

/** Default description URLs, the most common first, since Android runs five requests per host. */
const WELL_KNOWN_DESCRIPTIONS = [
  { port: 8200, path: '/rootDesc.xml' }, // minidlna
  { port: 50001, path: '/desc/device.xml' }, // Synology
  { port: 32469, path: '/DeviceDescription.xml' }, // Plex
  { port: 9000, path: '/dev0/desc.xml' }, // Twonky
  { port: 49000, path: '/MediaServerDevDesc.xml' }, // Fritz!Box
  { port: 9000, path: '/TMSDeviceDescription.xml' }, // Twonky
  { port: 5001, path: '/description/fetch' }, // Universal Media Server
  { port: 49152, path: '/description.xml' }, // gerbera
  { port: 7879, path: '/rootDesc.xml' }, // rclone
];

/** An `address` with a path is a description URL. Any other is a host to search. */
export async function describeServer(
  transport: UpnpTransport,
  address: string,
  signal?: AbortSignal,
): Promise<DlnaServer> {
  const serverAddress = parseServerAddress(address);
  const { href, pathname, search } = serverAddress.url;
  if (pathname === '/' && search === '') {
    return searchHost(transport, serverAddress, signal);
  }
  const options = { timeoutMs: SOURCE_TIMEOUT_MS, signal };
  return fetchServer(transport.httpClient, href, options);
}

/** Resolves with the first server that a unicast M-SEARCH or a well-known URL finds. */
async function searchHost(
  transport: UpnpTransport,
  address: ServerAddress,
  signal?: AbortSignal,
): Promise<DlnaServer> {
  const { hostname } = address.url;
  const servers: DlnaServer[] = [];
  const probeErrors: unknown[] = [];

  await runInAbortScope(signal, scope => {
    function acceptServer(server: DlnaServer): void {
      servers.push(server);
      scope.abort();
    }

    const options = { timeoutMs: PROBE_TIMEOUT_MS, signal: scope.signal };
    const probes = listProbeUrls(address).map(url =>
      fetchServer(transport.httpClient, url, options).then(
        acceptServer,
        error => probeErrors.push(error),
      ),
    );
    const unicastSearch = discoverServers(
      transport,
      {
        unicastHost: hostname,
        durationMs: UNICAST_SEARCH_DURATION_MS,
        signal: scope.signal,
      },
      server => {
        if (hasTypedPort(server, address)) acceptServer(server);
      },
    );
    return Promise.allSettled([...probes, unicastSearch]);
  });

  throwIfAborted(signal);
  if (servers[0]) return servers[0];
  throw createSearchError(hostname, probeErrors);
}

function listProbeUrls({ url, port }: ServerAddress): string[] {
  const wellKnownUrls = WELL_KNOWN_DESCRIPTIONS.map(
    description =>
      `${url.protocol}//${url.hostname}:${port ?? description.port}${description.path}`,
  );
  // The typed URL can be a description itself. If not, an answer shows that the host is up.
  return [...new Set([...wellKnownUrls, url.href])];
}

/** One host can run several servers, and a typed port chooses one of them. */
function hasTypedPort(
  server: DlnaServer,
  { url, port }: ServerAddress,
): boolean {
  return port === undefined || new URL(server.descriptionUrl).port === url.port;
}

function createSearchError(host: string, probeErrors: unknown[]): ServiceError {
  return probeErrors.map(getFailure).every(isConnectionFailure)
    ? new ServiceError({ kind: 'unreachable' }, `No answer: host=${host}`)
    : createNotMediaServerError(host);
}
