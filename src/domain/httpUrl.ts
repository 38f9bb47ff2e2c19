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
