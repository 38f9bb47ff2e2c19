import { createEmitter, type Unsubscribe } from '@/services/emitter';
import type {
  PlaybackController,
  PlaybackEvent,
  PlaybackMedia,
} from '@/services/playback/types';
import { FaultInjector } from './faultInjector';

/** What the fake TVs and the fake video player share. Time passes only through `advanceTime`. */
export class FakePlayer extends FaultInjector implements PlaybackController {
  media: PlaybackMedia | undefined;
  state: 'idle' | 'playing' | 'paused' = 'idle';
  positionSec = 0;
  durationSec = 7020;
  volume = 0.5;
  loadCount = 0;
  private readonly events = createEmitter<PlaybackEvent>();

  async resumePlayback(): Promise<void> {
    await this.applyFaults();
    this.setState('playing');
  }

  async pausePlayback(): Promise<void> {
    await this.applyFaults();
    this.setState('paused');
  }

  async seekToPosition(positionSec: number): Promise<void> {
    await this.applyFaults();
    this.setPosition(positionSec);
  }

  async setVolume(volume: number): Promise<void> {
    await this.applyFaults();
    this.volume = volume;
    this.emitEvent({ type: 'volume', volume });
  }

  async stopPlayback(): Promise<void> {
    this.state = 'idle';
    this.media = undefined;
  }

  subscribe(listener: (event: PlaybackEvent) => void): Unsubscribe {
    return this.events.subscribe(listener);
  }

  emitEvent(event: PlaybackEvent): void {
    this.events.emit(event);
  }

  advanceTime(elapsedSec: number): void {
    if (this.state !== 'playing') return;
    this.setPosition(Math.min(this.positionSec + elapsedSec, this.durationSec));
    if (this.positionSec === this.durationSec) {
      this.state = 'idle';
      this.emitEvent({ type: 'state', state: 'ended' });
    }
  }

  protected async startMedia(media: PlaybackMedia): Promise<void> {
    this.media = media;
    this.loadCount += 1;
    await this.applyFaults();
    if (this.media !== media) return;
    this.emitEvent({ type: 'volume', volume: this.volume });
    this.setState('playing');
    this.setPosition(media.startPositionSec);
  }

  private setState(state: 'playing' | 'paused'): void {
    this.state = state;
    this.emitEvent({ type: 'state', state });
  }

  private setPosition(positionSec: number): void {
    this.positionSec = positionSec;
    const { durationSec } = this;
    this.emitEvent({ type: 'progress', positionSec, durationSec });
  }
}
