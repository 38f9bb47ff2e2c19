import { startHttpServer } from '@test/support/startHttpServer';
import { axiosHttpClient } from '../http/axiosHttpClient';
import { createTmdbClient } from './createTmdbClient';

const API_KEY = '0123456789abcdef0123456789abcdef';
const ACCESS_TOKEN = 'eyJ0ZXN0.dGVzdA.c2ln-_';
const OPTIONS = { apiKey: API_KEY, language: 'en-US' };

const ALIEN = {
  id: 348,
  title: 'Alien',
  release_date: '1979-05-25',
  poster_path: '/p.jpg',
  backdrop_path: '/b.jpg',
};
const SEQUEL = { id: 679, title: 'Aliens', release_date: '1986-07-18' };
const OVERVIEWS = { 'en-US': 'A crew is hunted.', 'de-DE': 'Eine Jagd.' };

const ROUTES = {
  '/3/authentication': {
    parameterNames: [],
    createBody: () => ({ success: true, status_code: 1 }),
  },
  '/3/search/movie': {
    parameterNames: ['query', 'year', 'language'],
    createBody: () => ({ page: 1, results: [SEQUEL, ALIEN] }),
  },
  '/3/movie/348': {
    parameterNames: ['language'],
    createBody: ({ language }) => ({
      ...ALIEN,
      overview: OVERVIEWS[language] ?? '',
      runtime: 117,
      genres: [{ id: 27, name: language === 'fi-FI' ? 'Kauhu' : 'Horror' }],
    }),
  },
  '/3/find/tt0078748': {
    parameterNames: ['external_source', 'language'],
    createBody: ({ external_source }) => ({
      movie_results: external_source === 'imdb_id' ? [ALIEN] : [],
    }),
  },
};

/** TMDB ignores a misspelt parameter. This server rejects it. */
async function startTmdbServer() {
  const queries = [];
  const origin = await startHttpServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, origin);
    const { api_key: apiKey, ...query } = Object.fromEntries(searchParams);
    const { parameterNames, createBody } = ROUTES[pathname] ?? {};
    const hasToken = request.headers.authorization === `Bearer ${ACCESS_TOKEN}`;
    queries.push(query);

    if (apiKey !== API_KEY && !hasToken) {
      response.writeHead(401).end('{"status_code":7}');
    } else if (!createBody) {
      response.writeHead(404).end('{"status_code":34}');
    } else if (Object.keys(query).some(key => !parameterNames.includes(key))) {
      response.writeHead(422).end('{"status_code":5}');
    } else {
      response.end(JSON.stringify(createBody(query)));
    }
  });
  return { client: createTmdbClient(axiosHttpClient, `${origin}/3`), queries };
}

async function serveFixedResponse(body, status = 200, headers = {}) {
  const origin = await startHttpServer((_, response) =>
    response.writeHead(status, headers).end(body),
  );
  return createTmdbClient(axiosHttpClient, origin);
}

describe('searchMovies', () => {
  test('sends the title as text, with the year and the language', async () => {
    const { client, queries } = await startTmdbServer();

    await client.searchMovies(
      { title: 'Léon & Co? #1+=%', year: 1994 },
      { ...OPTIONS, language: 'zh-Hans-CN' },
    );

    expect(queries).toEqual([
      { query: 'Léon & Co? #1+=%', year: '1994', language: 'zh-CN' },
    ]);
  });

  test('returns the exact title first', async () => {
    const { client } = await startTmdbServer();

    const results = await client.searchMovies({ title: 'alien' }, OPTIONS);

    expect(results.map(movie => movie.externalId)).toEqual(['348', '679']);
  });

  test('sends no request for a blank title', async () => {
    const { client, queries } = await startTmdbServer();

    expect(await client.searchMovies({ title: ' ' }, OPTIONS)).toEqual([]);
    expect(queries).toEqual([]);
  });
});

