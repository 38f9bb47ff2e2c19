import { getFailure, ServiceError } from '@/domain/failure';
import type { HttpClient, HttpRequest } from '../http/types';
import { fetchDevices, findService } from '../upnp/deviceDescription';
import { discoverDevices } from '../upnp/discoverDevices';
import type { SsdpSearch } from '../upnp/ssdp';
import type { UpnpDevice, UpnpTransport } from '../upnp/types';
import type { DlnaServer } from './types';

const SEARCH_TARGET = 'urn:schemas-upnp-org:device:MediaServer:1';

export function discoverServers(
  transport: UpnpTransport,
  search: Omit<SsdpSearch, 'searchTarget'>,
  onServer: (server: DlnaServer) => void,
): Promise<void> {
  return discoverDevices(
    transport,
    { ...search, searchTarget: SEARCH_TARGET },
    device => {
      const server = convertToServer(device);
      if (server) onServer(server);
    },
  );
}

export async function fetchServer(
  httpClient: HttpClient,
  descriptionUrl: string,
  options: Pick<HttpRequest, 'timeoutMs' | 'signal'>,
): Promise<DlnaServer> {
  const devices = await fetchDevices(httpClient, descriptionUrl, options).catch(
    error => {
      const { kind } = getFailure(error);
      if (kind === 'notFound' || kind === 'invalidResponse') return [];
      throw error;
    },
  );
  const server = devices.map(convertToServer).find(Boolean);
  if (!server) throw createNotMediaServerError(descriptionUrl);
  return server;
}

export function createNotMediaServerError(address: string): ServiceError {
  return new ServiceError(
    { kind: 'notMediaServer' },
    `No device with a ContentDirectory service: address=${address}`,
  );
}

function convertToServer(device: UpnpDevice): DlnaServer | undefined {
  const contentDirectory = findService(device, 'ContentDirectory');
  if (!contentDirectory) return undefined;
  const { deviceUdn, friendlyName, host, descriptionUrl } = device;
  return { deviceUdn, friendlyName, host, descriptionUrl, contentDirectory };
}
