import type { CastDevice } from '@/domain/cast';
import type { Unsubscribe } from '../emitter';
import type { HttpClient } from '../http/types';
import { findService } from '../upnp/deviceDescription';
import { discoverDevices } from '../upnp/discoverDevices';
import { invokeAction } from '../upnp/soap';
import type { UpnpDevice, UpnpTransport } from '../upnp/types';
import { QUERY_TIMEOUT_MS } from './createRendererClient';

export const RENDERER_SEARCH_TARGET =
  'urn:schemas-upnp-org:device:MediaRenderer:1';

/** Repeats the search until unsubscribed. A renderer that misses a whole search is removed. */
export function subscribeToRenderers(
  transport: UpnpTransport,
  listener: (devices: CastDevice[]) => void,
): Unsubscribe {
  const abortController = new AbortController();
  const { signal } = abortController;
  const devicesByUdn = new Map<string, CastDevice>();

  function reportDevices(): void {
    if (!signal.aborted) listener([...devicesByUdn.values()]);
  }

  async function addRenderer(device: UpnpDevice): Promise<void> {
    if (!findService(device, 'AVTransport')) return;
    if (await isAudioOnly(transport.httpClient, device, signal)) return;
    devicesByUdn.set(device.deviceUdn, toCastDevice(device));
    reportDevices();
  }

  async function repeatSearch(): Promise<void> {
    while (!signal.aborted) {
      const missingUdns = new Set(devicesByUdn.keys());
      await discoverDevices(
        transport,
        { searchTarget: RENDERER_SEARCH_TARGET, signal },
        device => {
          missingUdns.delete(device.deviceUdn);
          void addRenderer(device);
        },
      ).catch(() => {
        // A failed search also takes its full duration, so the next one is the retry.
      });
      for (const udn of missingUdns) devicesByUdn.delete(udn);
      if (missingUdns.size > 0) reportDevices();
    }
  }

  void repeatSearch();
  return () => abortController.abort();
}

/** TVs play formats that they do not list, so only a list with audio and no video at all counts. */
async function isAudioOnly(
  httpClient: HttpClient,
  device: UpnpDevice,
  signal: AbortSignal,
): Promise<boolean> {
  const connectionManager = findService(device, 'ConnectionManager');
  if (!connectionManager) return false;
  const result = await invokeAction(
    httpClient,
    connectionManager,
    'GetProtocolInfo',
    {},
    { timeoutMs: QUERY_TIMEOUT_MS, signal },
  ).catch(() => undefined);
  const formats = result?.Sink ?? '';
  return /:audio\//i.test(formats) && !/:video\/|http-get:\*:\*/i.test(formats);
}

function toCastDevice(device: UpnpDevice): CastDevice {
  return {
    id: device.deviceUdn,
    protocol: 'dlna',
    name: device.friendlyName,
    host: device.host,
    modelName: device.modelName,
    descriptionUrl: device.descriptionUrl,
  };
}
