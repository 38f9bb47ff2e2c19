// Matches the scheme and authority, where brackets enclose an IPv6 address,
// or else one character that RFC 3986 forbids in a path or query.
const ORIGIN_OR_FORBIDDEN_CHARACTER =
  /^(\w+:\/\/[^/?]*)|[ "<>[\\\]^`{|}]|%(?![\da-f]{2})/gi;

/**
 * Escapes the characters that `URL` leaves as they are but native parsers do
 * not accept: java.net.URI throws, and iOS escapes the existing escapes again.
 */
export function escapeUrl(url: string): string {
  return url.replace(
    ORIGIN_OR_FORBIDDEN_CHARACTER,
    (character, origin?: string) => origin ?? encodeURIComponent(character),
  );
}
