import type { Credentials } from './credentials';
import { parseHttpUrl } from './httpUrl';

interface SourceAddress {
  /** Ends with a slash and never contains credentials. */
  baseUrl: string;
  credentials?: Credentials;
}

const HOST_AND_PORT = /(?:\[[\da-f:.]+\]|[^\s/\\?#@:]+)(?::\d{1,5})?/.source;

// `URL` misreads a typed password that contains "#", "?" or "/". Here the user
// information is the shortest prefix, possibly none, that a valid host follows.
const ADDRESS = new RegExp(
  `^(https?://)(?:(.*?)@)??(${HOST_AND_PORT}(?:[/\\\\].*|[?#][^@]*)?)$`,
  'i',
);

const LITERAL_PERCENT_SIGN = /%(?![\da-f]{2})/gi;

/** Parses a directory's address as typed or pasted. Returns undefined unless it is http(s). */
export function parseSourceAddress(text: string): SourceAddress | undefined {
  const [, scheme, userInfo, location] = ADDRESS.exec(text.trim()) ?? [];
  if (!location) return undefined;
  const url = parseHttpUrl(
    scheme + location.replace(LITERAL_PERCENT_SIGN, '%25'),
  );
  if (!url) return undefined;

  const baseUrl = url.origin + normalizeDirectoryPath(url.pathname);
  return userInfo
    ? { baseUrl, credentials: parseUserInfo(userInfo) }
    : { baseUrl };
}

/** One directory gets one spelling, so that a source added twice is recognised. */
function normalizeDirectoryPath(path: string): string {
  return `${path}/`
    .replace(/\/+/g, '/')
    .replace(/%../g, encodedByte => encodedByte.toUpperCase());
}

function parseUserInfo(userInfo: string): Credentials {
  const [username = '', ...passwordParts] = userInfo.split(':');
  return {
    username: decodeIfEncoded(username),
    password: decodeIfEncoded(passwordParts.join(':')),
  };
}

/** A pasted address is percent-encoded, while a typed one can contain a literal "%". */
function decodeIfEncoded(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}
