import {
  type CastSession,
  type MediaLoadRequest,
  MediaStreamType,
} from 'react-native-google-cast';
import { escapeUrl } from '@/domain/escapeUrl';
import { ServiceError } from '@/domain/failure';
import { rejectOnAbort, throwIfAborted } from '@/services/cancellation';
import { LOAD_TIMEOUT_MS } from '@/services/cast/timeouts';
import type { PlaybackMedia } from '@/services/playback/types';
import { rejectOnTimeout } from './foregroundTimeout';
import { getFilmState } from './mediaStatus';

/** Resolves when the receiver accepts the request. The load can still fail after that. */
export async function sendLoadRequest(
  { client }: CastSession,
  media: PlaybackMedia,
  signal: AbortSignal,
): Promise<void> {
  throwIfAborted(signal);
  let subscription: { remove(): void } | undefined;
  const response = new Promise<void>((resolve, reject) => {
    // The error status can precede the response, which then still reports success.
    subscription = client.onMediaStatusUpdated(status => {
      if (getFilmState(status, media.url) === 'error') {
        reject(new Error('idleReason=error'));
      }
    });
    client.loadMedia(createLoadRequest(media)).then(resolve, reject);
  });

  try {
    await rejectOnTimeout(rejectOnAbort(response, signal), LOAD_TIMEOUT_MS);
  } catch (error) {
    throwIfAborted(signal);
    throw new ServiceError(
      { kind: 'receiverLoadFailed' },
      `The Cast load request failed: cause=${String(error)}`,
    );
  } finally {
    subscription?.remove();
  }
}

// Android reads every key that is present, so an absent value must omit its key.
// `mediaTracks` is omitted because it makes the receiver require CORS headers.
function createLoadRequest(media: PlaybackMedia): MediaLoadRequest {
  const { url, title, year, posterUrl } = media;
  return {
    autoplay: true,
    startTime: media.startPositionSec,
    mediaInfo: {
      contentId: url,
      contentUrl: escapeUrl(url),
      contentType: media.mimeType,
      streamType: MediaStreamType.BUFFERED,
      metadata: {
        type: 'movie',
        title,
        ...(year ? { subtitle: String(year) } : {}),
        ...(posterUrl ? { images: [{ url: escapeUrl(posterUrl) }] } : {}),
      },
    },
  };
}
