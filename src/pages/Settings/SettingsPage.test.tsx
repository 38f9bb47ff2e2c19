import { act, screen } from '@testing-library/react-native';
import {
  launchAppWithFilms,
  pressButton,
  typeText,
} from '@test/support/testApp';
import { ALIEN } from '@test/support/testStore';

async function openSettings() {
  const app = await launchAppWithFilms([ALIEN]);
  await pressButton('Settings');
  return app;
}

test('notes that subtitles are not supported', async () => {
  await openSettings();

  expect(screen.getByText('Subtitles are not supported')).toBeOnTheScreen();
});

test('fetches the details in a chosen language', async () => {
  const { movieDb } = await openSettings();

  await pressButton(/^Metadata language/);
  await pressButton('Deutsch');

  expect(movieDb.calls.at(-1)).toBe('fetch alien de-DE');
});

test('changes the cache limit from its default of 500 MB', async () => {
  await openSettings();

  await pressButton('Image cache limit, 500 MB');
  await pressButton('2 GB');

  expect(
    screen.getByRole('button', { name: 'Image cache limit, 2 GB' }),
  ).toBeOnTheScreen();
});

test('shows the size of the cache', async () => {
  await openSettings();

  expect(screen.getByText('101 KB used')).toBeOnTheScreen();
});

test('clears the cache', async () => {
  const { networkMonitor } = await openSettings();
  act(() => networkMonitor.setConnectionType('none'));

  await pressButton(/^Clear metadata and image cache/);
  await pressButton('Clear cache');

  expect(screen.getByText('0 KB used')).toBeOnTheScreen();
});

test.each([
  ['demo-key', 'Using your own key'],
  [
    'wrong-key',
    'TMDB doesn’t accept this key. Check that you copied all of it.',
  ],
])('answers the key %s with "%s"', async (apiKey, expectedText) => {
  await openSettings();
  await pressButton(/^Movie database key/);

  await typeText('API key or read access token', apiKey);
  await pressButton('Check and save');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('About has the notice and the logo that TMDB requires', async () => {
  await openSettings();

  await pressButton(/^About Reelbeam/);

  expect(
    screen.getByText(
      /is not endorsed, certified, or otherwise approved by TMDB/,
    ),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('TMDB logo')).toBeOnTheScreen();
});
