import type { CastDevice } from '@/domain/cast';
import type { GoogleCastProtocol, ReceiverStatus } from '@/services/cast/types';
import { createEmitter, type Unsubscribe } from '@/services/emitter';
import type { PlaybackMedia } from '@/services/playback/types';
import { FakePlayer } from './fakePlayer';

/** Stands in for either protocol. Its fields are the state of the TV. */
export class FakeCastProtocol extends FakePlayer implements GoogleCastProtocol {
  devices: CastDevice[] = [];
  private readonly nativeSelections = createEmitter<CastDevice>();

  subscribeToDevices(listener: (devices: CastDevice[]) => void): Unsubscribe {
    listener(this.devices);
    return () => {};
  }

  loadMedia(_device: CastDevice, media: PlaybackMedia): Promise<void> {
    return this.startMedia(media);
  }

  async rejoinSession(
    _device: CastDevice,
    streamUrl: string,
  ): Promise<ReceiverStatus | undefined> {
    await this.applyFaults();
    const { state, positionSec, durationSec, volume } = this;
    if (this.media?.url !== streamUrl) return undefined;
    return {
      state: state === 'idle' ? 'ended' : state,
      positionSec,
      durationSec,
      volume,
    };
  }

  /** Behaves as if the viewer chose the first device in Google's dialog. */
  async showNativeDialog(): Promise<boolean> {
    const [device] = this.devices;
    if (device) this.nativeSelections.emit(device);
    return device !== undefined;
  }

  subscribeToNativeSelection(
    listener: (device: CastDevice) => void,
  ): Unsubscribe {
    return this.nativeSelections.subscribe(listener);
  }
}