describe('fetchMovie', () => {
  test('returns the details with absolute image URLs', async () => {
    const { client } = await startTmdbServer();

    expect(await client.fetchMovie('348', OPTIONS)).toEqual({
      externalId: '348',
      title: 'Alien',
      year: 1979,
      runtimeMin: 117,
      genres: ['Horror'],
      plot: 'A crew is hunted.',
      posterUri: 'https://image.tmdb.org/t/p/w342/p.jpg',
      backdropUri: 'https://image.tmdb.org/t/p/w1280/b.jpg',
    });
  });

  test('needs one request for a translated plot', async () => {
    const { client, queries } = await startTmdbServer();

    await client.fetchMovie('348', { ...OPTIONS, language: 'de-DE' });

    expect(queries).toEqual([{ language: 'de-DE' }]);
  });

  test('takes only an untranslated plot from the English record', async () => {
    const { client } = await startTmdbServer();
    const options = { ...OPTIONS, language: 'fi-FI' };

    expect(await client.fetchMovie('348', options)).toMatchObject({
      plot: 'A crew is hunted.',
      genres: ['Kauhu'],
    });
  });

  test.each([
    {},
    { release_date: '', runtime: 0, overview: '', genres: [] },
    { release_date: null, runtime: null, overview: null, poster_path: null },
  ])('treats the fields of %j as unknown', async fields => {
    const body = JSON.stringify({ id: 1, title: 'Rope', ...fields });
    const client = await serveFixedResponse(body);

    expect(await client.fetchMovie('1', OPTIONS)).toEqual({
      externalId: '1',
      title: 'Rope',
      plot: '',
      genres: [],
    });
  });
});

describe('findExternalId', () => {
  test('converts an IMDb id', async () => {
    const { client } = await startTmdbServer();

    expect(await client.findExternalId('tt0078748', OPTIONS)).toBe('348');
  });

  test('returns undefined for the id of a series', async () => {
    const body = '{"movie_results":[],"tv_results":[{"id":1}]}';
    const client = await serveFixedResponse(body);

    expect(await client.findExternalId('tt0000001', OPTIONS)).toBeUndefined();
  });
});

describe('validateApiKey', () => {
  test.each([API_KEY, ACCESS_TOKEN, ` ${API_KEY}\n`])(
    'accepts %j',
    async key => {
      const { client } = await startTmdbServer();

      await expect(client.validateApiKey(key)).resolves.toBeUndefined();
    },
  );

  test.each(['f'.repeat(32), 'eyJ.wrong', 'eyJ…', 'eyJ\r\nCookie: 1'])(
    'rejects %j as unauthorized without repeating it',
    async key => {
      const { client } = await startTmdbServer();

      await expect(client.validateApiKey(key)).rejects.toMatchObject({
        failure: { kind: 'unauthorized' },
        message: expect.not.stringContaining(key),
      });
    },
  );
});

test.each([
  [200, '<html>Hotel Wi-Fi</html>', { kind: 'invalidResponse' }],
  [200, '{"id":"348"}', { kind: 'invalidResponse' }],
  [404, '{"status_code":34}', { kind: 'notFound' }],
  [429, '{"status_code":25}', { kind: 'rateLimited', retryAfterMs: 3000 }],
  [503, '<html>Maintenance</html>', { kind: 'serverError' }],
])('status %i with %s fails as %j', async (status, body, expected) => {
  const client = await serveFixedResponse(body, status, { 'Retry-After': 3 });

  const request = client.fetchMovie('348', OPTIONS);

  await expect(request).rejects.toHaveProperty('failure', expected);
});

test('rejects with cancelled when the signal aborts', async () => {
  const { client } = await startTmdbServer();
  const options = { ...OPTIONS, signal: AbortSignal.abort() };

  const request = client.fetchMovie('348', options);

  await expect(request).rejects.toHaveProperty('failure.kind', 'cancelled');
});
