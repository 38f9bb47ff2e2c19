import { decodeUrlPath, parseHttpUrl } from '@/domain/httpUrl';

export interface DirectoryEntry {
  /** Decoded, in Unicode form NFC. */
  name: string;
  /** Keeps the server's own encoding of the name. A directory's ends with a slash. */
  url: string;
  isDirectory: boolean;
  /** Present only if the listing gives the exact size. */
  sizeBytes?: number;
}

/** Matches a relative href of one path segment that `URL` would leave unchanged. */
const PLAIN_HREF = /^(?:\.\/)?([\w.~%!$&'()*+,;=@-]+\/?)$/;

/** Returns undefined unless `href` refers to a direct child of `directoryUrl`. */
export function resolveHref(
  href: string,
  directoryUrl: string,
): DirectoryEntry | undefined {
  // `URL` is slow on the phone, and nearly every href is plain.
  const segment =
    PLAIN_HREF.exec(href)?.[1] ?? findChildSegment(href, directoryUrl);
  if (!segment) return undefined;

  const isDirectory = segment.endsWith('/');
  const name = decodeUrlPath(isDirectory ? segment.slice(0, -1) : segment);
  if (name === '.' || name === '..' || name.includes('/')) return undefined;
  return { name: name.normalize(), url: directoryUrl + segment, isDirectory };
}

/** Compares two URLs without their queries, however their paths are percent-encoded. */
export function isSameLocation(firstUrl: string, secondUrl: string): boolean {
  return (
    firstUrl === secondUrl ||
    decodeUrlPath(removeQuery(firstUrl)) ===
      decodeUrlPath(removeQuery(secondUrl))
  );
}

function removeQuery(url: string): string {
  return url.replace(/[?#].*/, '');
}

function findChildSegment(
  href: string,
  directoryUrl: string,
): string | undefined {
  const url = parseHttpUrl(href, directoryUrl);
  if (!url) return undefined;
  const [, parentPath, segment] = /^(.*\/)([^/]+\/?)$/.exec(url.pathname) ?? [];
  return parentPath && isSameLocation(url.origin + parentPath, directoryUrl)
    ? segment
    : undefined;
}
