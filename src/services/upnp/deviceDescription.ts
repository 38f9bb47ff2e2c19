import { parseHttpUrl } from '@/domain/httpUrl';
import { assertSuccessStatus } from '../http/assertSuccessStatus';
import type { HttpClient, HttpRequest } from '../http/types';
import type { UpnpDevice, UpnpService } from './types';
import {
  findChild,
  findChildren,
  getChildText,
  parseXml,
  type XmlElement,
} from './xml';

/** The service type is copied into the SOAPACTION header, so it must be a plain URN. */
const SERVICE_TYPE = /^urn:[\w.-]+:service:[\w.-]+:[\d.]+$/;

/** Resolves with the root device at `descriptionUrl`, followed by its embedded devices. */
export async function fetchDevices(
  httpClient: HttpClient,
  descriptionUrl: string,
  options: Pick<HttpRequest, 'timeoutMs' | 'signal'>,
): Promise<UpnpDevice[]> {
  const response = await httpClient.requestText({
    ...options,
    url: descriptionUrl,
    // A cached description would hide that another device now has this address.
    headers: { Accept: 'text/xml, */*', 'Cache-Control': 'no-cache' },
  });
  assertSuccessStatus(response);

  const root = parseXml(response.body, 'root');
  const baseUrl =
    parseHttpUrl(getChildText(root, 'URLBase'))?.href ?? response.finalUrl;
  const host = new URL(descriptionUrl).hostname;
  return listDeviceElements(root)
    .map(element => ({
      deviceUdn: getChildText(element, 'UDN'),
      friendlyName: getChildText(element, 'friendlyName') || host,
      modelName: getChildText(element, 'modelName') || undefined,
      host,
      descriptionUrl,
      services: parseServices(element, baseUrl),
    }))
    .filter(device => device.deviceUdn !== '');
}

/** Finds any version of `serviceName`, such as "ContentDirectory". */
export function findService(
  device: UpnpDevice,
  serviceName: string,
): UpnpService | undefined {
  const typePrefix = `urn:schemas-upnp-org:service:${serviceName}:`;
  return device.services.find(({ serviceType }) =>
    serviceType.startsWith(typePrefix),
  );
}

function listDeviceElements(parent: XmlElement | undefined): XmlElement[] {
  return findChildren(parent, 'device').flatMap(device => [
    device,
    ...listDeviceElements(findChild(device, 'deviceList')),
  ]);
}

function parseServices(device: XmlElement, baseUrl: string): UpnpService[] {
  const elements = findChildren(findChild(device, 'serviceList'), 'service');
  return elements.flatMap(element => {
    const serviceType = getChildText(element, 'serviceType');
    const reference = getChildText(element, 'controlURL');
    const controlUrl = reference && parseHttpUrl(reference, baseUrl)?.href;
    return controlUrl && SERVICE_TYPE.test(serviceType)
      ? [{ serviceType, controlUrl }]
      : [];
  });
}
