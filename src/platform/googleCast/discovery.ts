import GoogleCast, { type Device } from 'react-native-google-cast';
import type { CastDevice } from '@/domain/cast';
import type { Unsubscribe } from '@/services/emitter';

/**
 * Has an effect on iOS only. Discovery is never stopped, since Google's dialog
 * and `startSession` depend on it and the SDK suspends it in the background.
 */
export function startDiscovery(): Promise<void> {
  return GoogleCast.getDiscoveryManager().startDiscovery();
}

export function subscribeToDevices(
  listener: (devices: CastDevice[]) => void,
): Unsubscribe {
  const discoveryManager = GoogleCast.getDiscoveryManager();
  let isSubscribed = true;

  function reportDevices(devices: Device[]): void {
    // Android lists media routes, and one device can have several.
    const devicesById = new Map(
      devices.filter(hasVideoOutput).map(device => [device.deviceId, device]),
    );
    if (isSubscribed) listener([...devicesById.values()].map(toCastDevice));
  }

  const subscription = discoveryManager.onDevicesUpdated(reportDevices);
  void startDiscovery();
  void discoveryManager.getDevices().then(reportDevices);

  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}

/** On Android this also resolves with false unless a `GoogleCastButton` is mounted. */
export async function showNativeDialog(): Promise<boolean> {
  // The cast state is null on an Android device without Google Play services.
  if ((await GoogleCast.getCastState()) === null) return false;
  await startDiscovery();
  return GoogleCast.showCastDialog();
}

export function hasVideoOutput(device: Device): boolean {
  return device.capabilities.includes('VideoOut');
}

export function toCastDevice(device: Device): CastDevice {
  // Android sends `InetAddress.toString()`, such as "/192.168.1.20". iOS omits a nil address.
  const { ipAddress = '' } = device;
  return {
    id: device.deviceId,
    protocol: 'googleCast',
    name: device.friendlyName,
    host: ipAddress.slice(ipAddress.indexOf('/') + 1),
    modelName: device.modelName || undefined,
  };
}
