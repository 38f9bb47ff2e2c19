import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';
import { screenControl } from './screenControl';

jest.mock('expo-keep-awake');
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(),
}));

test.each([
  ['a phone', 'PORTRAIT_UP', { width: 844, height: 390 }],
  ['a tablet', 'DEFAULT', { width: 1180, height: 820 }],
])('returns %s to %s after the player', async (_, lockName, screen) => {
  Dimensions.set({ window: screen, screen });

  await screenControl.unlockOrientation();

  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock[lockName]);
});

test.each([
  ['lockLandscape', lockAsync],
  ['unlockOrientation', lockAsync],
  ['activateKeepAwake', activateKeepAwakeAsync],
  ['deactivateKeepAwake', deactivateKeepAwake],
])('%s resolves when the native call rejects', async (name, nativeCall) => {
  nativeCall.mockRejectedValueOnce(new Error('The activity is not available'));

  await expect(screenControl[name]('player')).resolves.toBeUndefined();
});
