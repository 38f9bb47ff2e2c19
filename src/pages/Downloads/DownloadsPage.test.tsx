import { act, screen } from '@testing-library/react-native';
import {
  launchAppWithFilms,
  openFilm,
  pressButton,
  relaunchApp,
} from '@test/support/testApp';
import { ALIEN } from '@test/support/testStore';

async function downloadAlien(configureDirectory) {
  const app = await launchAppWithFilms([ALIEN]);
  configureDirectory?.(app.downloadFiles);
  await openFilm('Alien');
  await pressButton('Copy to device');
  await pressButton('Back');
  await pressButton('Downloads');
  return app;
}

test('shows the space used and free', async () => {
  await downloadAlien();

  expect(screen.getByText('1 GB used · 63 GB free')).toBeOnTheScreen();
});

test('plays a download after a relaunch in flight mode', async () => {
  const app = await downloadAlien();
  act(() => app.networkMonitor.setConnectionType('none'));
  await relaunchApp(app);

  await pressButton('Downloads');
  await pressButton('Play Alien');

  expect(app.videoPlayer.media.url).toBe(
    app.downloadFiles.getFileUri('Alien (1979).mp4'),
  );
});

test('shares a download', async () => {
  const { sharing } = await downloadAlien();

  await pressButton('Options for Alien');
  await pressButton('Share file');

  expect(sharing.sharedItems).toMatchObject([{ mimeType: 'video/mp4' }]);
});

test('deletes a download after a confirmation', async () => {
  await downloadAlien();

  await pressButton('Options for Alien');
  await pressButton('Delete');
  await pressButton('Delete copy');

  expect(screen.getByText('Take films with you')).toBeOnTheScreen();
});

test('cancels a running download', async () => {
  await downloadAlien(directory => directory.hangAfter(0));

  await pressButton('Cancel copying Alien');

  expect(screen.getByText('Take films with you')).toBeOnTheScreen();
});

describe('a failed download', () => {
  const cutConnection = directory =>
    directory.setFailure({ kind: 'transferInterrupted' }, 1);

  test('shows its cause', async () => {
    await downloadAlien(cutConnection);

    expect(screen.getByText('The connection was lost.')).toBeOnTheScreen();
  });

  test('can be retried', async () => {
    await downloadAlien(cutConnection);

    await pressButton('Retry');

    expect(screen.getByText('1979 · 1 GB')).toBeOnTheScreen();
  });
});
