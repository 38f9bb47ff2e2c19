import { getTmdbLanguage } from './getTmdbLanguage';

test.each([
  ['de-DE', 'de-DE'],
  ['de', 'de'],
  ['pt_br', 'pt-BR'],
  ['en-GB-u-ca-gregory', 'en-GB'],
  ['sr-Latn-RS', 'sr-RS'],
  ['zh', 'zh-CN'],
  ['zh-Hans-CN', 'zh-CN'],
  ['zh-Hans-HK', 'zh-CN'],
  ['zh-Hant-US', 'zh-TW'],
  ['zh-HK', 'zh-HK'],
  ['es-ES', 'es-ES'],
  ['es-419', 'es-MX'],
  ['ar-001', 'ar'],
  ['iw-IL', 'he-IL'],
  ['fil-PH', 'tl-PH'],
  ['haw-US', 'en-US'],
  ['', 'en-US'],
])('converts %j to %s', (languageTag, expected) => {
  expect(getTmdbLanguage(languageTag)).toBe(expected);
});
