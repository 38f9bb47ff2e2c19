import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  pressButton,
  typeText,
} from '@test/support/testApp';
import { createTestFakes } from '@test/support/testStore';

async function openDiscovery(configureFakes) {
  const fakes = createTestFakes();
  configureFakes?.(fakes);
  const app = await launchApp(fakes);
  await pressButton('Find DLNA servers');
  return app;
}

async function enterAddress(address) {
  await pressButton('Enter an address instead');
  await typeText('Server address', address);
  await pressButton('Connect');
}

test('lists servers by name and host while the search continues', async () => {
  await openDiscovery(fakes => (fakes.dlnaClient.searchDurationMs = 10_000));

  expect(screen.getByText('Searching your network…')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Study PC, 192.168.1.42' }),
  ).toBeOnTheScreen();
});

test('asks for Wi-Fi, and searches once it is connected', async () => {
  const { networkMonitor } = await openDiscovery(fakes =>
    fakes.networkMonitor.setConnectionType('cellular'),
  );
  expect(screen.getByText('Connect to Wi-Fi')).toBeOnTheScreen();

  act(() => networkMonitor.setConnectionType('lan'));
  await advanceTime();

  expect(screen.getByText('2 servers found')).toBeOnTheScreen();
});

test('links to the system settings when the permission is denied', async () => {
  const { sharing } = await openDiscovery(fakes =>
    fakes.dlnaClient.setFailure({ kind: 'permissionDenied' }),
  );

  await pressButton('Open Settings');

  expect(sharing.hasOpenedAppSettings).toBe(true);
});

test('searches again after finding nothing', async () => {
  await openDiscovery(fakes =>
    fakes.dlnaClient.setFailure({ kind: 'unreachable' }, 1),
  );
  expect(screen.getByText('No servers found')).toBeOnTheScreen();

  await pressButton('Search again');

  expect(screen.getByText('2 servers found')).toBeOnTheScreen();
});

test('opens a server by its address', async () => {
  await openDiscovery();

  await enterAddress('192.168.1.42');

  expect(screen.getByRole('heading', { name: 'Study PC' })).toBeOnTheScreen();
});

test('names the cause when an address has no server', async () => {
  await openDiscovery();

  await enterAddress('192.168.1.99');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /^The server can’t be reached/,
  );
});
