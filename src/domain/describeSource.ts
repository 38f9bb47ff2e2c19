import { decodeContainerPath } from './containerPath';
import { joinCaptionParts } from './formatting';
import { decodeUrlPath } from './httpUrl';
import type { Source } from './source';

/** Formats as "HTTP · 192.168.1.20/films/" or "DLNA · Video › Films". */
export function describeSource(source: Source): string {
  return joinCaptionParts([source.mode.toUpperCase(), describePath(source)]);
}

export function describePath(source: Source): string {
  if (source.mode === 'http') {
    return decodeUrlPath(source.baseUrl.replace(/^https?:\/\//, ''));
  }
  if (source.pinnedPath === undefined) return 'No folder pinned';
  return decodeContainerPath(source.pinnedPath).join(' › ') || 'Home';
}

/** Names an HTTP source after its directory, or after its server if it has none. */
export function createDefaultName(baseUrl: string): string {
  const { hostname, pathname } = new URL(baseUrl);
  const directoryName = decodeUrlPath(pathname.split('/').at(-2) ?? '');
  return (
    directoryName.replace(/^./, letter => letter.toUpperCase()) || hostname
  );
}
