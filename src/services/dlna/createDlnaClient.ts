import type { UpnpTransport } from '../upnp/types';
import { browseContainer } from './browseContainer';
import { describeServer } from './describeServer';
import { discoverServers } from './mediaServer';
import type { DlnaClient } from './types';

export function createDlnaClient(transport: UpnpTransport): DlnaClient {
  return {
    discoverServers: (onServer, signal) =>
      discoverServers(transport, { signal }, onServer),
    describeServer: (address, signal) =>
      describeServer(transport, address, signal),
    browseContainer: (server, containerId, signal) =>
      browseContainer(transport.httpClient, server, containerId, signal),
  };
}
