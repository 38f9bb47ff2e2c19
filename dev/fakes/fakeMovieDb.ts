import { ServiceError } from '@/domain/failure';
import type { MovieQuery } from '@/domain/lookupRules';
import type { MovieDetails, MovieSummary } from '@/domain/metadata';
import { normalizeText } from '@/domain/normalizeText';
import type { MovieDb, MovieDbOptions } from '@/services/movieDb/types';
import { FaultInjector } from './faultInjector';

/** The only key that the fake accepts. */
export const DEMO_API_KEY = 'demo-key';

export interface FakeMovie extends MovieDetails {
  imdbId?: string;
}

export class FakeMovieDb extends FaultInjector implements MovieDb {
  movies: FakeMovie[] = [];
  /** One line per call, such as "search Alien 1979" or "fetch 348 en-GB". */
  readonly calls: string[] = [];
  maxConcurrentCallCount = 0;
  private concurrentCallCount = 0;

  async searchMovies(
    { title, year }: MovieQuery,
    options: MovieDbOptions,
  ): Promise<MovieSummary[]> {
    await this.receiveCall(`search ${title} ${year ?? ''}`.trim(), options);
    return this.movies
      .filter(movie => getTitleKey(movie.title).includes(getTitleKey(title)))
      .filter(movie => year === undefined || movie.year === year);
  }

  async fetchMovie(
    externalId: string,
    options: MovieDbOptions,
  ): Promise<MovieDetails> {
    await this.receiveCall(`fetch ${externalId} ${options.language}`, options);
    const movie = this.movies.find(other => other.externalId === externalId);
    if (movie) return movie;
    const message = `No movie: externalId=${externalId}`;
    throw new ServiceError({ kind: 'notFound' }, message);
  }

  async findExternalId(
    imdbId: string,
    options: MovieDbOptions,
  ): Promise<string | undefined> {
    await this.receiveCall(`find ${imdbId}`, options);
    return this.movies.find(movie => movie.imdbId === imdbId)?.externalId;
  }

  validateApiKey(apiKey: string, signal?: AbortSignal): Promise<void> {
    return this.receiveCall('validate', { apiKey, signal });
  }

  private async receiveCall(
    description: string,
    { apiKey, signal }: Omit<MovieDbOptions, 'language'>,
  ): Promise<void> {
    this.calls.push(description);
    this.concurrentCallCount += 1;
    this.maxConcurrentCallCount = Math.max(
      this.maxConcurrentCallCount,
      this.concurrentCallCount,
    );
    try {
      await this.applyFaults(signal);
    } finally {
      this.concurrentCallCount -= 1;
    }
    if (apiKey !== DEMO_API_KEY) {
      throw new ServiceError({ kind: 'unauthorized' }, 'Unknown API key');
    }
  }
}

/** The leading space makes a search match from the start of a word. */
function getTitleKey(title: string): string {
  const words = normalizeText(title).match(/[\p{L}\p{N}]{2,}/gu) ?? ['?'];
  return ` ${words.join(' ')}`;
}
