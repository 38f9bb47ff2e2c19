import demoFilms from './demoFilms.json';

export interface DemoFilm {
  /** Names the film's images in `assets/`. */
  slug: string;
  /** Absent for a film that only the demo movie database knows. */
  relativePath?: string;
  title: string;
  year: number;
  runtimeMin: number;
  genres: string[];
  plot: string;
}

export const DEMO_FILMS: DemoFilm[] = demoFilms;

/** A home video that no movie database knows. */
const UNMATCHED_FILE_NAME = 'kids_play_final.mp4';

export const DEMO_FILE_PATHS = [
  ...DEMO_FILMS.flatMap(film => film.relativePath ?? []),
  UNMATCHED_FILE_NAME,
];
