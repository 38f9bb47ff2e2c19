import { execFileSync } from 'node:child_process';
import { confirmFile } from '@/services/dlna/confirmFile';
import { locateServer } from '@/services/dlna/locateServer';
import {
  createTemporaryDirectory,
  generateVideo,
  writeFiles,
} from '../support/mediaFiles';
import { startMinidlna } from '../support/startMinidlna';
import { client, fetchContent, listPaths, scanPath } from './interopClient';

const PINNED_PATH = '/Browse Folders/Films';

let alienVideo, otherVideo;

beforeAll(() => {
  alienVideo = generateVideo({ durationSec: 3 });
  otherVideo = generateVideo({ durationSec: 1 });
});

async function scanNewServer() {
  const mediaDirectory = createTemporaryDirectory({
    'Films/Alien.1979.mp4': alienVideo,
    'Films/Heat.1995.mp4': otherVideo,
  });
  const { descriptionUrl, stopProcess } = await startMinidlna(mediaDirectory);
  const server = await client.describeServer(descriptionUrl);
  const firstScan = await scanPath(server, PINNED_PATH);
  return { mediaDirectory, stopProcess, server, firstScan };
}

/** The added directories sort first, so they receive the old ids and URLs of "Films". */
async function scanAndRebuildDatabase() {
  const { mediaDirectory, stopProcess, server, firstScan } =
    await scanNewServer();
  await stopProcess();
  writeFiles(mediaDirectory, {
    'Anime/Akira.1988.mp4': otherVideo,
    'Documentaries/Senna.2010.mp4': otherVideo,
  });
  await startMinidlna(mediaDirectory);
  return { server, firstScan };
}

test('lists all 5,000 films of a large directory', async () => {
  const fileNames = Array.from(
    { length: 5000 },
    (_, index) => `Film ${index}.mp4`,
  );
  const mediaDirectory = createTemporaryDirectory(
    Object.fromEntries(fileNames.map(name => [`Films/${name}`, otherVideo])),
  );
  const { descriptionUrl } = await startMinidlna(mediaDirectory);
  const server = await client.describeServer(descriptionUrl);

  const { files } = await scanPath(server, PINNED_PATH);

  expect(listPaths(files)).toEqual(fileNames.sort());
});

test('finds the pinned container under its new id after a rebuild', async () => {
  const { server, firstScan } = await scanAndRebuildDatabase();

  const secondScan = await scanPath(server, PINNED_PATH);

  expect([firstScan.containerId, secondScan.containerId]).toEqual([
    '64$0',
    '64$2',
  ]);
});

test('keeps the identity of each film after a rebuild', async () => {
  const { server, firstScan } = await scanAndRebuildDatabase();

  const secondScan = await scanPath(server, PINNED_PATH);

  expect([listPaths(firstScan.files), listPaths(secondScan.files)]).toEqual([
    ['Alien.1979.mp4', 'Heat.1995.mp4'],
    ['Alien.1979.mp4', 'Heat.1995.mp4'],
  ]);
});

test('does not confirm a film whose old id and URL belong to another film', async () => {
  const { server, firstScan } = await scanAndRebuildDatabase();
  const [staleAlien] = firstScan.files;

  const file = await confirmFile(client, server, staleAlien);

  expect(await fetchContent(staleAlien.streamUrl)).toEqual(otherVideo);
  expect(file).toBeUndefined();
});

test('confirms the URL of the same film after a rebuild and a rescan', async () => {
  const { server } = await scanAndRebuildDatabase();
  const [alien] = (await scanPath(server, PINNED_PATH)).files;

  const file = await confirmFile(client, server, alien);

  expect(await fetchContent(file.streamUrl)).toEqual(alienVideo);
});

test('does not confirm a film whose container id is unknown', async () => {
  const { server, firstScan } = await scanNewServer();
  const film = { ...firstScan.files[0], containerId: '64$99' };

  expect(await confirmFile(client, server, film)).toBeUndefined();
});

test('finds the server and its films again after its port changes', async () => {
  const { mediaDirectory, stopProcess, server } = await scanNewServer();
  await stopProcess();
  await startMinidlna(mediaDirectory, { port: 8333 });

  const movedServer = await locateServer(client, server);
  const { files } = await scanPath(movedServer, PINNED_PATH);

  expect(movedServer.descriptionUrl).toBe('http://10.77.0.1:8333/rootDesc.xml');
  expect(listPaths(files)).toEqual(['Alien.1979.mp4', 'Heat.1995.mp4']);
});

test('reports that minidlna refuses to be addressed by a host name', async () => {
  await scanNewServer();

  await expect(client.describeServer('localhost:8200')).rejects.toMatchObject({
    failure: { kind: 'notMediaServer' },
  });
});

test('prints the films of a container with the scan command', async () => {
  const { server } = await scanNewServer();
  const scanArguments = [
    '--dlna',
    server.descriptionUrl,
    'Browse Folders',
    'Films',
  ];

  const output = execFileSync('npm', [
    'run',
    '--silent',
    'scan',
    '--',
    ...scanArguments,
  ]);

  expect(JSON.parse(output)).toMatchObject([
    { relativePath: 'Alien.1979.mp4', title: 'Alien', year: 1979 },
    { relativePath: 'Heat.1995.mp4', title: 'Heat', year: 1995 },
  ]);
});
