function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** The title ends before the first of these. A hyphen joins a tag of two words. */
export const RELEASE_TAGS = createWordSet(`
  bluray blu-ray bd25 bd50 bdmv bdscr uhdbd hddvd hd-dvd remux laserdisc
  dvd dvd5 dvd9 dvdr dvdscr dvdscreener br-screener ts-screener dvdivx svcd ntsc
  webdl web-dl web-rip webhd br-rip bd-rip hd-rip amzn dsnp hmax atvp pcok
  hdtv ahdtv uhdtv pdtv sdtv dvb
  hdcam hd-cam hqcam hdts hd-ts hdtc hd-tc telesync telecine workprint predvd
  r5-line ts-line mic-dubbed open-matte
  4k uhd fhd ultrahd ultra-hd fullhd full-hd mhd microhd hdlight 4klight
  hfr hdr hdr10 sdr dovi dolby-vision hsbs h-sbs half-sbs half-ou vr180 vr-180 vr360 vr-360
  xvid divx hevc avc avchd av1 vp9 vc1 vc-1 mpeg2 mpeg-2 mpeg4 mpeg-4
  h-264 h-265 x-264 x-265 mkv mp4
  ac-3 truehd flac lpcm mp3 dolby-digital dolby-atmos dual-audio dual-áudio multi-audio
  5-1 7-1
  truefrench subfrench true-french vff vfq vfi vf2 vof vose subforced fastsub
  esub esubs msubs multi-sub multi-subs
  lektor-pl readnfo read-nfo nfofix dirfix
`);

/** These end a title only as part of a phrase, as in "Raw and Uncut". */
export const DESCRIPTORS = createWordSet(`
  extended unrated uncut remastered remaster theatrical imax criterion
  repack rerip screener upscaled multi dubbed subbed dublado legendado
  dl bd hq vf vo ita v2 subs remasterisé remasterizado subtitulada subtitulado
  kinofassung langfassung ungekürzt omu dabing napisy
`);

/** Ordinary words and initials, which describe a release only in capitals: "WEB", but "Charlotte's Web". */
export const UPPER_CASE_DESCRIPTORS = createWordSet(`
  real limited complete custom festival retail hybrid
  restored uncensored colorized widescreen docu stv
  web cam line pal hd sd hc ws fs dc se ee om ld md
  anime english inglés ingles quebec dub ml int nf hulu dv mvo dvo avo
`);

/** Languages that release names also state before the year, and that do not end titles. */
export const PRE_YEAR_DESCRIPTORS = createWordSet(`
  castellano german swissgerman hindi kannada malayalam tamil telugu
  cz cze eng fr fre ger jpn nl pl rus swe ukr
`);

/** These describe a release in capitals, or directly before a release tag. Releases rarely state English. */
export const POSITIONAL_DESCRIPTORS = createWordSet(`
  ${[...PRE_YEAR_DESCRIPTORS].join(' ')}
  arabic cantonese chinese czech danish deutsch dutch español finnish flemish
  french greek hebrew hungarian italian japanese korean latino mandarin nordic
  norwegian polish portuguese romanian russian spanish swedish thai turkish
  ukrainian vietnamese esp hun jap kor pol
  proper internal doku audio dual sub atmos 3d ts tc r5 r6 scr vhs sbs
`);

/** The word before one of these can be its language, as in "Korean Dubbed". */
export const TRACK_WORDS = createWordSet('audio dub dubbed sub subbed subs');

/** Each forms an edition with "Cut", "Edition" or "Version". */
export const EDITION_NAMES = createWordSet(`
  alternate alternative anniversary assembly collector collectors collector's
  criterion definitive deluxe despecialized diamond dir director directors director's
  extended final imax international limited platinum remastered restored
  special theatrical ultimate uncensored uncut unrated
`);

/** A title does not end in one of these, so the word after it belongs to the title. */
export const FUNCTION_WORDS = createWordSet(`
  a an the my your and & or of in to be le la les der die das el il
`);
