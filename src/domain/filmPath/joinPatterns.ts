/** Returns the source of a group that matches any of `patterns`. */
export function joinPatterns(patterns: RegExp[]): string {
  return `(?:${patterns.map(pattern => pattern.source).join('|')})`;
}
