import { createFakeServer, FakeDlnaClient } from '@dev/fakes/fakeDlnaClient';
import { startContentDirectory } from '@test/support/upnp/startContentDirectory';
import {
  formatBrowseResponse,
  formatContainer,
  formatFault,
  formatItem,
} from '@test/support/upnp/upnpDocuments';
import { scanPinnedContainer } from './scanPinnedContainer';

const SERVER = createFakeServer('NAS', 'nas.test');
const ROOT_SOURCE = { pinnedPath: '', includeSubdirectories: true };

function createContainer(fileNames, containers = {}, sizeBytes = 100) {
  return {
    items: fileNames.map(fileName => ({ fileName, sizeBytes })),
    containers,
  };
}

function createContainers(count) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [index, {}]),
  );
}

function createClient(root) {
  const client = new FakeDlnaClient('http://nas.test/');
  client.setTree(root);
  return client;
}

async function scanPaths(root, sourceFields, options) {
  const source = { ...ROOT_SOURCE, ...sourceFields };
  const { files } = await scanPinnedContainer(
    createClient(root),
    SERVER,
    source,
    options,
  );
  return files.map(file => file.relativePath);
}

test('resolves the pin by its titles, whatever its stored id is', async () => {
  const containers = {
    Anime: createContainer(['Akira.mp4']),
    Video: { containers: { 'AC/DC': createContainer(['Live.mp4']) } },
  };
  const pin = { pinnedPath: '/Video/AC%2FDC', pinnedContainerId: '1' };

  expect(await scanPaths({ containers }, pin)).toEqual(['Live.mp4']);
});

test('chooses between containers with one title by the stored id', async () => {
  const { client, server } = await startContentDirectory(() =>
    formatBrowseResponse(['1', '2'].map(id => formatContainer(id, 'Films'))),
  );
  const source = { pinnedPath: '/Films', pinnedContainerId: '2' };

  const { containerId } = await scanPinnedContainer(client, server, source);

  expect(containerId).toBe('2');
});

test('rejects when the pinned container no longer exists', async () => {
  await expect(scanPaths({}, { pinnedPath: '/Films' })).rejects.toMatchObject({
    failure: { kind: 'pinnedContainerMissing' },
  });
});

test.each([
  [true, '8.mp4'],
  [false, '0.mp4'],
])(
  'with includeSubdirectories %p, stops at %s',
  async (includeSubdirectories, expected) => {
    let root = {};
    for (let depth = 10; depth >= 0; depth--) {
      root = createContainer([`${depth}.mp4`], { Nested: root });
    }

    const paths = await scanPaths(root, { includeSubdirectories });

    expect(paths.at(-1)).toBe(expected);
  },
);

test('browses each container of a cycle once, and lists its film once', async () => {
  const { client, server, browseRequests } = await startContentDirectory(() =>
    formatBrowseResponse([
      formatContainer('0'),
      formatContainer('1'),
      formatItem('Alien'),
    ]),
  );

  const { files } = await scanPinnedContainer(client, server, ROOT_SOURCE);

  expect(browseRequests).toHaveLength(2);
  expect(files).toMatchObject([{ relativePath: 'Alien.mp4' }]);
});

test('adds the size to every path that collides', async () => {
  const root = createContainer(['Dune.mkv', 'Heat.mkv'], {
    Old: createContainer(['Dune.mkv'], {}, 200),
  });

  expect(await scanPaths(root)).toEqual([
    'Dune (100 bytes).mkv',
    'Heat.mkv',
    'Dune (200 bytes).mkv',
  ]);
});

test('skips dot files and system directories', async () => {
  const root = createContainer(['._Heat.mp4'], {
    '#recycle': createContainer(['Jaws.mp4']),
  });

  expect(await scanPaths(root)).toEqual([]);
});

test('skips a film’s extras in every container that lists them', async () => {
  const containers = {
    'All Video': createContainer([
      'Heat.mp4',
      'Jaws.mp4',
      'trailer.mp4',
      'On Set.mp4',
    ]),
    Heat: createContainer(['Heat.mp4', 'trailer.mp4'], {
      Extras: createContainer(['On Set.mp4']),
    }),
  };

  expect(await scanPaths({ containers })).toEqual(['Heat.mp4', 'Jaws.mp4']);
});

test('lists a trailer in the pinned container itself', async () => {
  const root = createContainer(['Heat.mp4', 'trailer.mp4']);

  expect(await scanPaths(root)).toEqual(['Heat.mp4', 'trailer.mp4']);
});

test('reports the new files of each container', async () => {
  const root = createContainer(['A.mp4'], {
    All: createContainer(['A.mp4', 'B.mp4']),
  });
  const batches = [];
  const onFiles = files => batches.push(files.map(file => file.fileName));

  await scanPaths(root, {}, { onFiles });

  expect(batches).toEqual([['A.mp4'], ['B.mp4']]);
});

test('browses four containers at a time', async () => {
  const client = createClient({ containers: createContainers(10) });
  const browseContainer = jest.spyOn(client, 'browseContainer');
  client.hangAfter(1);

  scanPinnedContainer(client, SERVER, ROOT_SOURCE);
  await new Promise(setImmediate);

  const containerIds = browseContainer.mock.calls.map(([, id]) => id);
  expect(containerIds).toEqual(['0', '1', '2', '3', '4']);
});

test('rejects when one container fails', async () => {
  const { client, server } = await startContentDirectory(({ containerId }) =>
    containerId === '0'
      ? formatBrowseResponse([formatItem('Alien'), formatContainer('1')])
      : formatFault(501),
  );

  await expect(
    scanPinnedContainer(client, server, ROOT_SOURCE),
  ).rejects.toMatchObject({
    failure: { kind: 'serverError' },
  });
});

test('rejects when it is cancelled between containers', async () => {
  const controller = new AbortController();
  const root = createContainer(['A.mp4'], createContainers(10));
  const options = {
    signal: controller.signal,
    onFiles: () => controller.abort(),
  };

  await expect(scanPaths(root, {}, options)).rejects.toMatchObject({
    failure: { kind: 'cancelled' },
  });
});

test('refuses more than 50,000 films across containers', async () => {
  const fileNames = Array.from(
    { length: 50_000 },
    (_, index) => `${index}.mp4`,
  );
  const root = createContainer(fileNames, { New: createContainer(['A.mp4']) });

  await expect(scanPaths(root)).rejects.toMatchObject({
    failure: { kind: 'limitExceeded', limitName: 'filmCount' },
  });
});

test('refuses more than 50,000 containers across levels', async () => {
  const containers = { Films: { containers: createContainers(50_000) } };

  await expect(scanPaths({ containers })).rejects.toMatchObject({
    failure: { kind: 'limitExceeded', limitName: 'directoryCount' },
  });
});
