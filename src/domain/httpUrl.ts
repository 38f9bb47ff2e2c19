/** Resolves `reference` against `baseUrl`. Returns undefined unless the result is an http(s) URL. */
export function parseHttpUrl(
  reference: string,
  baseUrl?: string,
): URL | undefined {
  try {
    const url = new URL(reference, baseUrl);
    return ['http:', 'https:'].includes(url.protocol) ? url : undefined;
  } catch {
    return undefined;
  }
}

export function decodeUrlPath(path: string): string {
  try {
    return decodeURIComponent(path);
  } catch {
    // A server escapes a name's bytes as they are, and old volumes store Latin-1.
    return unescape(path);
  }
}
