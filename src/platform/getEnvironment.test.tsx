import { getLocales } from 'expo-localization';
import { getEnvironment } from './getEnvironment';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]),
}));

afterEach(() => {
  delete process.env.EXPO_PUBLIC_TMDB_API_KEY;
});

test.each([
  ['de-DE', 'de-DE'],
  ['en-GB-u-fw-mon-mu-celsius', 'en-GB'],
])('reports the locale %s as %s', (languageTag, expected) => {
  getLocales.mockReturnValueOnce([{ languageTag }]);

  expect(getEnvironment().deviceLanguage).toBe(expected);
});

test.each([
  ['abc ', 'abc'],
  ['', undefined],
])('reports the build-time key "%s" as %s', (apiKey, expected) => {
  process.env.EXPO_PUBLIC_TMDB_API_KEY = apiKey;

  expect(getEnvironment().bundledApiKey).toBe(expected);
});
