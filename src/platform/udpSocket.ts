import UdpSockets from 'react-native-udp';
import { ServiceError } from '@/domain/failure';
import type { UdpMessageListener, UdpSocket } from '@/services/upnp/types';

type NativeSocket = ReturnType<typeof UdpSockets.createSocket>;

/** The native modules pass plain objects as well as instances of Error. */
interface NativeError {
  message?: string | null;
}

const SEND_CONFIRMATION_TIMEOUT_MS = 1000;

/** Android words a denial as EPERM or "Operation not permitted", and iOS as "No route to host". */
const PERMISSION_ERROR =
  /EPERM|EACCES|Operation not permitted|^No route to host/i;

export function createUdpSocket(
  onMessage: UdpMessageListener,
): Promise<UdpSocket> {
  return new Promise((resolve, reject) => {
    const socket = UdpSockets.createSocket({ type: 'udp4' });
    // The callbacks report every error that matters, but an `error` event without a listener throws.
    socket.on('error', () => undefined);
    socket.on('message', (data: Uint8Array, sender: { address: string }) =>
      onMessage(new TextDecoder().decode(data), sender.address),
    );
    socket.bind(0, (error?: NativeError) => {
      if (error) {
        socket.close();
        reject(createSocketError('bind', error));
        return;
      }
      resolve({
        sendMessage: (message, port, host) =>
          sendMessage(socket, message, port, host),
        close: () => socket.close(),
      });
    });
  });
}

function sendMessage(
  socket: NativeSocket,
  message: string,
  port: number,
  host: string,
): Promise<void> {
  return new Promise((resolve, reject) => {
    // When iOS refuses a send, react-native-udp calls no callback and emits no event.
    const timer = setTimeout(() => {
      reject(
        new ServiceError(
          { kind: 'permissionDenied' },
          `UDP send was not confirmed: host=${host}, timeoutMs=${SEND_CONFIRMATION_TIMEOUT_MS}`,
        ),
      );
    }, SEND_CONFIRMATION_TIMEOUT_MS);

    socket.send(message, undefined, undefined, port, host, error => {
      clearTimeout(timer);
      if (error) reject(createSocketError('send', error));
      else resolve();
    });
  });
}

function createSocketError(
  operation: 'bind' | 'send',
  { message }: NativeError,
): ServiceError {
  const isDenied = PERMISSION_ERROR.test(message ?? '');
  return new ServiceError(
    { kind: isDenied ? 'permissionDenied' : 'unreachable' },
    `UDP ${operation} failed: cause=${message}`,
  );
}
