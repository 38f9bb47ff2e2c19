import { registerCleanup } from '@test/support/cleanup';
import { startHttpServer } from '@test/support/startHttpServer';
import { axiosHttpClient } from './axiosHttpClient';

async function requestText(handleRequest, options = {}) {
  const origin = await startHttpServer(handleRequest);
  return axiosHttpClient.requestText({
    url: `${origin}/?api_key=secret`,
    timeoutMs: 20_000,
    ...options,
  });
}

function writeForever(response, chunk) {
  const timer = setInterval(() => response.write(chunk), 5);
  response.on('close', () => clearInterval(timer));
}

test('returns a JSON body as text', async () => {
  const { body } = await requestText((_, response) => response.end('[1]'));

  expect(body).toBe('[1]');
});

test('escapes brackets in the path', async () => {
  const origin = await startHttpServer((request, response) =>
    response.end(request.url),
  );

  const { body } = await axiosHttpClient.requestText({
    url: `${origin}/Films%20[HD]/`,
    timeoutMs: 20_000,
  });

  expect(body).toBe('/Films%20%5BHD%5D/');
});

test('resolves with an error status', async () => {
  const { status } = await requestText((_, response) =>
    response.writeHead(500).end(),
  );

  expect(status).toBe(500);
});

test('reports the URL after a redirect', async () => {
  const { finalUrl } = await requestText((request, response) =>
    request.url === '/films/'
      ? response.end()
      : response.writeHead(301, { Location: '/films/' }).end(),
  );

  expect(new URL(finalUrl).pathname).toBe('/films/');
});

test('times out on a response that trickles for ever', async () => {
  const request = requestText((_, response) => writeForever(response, 'x'), {
    timeoutMs: 100,
  });

  await expect(request).rejects.toHaveProperty('failure.kind', 'timeout');
});

test('fails when the connection is cut in the middle of the body', async () => {
  const request = requestText((_, response) => {
    response.writeHead(200, { 'Content-Length': 1000 });
    response.write('partial', () => response.destroy());
  });

  await expect(request).rejects.toHaveProperty('failure.kind', 'unreachable');
});

test('fails on a redirect loop', async () => {
  const request = requestText((_, response) =>
    response.writeHead(302, { Location: '/' }).end(),
  );

  await expect(request).rejects.toHaveProperty('failure.kind', 'unreachable');
});

test('stops reading a body of unknown length at the limit', async () => {
  const request = requestText(
    (_, response) => writeForever(response, 'x'.repeat(100_000)),
    { limitName: 'nfoBytes' },
  );

  await expect(request).rejects.toHaveProperty('failure', {
    kind: 'limitExceeded',
    limitName: 'nfoBytes',
  });
});

test('stops a body of unknown length without waiting for a timer', async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  registerCleanup(() => jest.useRealTimers());

  const request = requestText(
    (_, response) => response.write('x'.repeat(1_000_001)),
    { limitName: 'nfoBytes' },
  );

  await expect(request).rejects.toHaveProperty('failure.kind', 'limitExceeded');
});

test('refuses a declared length above the limit at the first bytes', async () => {
  const request = requestText((_, response) => {
    response.writeHead(200, { 'Content-Length': 4_000_000_000 }).write('x');
  });

  await expect(request).rejects.toHaveProperty('failure.kind', 'limitExceeded');
});

test('rejects with cancelled when the signal aborts', async () => {
  const controller = new AbortController();

  const request = requestText(() => controller.abort(), {
    signal: controller.signal,
  });

  await expect(request).rejects.toHaveProperty('failure.kind', 'cancelled');
});

test('keeps the query out of the error message', async () => {
  const request = requestText((_, response) => response.destroy());

  await expect(request).rejects.toThrow(
    /^GET request failed: host=127\.0\.0\.1:\d+, cause=unreachable$/,
  );
});
