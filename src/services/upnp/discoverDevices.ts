import { addIfAbsent } from '../addIfAbsent';
import { runInAbortScope } from '../runInAbortScope';
import { fetchDevices } from './deviceDescription';
import { searchLocations, type SsdpSearch } from './ssdp';
import type { UpnpDevice, UpnpTransport } from './types';

const DESCRIPTION_TIMEOUT_MS = 10_000;
const MAX_LOCATION_COUNT = 100;

/**
 * Reports each device once, as soon as its description has loaded. Some devices
 * answer every search target, so the caller selects them with `findService`.
 */
export function discoverDevices(
  { httpClient, createUdpSocket }: UpnpTransport,
  search: SsdpSearch,
  onDevice: (device: UpnpDevice) => void,
): Promise<void> {
  return runInAbortScope(search.signal, ({ signal }) => {
    const requestedUrls = new Set<string>();
    const reportedKeys = new Set<string>();

    function reportDevices(devices: UpnpDevice[]): void {
      for (const device of devices) {
        if (signal.aborted) return;
        if (addIfAbsent(reportedKeys, getDeviceKey(device))) onDevice(device);
      }
    }

    return searchLocations(createUdpSocket, search, descriptionUrl => {
      if (requestedUrls.has(descriptionUrl)) return;
      if (requestedUrls.size >= MAX_LOCATION_COUNT) return;
      requestedUrls.add(descriptionUrl);
      // After a failure, the device's next response repeats the request.
      fetchDevices(httpClient, descriptionUrl, {
        timeoutMs: DESCRIPTION_TIMEOUT_MS,
        signal,
      }).then(reportDevices, () => requestedUrls.delete(descriptionUrl));
    });
  });
}

/** The services are part of the key, so an embedded device that repeats its parent's UDN is reported. */
function getDeviceKey({ deviceUdn, services }: UpnpDevice): string {
  return [deviceUdn, ...services.map(service => service.serviceType)].join(' ');
}
