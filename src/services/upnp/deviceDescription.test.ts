import { createStubHttpClient } from '@test/support/upnp/stubHttpClient';
import {
  formatDescription,
  formatDevice,
} from '@test/support/upnp/upnpDocuments';
import { fetchDevices, findService } from './deviceDescription';

const DESCRIPTION_URL = 'http://nas.test:8200/upnp/device.xml';

function fetchDescribedDevices(content) {
  const httpClient = createStubHttpClient({
    [DESCRIPTION_URL]: formatDescription(content),
  });
  return fetchDevices(httpClient, DESCRIPTION_URL, { timeoutMs: 1000 });
}

test('reads the identity of a device', async () => {
  const devices = await fetchDescribedDevices(
    formatDevice({ friendlyName: ' Films &amp; Music ' }),
  );

  expect(devices).toMatchObject([
    {
      deviceUdn: 'uuid:nas',
      friendlyName: 'Films & Music',
      host: 'nas.test',
      descriptionUrl: DESCRIPTION_URL,
    },
  ]);
});

test('names a device without a friendly name after its host', async () => {
  const [device] = await fetchDescribedDevices(
    formatDevice({ friendlyName: '' }),
  );

  expect(device.friendlyName).toBe('nas.test');
});

test('lists embedded devices after the root device', async () => {
  const devices = await fetchDescribedDevices(
    formatDevice({ deviceUdn: 'uuid:router', embeddedDevices: formatDevice() }),
  );

  expect(devices.map(device => device.deviceUdn)).toEqual([
    'uuid:router',
    'uuid:nas',
  ]);
});

test.each([
  ['/ctl', '', 'http://nas.test:8200/ctl'],
  ['ctl', '', 'http://nas.test:8200/upnp/ctl'],
  ['ctl', 'http://nas.test:9000/', 'http://nas.test:9000/ctl'],
  ['/c?id=uuid:1+urn:2&amp;x', '', 'http://nas.test:8200/c?id=uuid:1+urn:2&x'],
])(
  'resolves controlURL %s with URLBase %p',
  async (controlUrl, urlBase, expected) => {
    const [device] = await fetchDescribedDevices(
      `<URLBase>${urlBase}</URLBase>${formatDevice({ controlUrl })}`,
    );

    expect(device.services[0].controlUrl).toBe(expected);
  },
);

test('finds a later version of a service', async () => {
  const serviceType = 'urn:schemas-upnp-org:service:ContentDirectory:3';
  const [device] = await fetchDescribedDevices(formatDevice({ serviceType }));

  expect(findService(device, 'ContentDirectory')).toMatchObject({
    serviceType,
  });
});

test.each([
  { controlUrl: '' },
  { controlUrl: 'file:///control' },
  { serviceType: 'urn:schemas-upnp-org:service:ContentDirectory:1"\r\nX: y' },
])('omits a service with %j', async fields => {
  const [device] = await fetchDescribedDevices(formatDevice(fields));

  expect(device.services).toEqual([]);
});
