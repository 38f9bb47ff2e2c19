import type { CastDevice } from '@/domain/cast';
import { ServiceError } from '@/domain/failure';
import type { PlaybackController } from '../playback/types';

export interface ReceiverControls {
  setPaused(isPaused: boolean): Promise<void>;
  seekToPosition(positionSec: number): Promise<void>;
  setVolume(volume: number): Promise<void>;
}

/** One film on one device. */
export interface Cast {
  device: CastDevice;
  streamUrl: string;
  /** `streamUrl` and, until it has loaded, the URLs of the casts that it replaces. */
  ownUrls: string[];
  /** Aborts when the cast is replaced or cleared. */
  signal: AbortSignal;
  /** Set once the receiver holds the film. */
  controls?: ReceiverControls;
  /** True from the end of the load or rejoin until the final event. */
  isMonitored: boolean;
}

/** Holds a protocol's current cast. */
interface CastHolder {
  replaceCast(device: CastDevice, streamUrl: string): Cast;
  /** Returns the current cast if it has this `device` and `streamUrl`, and replaces it otherwise. */
  ensureCast(device: CastDevice, streamUrl: string): Cast;
  clearCast(): Cast | undefined;
  commands: Omit<PlaybackController, 'stopPlayback' | 'subscribe'>;
}

export function createCastHolder(): CastHolder {
  let currentCast: Cast | undefined;
  let abortController: AbortController | undefined;

  function replaceCast(device: CastDevice, streamUrl: string): Cast {
    const replacedUrls = clearCast()?.ownUrls ?? [];
    abortController = new AbortController();
    currentCast = {
      device,
      streamUrl,
      ownUrls: [streamUrl, ...replacedUrls],
      signal: abortController.signal,
      isMonitored: false,
    };
    return currentCast;
  }

  function clearCast(): Cast | undefined {
    const cast = currentCast;
    currentCast = undefined;
    abortController?.abort();
    return cast;
  }

  function getControls(): ReceiverControls {
    if (currentCast?.controls) return currentCast.controls;
    throw new ServiceError({ kind: 'commandRejected' }, 'No media is loaded');
  }

  return {
    replaceCast,
    ensureCast: (device, streamUrl) =>
      currentCast?.device.id === device.id &&
      currentCast.streamUrl === streamUrl
        ? currentCast
        : replaceCast(device, streamUrl),
    clearCast,
    commands: {
      resumePlayback: async () => getControls().setPaused(false),
      pausePlayback: async () => getControls().setPaused(true),
      seekToPosition: async positionSec =>
        getControls().seekToPosition(Math.max(0, positionSec)),
      setVolume: async volume =>
        getControls().setVolume(Math.max(0, Math.min(volume, 1))),
    },
  };
}
