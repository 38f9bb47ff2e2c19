import { playFilm } from '@/store/playback/session';
import { selectSession } from '@/store/playback/slice';
import { ALIEN, ALIEN_ID, createScannedLibrary, JAWS } from './testStore';

/** Plays Alien, which lasts 7,020 s, up to 600 s on the fake named `playerName`. */
export async function startPlayback(playerName) {
  const app = await createScannedLibrary([ALIEN, JAWS]);
  const player = app[playerName];
  await app.store.dispatch(playFilm(ALIEN_ID, { device: player.devices?.[0] }));
  player.advanceTime(600);
  await jest.advanceTimersByTimeAsync(0);
  return { ...app, player };
}

export function getSession({ store }) {
  return selectSession(store.getState());
}
