import { DeviceEventEmitter, NativeModules } from 'react-native';
import { registerCleanup } from '@test/support/cleanup';
import { networkMonitor } from './networkMonitor';

const WIFI = { type: 'wifi', isConnected: true };

function emitNativeState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

async function collectConnectionTypes() {
  const connectionTypes = [];
  await new Promise(resolve => {
    const unsubscribe = networkMonitor.subscribe(connectionType => {
      connectionTypes.push(connectionType);
      resolve();
    });
    registerCleanup(unsubscribe);
  });
  return connectionTypes;
}

beforeEach(() => {
  globalThis.fetch = jest.fn();
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(WIFI);
  emitNativeState(WIFI);
});

test('reports the current type once, then only changes', async () => {
  const connectionTypes = await collectConnectionTypes();

  for (const type of ['ethernet', 'cellular', 'cellular', 'none']) {
    emitNativeState({ type });
  }

  expect(connectionTypes).toEqual(['lan', 'cellular', 'none']);
});

test.each([
  { type: 'wifi', isConnected: true, isInternetReachable: false },
  { type: 'vpn', isConnected: true },
  { type: 'unknown', isConnected: false },
])('counts %j as a LAN', async state => {
  const connectionTypes = await collectConnectionTypes();

  emitNativeState({ type: 'none' });
  emitNativeState(state);

  expect(connectionTypes).toEqual(['lan', 'none', 'lan']);
});

test('sends no reachability request', async () => {
  await collectConnectionTypes();

  expect(fetch).not.toHaveBeenCalled();
});
