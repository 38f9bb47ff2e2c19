import type { PlaybackMedia } from '../playback/types';
import { escapeXml } from '../upnp/xml';

// Some TVs enable pause and seek only with OP=01 (byte ranges). The flags are streaming
// and background transfer, connection stalling and DLNA 1.5. DLNA.ORG_PN is
// omitted, since the file's profile is unknown.
const DLNA_FEATURES =
  'DLNA.ORG_OP=01;DLNA.ORG_CI=0;DLNA.ORG_FLAGS=01700000000000000000000000000000';

export function formatDidlMetadata({
  url,
  mimeType,
  title,
  posterUrl,
}: PlaybackMedia): string {
  const protocolInfo = `http-get:*:${mimeType}:${DLNA_FEATURES}`;
  return [
    '<DIDL-Lite xmlns="urn:schemas-upnp-org:metadata-1-0/DIDL-Lite/"',
    ' xmlns:dc="http://purl.org/dc/elements/1.1/"',
    ' xmlns:upnp="urn:schemas-upnp-org:metadata-1-0/upnp/">',
    '<item id="1" parentID="0" restricted="1">',
    `<dc:title>${escapeXml(title)}</dc:title>`,
    '<upnp:class>object.item.videoItem</upnp:class>',
    posterUrl
      ? `<upnp:albumArtURI>${escapeXml(posterUrl)}</upnp:albumArtURI>`
      : '',
    `<res protocolInfo="${escapeXml(protocolInfo)}">${escapeXml(url)}</res>`,
    '</item></DIDL-Lite>',
  ].join('');
}
