import { act, screen } from '@testing-library/react-native';
import {
  getCardLabels,
  launchApp,
  launchAppWithFilms,
  openFilm,
  pressButton,
  relaunchApp,
  swipeToPage,
  typeText,
} from '../support/testApp';
import {
  ALIEN,
  BASE_URL,
  JAWS,
  MOON,
  setServerFiles,
} from '../support/testStore';

const FIVE_FILMS = [ALIEN, JAWS, 'Life.of.Brian.1979.mp4', MOON, 'Up.2009.mp4'];

async function addHttpSource(files) {
  const app = await launchApp();
  setServerFiles(app, files);
  await pressButton('Add HTTP folder');
  await typeText('Folder address', BASE_URL);
  await typeText('Name', 'Home NAS');
  await pressButton('Save');
}

async function pinClassics() {
  const app = await launchApp();
  await pressButton('Find DLNA servers');
  await pressButton(/^DiskStation/);
  await pressButton(/^Video/);
  await pressButton(/^Films/);
  await pressButton(/^Classics/);
  await pressButton('Pin this folder');
  return app;
}

test('Acceptance check 1: a first launch shows the empty Sources screen with both add actions', async () => {
  await launchApp();

  expect(screen.getByText('No sources yet')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Find DLNA servers' }),
  ).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Add HTTP folder' })).toBeEnabled();
});

test('Acceptance check 2: an HTTP folder lists only its .mp4 and .mkv files', async () => {
  await addHttpSource(['a.mp4', 'b.MKV', 'c.avi']);

  expect(getCardLabels()).toHaveLength(2);
  expect(screen.getByText('2 films')).toBeOnTheScreen();
});

test('Acceptance check 3: a relaunch opens the pinned DLNA folder without browsing', async () => {
  await relaunchApp(await pinClassics());

  expect(getCardLabels()).toContain('Casablanca, 1942');
  expect(screen.getByText('6 films')).toBeOnTheScreen();
});

test('Acceptance check 4: Alien.1979.mp4 shows its year, runtime, genres and cover', async () => {
  await addHttpSource(['Alien.1979.mp4']);
  expect(getCardLabels()).toEqual(['Alien, 1979']);
  expect(screen.getByTestId('artwork').props.source[0].uri).toContain(
    '/alien-poster.jpg',
  );

  await openFilm('Alien');

  expect(screen.getByText('1979 · 1 h 57 min')).toBeOnTheScreen();
  expect(screen.getByText('Horror')).toBeOnTheScreen();
  expect(screen.getByText('Science Fiction')).toBeOnTheScreen();
});

test('Acceptance check 5: the plot of an .nfo file overrides the movie database', async () => {
  await addHttpSource({
    [ALIEN]: 1,
    'Alien.1979.nfo': '<movie><plot>Test plot</plot></movie>',
  });

  await openFilm('Alien');

  expect(screen.getByText('Test plot')).toBeOnTheScreen();
});

test('Acceptance check 6: a search for "Highlight" shows exactly the highlighted films', async () => {
  await launchAppWithFilms(FIVE_FILMS);
  for (const title of ['Jaws', 'Moon']) {
    await openFilm(title);
    await pressButton('Highlight');
    await pressButton('Back');
  }

  await typeText('Search films', 'Highlight');

  expect(getCardLabels()).toEqual([
    'Jaws, 1975, highlighted',
    'Moon, 2009, highlighted',
  ]);
});

test('Acceptance check 7: search matches a genre, and combines terms with AND', async () => {
  await launchAppWithFilms(FIVE_FILMS);

  await typeText('Search films', 'comedy');
  expect(getCardLabels()).toEqual(['Life of Brian, 1979', 'Up, 2009']);

  await typeText('Search films', 'comedy 1979');
  expect(getCardLabels()).toEqual(['Life of Brian, 1979']);
});

test('Acceptance check 8: a pinned folder opens in airplane mode, with the offline banner', async () => {
  const app = await pinClassics();
  act(() => app.networkMonitor.setConnectionType('none'));
  for (const fake of [app.dlnaClient, app.movieDb, app.imageFiles]) {
    fake.setFailure({ kind: 'unreachable' });
  }

  await relaunchApp(app);
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getAllByTestId('artwork')).toHaveLength(6);
  await openFilm('Casablanca');

  expect(screen.getByText('1942 · 1 h 42 min')).toBeOnTheScreen();
  expect(
    screen.getByText(/^A nightclub owner who takes no sides/),
  ).toBeOnTheScreen();
});

test('Acceptance check 9: the remote pauses the TV and advances it by 30 s', async () => {
  const { googleCast } = await launchAppWithFilms([ALIEN]);
  await openFilm('Alien');
  await pressButton('Cast');
  await pressButton(/^Living Room TV/);
  act(() => googleCast.advanceTime(100));

  await pressButton('Pause');
  await pressButton('Skip forward 30 seconds');

  expect(googleCast).toMatchObject({ state: 'paused', positionSec: 130 });
  expect(
    screen.getByRole('adjustable', { name: 'Position' }),
  ).toHaveAccessibilityValue({ text: '2:10 of 1:57:00' });
});

test('Acceptance check 10: a film larger than the free space shows an error and creates no record', async () => {
  const { store, downloadFiles } = await launchAppWithFilms([ALIEN]);
  downloadFiles.capacityBytes = 400_000_000;
  await openFilm('Alien');

  await pressButton('Copy to device');

  expect(
    screen.getByText(
      'This copy needs 1.1 GB, and 400 MB is available. Free up 700 MB and try again.',
    ),
  ).toBeOnTheScreen();
  expect(store.getState().downloads).toEqual([]);
});

test('Acceptance check 11: a swipe left on the third film shows the fourth', async () => {
  await launchAppWithFilms(FIVE_FILMS);
  await openFilm('Life of Brian');
  expect(screen.getByText('3 of 5')).toBeOnTheScreen();

  await swipeToPage(3);

  expect(screen.getByText('4 of 5')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Moon' })).toBeOnTheScreen();
});

test('Acceptance check 12: Copy URL puts the stream URL on the clipboard', async () => {
  const { sharing } = await launchAppWithFilms(FIVE_FILMS);
  await openFilm('Jaws');

  await pressButton('Copy URL');

  expect(sharing.clipboardText).toBe('http://192.168.1.20/films/Jaws.1975.mp4');
});
