import { ServiceError } from '@/domain/failure';

/**
 * Stands in for UDP, so that no datagram leaves the test. Each M-SEARCH gets one
 * response per entry of `locations`, unless `failureKind` makes the send fail.
 * A test can change both properties of the result.
 */
export function createFakeUdpNetwork({
  locations = [],
  failureKind = undefined,
} = {}) {
  const network = {
    locations,
    failureKind,
    sentMessages: [],
    sockets: [],
    createUdpSocket,
  };

  async function createUdpSocket(onMessage) {
    const socket = {
      isClosed: false,
      async sendMessage(message, port, host) {
        if (network.failureKind) {
          throw new ServiceError({ kind: network.failureKind }, 'Send failed');
        }
        network.sentMessages.push({ message, port, host });
        for (const location of network.locations) {
          onMessage(`HTTP/1.1 200 OK\r\nLOCATION: ${location}\r\n\r\n`, host);
        }
      },
      receiveMessage: onMessage,
      close() {
        socket.isClosed = true;
      },
    };
    network.sockets.push(socket);
    return socket;
  }

  return network;
}
