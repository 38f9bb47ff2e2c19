import type { CastDevice } from '@/domain/cast';
import { ServiceError } from '@/domain/failure';
import { parseHttpUrl } from '@/domain/httpUrl';
import type { PlaybackMedia } from '../playback/types';
import { isLoopbackHost } from './hostNames';

/** Throws if `device` cannot fetch the film, and omits a poster that it cannot fetch. */
export function prepareReceiverMedia(
  device: CastDevice,
  media: PlaybackMedia,
): PlaybackMedia {
  if (!canFetchUrl(device, media.url)) {
    throw new ServiceError(
      { kind: 'loopbackUrl' },
      `The media URL is local to this device: receiverHost=${device.host}`,
    );
  }
  if (requiresAuthentication(media)) {
    throw new ServiceError(
      { kind: 'receiverCannotAuthenticate' },
      'The media requires credentials, and a receiver cannot send them',
    );
  }
  return canFetchUrl(device, media.posterUrl ?? '')
    ? media
    : { ...media, posterUrl: undefined };
}

function canFetchUrl(device: CastDevice, url: string): boolean {
  const host = parseHttpUrl(url)?.hostname;
  if (!host) return false;
  return !isLoopbackHost(host) || isLoopbackHost(device.host);
}

function requiresAuthentication({ url, headers }: PlaybackMedia): boolean {
  const { username, password } = new URL(url);
  return (
    Boolean(username || password) ||
    Object.keys(headers).some(name => name.toLowerCase() === 'authorization')
  );
}
