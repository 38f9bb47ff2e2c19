import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { ServiceError } from '@/domain/failure';
import type { UdpMessageListener, UdpSocket } from '@/services/upnp/types';

/** Lets the app's own UPnP clients run in Node. */
export async function createNodeUdpSocket(
  onMessage: UdpMessageListener,
): Promise<UdpSocket> {
  const socket = createSocket('udp4', (data, sender) =>
    onMessage(data.toString(), sender.address),
  );
  socket.bind(0);
  await once(socket, 'listening');

  return {
    sendMessage: (message, port, host) =>
      new Promise((resolve, reject) => {
        socket.send(message, port, host, error => {
          if (error) reject(createSendError(host, error));
          else resolve();
        });
      }),
    close: () => socket.close(),
  };
}

function createSendError(host: string, cause: Error): ServiceError {
  return new ServiceError(
    { kind: 'unreachable' },
    `UDP send failed: host=${host}, cause=${cause.message}`,
  );
}
