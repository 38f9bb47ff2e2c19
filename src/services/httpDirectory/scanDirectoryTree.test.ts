import {
  createEmptyFiles,
  scanResources,
} from '@test/support/httpDirectory/scanResources';
import {
  renderListing,
  respondWith,
  startDirectoryServer,
} from '@test/support/httpDirectory/startDirectoryServer';
import { axiosHttpClient } from '../http/axiosHttpClient';

async function listFilms(paths, options) {
  return (await scanResources(createEmptyFiles(paths), options)).relativePaths;
}

function createFilmsWithNfo(filmCount, getBasePath) {
  const basePaths = [...Array(filmCount).keys()].map(getBasePath);
  return createEmptyFiles(
    basePaths.flatMap(path => [`${path}.mp4`, `${path}.nfo`]),
  );
}

function createCountingClient() {
  const counts = { started: 0, inFlight: 0, maxInFlight: 0 };
  const countCalls = sendRequest => request => {
    counts.started += 1;
    counts.inFlight += 1;
    counts.maxInFlight = Math.max(counts.maxInFlight, counts.inFlight);
    return sendRequest(request).finally(() => (counts.inFlight -= 1));
  };
  const httpClient = {
    requestText: countCalls(axiosHttpClient.requestText),
    requestBytes: countCalls(axiosHttpClient.requestBytes),
  };
  return { httpClient, counts };
}

test('describes a film in a subdirectory', async () => {
  const { files, baseUrl } = await scanResources({ 'Léon/Léon #1.MKV': '' });

  expect(files).toEqual([
    {
      relativePath: 'Léon/Léon #1.MKV',
      fileName: 'Léon #1.MKV',
      streamUrl: `${baseUrl}L%C3%A9on/L%C3%A9on%20%231.MKV`,
      mimeType: 'video/x-matroska',
    },
  ]);
});

test('lists only .mp4, .m4v and .mkv files', async () => {
  const paths = ['a.mp4', 'b.MKV', 'c.avi', 'd.m4v', 'e.mp4.part', 'f.mkv/'];

  expect(await listFilms(paths)).toEqual(['a.mp4', 'b.MKV', 'd.m4v']);
});

test('succeeds with no files for an empty listing', async () => {
  expect(await listFilms([])).toEqual([]);
});

test('stays in the root without includeSubdirectories', async () => {
  const options = { includeSubdirectories: false };

  expect(await listFilms(['a.mp4', 'b/b.mp4'], options)).toEqual(['a.mp4']);
});

test.each([
  '._Alien.mp4',
  '@eaDir/Alien.mp4',
  '#recycle/Alien.mp4',
  'Alien (1979)/sample.mkv',
  'Alien (1979)/Alien-trailer.mp4',
  'Alien (1979)/Extras/Making of.mp4',
])('skips %s', async path => {
  expect(await listFilms(['Alien (1979)/Alien.mp4', path])).toEqual([
    'Alien (1979)/Alien.mp4',
  ]);
});

test.each(['Alien-trailer.mp4', 'sample.mp4', 'Shorts/Piper.mp4'])(
  'lists %s in the root',
  async path => {
    expect(await listFilms(['Alien.mp4', path])).toEqual(['Alien.mp4', path]);
  },
);

test('skips a directory more than 8 levels deep', async () => {
  const paths = ['1/2/3/4/5/6/7/8/a.mp4', '1/2/3/4/5/6/7/8/9/b.mp4'];

  expect(await listFilms(paths)).toEqual(['1/2/3/4/5/6/7/8/a.mp4']);
});

test.each(['Léon.mp4', 'Léon/movie.mp4'])(
  'lists the NFC and NFD forms of %s once',
  async path => {
    expect(await listFilms([path.normalize('NFD'), path])).toEqual([path]);
  },
);

test('lists each film once when a subdirectory links to its parent', async () => {
  const { relativePaths } = await scanResources({
    'a.mp4': '',
    'b/b.mp4': '',
    'b/parent/': renderListing(['a.mp4', 'b/']),
  });

  expect(relativePaths).toEqual(['a.mp4', 'b/b.mp4']);
});

test('does not mistake nested directories of one name for a cycle', async () => {
  expect(await listFilms(['x/x/x/a.mp4'])).toEqual(['x/x/x/a.mp4']);
});

test('keeps at most 6 requests in flight', async () => {
  const { httpClient, counts } = createCountingClient();

  await scanResources(
    createFilmsWithNfo(20, index => `${index}/a`),
    { httpClient },
  );

  expect(counts.maxInFlight).toBe(6);
});

test.each([
  ['a flat directory', index => `${index}`],
  ['per-film directories', index => `${index}/a`],
])(
  'reports the first film of %s while most requests are unsent',
  async (_, getBasePath) => {
    const { httpClient, counts } = createCountingClient();
    let startedAtFirstFilm;
    const onFiles = () => (startedAtFirstFilm ??= counts.started);

    await scanResources(createFilmsWithNfo(100, getBasePath), {
      httpClient,
      onFiles,
    });

    expect(startedAtFirstFilm).toBeLessThan(50);
  },
);

test('reports each file once', async () => {
  const reportedPaths = [];
  const onFiles = files =>
    reportedPaths.push(...files.map(file => file.relativePath));

  await listFilms(['a.mp4', 'b/b.mp4', 'b/b.nfo'], { onFiles });

  expect(reportedPaths).toEqual(['a.mp4', 'b/b.mp4']);
});

test('asks for an uncached HTML listing', async () => {
  const { requests } = await scanResources({});

  expect(requests).toMatchObject([
    { headers: { accept: 'text/html', 'cache-control': 'no-cache' } },
  ]);
});

describe('credentials', () => {
  const credentials = { username: 'a', password: 'b' };

  test('go with each listing and .nfo request', async () => {
    const { requests } = await scanResources(
      createEmptyFiles(['a/a.mp4', 'a/a.nfo']),
      { credentials },
    );

    expect(requests.map(({ headers }) => headers.authorization)).toEqual(
      Array(3).fill('Basic YTpi'),
    );
  });

  test('do not follow a redirect to another origin', async () => {
    const otherServer = await startDirectoryServer({});

    await scanResources(
      { 'a/': respondWith(302, { Location: otherServer.baseUrl }) },
      { credentials },
    );

    expect(otherServer.requests[0].headers).not.toHaveProperty('authorization');
  });
});
