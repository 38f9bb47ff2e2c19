import { registerCleanup } from '../cleanup';
import { createCastNativeModules } from './createCastNativeModules';
import { FakeCastSdk } from './fakeCastSdk';
import {
  advanceSeconds,
  ALIEN,
  recordEvents,
  runUntilSettled,
} from './protocolTesting';

export const LOUNGE_TV = { id: 'lounge', protocol: 'googleCast' };
export const BEDROOM_TV = { id: 'bedroom', protocol: 'googleCast' };

export function createNativeDevice(deviceId, changes = {}) {
  return {
    deviceId,
    friendlyName: 'TV',
    modelName: 'Chromecast',
    ipAddress: '192.168.1.30',
    capabilities: ['VideoOut', 'AudioOut'],
    ...changes,
  };
}

/** Runs the adapter and the library's real JavaScript on fake native modules and fake timers. */
export function setUpGoogleCast() {
  jest.useFakeTimers();
  registerCleanup(() => jest.useRealTimers());
  const sdk = new FakeCastSdk();
  sdk.devices = [LOUNGE_TV, BEDROOM_TV].map(({ id }) => createNativeDevice(id));

  // The library reads `NativeModules` on import, so each test imports it again.
  jest.resetModules();
  jest.doMock('react-native', () => ({
    AppState: sdk.appState,
    NativeModules: createCastNativeModules(sdk),
    NativeEventEmitter: class {
      addListener(eventName, listener) {
        sdk.on(eventName, listener);
        return { remove: () => sdk.off(eventName, listener) };
      }
    },
    requireNativeComponent: componentName => componentName,
  }));
  const protocol = jest
    .requireActual('@/platform/googleCast/createGoogleCastProtocol')
    .createGoogleCastProtocol();
  return { sdk, protocol, ...recordEvents(protocol) };
}

/** As `setUpGoogleCast`, with `ALIEN` playing on `LOUNGE_TV`. */
export async function setUpPlayingGoogleCast() {
  const context = setUpGoogleCast();
  await runUntilSettled(context.protocol.loadMedia(LOUNGE_TV, ALIEN));
  await advanceSeconds(1);
  return context;
}
