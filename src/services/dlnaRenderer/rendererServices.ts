import type { CastDevice } from '@/domain/cast';
import { ServiceError } from '@/domain/failure';
import { throwIfAborted } from '../cancellation';
import type { HttpClient } from '../http/types';
import { fetchDevices, findService } from '../upnp/deviceDescription';
import { discoverDevices } from '../upnp/discoverDevices';
import { runInAbortScope } from '../runInAbortScope';
import type { UpnpDevice, UpnpTransport } from '../upnp/types';
import {
  QUERY_TIMEOUT_MS,
  type RendererServices,
} from './createRendererClient';
import { RENDERER_SEARCH_TARGET } from './discoverRenderers';

const SEARCH_DURATION_MS = 4000;

/** Reads the description at the device's last known address. */
export async function fetchRendererServices(
  httpClient: HttpClient,
  { id, descriptionUrl }: CastDevice,
  signal?: AbortSignal,
): Promise<RendererServices> {
  if (!descriptionUrl) throw createNotFoundError(id);
  const devices = await fetchDevices(httpClient, descriptionUrl, {
    timeoutMs: QUERY_TIMEOUT_MS,
    signal,
  });
  const services = devices.map(device => getServices(device, id)).find(Boolean);
  if (!services) throw createNotFoundError(id);
  return services;
}

/** Also searches the network, since a restarted TV can have a new address or port. */
export async function locateRendererServices(
  transport: UpnpTransport,
  device: CastDevice,
  signal: AbortSignal,
): Promise<RendererServices> {
  const services = await fetchRendererServices(
    transport.httpClient,
    device,
    signal,
  ).catch(() => searchServices(transport, device.id, signal));
  throwIfAborted(signal);
  if (!services) throw createNotFoundError(device.id);
  return services;
}

async function searchServices(
  transport: UpnpTransport,
  deviceUdn: string,
  signal: AbortSignal,
): Promise<RendererServices | undefined> {
  let services: RendererServices | undefined;
  await runInAbortScope(signal, scope =>
    discoverDevices(
      transport,
      {
        searchTarget: RENDERER_SEARCH_TARGET,
        durationMs: SEARCH_DURATION_MS,
        signal: scope.signal,
      },
      device => {
        services ??= getServices(device, deviceUdn);
        if (services) scope.abort();
      },
    ),
  ).catch(() => {
    // The search rejects both when a match aborts it and when it cannot send.
  });
  return services;
}

function getServices(
  device: UpnpDevice,
  expectedUdn: string,
): RendererServices | undefined {
  const avTransport = findService(device, 'AVTransport');
  if (device.deviceUdn !== expectedUdn || !avTransport) return undefined;
  return {
    avTransport,
    renderingControl: findService(device, 'RenderingControl'),
  };
}

function createNotFoundError(deviceUdn: string): ServiceError {
  return new ServiceError(
    { kind: 'receiverUnreachable' },
    `The renderer was not found: deviceUdn=${deviceUdn}`,
  );
}
