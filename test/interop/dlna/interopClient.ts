import { setMaxListeners } from 'node:events';
import { createNodeUdpSocket } from '@dev/createNodeUdpSocket';
import { createDlnaClient } from '@/services/dlna/createDlnaClient';
import { scanPinnedContainer } from '@/services/dlna/scanPinnedContainer';
import { axiosHttpClient } from '@/services/http/axiosHttpClient';

// The probes of a typed address share one AbortSignal, and Node warns above 10 listeners.
setMaxListeners(20);

/** The phone's client. Only its UDP socket differs. */
export const client = createDlnaClient({
  httpClient: axiosHttpClient,
  createUdpSocket: createNodeUdpSocket,
});

export function scanPath(server, pinnedPath) {
  return scanPinnedContainer(client, server, {
    pinnedPath,
    includeSubdirectories: true,
  });
}

export function listPaths(files) {
  return files.map(file => file.relativePath).sort();
}

/** Like a player, it shares no connection with `client`. */
export async function fetchContent(url) {
  const response = await fetch(url);
  return Buffer.from(await response.arrayBuffer());
}
