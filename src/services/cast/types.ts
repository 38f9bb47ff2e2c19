import type { CastDevice } from '@/domain/cast';
import type { Unsubscribe } from '../emitter';
import type { PlaybackController, PlaybackMedia } from '../playback/types';

export interface ReceiverStatus {
  /** `ended` means that the receiver played the film to its end. */
  state: 'buffering' | 'playing' | 'paused' | 'ended';
  positionSec: number;
  durationSec?: number;
  volume?: number;
}

/** One way of casting: Google Cast or a DLNA renderer. */
export interface CastProtocol extends PlaybackController {
  /** Searches until unsubscribed. `listener` receives the whole list on each change. */
  subscribeToDevices(listener: (devices: CastDevice[]) => void): Unsubscribe;
  /**
   * Connects, replaces the current cast and starts playing. A load can fail by
   * rejecting or by a later `failed` event. A replaced load rejects with `cancelled`.
   */
  loadMedia(device: CastDevice, media: PlaybackMedia): Promise<void>;
  /**
   * Resumes the events without reloading. Resolves with undefined if `device`
   * no longer plays `streamUrl`, and rejects if it does not answer.
   */
  rejoinSession(
    device: CastDevice,
    streamUrl: string,
  ): Promise<ReceiverStatus | undefined>;
}

/** Google's own device dialog, for a receiver that the app's chooser does not list. */
interface NativeCastDialog {
  /** Resolves with false if Google Cast is unavailable on this device. */
  showNativeDialog(): Promise<boolean>;
  /** Reports the device that the viewer chose in the dialog. */
  subscribeToNativeSelection(
    listener: (device: CastDevice) => void,
  ): Unsubscribe;
}

export type GoogleCastProtocol = CastProtocol & NativeCastDialog;

/** Routes each call to the protocol of the chosen device. */
export type CastService = CastProtocol & NativeCastDialog;
