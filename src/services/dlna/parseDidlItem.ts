import type { ScannedFile } from '@/domain/film';
import { groupItems } from '@/domain/groupItems';
import { parseHttpUrl } from '@/domain/httpUrl';
import {
  getVideoMimeType,
  isSystemEntry,
  isVideoFileName,
} from '@/domain/videoFile';
import { parseDuration } from '../upnp/duration';
import {
  getLocalName,
  getText,
  listChildren,
  type XmlElement,
} from '../upnp/xml';
import { addSizeToPath, getFileKey } from './fileIdentity';

export interface DidlContext {
  containerId: string;
  /** The base of a relative URL. */
  baseUrl: string;
}

const SECONDS_PER_MINUTE = 60;
const FALLBACK_TITLE = 'Untitled';

/** Every usual video extension, so that "Alien.avi" has one and "Alien.1979" has none. */
const ANY_VIDEO_EXTENSION =
  /\.(3gp|asf|avi|divx|flv|iso|m2ts|m4v|mkv|mov|mp4|mpe?g|mts|og[mv]|rmvb|ts|vob|webm|wmv)$/i;

const EXTENSIONS_BY_MIME_TYPE = new Map([
  ['video/mp4', '.mp4'],
  ['video/x-m4v', '.m4v'],
  ['video/matroska', '.mkv'],
  ['video/x-matroska', '.mkv'],
  ['video/x-mkv', '.mkv'],
]);

/** `URL` is slow on the phone, and a URL of this form needs no parsing. */
const PLAIN_HTTP_URL = /^https?:\/\/[\w.-]+(:\d{1,5})?\/[!-~]*$/;

/** Returns undefined unless the original file of `item` is an .mp4, .m4v or .mkv video. */
export function parseDidlItem(
  item: XmlElement,
  { containerId, baseUrl }: DidlContext,
): ScannedFile | undefined {
  const properties = groupItems(listChildren(item), getLocalName);
  const resources = properties.get('res') ?? [];
  const resource = resources.find(isOriginalVideo);
  const streamUrl = getHttpUrl(resource, baseUrl);
  if (!resource || !streamUrl) return undefined;

  const title = getText(properties.get('title')?.[0]).normalize('NFC');
  const hasTitle = title.trim() !== '';
  const fileName = getFileName(
    hasTitle ? title : FALLBACK_TITLE,
    streamUrl,
    resource,
  );
  if (!fileName || isSystemEntry(fileName)) return undefined;

  const file: ScannedFile = {
    relativePath: fileName,
    fileName,
    streamUrl,
    mimeType: getVideoMimeType(fileName),
    containerId,
    sizeBytes: parsePositiveInteger(resource.attributes.size),
    runtimeMin: getRuntimeMin(resource),
  };
  const artwork = properties.get('albumArtURI')?.[0] ?? resources.find(isImage);
  const artworkUrl = getHttpUrl(artwork, baseUrl);
  if (artworkUrl) file.thumbnailUrl = addFileFragment(artworkUrl, file);
  return hasTitle ? file : addSizeToPath(file);
}

/** Servers also write 0 or -1 for a number that they do not know. */
export function parsePositiveInteger(
  text: string | null | undefined,
): number | undefined {
  const value = Number(text);
  return Number.isSafeInteger(value) && value > 0 ? value : undefined;
}

/** `DLNA.ORG_CI=1` marks a transcode. rygel offers an MP4 transcode of every .avi file. */
function isOriginalVideo(resource: XmlElement): boolean {
  return (
    getHttpMimeType(resource).startsWith('video/') &&
    !/DLNA\.ORG_CI=0?1/i.test(resource.attributes.protocolInfo ?? '')
  );
}

function isImage(resource: XmlElement): boolean {
  return getHttpMimeType(resource).startsWith('image/');
}

/** protocolInfo has the form "protocol:network:MIME type:flags". */
function getHttpMimeType({ attributes }: XmlElement): string {
  const match = /^http-get:[^:]*:([^:;]*)/i.exec(attributes.protocolInfo ?? '');
  return match?.[1]?.toLowerCase() ?? '';
}

function getHttpUrl(
  element: XmlElement | undefined,
  baseUrl: string,
): string | undefined {
  const reference = getText(element).trim();
  if (reference === '') return undefined;
  return PLAIN_HTTP_URL.test(reference)
    ? reference
    : parseHttpUrl(reference, baseUrl)?.href;
}

/** Many servers omit the extension from the title, and some from the URL too. */
function getFileName(
  title: string,
  streamUrl: string,
  resource: XmlElement,
): string | undefined {
  const [urlPath = ''] = streamUrl.split('?', 1);
  const urlExtension = ANY_VIDEO_EXTENSION.exec(urlPath)?.[0].toLowerCase();
  if (urlExtension && !isVideoFileName(urlExtension)) return undefined;
  if (isVideoFileName(title)) return title;
  // The URL outranks any other ending of the title: minidlna lists "Heat.1995.DivX.mkv" as "Heat.1995.DivX".
  if (urlExtension) return title + urlExtension;
  if (ANY_VIDEO_EXTENSION.test(title)) return undefined;

  const extension = EXTENSIONS_BY_MIME_TYPE.get(getHttpMimeType(resource));
  return extension && title + extension;
}

function getRuntimeMin({ attributes }: XmlElement): number | undefined {
  const durationSec = parseDuration(attributes.duration ?? '') ?? 0;
  return Math.round(durationSec / SECONDS_PER_MINUTE) || undefined;
}

/**
 * Images are cached by URL, and after a database rebuild minidlna gives an old
 * artwork URL to another film. A fragment is not sent to the server.
 */
function addFileFragment(url: string, file: ScannedFile): string {
  // encodeURIComponent throws on an unpaired surrogate.
  const fileKey = getFileKey(file).replace(/[\ud800-\udfff]/gu, '');
  return `${url}#${encodeURIComponent(fileKey)}`;
}
