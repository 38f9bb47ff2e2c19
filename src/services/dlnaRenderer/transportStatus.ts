import type { Cast } from '../cast/createCastHolder';
import { parseDuration } from '../upnp/duration';
import type { ActionResult } from '../upnp/soap';

/** A poll can miss the last seconds, and the reported duration is approximate. */
const END_TOLERANCE_SEC = 10;

export interface TransportStatus {
  state: 'buffering' | 'playing' | 'paused' | 'stopped';
  hasError: boolean;
  /** Each of these is undefined if the renderer does not report it. */
  uri?: string;
  positionSec?: number;
  durationSec?: number;
}

export function parseTransportStatus(
  transportInfo: ActionResult,
  positionInfo: ActionResult,
): TransportStatus {
  return {
    state: parseTransportState(transportInfo.CurrentTransportState),
    hasError: transportInfo.CurrentTransportStatus?.trim() === 'ERROR_OCCURRED',
    uri: parseUri(positionInfo.TrackURI),
    positionSec: parseDuration(positionInfo.RelTime),
    durationSec: parseDuration(positionInfo.TrackDuration) || undefined,
  };
}

export function parseUri(text = ''): string | undefined {
  const uri = text.trim();
  return uri === '' || uri === 'NOT_IMPLEMENTED' ? undefined : uri;
}

/** Tells whether the renderer reports a URI, and it is none of `ownUrls`. */
export function hasOtherMedia(
  { uri }: TransportStatus,
  ownUrls: string[],
): boolean {
  return (
    uri !== undefined && !ownUrls.map(normalizeUri).includes(normalizeUri(uri))
  );
}

/** If the renderer reports no URI, only uninterrupted monitoring identifies the media. */
export function hasOwnMedia(
  status: TransportStatus,
  { ownUrls, isMonitored }: Cast,
): boolean {
  return status.uri ? !hasOtherMedia(status, ownUrls) : isMonitored;
}

export function isNearEnd({
  positionSec = 0,
  durationSec = Infinity,
}: Pick<TransportStatus, 'positionSec' | 'durationSec'>): boolean {
  return positionSec > 0 && positionSec >= durationSec - END_TOLERANCE_SEC;
}

function parseTransportState(text = ''): TransportStatus['state'] {
  switch (text.trim()) {
    case 'PLAYING':
      return 'playing';
    case 'PAUSED_PLAYBACK':
      return 'paused';
    case 'STOPPED':
    case 'NO_MEDIA_PRESENT':
      return 'stopped';
    default:
      // TRANSITIONING, or a vendor's state such as LG_TRANSITIONING.
      return 'buffering';
  }
}

/** A renderer can return a URI with a different percent-encoding. */
function normalizeUri(uri: string): string {
  try {
    return decodeURIComponent(uri);
  } catch {
    return uri;
  }
}
