import { DEMO_API_KEY, FakeMovieDb } from '@dev/fakes/fakeMovieDb';
import { addRateLimitRetry } from './addRateLimitRetry';

function createRateLimitedDb(failure, refusalCount = 1) {
  jest.useFakeTimers();
  const fake = new FakeMovieDb();
  fake.setFailure({ kind: 'rateLimited', ...failure }, refusalCount);
  const movieDb = addRateLimitRetry(fake);
  const searchTitle = (title, signal) =>
    movieDb.searchMovies({ title }, { apiKey: DEMO_API_KEY, signal });
  return { calls: fake.calls, searchTitle };
}

test.each([
  [undefined, 2000],
  [7000, 7000],
  [86_400_000, 120_000],
])(
  'with retryAfterMs=%s, repeats the call after %d ms',
  async (retryAfterMs, expectedDelayMs) => {
    const { calls, searchTitle } = createRateLimitedDb({ retryAfterMs });

    void searchTitle('Alien');

    await jest.advanceTimersByTimeAsync(expectedDelayMs - 1);
    expect(calls).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(calls).toHaveLength(2);
  },
);

test('holds back other calls during the pause', async () => {
  const { calls, searchTitle } = createRateLimitedDb();
  void searchTitle('Alien');
  await jest.advanceTimersByTimeAsync(100);

  void searchTitle('Jaws');
  await jest.advanceTimersByTimeAsync(1800);

  expect(calls).toEqual(['search Alien']);
});

test('rejects after five refusals', async () => {
  const { calls, searchTitle } = createRateLimitedDb({}, Infinity);

  const error = searchTitle('Alien').catch(caught => caught);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await error).toHaveProperty('failure.kind', 'rateLimited');
  expect(calls).toHaveLength(5);
});

test('can be cancelled during the pause', async () => {
  const { searchTitle } = createRateLimitedDb();
  const controller = new AbortController();
  const search = searchTitle('Alien', controller.signal);
  await jest.advanceTimersByTimeAsync(100);

  controller.abort();

  await expect(search).rejects.toHaveProperty('failure.kind', 'cancelled');
});
