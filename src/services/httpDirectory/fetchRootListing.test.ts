import {
  renderListing,
  respondWith,
  startDirectoryServer,
} from '@test/support/httpDirectory/startDirectoryServer';
import { scanResources } from '@test/support/httpDirectory/scanResources';
import { startHttpServer } from '@test/support/startHttpServer';
import { axiosHttpClient } from '../http/axiosHttpClient';
import { createHttpDirectoryClient } from './createHttpDirectoryClient';

const { checkDirectory } = createHttpDirectoryClient(axiosHttpClient);

function sendFilm(request, response) {
  response.writeHead(200, {
    'Content-Type': 'video/mp4',
    'Content-Length': 4_000_000_000,
  });
  if (request.method === 'HEAD') response.end();
  else response.write('video');
}

test('checks a directory with one request', async () => {
  const { baseUrl, requests } = await startDirectoryServer({ 'a/a.mp4': '' });

  await checkDirectory({ baseUrl });

  expect(requests).toHaveLength(1);
});

test.each([
  ['status 401', 'unauthorized', respondWith(401)],
  ['status 403', 'forbidden', respondWith(403)],
  ['status 404', 'notFound', respondWith(404)],
  ['a closed connection', 'unreachable', (_, response) => response.destroy()],
  [
    'a login page',
    'notDirectoryListing',
    '<form><input type="password"></form>',
  ],
  ['a film without an extension', 'notDirectoryListing', sendFilm],
])('reports %s as %s', async (_, kind, resource) => {
  const { baseUrl } = await startDirectoryServer({ '': resource });

  await expect(checkDirectory({ baseUrl })).rejects.toHaveProperty(
    'failure.kind',
    kind,
  );
});

test('rejects a baseUrl that is not http(s)', async () => {
  await expect(
    checkDirectory({ baseUrl: 'file:///films/' }),
  ).rejects.toHaveProperty('failure.kind', 'invalidUrl');
});

test('recognises the address of a film without requesting its content', async () => {
  const methods = [];
  const origin = await startHttpServer((request, response) => {
    methods.push(request.method);
    sendFilm(request, response);
  });

  const check = checkDirectory({ baseUrl: `${origin}/Alien.mp4/` });

  await expect(check).rejects.toHaveProperty(
    'failure.kind',
    'notDirectoryListing',
  );
  expect(methods).toEqual(['HEAD']);
});

test('recognises a page that is not found with a trailing slash', async () => {
  const { baseUrl } = await startDirectoryServer({
    'login.html': respondWith(200, { 'Content-Type': 'text/html' }),
    'login.html/': respondWith(404),
  });

  const check = checkDirectory({ baseUrl: `${baseUrl}login.html/` });

  await expect(check).rejects.toHaveProperty(
    'failure.kind',
    'notDirectoryListing',
  );
});

test('accepts a directory that is named like a film', async () => {
  const origin = await startHttpServer((_, response) =>
    response.setHeader('Content-Type', 'text/html').end(renderListing([])),
  );

  await expect(
    checkDirectory({ baseUrl: `${origin}/Alien.mkv/` }),
  ).resolves.toBeUndefined();
});

test('reports a redirect to another origin', async () => {
  const { baseUrl } = await startDirectoryServer({ 'a.mp4': '' });

  const scan = scanResources({ '': respondWith(301, { Location: baseUrl }) });

  await expect(scan).rejects.toHaveProperty(
    'failure.kind',
    'redirectedElsewhere',
  );
});

test('resolves links against the target of a redirect within the origin', async () => {
  const { files, baseUrl } = await scanResources({
    '': respondWith(301, { Location: 'moved/' }),
    'moved/a.mp4': '',
  });

  expect(files).toMatchObject([
    { relativePath: 'a.mp4', streamUrl: `${baseUrl}moved/a.mp4` },
  ]);
});
