import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  pressButton,
  relaunchApp,
} from '@test/support/testApp';

async function browseTo(titles) {
  const app = await launchApp();
  await pressButton('Find DLNA servers');
  for (const title of ['DiskStation', ...titles])
    await pressButton(new RegExp(`^${title}`));
  return app;
}

test('lists containers before films', async () => {
  await browseTo(['Video', 'Films']);

  const rows = screen.getAllByRole('button', { name: /items$|GB$/ });

  expect(rows.slice(0, 3).map(row => row.props.accessibilityLabel)).toEqual([
    'Classics, 6 items',
    'Recent, 11 items',
    'Alien (1979).mp4, 1 h 57 min · 4.2 GB',
  ]);
});

test('Back goes up one level', async () => {
  await browseTo(['Video', 'Films']);

  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: 'Films, 12 items' }),
  ).toBeOnTheScreen();
});

test('the breadcrumb goes up several levels', async () => {
  await browseTo(['Video', 'Films']);

  await pressButton('Home');

  expect(screen.getByRole('button', { name: 'Music' })).toBeOnTheScreen();
});

test('opens the details of a video in a container that is not pinned', async () => {
  await browseTo(['Video', 'Films', 'Alien']);

  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
  expect(screen.getByText('Horror')).toBeOnTheScreen();
});

test('retries a container that failed to open', async () => {
  const { dlnaClient } = await browseTo([]);
  dlnaClient.setFailure({ kind: 'timeout' });
  await pressButton(/^Video/);
  dlnaClient.clearFaults();

  await pressButton('Retry');

  expect(
    screen.getByRole('button', { name: 'Films, 12 items' }),
  ).toBeOnTheScreen();
});

test('an unpinned source shows the offline message after a relaunch', async () => {
  const app = await browseTo([]);
  act(() => app.networkMonitor.setConnectionType('none'));
  await advanceTime();

  await relaunchApp(app);

  expect(
    screen.getByText('Offline – pin a folder to keep it available.'),
  ).toBeOnTheScreen();
});
