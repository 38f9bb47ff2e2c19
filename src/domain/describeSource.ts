import { decodeContainerPath } from './containerPath';
import { joinCaptionParts } from './formatting';
import type { Source } from './source';

/** Formats as "HTTP · 192.168.1.20/films/" or "DLNA · Video › Films". */
export function describeSource(source: Source): string {
  return joinCaptionParts([source.mode.toUpperCase(), describePath(source)]);
}

function describePath(source: Source): string {
  if (source.mode === 'http') {
    return source.baseUrl.replace(/^https?:\/\//, '').replaceAll('%20', ' ');
  }
  if (source.pinnedPath === undefined) return 'No folder pinned';
  return decodeContainerPath(source.pinnedPath).join(' › ') || 'Home';
}
