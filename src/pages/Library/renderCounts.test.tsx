import { act } from '@testing-library/react-native';
import { advanceTime, launchAppWithFilms } from '@test/support/testApp';
import {
  ALIEN,
  ALIEN_ID,
  JAWS,
  MOON,
  SOURCE_ID,
} from '@test/support/testStore';
import { Artwork } from '@/components/Artwork';
import { requestDownload } from '@/store/downloads/thunks';
import { toggleHighlight } from '@/store/filmUserData/thunks';
import { playFilm } from '@/store/playback/session';
import { rescanSource } from '@/store/scan/thunks';
import { cardStyles } from './FilmCard';

// Every render of a card renders its cover, so the cover counts them.
jest.mock('@/components/Artwork', () => ({ Artwork: jest.fn(() => null) }));

/** Returns the title of each card that renders during `causeChange` and the seconds after it. */
async function recordCardRenders(causeChange) {
  await advanceTime(5000);
  Artwork.mockClear();
  await act(async () => void causeChange());
  await advanceTime(5000);
  return Artwork.mock.calls
    .filter(([props]) => props.style === cardStyles.cover)
    .map(([props]) => props.placeholder.props.metadata.title);
}

test('a highlight renders only its own card', async () => {
  const { store } = await launchAppWithFilms([ALIEN, JAWS, MOON]);

  expect(
    await recordCardRenders(() => store.dispatch(toggleHighlight(ALIEN_ID))),
  ).toEqual(['Alien']);
});

test('a rescan with nothing changed renders no card', async () => {
  const { store } = await launchAppWithFilms([ALIEN, JAWS, MOON]);

  expect(
    await recordCardRenders(() => store.dispatch(rescanSource(SOURCE_ID))),
  ).toEqual([]);
});

test('a playback tick renders no card', async () => {
  const { store, googleCast } = await launchAppWithFilms([ALIEN, JAWS, MOON]);
  await act(() =>
    store.dispatch(playFilm(ALIEN_ID, { device: googleCast.devices[0] })),
  );

  expect(await recordCardRenders(() => googleCast.advanceTime(1))).toEqual([]);
});

test('download progress renders no card', async () => {
  const { store, downloadFiles } = await launchAppWithFilms([
    ALIEN,
    JAWS,
    MOON,
  ]);
  downloadFiles.stepCount = 100;
  downloadFiles.setDelay(1000);

  expect(
    await recordCardRenders(() => store.dispatch(requestDownload(ALIEN_ID))),
  ).toEqual([]);
});
