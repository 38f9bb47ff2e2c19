import { mkdirSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { parseSourceAddress } from '@/domain/parseSourceAddress';
import { axiosHttpClient } from '@/services/http/axiosHttpClient';
import { createHttpDirectoryClient } from '@/services/httpDirectory/createHttpDirectoryClient';
import { createTemporaryDirectory, writeFiles } from '../support/mediaFiles';
import { startNginx, WEB_SERVERS } from './webServers';

const FILM_PATHS = [
  '#Alive (2020).mp4',
  '100% Wolf %20.m4v',
  'A Film With a Name That Is Much Longer Than Fifty Characters [1080p].MKV',
  'Alien (1979)/Alien (1979).mp4',
  'Amélie.mkv',
  'Léon.mp4',
  'Q&A: 50% + #1?/Fast &amp; Furious.mp4',
  'Romeo + Juliet.mp4',
  'Tron: Legacy.mp4',
  "Who's Afraid?.mp4",
  '映画/千と千尋の神隠し.mkv',
];

/** Each film's content is its own path. "Léon" is stored in Unicode form NFD, as macOS writes it. */
function createDocumentRoot() {
  const documentRoot = createTemporaryDirectory();
  const films = FILM_PATHS.map(path => [
    path === 'Léon.mp4' ? path.normalize('NFD') : path,
    path,
  ]);
  writeFiles(join(documentRoot, 'My Vidéos'), {
    ...Object.fromEntries(films),
    'Alien (1979)/Alien (1979).nfo': '<movie><plot>Test plot é</plot></movie>',
    'Alien (1979)/poster.jpg': 'poster',
    'Alien (1979)/sample.mkv': '',
    '._Amélie.mkv': '',
    '@eaDir/Amélie.mkv': '',
    'Heat.avi': '',
  });
  mkdirSync(join(documentRoot, 'empty'));
  return documentRoot;
}

async function scanAddress(address) {
  const files = await createHttpDirectoryClient(axiosHttpClient).scanDirectory({
    ...parseSourceAddress(address),
    includeSubdirectories: true,
  });
  return files.sort((a, b) => (a.relativePath < b.relativePath ? -1 : 1));
}

async function fetchText(url) {
  return (await axiosHttpClient.requestText({ url, timeoutMs: 30_000 })).body;
}

async function scanLibrary(serverName) {
  const origin = await WEB_SERVERS[serverName](createDocumentRoot());
  return scanAddress(`${origin}/My Vidéos`);
}

describe.each(Object.entries(WEB_SERVERS))('%s', (serverName, startServer) => {
  test('lists every film', async () => {
    const files = await scanLibrary(serverName);

    expect(files.map(file => file.relativePath)).toEqual(FILM_PATHS);
  });

  test('returns each file from its streamUrl', async () => {
    const files = await scanLibrary(serverName);

    const contents = [];
    for (const file of files) contents.push(await fetchText(file.streamUrl));

    expect(contents).toEqual(FILM_PATHS);
  });

  test('provides the .nfo and poster.jpg of a film', async () => {
    const files = await scanLibrary(serverName);

    const { nfo, posterUrl } = files.find(
      file => file.fileName === 'Alien (1979).mp4',
    );
    expect(nfo).toEqual({ plot: 'Test plot é' });
    expect(await fetchText(posterUrl)).toBe('poster');
  });

  test('lists an empty subdirectory', async () => {
    const origin = await startServer(createDocumentRoot());

    expect(await scanAddress(`${origin}/empty`)).toEqual([]);
  });

  test('lists an empty document root', async () => {
    const origin = await startServer(createTemporaryDirectory());

    expect(await scanAddress(origin)).toEqual([]);
  });

  test('lists each film once despite a symbolic link to a parent', async () => {
    const documentRoot = createTemporaryDirectory({
      'a/a.mp4': 'a',
      'b/b.mp4': 'b',
    });
    symlinkSync('..', join(documentRoot, 'a/parent'));

    const files = await scanAddress(await startServer(documentRoot));

    expect(files.map(file => file.relativePath)).toEqual([
      'a/a.mp4',
      'b/b.mp4',
    ]);
  });

  test.each([
    ['missing', 'notFound'],
    ['My Vidéos/Amélie.mkv', 'notDirectoryListing'],
    ['My Vidéos/Heat.avi', 'notDirectoryListing'],
  ])('fails for /%s with %s', async (path, kind) => {
    const origin = await startServer(createDocumentRoot());

    await expect(scanAddress(`${origin}/${path}`)).rejects.toHaveProperty(
      'failure.kind',
      kind,
    );
  });
});

test.each([
  ['nginx', 22_222],
  ['Caddy', 22_222],
  ['rclone', 22_222],
  ['Apache fancy', undefined],
  ['Apache table', undefined],
  ['lighttpd', undefined],
])(
  '%s gives a file of 22,222 bytes sizeBytes=%s',
  async (serverName, sizeBytes) => {
    const documentRoot = createTemporaryDirectory({
      'a.mp4': 'x'.repeat(22_222),
    });

    const [file] = await scanAddress(
      await WEB_SERVERS[serverName](documentRoot),
    );

    expect(file.sizeBytes).toBe(sizeBytes);
  },
);

test.each(['nginx', 'Caddy'])(
  '%s gives a symbolic link the size of its target',
  async serverName => {
    const documentRoot = createTemporaryDirectory({ target: 'x'.repeat(1000) });
    symlinkSync('target', join(documentRoot, 'a.mp4'));

    const [file] = await scanAddress(
      await WEB_SERVERS[serverName](documentRoot),
    );

    expect(file.sizeBytes).toBe(1000);
  },
);

describe('nginx with Basic authentication', () => {
  async function scanWithUserInfo(userInfo) {
    const origin = await startNginx(createDocumentRoot(), {
      username: 'viewer',
      password: 'p@ss#é',
    });
    return scanAddress(
      `${origin.replace('//', `//${userInfo}`)}/My Vidéos/Alien (1979)`,
    );
  }

  test('accepts credentials typed into the address', async () => {
    expect(await scanWithUserInfo('viewer:p@ss#é@')).toContainEqual(
      expect.objectContaining({ nfo: { plot: 'Test plot é' } }),
    );
  });

  test.each(['', 'viewer:wrong@'])(
    'rejects the user information %j',
    async userInfo => {
      await expect(scanWithUserInfo(userInfo)).rejects.toHaveProperty(
        'failure.kind',
        'unauthorized',
      );
    },
  );
});
