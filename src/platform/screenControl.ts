import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';
import type { ScreenControl } from '@/services/device/types';

const TABLET_MIN_SIDE_DP = 600;

export const screenControl: ScreenControl = {
  lockLandscape: () => ignoreRejection(lockAsync(OrientationLock.LANDSCAPE)),
  unlockOrientation: () => ignoreRejection(lockAsync(getDefaultOrientation())),
  activateKeepAwake: tag => ignoreRejection(activateKeepAwakeAsync(tag)),
  deactivateKeepAwake: tag => ignoreRejection(deactivateKeepAwake(tag)),
};

/** Outside the player, a tablet rotates freely and a phone stays in portrait. */
function getDefaultOrientation(): OrientationLock {
  const { width, height } = Dimensions.get('screen');
  const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE_DP;
  return isTablet ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP;
}

async function ignoreRejection(request: Promise<void>): Promise<void> {
  try {
    await request;
  } catch {
    // Android rejects while the app has no activity, and so no screen to control.
  }
}
