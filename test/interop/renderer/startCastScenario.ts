import { createNodeUdpSocket } from '@dev/createNodeUdpSocket';
import { FakeCastProtocol } from '@dev/fakes/fakeCastProtocol';
import { registerCleanup } from '@test/support/cleanup';
import { createCastService } from '@/services/cast/createCastService';
import { createDlnaClient } from '@/services/dlna/createDlnaClient';
import { ROOT_CONTAINER_ID } from '@/services/dlna/types';
import { createDlnaRendererProtocol } from '@/services/dlnaRenderer/createDlnaRendererProtocol';
import { axiosHttpClient } from '@/services/http/axiosHttpClient';
import { createTemporaryDirectory, generateVideo } from '../support/mediaFiles';
import { startMinidlna } from '../support/startMinidlna';
import { waitUntil } from '../support/waitUntil';
import { startGmediarender } from './startGmediarender';

const transport = {
  httpClient: axiosHttpClient,
  createUdpSocket: createNodeUdpSocket,
};

/** Starts minidlna and gmediarender, and discovers the renderer. `films` holds media by title. */
export async function startCastScenario(durationsByTitle = { Alien: 120 }) {
  const films = await serveFilms(durationsByTitle);
  const renderer = await startGmediarender();
  const sender = createSender();
  const device = await discoverDevice(sender.castService, 'Test TV');
  return { ...sender, films, renderer, device };
}

/** Creates the cast service of one app launch, and records its events. */
export function createSender() {
  const castService = createCastService({
    googleCast: new FakeCastProtocol(),
    dlna: createDlnaRendererProtocol(transport),
  });
  const events = [];
  castService.subscribe(event => events.push(event));
  // This ends the polling. It rejects if the test has killed the renderer.
  registerCleanup(() => castService.stopPlayback().catch(() => {}));

  /** Resolves with the next event that has every property of `expected`. */
  function waitForEvent(expected) {
    const startIndex = events.length;
    const isMatch = event =>
      Object.entries(expected).every(([key, value]) => event[key] === value);
    return waitUntil(() => events.slice(startIndex).find(isMatch));
  }

  return { castService, events, waitForEvent };
}

export async function discoverDevice(castService, name) {
  let devices = [];
  const unsubscribe = castService.subscribeToDevices(list => (devices = list));
  try {
    return await waitUntil(() => devices.find(device => device.name === name));
  } finally {
    unsubscribe();
  }
}

async function serveFilms(durationsByTitle) {
  const videos = Object.entries(durationsByTitle).map(
    ([title, durationSec]) => [`${title}.mp4`, generateVideo({ durationSec })],
  );
  const { descriptionUrl } = await startMinidlna(
    createTemporaryDirectory(Object.fromEntries(videos)),
  );

  const dlnaClient = createDlnaClient(transport);
  const server = await dlnaClient.describeServer(descriptionUrl);
  const root = await dlnaClient.browseContainer(server, ROOT_CONTAINER_ID);
  const { id } = root.containers.find(
    ({ title }) => title === 'Browse Folders',
  );
  const { files } = await dlnaClient.browseContainer(server, id);

  return Object.fromEntries(
    files.map(({ relativePath, streamUrl }) => {
      const title = relativePath.replace(/\.mp4$/, '');
      const media = {
        url: streamUrl,
        headers: {},
        mimeType: 'video/mp4',
        title,
        startPositionSec: 0,
      };
      return [title, media];
    }),
  );
}
