import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  advanceTime,
  getCardLabels,
  launchAppWithFilms,
  openFilm,
  pressButton,
  typeText,
} from '@test/support/testApp';
import { ALIEN, JAWS, MOON, setServerFiles } from '@test/support/testStore';

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();
}

async function launchWithPartlyWatchedFilm() {
  const app = await launchAppWithFilms([ALIEN]);
  await openFilm('Alien');
  await pressButton('Play here');
  act(() => app.videoPlayer.advanceTime(1260));
  await pressButton('Close');
  await pressButton('Back');
  return app;
}

test('says so when the folder has no films', async () => {
  await launchAppWithFilms(['c.avi']);

  expect(
    screen.getByText('No .mp4, .m4v or .mkv files here.'),
  ).toBeOnTheScreen();
});

test('pull-to-refresh finds a new film', async () => {
  const app = await launchAppWithFilms([ALIEN]);
  setServerFiles(app, [ALIEN, JAWS]);

  await pullToRefresh();

  expect(getCardLabels()).toEqual(['Alien, 1979', 'Jaws, 1975']);
});

test('names an unreachable source in a banner until Retry succeeds', async () => {
  const { httpClient } = await launchAppWithFilms([ALIEN]);
  httpClient.setFailure({ kind: 'unreachable' }, 1);
  await pullToRefresh();
  expect(screen.getByText('Can’t reach Home NAS')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.queryByText('Can’t reach Home NAS')).toBeNull();
});

test('offers the login form when the source starts to answer 401', async () => {
  const app = await launchAppWithFilms([ALIEN]);
  setServerFiles(app, [ALIEN], { username: 'demo', password: 'secret' });
  await pullToRefresh();

  await pressButton('Log in');

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

test('filters by a genre chosen in the sheet', async () => {
  await launchAppWithFilms([ALIEN, JAWS, MOON]);

  await pressButton('Genre');
  await pressButton('Horror');
  await pressButton('Show 2 films');

  expect(getCardLabels()).toEqual(['Alien, 1979', 'Jaws, 1975']);
});

test('offers all films again after a search without results', async () => {
  await launchAppWithFilms([ALIEN]);
  await typeText('Search films', 'western');

  await pressButton('Show all films');

  expect(getCardLabels()).toEqual(['Alien, 1979']);
});

test('replaces a broken cover with the placeholder', async () => {
  await launchAppWithFilms([ALIEN]);

  fireEvent(screen.getByTestId('artwork'), 'error', { nativeEvent: {} });

  expect(screen.queryByTestId('artwork')).toBeNull();
});

test('switches source from the title', async () => {
  const { httpClient } = await launchAppWithFilms([ALIEN]);
  httpClient.setDirectory('http://attic/', { [JAWS]: 1 });
  await pressButton('Sources');
  await pressButton(/^Add HTTP folder/);
  await typeText('Folder address', 'http://attic/');
  await pressButton('Save');

  await pressButton(/^Switch source, attic/);
  await pressButton(/^Home NAS/);

  expect(getCardLabels()).toEqual(['Alien, 1979']);
});

test('emails the list from the menu', async () => {
  const { sharing } = await launchAppWithFilms([ALIEN]);

  await pressButton('More options');
  await pressButton(/^Email list/);

  expect(sharing.openedUrls).toEqual([
    expect.stringMatching(/^mailto:.*Alien/),
  ]);
});

test('Continue watching resumes a film at its position', async () => {
  const { videoPlayer } = await launchWithPartlyWatchedFilm();

  await pressButton('Resume Alien');

  expect(videoPlayer.media.startPositionSec).toBe(1260);
});

test('a film can be removed from Continue watching', async () => {
  await launchWithPartlyWatchedFilm();

  await pressButton('Options for Alien');
  await pressButton('Remove from Continue watching');

  expect(screen.queryByText('Continue watching')).toBeNull();
});
