import type { Failure } from '@/domain/failure';
import type { Unsubscribe } from '../emitter';
import type { RemoteFile } from '../http/types';

export interface PlaybackMedia extends RemoteFile {
  mimeType: string;
  title: string;
  year?: number;
  posterUrl?: string;
  startPositionSec: number;
}

export type PlaybackEvent =
  | { type: 'state'; state: 'buffering' | 'playing' | 'paused' | 'ended' }
  /** Carries real positions only, never the 0 of an idle or loading player. */
  | { type: 'progress'; positionSec: number; durationSec?: number }
  | { type: 'volume'; volume: number }
  /** Playback continues despite `failure`, for example after a refused resume seek. */
  | { type: 'warning'; failure: Failure }
  /** Playback was stopped on the TV, or another sender took over. */
  | { type: 'stopped' }
  | { type: 'failed'; failure: Failure };

/** The controls that the local player and both cast protocols share. */
export interface PlaybackController {
  resumePlayback(): Promise<void>;
  pausePlayback(): Promise<void>;
  seekToPosition(positionSec: number): Promise<void>;
  /** `volume` ranges from 0 to 1. */
  setVolume(volume: number): Promise<void>;
  /** Also cancels a pending load. No event follows. */
  stopPlayback(): Promise<void>;
  subscribe(listener: (event: PlaybackEvent) => void): Unsubscribe;
}

export interface VideoPlayer extends PlaybackController {
  canPlayMimeType(mimeType: string): boolean;
  supportsPictureInPicture(): boolean;
  /** Replaces the current film and starts playing. */
  loadMedia(media: PlaybackMedia): Promise<void>;
}
