export const ENGLISH_LANGUAGE = 'en-US';

const LANGUAGE_TAG = /^([a-z]{2,3})(?:-([a-z]{4}))?(?:-([a-z]{2}|\d{3}))?\b/;

// Android reports the withdrawn codes for Hebrew and Indonesian. Filipino has no two-letter code.
const LANGUAGE_ALIASES: Record<string, string> = {
  fil: 'tl',
  in: 'id',
  iw: 'he',
};

/** Converts a BCP 47 tag to TMDB's form: an ISO 639-1 code and an optional ISO 3166-1 code. */
export function getTmdbLanguage(languageTag: string): string {
  const [, code = '', script, region = ''] =
    LANGUAGE_TAG.exec(languageTag.toLowerCase().replaceAll('_', '-')) ?? [];
  const language = LANGUAGE_ALIASES[code] ?? code;
  if (language.length !== 2) return ENGLISH_LANGUAGE;
  if (language === 'zh') return getChineseLanguage(script, region);
  // TMDB keeps its Latin American translations under Mexico.
  if (language === 'es' && region && region !== 'es') return 'es-MX';
  return region.length === 2 ? `${language}-${region.toUpperCase()}` : language;
}

/** TMDB distinguishes the two scripts by region. */
function getChineseLanguage(
  script: string | undefined,
  region: string,
): string {
  const isTraditional = script
    ? script === 'hant'
    : ['hk', 'mo', 'tw'].includes(region);
  if (!isTraditional) return 'zh-CN';
  return region === 'hk' ? 'zh-HK' : 'zh-TW';
}
