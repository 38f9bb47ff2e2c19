import type { PlaybackMedia, VideoPlayer } from '@/services/playback/types';
import { FakePlayer } from './fakePlayer';

export class FakeVideoPlayer extends FakePlayer implements VideoPlayer {
  unsupportedMimeType: string | undefined;

  canPlayMimeType(mimeType: string): boolean {
    return mimeType !== this.unsupportedMimeType;
  }

  supportsPictureInPicture(): boolean {
    return true;
  }

  loadMedia(media: PlaybackMedia): Promise<void> {
    return this.startMedia(media);
  }
}
