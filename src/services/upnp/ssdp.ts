import { parseHttpUrl } from '@/domain/httpUrl';
import { throwIfAborted, waitForDelay } from '../cancellation';
import type { CreateUdpSocket, UdpMessageListener, UdpSocket } from './types';

const SSDP_MULTICAST_ADDRESS = '239.255.255.250';
const SSDP_PORT = 1900;
const MAX_RESPONSE_DELAY_SEC = 1;
const SEARCH_INTERVAL_MS = 2000;
const DEFAULT_SEARCH_DURATION_MS = 10_000;

export interface SsdpSearch {
  /** Such as "urn:schemas-upnp-org:device:MediaServer:1". Later versions answer it too. */
  searchTarget: string;
  /** Limits the search to one host, which needs no multicast entitlement on iOS. */
  unicastHost?: string;
  /** Defaults to 10 s, and is rounded up to a multiple of 2 s. */
  durationMs?: number;
  signal?: AbortSignal;
}

/**
 * Repeats an M-SEARCH, since UDP loses datagrams, and reports the description
 * URL of every response. Rejects if it is cancelled or if every send failed.
 */
export async function searchLocations(
  createUdpSocket: CreateUdpSocket,
  search: SsdpSearch,
  onLocation: (descriptionUrl: string) => void,
): Promise<void> {
  const { unicastHost, durationMs = DEFAULT_SEARCH_DURATION_MS } = search;
  throwIfAborted(search.signal);

  const socket = createReopeningSocket(createUdpSocket, (message, sender) => {
    const location = parseSearchResponse(message);
    if (!location) return;
    if (!unicastHost || [unicastHost, sender].includes(location.hostname)) {
      onLocation(location.href);
    }
  });
  const request = formatSearchRequest(search.searchTarget);
  const sendCount = Math.ceil(durationMs / SEARCH_INTERVAL_MS);
  const sendErrors: unknown[] = [];
  try {
    // A failed send does not end the search: iOS refuses sends while its permission prompt is open.
    for (let sendIndex = 0; sendIndex < sendCount; sendIndex++) {
      await Promise.all([
        socket
          .sendMessage(
            request,
            SSDP_PORT,
            unicastHost ?? SSDP_MULTICAST_ADDRESS,
          )
          .catch(error => sendErrors.push(error)),
        waitForDelay(SEARCH_INTERVAL_MS, search.signal),
      ]);
    }
  } finally {
    socket.close();
  }
  if (sendErrors.length === sendCount) throw sendErrors.pop();
}

/** Returns the LOCATION of a successful M-SEARCH response, if it is an http(s) URL. */
export function parseSearchResponse(message: string): URL | undefined {
  if (!/^HTTP\/1\.[01] +200\b/i.test(message)) return undefined;
  const location = /^location[ \t]*:(.*)$/im.exec(message)?.[1];
  return location ? parseHttpUrl(location.trim()) : undefined;
}

// A unicast search has the same headers: rclone 1.60 crashes without MX, and
// libupnp ignores any other HOST.
function formatSearchRequest(searchTarget: string): string {
  return [
    'M-SEARCH * HTTP/1.1',
    `HOST: ${SSDP_MULTICAST_ADDRESS}:${SSDP_PORT}`,
    'MAN: "ssdp:discover"',
    `MX: ${MAX_RESPONSE_DELAY_SEC}`,
    `ST: ${searchTarget}`,
    '',
    '',
  ].join('\r\n');
}

/** Opens a socket for the first send, and a new one after each failed send. */
function createReopeningSocket(
  createUdpSocket: CreateUdpSocket,
  onMessage: UdpMessageListener,
): UdpSocket {
  let pendingSocket: Promise<UdpSocket> | undefined;

  function closeSocket(): void {
    // `sendMessage` has already reported a socket that failed to open.
    pendingSocket?.then(socket => socket.close()).catch(() => undefined);
    pendingSocket = undefined;
  }

  return {
    async sendMessage(message, port, host) {
      try {
        pendingSocket ??= createUdpSocket(onMessage);
        const socket = await pendingSocket;
        await socket.sendMessage(message, port, host);
      } catch (error) {
        closeSocket();
        throw error;
      }
    },
    close: closeSocket,
  };
}
