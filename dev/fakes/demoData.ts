import type { CastDevice } from '@/domain/cast';
import { DEMO_FILE_PATHS, DEMO_FILMS } from '../demo/demoFilms';
import type { FakeContainer, FakeDlnaItem } from './fakeDlnaClient';
import type { FakeFiles } from './fakeHttpClient';
import type { FakeMovie } from './fakeMovieDb';

const BYTES_PER_MINUTE = 36_000_000;
const DEFAULT_RUNTIME_MIN = 25;

export function createDemoMovies(origin: string): FakeMovie[] {
  return DEMO_FILMS.map(({ slug, title, year, runtimeMin, genres, plot }) => ({
    externalId: slug,
    title,
    year,
    runtimeMin,
    genres,
    plot,
    posterUri: `${origin}/artwork/${slug}-poster.jpg`,
    backdropUri: `${origin}/artwork/${slug}-backdrop.jpg`,
  }));
}

/** The size that the film whose path or URL is `location` would have at full length. */
export function getDemoFileSize(location: string): number {
  const film = DEMO_FILMS.find(
    ({ relativePath }) =>
      relativePath && decodeURIComponent(location).endsWith(relativePath),
  );
  return (film?.runtimeMin ?? DEFAULT_RUNTIME_MIN) * BYTES_PER_MINUTE;
}

export function createDemoFiles(paths = DEMO_FILE_PATHS): FakeFiles {
  return Object.fromEntries(
    paths.map(path => [path, getDemoFileSize(encodeURI(path))]),
  );
}

export function createDemoTree(): FakeContainer {
  const films = {
    containers: {
      Classics: { items: createDemoItems(1900, 1969) },
      Recent: { items: createDemoItems(2000, 2099) },
    },
    items: createDemoItems(1970, 1999),
  };
  return { containers: { Music: {}, Video: { containers: { Films: films } } } };
}

function createDemoItems(firstYear: number, lastYear: number): FakeDlnaItem[] {
  return DEMO_FILMS.filter(
    ({ relativePath, year }) =>
      relativePath && year >= firstYear && year <= lastYear,
  ).map(({ title, year, runtimeMin }) => ({
    fileName: `${title} (${year}).mp4`,
    sizeBytes: runtimeMin * BYTES_PER_MINUTE,
    runtimeMin,
  }));
}

export function createDemoTv(
  protocol: CastDevice['protocol'],
  host: string,
): CastDevice {
  return protocol === 'dlna'
    ? { id: 'bedroom-tv', protocol, host, name: 'Bedroom TV' }
    : {
        id: 'living-room-tv',
        protocol,
        host,
        name: 'Living Room TV',
        modelName: 'Google TV Streamer',
      };
}
