import { joinPatterns } from './joinPatterns';
import { EDITION_NAMES, RELEASE_TAGS } from './wordLists';

const WORD = /[^ ()[\]{},+-]+/g;

const TAG_FORMS = [
  /[a-z]{0,2}\d{3,4}[pi](?:\d\d)?$/, // 1080p, BD720p60
  /\d{3,4}x\d{3,4}$/, // 1920x1080
  /\d{1,4}(?:bits?|fps|mb|gb|[km]bps|ch)$/, // 10bit, 700MB, 6CH
  /hi10p?$/,
  /[xh]26[456]/,
  /(?:cd\d|\dcd|\dof\d)$/,
  /vost(?:a|en|f|fr)?$/,
  /(?:dk|eng|ger|hard|heb|kor|multi|nl|pl|ro|soft|swe)[sd]ub(?:s|bed)?$/, // NLSubs, PLDUB
  /sub(?:eng|esp|fr|ita|pl)$/,
  /\dx(?:eng|rus|ukr)$/, // The number of audio tracks
  /t0\d$/, // MakeMKV's title number
  /(?:aac|e?ac3|dts|ddp|dd(?=\d))(?:\d|hd|d?$)/, // AC3, DD5.1, DTSHD
  /(?:4k|bd|bluray|br|cam|dl|dvd|hd|sat|tv|uhd|vhs|vod|web){1,2}(?:rip|mux|remux|\d{3,4}p|x26[45])/,
];
const TAG_FORM = new RegExp(`^${joinPatterns(TAG_FORMS)}`);

const EDITION_NOUN = / (?:cut\b|edi[tzc]i|versi|montaje)/i;
const EDITION_NAME = `(?:\\d{1,3}th|${[...EDITION_NAMES].join('|')})`;
const EDITION_FORMS = [
  new RegExp(`(?:the )?(?:${EDITION_NAME} ){1,4}(?:cut|edition|version)`),
  /version (?:longue|int[eé]grale|restaur[eé]e|non censur[eé]e)/,
  /(?:versione|edizione) (?:estesa|integrale|restaurata|speciale)/,
  /(?:versi|edici)[oó]n (?:especial|extendida)|montaje del director/,
];
const EDITION = new RegExp(`\\b${joinPatterns(EDITION_FORMS)}\\b`, 'i');

/** Returns the index of the first word that names a source, a resolution or a codec. */
export function findReleaseTag(text: string): number | undefined {
  let previousWord = '';
  let previousIndex = 0;
  for (const match of text.matchAll(WORD)) {
    const word = match[0].toLowerCase();
    if (RELEASE_TAGS.has(`${previousWord}-${word}`)) return previousIndex;
    const isTag = RELEASE_TAGS.has(word) || TAG_FORM.test(word);
    if (isTag && previousWord !== 'the') return match.index;
    previousWord = word;
    previousIndex = match.index;
  }
  return undefined;
}

/** Returns the index of a phrase such as "The Final Cut", unless that phrase begins the title. */
export function findEdition(text: string): number | undefined {
  // EDITION is slow, and most names have no edition.
  if (!EDITION_NOUN.test(text)) return undefined;
  const index = text.replaceAll('’', "'").search(EDITION);
  return index > 0 ? index : undefined;
}
