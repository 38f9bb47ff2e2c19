import {
  isPictureInPictureSupported,
  VideoView as ExpoVideoView,
} from 'expo-video';
import {
  type ReactElement,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
} from 'react';
import { Platform, View } from 'react-native';
import { MATROSKA_MIME_TYPE } from '@/domain/videoFile';
import { createEmitter } from '@/services/emitter';
import type {
  NativeComponents,
  VideoViewProps,
} from '@/services/nativeComponents/types';
import type { PlaybackEvent, VideoPlayer } from '@/services/playback/types';
import { AirPlayButton } from './AirPlayButton';
import { createVideoSession, type VideoSession } from './createVideoSession';

interface ExpoVideo extends Pick<
  NativeComponents,
  'VideoView' | 'AirPlayButton'
> {
  videoPlayer: VideoPlayer;
}

export function createExpoVideo(): ExpoVideo {
  const playbackEvents = createEmitter<PlaybackEvent>();
  const sessionChanges = createEmitter<void>();
  let session: VideoSession | undefined;
  let volume = 1;

  function releaseSession(): void {
    session?.releasePlayer();
    session = undefined;
    sessionChanges.emit();
  }

  const videoPlayer: VideoPlayer = {
    canPlayMimeType,
    supportsPictureInPicture: isPictureInPictureSupported,
    subscribe: playbackEvents.subscribe,
    async loadMedia(media) {
      releaseSession();
      session = createVideoSession(media, playbackEvents.emit);
      session.player.volume = volume;
      sessionChanges.emit();
      playbackEvents.emit({ type: 'volume', volume });
    },
    resumePlayback: async () => session?.resumePlayback(),
    pausePlayback: async () => session?.pausePlayback(),
    seekToPosition: async positionSec => session?.seekToPosition(positionSec),
    async setVolume(newVolume) {
      volume = newVolume;
      if (session) session.player.volume = volume;
    },
    stopPlayback: async () => releaseSession(),
  };

  function VideoView({ ref, style }: VideoViewProps): ReactElement {
    const current = useSyncExternalStore(
      sessionChanges.subscribe,
      () => session,
    );
    const viewRef = useRef<ExpoVideoView>(null);
    useImperativeHandle(ref, () => ({
      startPictureInPicture: async () =>
        viewRef.current?.startPictureInPicture(),
    }));

    // The Android view throws when its player becomes null, so each player has its own view.
    if (!current) return <View style={style} />;
    return (
      <ExpoVideoView
        key={current.id}
        ref={viewRef}
        player={current.player}
        style={style}
        contentFit="contain"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        allowsPictureInPicture
        startsPictureInPictureAutomatically
      />
    );
  }

  return {
    videoPlayer,
    VideoView,
    AirPlayButton: Platform.OS === 'ios' ? AirPlayButton : undefined,
  };
}

/** AVPlayer has no Matroska demuxer, whatever the codec. */
function canPlayMimeType(mimeType: string): boolean {
  return Platform.OS !== 'ios' || mimeType !== MATROSKA_MIME_TYPE;
}
