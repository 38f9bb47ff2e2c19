function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** The title ends before the first of these. A hyphen joins a tag of two words. */
export const RELEASE_TAGS = createWordSet(`
  bluray blu-ray bd25 bd50 bdmv bdscr uhdbd hddvd hd-dvd remux laserdisc
  dvd dvd5 dvd9 dvdr dvdscr dvdivx svcd ntsc
  webdl web-dl web-rip webhd br-rip bd-rip hd-rip amzn dsnp hmax atvp
  hdtv ahdtv uhdtv pdtv sdtv dvb
  hdcam hd-cam hqcam hdts hd-ts hdtc hd-tc telesync telecine workprint predvd
  4k uhd fhd ultrahd ultra-hd fullhd full-hd mhd microhd hdlight 4klight
  hfr hdr hdr10 sdr dovi dolby-vision hsbs h-sbs half-sbs half-ou vr180 vr-180 vr360 vr-360
  xvid divx hevc avc avchd av1 vp9 vc1 vc-1 mpeg2 mpeg-2 mpeg4 mpeg-4
  h-264 h-265 x-264 x-265 mkv mp4
  ac-3 truehd flac lpcm mp3 dolby-digital dolby-atmos dual-audio multi-audio
  truefrench subfrench vostfr vost vff vfq vfi vf2 vof
  esub esubs msubs multisub multisubs nlsubs swesub korsub engsub
  readnfo read-nfo nfofix dirfix
`);

/** These end a title only as part of a phrase, as in "Raw and Uncut". */
export const DESCRIPTORS = createWordSet(`
  extended unrated uncut remastered remaster theatrical imax criterion
  repack rerip screener upscaled multi dubbed subbed dublado legendado
  dl bd hq vf vo ita v2
`);

/** Ordinary words and initials, which describe a release only in capitals: "WEB", but "Charlotte's Web". */
export const UPPER_CASE_DESCRIPTORS = createWordSet(`
  real limited internal complete custom festival retail hybrid
  restored uncensored colorized widescreen docu doku stv
  web cam line pal hd sd hc ws fs dc se ee om ld md
  english eng dual sub subs dub
`);

/** These describe a release in capitals, or directly before a release tag. Releases rarely state English. */
export const POSITIONAL_DESCRIPTORS = createWordSet(`
  arabic cantonese castellano chinese czech danish dutch finnish flemish french
  german greek hebrew hindi hungarian italian japanese kannada korean latino
  malayalam mandarin nordic norwegian polish portuguese romanian russian
  spanish swedish swissgerman tamil telugu thai turkish ukrainian vietnamese
  cz cze esp fr fre ger hun jap jpn kor nl pl pol rus swe ukr
  proper 3d ts tc r5 r6 scr vhs sbs
`);

/** Each forms an edition with "Cut", "Edition" or "Version". */
export const EDITION_NAMES = createWordSet(`
  alternate alternative anniversary assembly collector collectors collector's
  criterion definitive deluxe despecialized diamond director directors director's
  extended final imax international limited platinum remastered restored
  special theatrical ultimate uncensored uncut unrated
`);

/** A title does not end in one of these, so the word after it belongs to the title. */
export const FUNCTION_WORDS = createWordSet(`
  a an the my your and & or of in to be le la les der die das el il
`);
