import qs from 'qs';
import type { z } from 'zod';
import { ServiceError } from '@/domain/failure';
import type { MovieDetails } from '@/domain/metadata';
import { assertSuccessStatus } from '../http/assertSuccessStatus';
import type { HttpClient, HttpHeaders } from '../http/types';
import { ENGLISH_LANGUAGE, getTmdbLanguage } from './getTmdbLanguage';
import { rankSearchResults } from './rankSearchResults';
import {
  authenticationSchema,
  createMovieDetails,
  createMovieSummary,
  detailsSchema,
  findSchema,
  searchSchema,
} from './tmdbResponses';
import type { MovieDb, MovieDbOptions } from './types';

const TMDB_API_BASE_URL = 'https://api.themoviedb.org/3';
const TIMEOUT_MS = 15_000;

const V3_API_KEY = /^[\da-f]{32}$/i;
const BEARER_TOKEN = /^[\w.~+/-]+=*$/;

type QueryParameters = Record<string, string | number | undefined>;

export function createTmdbClient(
  httpClient: HttpClient,
  apiBaseUrl = TMDB_API_BASE_URL,
): MovieDb {
  async function fetchResource<Resource>(
    path: string,
    parameters: QueryParameters,
    schema: z.ZodType<Resource>,
    { apiKey, signal }: Omit<MovieDbOptions, 'language'>,
  ): Promise<Resource> {
    const credentials = createCredentials(apiKey.trim());
    const query = qs.stringify({ ...parameters, ...credentials.parameters });
    const response = await httpClient.requestText({
      url: `${apiBaseUrl}${path}?${query}`,
      headers: credentials.headers,
      timeoutMs: TIMEOUT_MS,
      signal,
    });
    assertSuccessStatus(response);
    try {
      return schema.parse(JSON.parse(response.body));
    } catch {
      // A proxy's error page can repeat the URL and its key, so the message omits the body.
      throw new ServiceError(
        { kind: 'invalidResponse' },
        `The TMDB response does not match its schema: path=${path}`,
      );
    }
  }

  async function fetchDetails(
    externalId: string,
    language: string,
    options: MovieDbOptions,
  ): Promise<MovieDetails> {
    const path = `/movie/${encodeURIComponent(externalId)}`;
    return createMovieDetails(
      await fetchResource(path, { language }, detailsSchema, options),
    );
  }

  return {
    async searchMovies(query, options) {
      const title = query.title.trim();
      if (!title) return [];
      const language = getTmdbLanguage(options.language);
      const { results } = await fetchResource(
        '/search/movie',
        { query: title, year: query.year, language },
        searchSchema,
        options,
      );
      return rankSearchResults(results, query).map(createMovieSummary);
    },

    async fetchMovie(externalId, options) {
      const language = getTmdbLanguage(options.language);
      const movie = await fetchDetails(externalId, language, options);
      if (movie.plot || language === ENGLISH_LANGUAGE) return movie;
      // TMDB returns an empty overview for a language without a translation.
      const { plot } = await fetchDetails(
        externalId,
        ENGLISH_LANGUAGE,
        options,
      );
      return { ...movie, plot };
    },

    async findExternalId(imdbId, options) {
      const { movie_results: movies } = await fetchResource(
        `/find/${encodeURIComponent(imdbId)}`,
        { external_source: 'imdb_id' },
        findSchema,
        options,
      );
      return movies[0]?.id.toString();
    },

    async validateApiKey(apiKey, signal) {
      const options = { apiKey, signal };
      await fetchResource('/authentication', {}, authenticationSchema, options);
    },
  };
}

/** TMDB accepts an "API Key" only in the query, and an "API Read Access Token" only in the header. */
function createCredentials(apiKey: string): {
  parameters?: QueryParameters;
  headers?: HttpHeaders;
} {
  if (V3_API_KEY.test(apiKey)) return { parameters: { api_key: apiKey } };
  if (BEARER_TOKEN.test(apiKey)) {
    return { headers: { Authorization: `Bearer ${apiKey}` } };
  }
  throw new ServiceError(
    { kind: 'unauthorized' },
    'apiKey is neither 32 hexadecimal digits nor a bearer token',
  );
}
