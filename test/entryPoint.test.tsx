import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { NativeModules } from 'react-native';
import { createCastNativeModules } from './support/cast/createCastNativeModules';
import { FakeCastSdk } from './support/cast/fakeCastSdk';
import { advanceTime } from './support/testApp';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-video', () =>
  jest.requireActual('./support/platform/fakeExpoVideo'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('../node_modules/expo-file-system/src/ExpoFileSystem', () => ({
  ...jest.requireActual('./support/platform/fakeNativeFileSystem')
    .fakeNativeFileSystem,
  cacheDirectory: 'file:///missing/cache/',
  documentDirectory: 'file:///missing/documents/',
}));

function installNativeModules() {
  const castModules = createCastNativeModules(new FakeCastSdk());
  for (const [name, nativeModule] of Object.entries(castModules)) {
    NativeModules[name] = {
      ...nativeModule,
      addListener() {},
      removeListeners() {},
    };
  }
  NativeModules.RNShare = { getConstants: () => ({}) };
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi' });
}

test('the production entry point starts the app on the real adapters', async () => {
  jest.useFakeTimers();
  const logError = jest.spyOn(console, 'error');
  installNativeModules();
  jest.requireActual('../index');
  const [RootComponent] = registerRootComponent.mock.lastCall;

  render(<RootComponent />);
  await advanceTime();

  expect(screen.getByText('No sources yet')).toBeOnTheScreen();
  expect(logError).not.toHaveBeenCalled();
});
