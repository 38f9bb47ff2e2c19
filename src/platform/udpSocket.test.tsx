import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library's own JavaScript runs. It reads this stand-in for its native module on import.
const nativeModule = {};
NativeModules.UdpSockets = nativeModule;
const { createUdpSocket } = jest.requireActual('./udpSocket');

beforeEach(() => {
  jest.useFakeTimers();
  // The library logs each bind and close in development.
  jest.spyOn(console, 'log').mockImplementation(() => undefined);
  Object.assign(nativeModule, {
    createSocket: jest.fn(),
    bind: (_id, _port, address, _options, callback) =>
      callback(null, { address, port: 50000 }),
    send: jest.fn((_id, _data, _port, _host, callback) => callback()),
    close: jest.fn((_id, callback) => callback()),
  });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('sends the whole message to the port and host', async () => {
  const socket = await createUdpSocket(jest.fn());

  await socket.sendMessage('M-SEARCH', 1900, '192.0.2.1');

  const [, data, port, host] = nativeModule.send.mock.lastCall;
  expect([atob(data), port, host]).toEqual(['M-SEARCH', 1900, '192.0.2.1']);
});

test('reports a datagram as text, with its sender', async () => {
  const onMessage = jest.fn();
  await createUdpSocket(onMessage);
  const [socketId] = nativeModule.createSocket.mock.lastCall;

  DeviceEventEmitter.emit(`udp-${socketId}-data`, {
    data: btoa('HTTP/1.1 200 OK'),
    address: '192.0.2.1',
  });

  expect(onMessage).toHaveBeenCalledWith('HTTP/1.1 200 OK', '192.0.2.1');
});

test('treats a send that is unconfirmed after 1 s as denied', async () => {
  nativeModule.send = jest.fn();
  const socket = await createUdpSocket(jest.fn());

  const result = socket.sendMessage('M-SEARCH', 1900, '192.0.2.1');
  jest.advanceTimersByTime(1000);

  await expect(result).rejects.toMatchObject({
    failure: { kind: 'permissionDenied' },
  });
});

test.each([
  [
    { message: 'sendto failed: EPERM (Operation not permitted)' },
    'permissionDenied',
  ],
  [{ message: 'ECONNABORTED (Operation not permitted)' }, 'permissionDenied'],
  ['No route to host', 'permissionDenied'],
  [
    { message: 'sendto failed: EHOSTUNREACH (No route to host)' },
    'unreachable',
  ],
  [{ message: null }, 'unreachable'],
])('reports the send error %j as %s', async (nativeError, kind) => {
  nativeModule.send = (_id, _data, _port, _host, callback) =>
    callback(nativeError);
  const socket = await createUdpSocket(jest.fn());

  await expect(
    socket.sendMessage('M-SEARCH', 1900, '192.0.2.1'),
  ).rejects.toMatchObject({ failure: { kind } });
});

test('closes the socket and rejects when it cannot bind', async () => {
  nativeModule.bind = (_id, _port, _address, _options, callback) =>
    callback({ message: 'socket failed: EACCES' });

  await expect(createUdpSocket(jest.fn())).rejects.toMatchObject({
    failure: { kind: 'permissionDenied' },
  });
  expect(nativeModule.close).toHaveBeenCalledTimes(1);
});

test('does not throw when the native close fails', async () => {
  nativeModule.close = (_id, callback) => callback('no client found');
  const socket = await createUdpSocket(jest.fn());

  expect(socket.close).not.toThrow();
});
