import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  getCardLabels,
  launchAppWithFilms,
  openFilm,
  pressButton,
  swipeToPage,
  typeText,
} from '@test/support/testApp';
import {
  ALIEN,
  createFileNames,
  createTestFakes,
  JAWS,
  JAWS_ID,
  MOON,
  rescanLibrary,
} from '@test/support/testStore';
import { toggleHighlight } from '@/store/filmUserData/thunks';

function expectFilmShown(title, counterText) {
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByText(counterText)).toBeOnTheScreen();
}

async function openFirstOfManyFilms(filmCount) {
  const fakes = createTestFakes();
  fakes.environment.bundledApiKey = undefined;
  await launchAppWithFilms(createFileNames(filmCount), { fakes });
  await openFilm('Film 1');
}

test('mounts five pages in a list of 20,000 films', async () => {
  await openFirstOfManyFilms(20_000);

  await swipeToPage(9);

  expectFilmShown('Film 10', '10 of 20,000');
  expect(
    screen.getAllByTestId('film-summary', { includeHiddenElements: true }),
  ).toHaveLength(5);
});

test('continues past the end of the pager’s window', async () => {
  await openFirstOfManyFilms(100);

  await swipeToPage(20);
  await swipeToPage(40);

  expectFilmShown('Film 41', '41 of 100');
});

test('swipes through the search results only', async () => {
  await launchAppWithFilms([ALIEN, JAWS, MOON]);
  await typeText('Search films', 'fiction');
  await openFilm('Alien');

  await swipeToPage(1);

  expectFilmShown('Moon', '2 of 2');
});

test.each([
  [[ALIEN, 'Dune.mp4', JAWS, MOON], '3 of 4'],
  [[JAWS], '1 of 1'],
])(
  'stays on its film when the list changes to %j',
  async (fileNames, counterText) => {
    const app = await launchAppWithFilms([ALIEN, JAWS, MOON]);
    await openFilm('Jaws');

    await act(() => rescanLibrary(app, fileNames));

    expectFilmShown('Jaws', counterText);
  },
);

test('stays on a film that leaves the filtered list', async () => {
  const { store } = await launchAppWithFilms([ALIEN, JAWS]);
  act(() => store.dispatch(toggleHighlight(JAWS_ID)));
  await typeText('Search films', 'highlight');
  await openFilm('Jaws');

  await pressButton('Highlighted');

  expectFilmShown('Jaws', '1 of 1');
});

test('shows the format', async () => {
  await launchAppWithFilms([ALIEN]);

  await openFilm('Alien');

  expect(screen.getByText('1080p · H.264 · AAC')).toBeOnTheScreen();
});

test('probes a film only once', async () => {
  const { mediaFileClient } = await launchAppWithFilms([ALIEN]);
  await openFilm('Alien');
  await pressButton('Back');

  await openFilm('Alien');

  expect(mediaFileClient.probedUrls).toHaveLength(1);
});

test('the Watched switch gives the card its badge', async () => {
  await launchAppWithFilms([ALIEN]);
  await openFilm('Alien');

  fireEvent(
    screen.getByRole('switch', { name: 'Watched' }),
    'valueChange',
    true,
  );
  await pressButton('Back');

  expect(getCardLabels()).toEqual(['Alien, 1979, watched']);
});

describe('a partly watched film', () => {
  async function watchPartOfAlien() {
    const app = await launchAppWithFilms([ALIEN]);
    await openFilm('Alien');
    await pressButton('Play here');
    act(() => app.videoPlayer.advanceTime(1260));
    await pressButton('Close');
    return app;
  }

  test('shows its time left', async () => {
    await watchPartOfAlien();

    expect(screen.getByText('1 h 36 min left')).toBeOnTheScreen();
  });

  test('can be started over', async () => {
    const { videoPlayer } = await watchPartOfAlien();

    await pressButton('Start over');
    await pressButton('Play here');

    expect(videoPlayer.media.startPositionSec).toBe(0);
  });
});

describe('a running download', () => {
  async function startDownload() {
    const { downloadFiles } = await launchAppWithFilms([ALIEN]);
    downloadFiles.stepCount = 10;
    downloadFiles.setDelay(20_000);
    await openFilm('Alien');
    await pressButton('Copy to device');
    await advanceTime(40_000);
  }

  test('shows its progress and the time left', async () => {
    await startDownload();

    expect(screen.getByText('200 MB of 1 GB · 3 min left')).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    await startDownload();

    await pressButton('Cancel');

    expect(
      screen.getByRole('button', { name: 'Copy to device' }),
    ).toBeEnabled();
  });

  test('marks the card when it is done', async () => {
    await startDownload();

    await advanceTime(200_000);
    await pressButton('Back');

    expect(getCardLabels()).toEqual(['Alien, 1979, on this device']);
  });
});

test('names a source that cannot be reached', async () => {
  const app = await launchAppWithFilms([ALIEN]);
  await openFilm('Alien');
  app.httpClient.setFailure({ kind: 'unreachable' });

  await act(() => rescanLibrary(app));

  expect(screen.getByText('Can’t reach Home NAS')).toBeOnTheScreen();
});
