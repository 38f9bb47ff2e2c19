import { createStubHttpClient } from '@test/support/upnp/stubHttpClient';
import { formatEnvelope, formatFault } from '@test/support/upnp/upnpDocuments';
import { getFaultCode, invokeAction } from './soap';

const SERVICE = {
  serviceType: 'urn:schemas-upnp-org:service:RenderingControl:2',
  controlUrl: 'http://tv.test/control',
};

const VOLUME_RESPONSE = formatEnvelope(
  '<m:GetVolumeResponse> <CurrentVolume>37</CurrentVolume> </m:GetVolumeResponse>',
);

function invokeGetVolume(response, actionArguments = {}) {
  const httpClient = createStubHttpClient({ [SERVICE.controlUrl]: response });
  const result = invokeAction(
    httpClient,
    SERVICE,
    'GetVolume',
    actionArguments,
    { timeoutMs: 1000 },
  );
  return { result, request: httpClient.requests[0] };
}

test('returns the output arguments by name', async () => {
  expect(await invokeGetVolume(VOLUME_RESPONSE).result).toEqual({
    CurrentVolume: '37',
  });
});

test('sends a quoted SOAPACTION on a connection that is not reused', () => {
  expect(invokeGetVolume(VOLUME_RESPONSE).request.headers).toEqual({
    'Content-Type': 'text/xml; charset="utf-8"',
    SOAPACTION: '"urn:schemas-upnp-org:service:RenderingControl:2#GetVolume"',
    Connection: 'close',
  });
});

test('sends the arguments in order and escaped', () => {
  const { request } = invokeGetVolume(VOLUME_RESPONSE, {
    InstanceID: 0,
    Channel: '<&>',
  });

  expect(request.body).toContain(
    '<InstanceID>0</InstanceID><Channel>&lt;&amp;&gt;</Channel>',
  );
});

test.each([500, 200])(
  'exposes the code of a fault with status %i',
  async status => {
    const { result } = invokeGetVolume({ status, body: formatFault(701) });

    expect(await result.catch(getFaultCode)).toBe(701);
  },
);

test('gives no fault code for a plain HTTP error', async () => {
  const { result } = invokeGetVolume({ status: 500, body: 'Error' });

  expect(await result.catch(getFaultCode)).toBeUndefined();
});

test.each([
  ['an HTML error page', 'forbidden', { status: 403, body: '<html></html>' }],
  ['an HTML page', 'invalidResponse', '<html></html>'],
  [
    'another action’s response',
    'invalidResponse',
    formatEnvelope('<u:PlayResponse/>'),
  ],
])('rejects %s with %s', async (_, kind, response) => {
  await expect(invokeGetVolume(response).result).rejects.toMatchObject({
    failure: { kind },
  });
});
