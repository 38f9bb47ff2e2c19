import { joinPatterns } from './joinPatterns';

const PREFIX_FORMS = [
  // A site: "www.example.info - ", "example.com - " or "(example.org) ".
  /[wW]{2,3}\d?[. ][\w-]+(?:[. ][a-zA-Z]{2,12}){1,2}[ ._]+-+[ ._]*/,
  /[wW]{3}\.[\w-]+\.[a-zA-Z]{2,6}[ ._@-]+/,
  /[\w-]+\.(?:com|net|org|info|xyz|to|cc|tv|ru|ws)(?: - |@|_)/,
  /\([\w-]+(?:\.[\w-]{2,})+\)[ ._-]*/,
  // A channel: "@name - ".
  /@\w+ - /,
  // A language: "ITA - ".
  /(?:DE|EN|ENG|ES|ESP|FR|GER|ITA|NL|PL|RUS)[ ._]-[ ._]/,
  // A format in parentheses: "(DivX - ITA) ".
  /\((?:Div[xX]|Xvi[dD]|DVD|Hi10|\d{3,4}p)[^)]*\)[ ._-]*/,
  // The group in a name that consists of brackets: "[Group][Title][720p]".
  /\[[^\]]*\](?=(?:\[[^\]]*\])+$)/,
  // Release groups in brackets, but neither a year nor a short title with a sequel number ("[REC] 2").
  /(?!\[\d{4}\]|\[[a-zA-Z]{1,3}\][ ._]?[2-9²³⁴](?:$|[ ._:]))(?:[[【{][^\]】}]*[\]】}][ ._-]*)+/,
  // A position in a list: "2. ", "(2) " or "02 - ".
  /(?:\d{1,3}\. |\(\d\d?\) ?|0\d{1,2}[ ._]?[.)-][ ._]?)(?!\d)/,
  // A format by which the files are sorted: "4K - ".
  /(?:(?:\d{3,4}p|4[kK]|[xXhH]26[45]|HEVC)[ ._-]+)+/,
];
const PREFIX = new RegExp(`^${joinPatterns(PREFIX_FORMS)}`);

export function removePrefix(name: string): string {
  return name.replace(PREFIX, '');
}
