import { createTemporaryDirectory, generateVideo } from '../support/mediaFiles';
import { getInteropAddress } from '../support/network';
import { startMinidlna } from '../support/startMinidlna';
import { waitUntil } from '../support/waitUntil';
import { client, fetchContent, listPaths, scanPath } from './interopClient';
import { startGerbera, startRclone } from './startServers';

const EXPECTED_PATHS = [
  '1917.mp4',
  'Alien.1979.mp4',
  'Amélie (2001).mkv',
  'Heat (1995).mkv',
  'Literal &amp; Entity.mp4',
  "Tom & Jerry's <Film> (1992).mp4",
  '七人の侍.mkv',
];

let mp4Video, mkvVideo, aviVideo, alienVideo;

beforeAll(() => {
  mp4Video = generateVideo();
  mkvVideo = generateVideo({ extension: 'mkv' });
  aviVideo = generateVideo({ extension: 'avi' });
  alienVideo = generateVideo({ durationSec: 120 });
});

function createMediaDirectory() {
  return createTemporaryDirectory({
    'Films/1917.mp4': mp4Video,
    'Films/Alien.1979.mp4': alienVideo,
    'Films/._Alien.1979.mp4': 'resource fork',
    'Films/Ame\u0301lie (2001).mkv': mkvVideo,
    'Films/Heat (1995)/Heat (1995).mkv': mkvVideo,
    'Films/Heat (1995)/Heat (1995)-trailer.mp4': mp4Video,
    'Films/Heat (1995)/Extras/On Location.mp4': mp4Video,
    'Films/Literal &amp; Entity.mp4': mp4Video,
    'Films/Metropolis.1927.avi': aviVideo,
    "Films/Tom & Jerry's <Film> (1992).mp4": mp4Video,
    'Films/notes.txt': 'text',
    'Films/七人の侍.mkv': mkvVideo,
  });
}

test('discovers each running server once', async () => {
  const mediaDirectory = createMediaDirectory();
  await startMinidlna(mediaDirectory);
  await startGerbera(mediaDirectory);
  await startRclone(mediaDirectory);
  const servers = [];

  await client.discoverServers(server => servers.push(server));

  expect(
    servers.map(server => `${server.friendlyName} on ${server.host}`).sort(),
  ).toEqual([
    'Test gerbera on 10.77.0.1',
    'Test minidlna on 10.77.0.1',
    'Test rclone on 10.77.0.1',
  ]);
});

describe.each([
  {
    serverName: 'minidlna',
    startServer: startMinidlna,
    rootTitles: ['Browse Folders', 'Music', 'Pictures', 'Video'],
    runtimeMin: 2,
  },
  {
    serverName: 'gerbera',
    startServer: startGerbera,
    rootTitles: ['PC Directory', 'Video'],
    runtimeMin: 2,
  },
  {
    serverName: 'rclone',
    startServer: startRclone,
    rootTitles: ['Films'],
    runtimeMin: undefined,
  },
])('$serverName', ({ serverName, startServer, rootTitles, runtimeMin }) => {
  async function startIndexedServer() {
    const { descriptionUrl } = await startServer(createMediaDirectory());
    const server = await client.describeServer(descriptionUrl);
    await waitUntil(async () => {
      const paths = listPaths((await scanPath(server, '')).files);
      return EXPECTED_PATHS.every(path => paths.includes(path));
    });
    return server;
  }

  test('browses the root container', async () => {
    const server = await startIndexedServer();

    const { containers } = await client.browseContainer(server, '0');

    expect(containers.map(container => container.title)).toEqual(rootTitles);
  });

  test('scans each film once, without extras or other formats', async () => {
    const server = await startIndexedServer();

    const { files } = await scanPath(server, '');

    expect(listPaths(files)).toEqual(EXPECTED_PATHS);
  });

  test('gives a film its size, its runtime and the URL of its bytes', async () => {
    const { files } = await scanPath(await startIndexedServer(), '');

    const film = files.find(file => file.fileName === 'Alien.1979.mp4');

    expect(film).toMatchObject({ sizeBytes: alienVideo.length, runtimeMin });
    expect(await fetchContent(film.streamUrl)).toEqual(alienVideo);
  });

  test('is found by its host alone', async () => {
    await startServer(createMediaDirectory());

    const server = await client.describeServer(` ${getInteropAddress()} `);

    expect(server.friendlyName).toBe(`Test ${serverName}`);
  });

  test('is found by its host and an unusual port', async () => {
    await startServer(createMediaDirectory(), { port: 61234 });

    const server = await client.describeServer(`${getInteropAddress()}:61234`);

    expect(server.friendlyName).toBe(`Test ${serverName}`);
  });
});
