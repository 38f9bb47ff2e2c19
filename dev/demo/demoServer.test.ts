import { statSync } from 'node:fs';
import path from 'node:path';
import { registerCleanup } from '@test/support/cleanup';
import { DEMO_FILE_PATHS, DEMO_FILMS } from './demoFilms';
import { startDemoServer } from './demoServer';

const CLIP_SIZE_BYTES = statSync(path.join(__dirname, 'assets/clip.mp4')).size;
const PRIVATE_PATHS = ['/private/', '/private/Alien.1979.mp4'];

let port;

beforeEach(async () => {
  const server = await startDemoServer(0, '127.0.0.1');
  port = server.address().port;
  registerCleanup(() => {
    server.closeAllConnections();
    server.close();
  });
});

function fetchPath(requestPath, options) {
  return fetch(`http://127.0.0.1:${port}${requestPath}`, options);
}

async function crawlFilePaths(directoryPath) {
  const listing = await (await fetchPath(directoryPath)).text();
  const entryPaths = [...listing.matchAll(/href="(?!\.\.\/)(.+?)"/g)].map(
    ([, href]) => directoryPath + href,
  );
  const filePaths = await Promise.all(
    entryPaths.map(entryPath =>
      entryPath.endsWith('/')
        ? crawlFilePaths(entryPath)
        : decodeURIComponent(entryPath),
    ),
  );
  return filePaths.flat();
}

describe('listings', () => {
  test('link to every demo file', async () => {
    const filePaths = await crawlFilePaths('/films/');

    expect(filePaths.sort()).toEqual(
      DEMO_FILE_PATHS.map(filePath => `/films/${filePath}`).sort(),
    );
  });

  test('state the exact size of a file', async () => {
    const response = await fetchPath('/films/Heat%20(1995)/');

    expect((await response.text()).replace(/ +/g, ' ')).toContain(
      `<a href="movie.mkv">movie.mkv</a> 01-Mar-2025 20:15 ${CLIP_SIZE_BYTES}\r\n`,
    );
  });

  test('redirect to the path with a trailing slash', async () => {
    const response = await fetchPath('/films', { redirect: 'manual' });

    expect(response.status).toBe(301);
    expect(response.headers.get('Location')).toBe('/films/');
  });
});

describe('files', () => {
  test.each([
    '/films/Am%C3%A9lie%20(2001).mp4',
    '/films/Heat%20(1995)/movie.mkv',
    '/media/42.mkv?quality=original',
  ])('HEAD %s describes the clip', async requestPath => {
    const { headers } = await fetchPath(requestPath, { method: 'HEAD' });

    expect(headers.get('Content-Type')).toBe('video/mp4');
    expect(headers.get('Content-Length')).toBe(String(CLIP_SIZE_BYTES));
  });

  test('a Range request returns only those bytes', async () => {
    const response = await fetchPath('/films/Alien.1979.mp4', {
      headers: { Range: 'bytes=4-7' },
    });

    expect(response.status).toBe(206);
    expect(await response.text()).toBe('ftyp');
  });

  test.each(['poster', 'backdrop'])('every film has a %s', async suffix => {
    const responses = await Promise.all(
      DEMO_FILMS.map(({ slug }) =>
        fetchPath(`/artwork/${slug}-${suffix}.jpg`, { method: 'HEAD' }),
      ),
    );

    expect(responses.filter(({ ok }) => !ok).map(({ url }) => url)).toEqual([]);
  });

  test.each([
    '/films/Missing.mp4',
    '/films/Missing/',
    '/films/100%',
    '/artwork/missing-poster.jpg',
    '/artwork/..%2FdemoFilms.json',
  ])('%s is not found', async requestPath => {
    expect((await fetchPath(requestPath)).status).toBe(404);
  });
});

describe('the private directory', () => {
  test.each(PRIVATE_PATHS)(
    'answers %s with 401 and no challenge without credentials',
    async requestPath => {
      const response = await fetchPath(requestPath);

      expect(response.status).toBe(401);
      expect(response.headers.get('WWW-Authenticate')).toBeNull();
    },
  );

  test.each(PRIVATE_PATHS)(
    'serves %s with the demo credentials',
    async requestPath => {
      const response = await fetchPath(requestPath, {
        headers: { Authorization: `Basic ${btoa('demo:popcorn')}` },
      });

      expect(response.status).toBe(200);
    },
  );

  test('rejects an incorrect password', async () => {
    const response = await fetchPath('/private/', {
      headers: { Authorization: `Basic ${btoa('demo:incorrect')}` },
    });

    expect(response.status).toBe(401);
  });
});

describe('CORS', () => {
  test('a preflight request needs no credentials', async () => {
    const response = await fetchPath('/private/', { method: 'OPTIONS' });

    expect(response.status).toBe(204);
    expect(response.headers.get('Access-Control-Allow-Headers')).toBe(
      'Authorization, Range, Cache-Control',
    );
  });

  test.each([
    '/films/',
    '/private/',
    '/media/42.mkv',
    '/artwork/missing-poster.jpg',
  ])('any origin can read the response to %s', async requestPath => {
    const { headers } = await fetchPath(requestPath, { method: 'HEAD' });

    expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
    expect(headers.get('Access-Control-Expose-Headers')).toBe(
      'Content-Length, Content-Range',
    );
  });
});

test('rejects when the port is in use', async () => {
  await expect(startDemoServer(port, '127.0.0.1')).rejects.toMatchObject({
    code: 'EADDRINUSE',
  });
});
