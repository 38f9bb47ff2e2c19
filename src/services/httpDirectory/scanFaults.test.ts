import { once } from 'node:events';
import { scanResources } from '@test/support/httpDirectory/scanResources';
import {
  renderListing,
  respondWith,
  startDirectoryServer,
} from '@test/support/httpDirectory/startDirectoryServer';
import { axiosHttpClient } from '../http/axiosHttpClient';

function cutConnection(_, response) {
  response.writeHead(200, { 'Content-Length': 1000 });
  response.write(renderListing(['b.mp4']), () => response.destroy());
}

function redirectToSelf(request, response) {
  response.writeHead(302, { Location: request.url }).end();
}

function writeForever(chunk) {
  return (_, response) => {
    const timer = setInterval(() => response.write(chunk), 5);
    response.on('close', () => clearInterval(timer));
  };
}

function declareOversizedListing(request, response) {
  response.writeHead(200, {
    'Content-Type': 'text/html',
    'Content-Length': 50_000_001,
  });
  if (request.method === 'HEAD') response.end();
  else response.write('<html>');
}

function shortenTimeout(urlSuffix) {
  const adjustRequest = request =>
    request.url.endsWith(urlSuffix) ? { ...request, timeoutMs: 50 } : request;
  return {
    requestText: request => axiosHttpClient.requestText(adjustRequest(request)),
    requestBytes: request =>
      axiosHttpClient.requestBytes(adjustRequest(request)),
  };
}

describe.each([
  ['the root', ''],
  ['a subdirectory', 'b/'],
  ['an .nfo file', 'a.nfo'],
])('the scan fails when %s', (_, path) => {
  test.each([
    ['answers 429', 'rateLimited', respondWith(429)],
    ['is cut mid-body', 'unreachable', cutConnection],
    ['redirects in a loop', 'unreachable', redirectToSelf],
  ])('%s, with %s', async (_, kind, handleRequest) => {
    const scan = scanResources({ 'a.mp4': '', [path]: handleRequest });

    await expect(scan).rejects.toHaveProperty('failure.kind', kind);
  });

  test('trickles for ever, with timeout', async () => {
    const scan = scanResources(
      { 'a.mp4': '', [path]: writeForever(' ') },
      { httpClient: shortenTimeout(`/films/${path}`) },
    );

    await expect(scan).rejects.toHaveProperty('failure.kind', 'timeout');
  });
});

test.each(['', 'b/'])(
  'the scan fails when the listing at %j answers 500',
  async path => {
    const scan = scanResources({ 'a.mp4': '', [path]: respondWith(500) });

    await expect(scan).rejects.toHaveProperty('failure.kind', 'serverError');
  },
);

describe.each([
  ['a subdirectory', 'b/'],
  ['an .nfo file', 'a.nfo'],
])('the scan skips %s that', (_, path) => {
  test.each([
    ['answers 400', respondWith(400)],
    ['answers 401', respondWith(401)],
    ['answers 403', respondWith(403)],
    ['answers 404', respondWith(404)],
    ['is a web page', '<html><title>Welcome</title><p>Hello</p></html>'],
  ])('%s', async (_, resource) => {
    const { files } = await scanResources({ 'a.mp4': '', [path]: resource });

    expect(files.map(file => [file.relativePath, file.nfo])).toEqual([
      ['a.mp4', undefined],
    ]);
  });
});

test('skips a subdirectory that redirects out of the base URL', async () => {
  const { baseUrl } = await startDirectoryServer({ 'b.mp4': '' });

  const { relativePaths } = await scanResources({
    'a.mp4': '',
    'b/': respondWith(302, { Location: baseUrl }),
  });

  expect(relativePaths).toEqual(['a.mp4']);
});

test('skips an .nfo file that redirects out of the base URL', async () => {
  const { baseUrl } = await startDirectoryServer({
    '': '<movie><title>Other</title></movie>',
  });

  const { files } = await scanResources({
    'a.mp4': '',
    'a.nfo': respondWith(302, { Location: baseUrl }),
  });

  expect(files[0]).not.toHaveProperty('nfo');
});

test('stops reading an .nfo file at its limit and keeps the film', async () => {
  const { relativePaths } = await scanResources({
    'a.mp4': '',
    'a.nfo': writeForever(' '.repeat(100_000)),
  });

  expect(relativePaths).toEqual(['a.mp4']);
});

test.each(['', 'b/'])('refuses an oversized listing at %j', async path => {
  const scan = scanResources({ [path]: declareOversizedListing });

  await expect(scan).rejects.toHaveProperty('failure', {
    kind: 'limitExceeded',
    limitName: 'listingBytes',
  });
});

test.each([
  ['filmCount', '.mp4'],
  ['directoryCount', '/'],
])('refuses a source with a %s of 50,001', async (limitName, suffix) => {
  const names = [...Array(50_000).keys()].map(index => index + suffix);

  const scan = scanResources({ 'a.mp4': '', 'b/': renderListing(names) });

  await expect(scan).rejects.toHaveProperty('failure', {
    kind: 'limitExceeded',
    limitName,
  });
});

test('closes the other requests after a failure', async () => {
  let closeEvent;
  function failSecondRequest(_, response) {
    if (closeEvent) response.writeHead(500).end();
    else closeEvent = once(response, 'close');
  }

  const scan = scanResources({
    'a/': failSecondRequest,
    'b/': failSecondRequest,
  });

  await expect(scan).rejects.toHaveProperty('failure.kind', 'serverError');
  await expect(closeEvent).resolves.toEqual([]);
});

test('rejects with cancelled when the signal aborts', async () => {
  const controller = new AbortController();

  const scan = scanResources(
    { 'a/': () => controller.abort() },
    { signal: controller.signal },
  );

  await expect(scan).rejects.toHaveProperty('failure.kind', 'cancelled');
});
