import type { PlaybackController } from '@/services/playback/types';
import type { StoreServices } from '@/services/types';
import type { PlaybackSession } from './slice';

export function getController(
  { device }: Pick<PlaybackSession, 'device'>,
  { castService, videoPlayer }: StoreServices,
): PlaybackController {
  return device ? castService : videoPlayer;
}
