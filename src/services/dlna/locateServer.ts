import { getFailure, ServiceError } from '@/domain/failure';
import type { DlnaSource } from '@/domain/source';
import { throwIfAborted } from '../cancellation';
import { runInAbortScope } from '../runInAbortScope';
import type { DlnaClient, DlnaServer } from './types';

/** Finds the server of `source`, also after its address, its port or its UDN has changed. */
export async function locateServer(
  client: DlnaClient,
  source: DlnaSource,
  signal?: AbortSignal,
): Promise<DlnaServer> {
  const serversByUdn = new Map<string, DlnaServer>();
  try {
    const server = await client.describeServer(source.descriptionUrl, signal);
    if (server.deviceUdn === source.deviceUdn) return server;
    serversByUdn.set(server.deviceUdn, server);
    throw new ServiceError(
      { kind: 'unreachable' },
      `Another device answers at descriptionUrl: expectedUdn=${source.deviceUdn}, actualUdn=${server.deviceUdn}`,
    );
  } catch (storedUrlError) {
    throwIfAborted(signal);
    for (const server of await searchServers(client, source, signal)) {
      serversByUdn.set(server.deviceUdn, server);
    }
    throwIfAborted(signal);
    const server =
      serversByUdn.get(source.deviceUdn) ??
      findOnlyServerNamed([...serversByUdn.values()], source.friendlyName);
    if (!server) throw storedUrlError;
    return server;
  }
}

/** Collects servers until the one with `source.deviceUdn` answers. It never rejects. */
function searchServers(
  client: DlnaClient,
  source: DlnaSource,
  signal?: AbortSignal,
): Promise<DlnaServer[]> {
  return runInAbortScope(signal, async scope => {
    const servers: DlnaServer[] = [];
    try {
      await client.discoverServers(server => {
        servers.push(server);
        if (server.deviceUdn === source.deviceUdn) scope.abort();
      }, scope.signal);
    } catch (error) {
      // An iPhone without the multicast entitlement can still find a new port on the same host.
      if (getFailure(error).kind === 'permissionDenied') {
        return client.describeServer(source.host, scope.signal).then(
          server => [server],
          () => [],
        );
      }
    }
    return servers;
  });
}

/** minidlna derives its UDN from a MAC address, so a new network adapter changes it. */
function findOnlyServerNamed(
  servers: DlnaServer[],
  friendlyName: string,
): DlnaServer | undefined {
  const matches = servers.filter(
    server => server.friendlyName === friendlyName,
  );
  return matches.length === 1 ? matches[0] : undefined;
}
