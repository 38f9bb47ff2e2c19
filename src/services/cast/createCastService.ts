import type { CastDevice } from '@/domain/cast';
import { type Failure, ServiceError } from '@/domain/failure';
import { parseHttpUrl } from '@/domain/httpUrl';
import type { Unsubscribe } from '../emitter';
import { isLanOnlyHostName } from './hostNames';
import { prepareReceiverMedia } from './receiverMedia';
import type { CastProtocol, CastService, GoogleCastProtocol } from './types';

interface CastProtocols {
  googleCast: GoogleCastProtocol;
  dlna: CastProtocol;
}

interface ActiveCast {
  device: CastDevice;
  streamUrl: string;
}

const PROTOCOL_NAMES = ['googleCast', 'dlna'] as const;

export function createCastService(protocols: CastProtocols): CastService {
  let activeCast: ActiveCast | undefined;

  function activateCast(cast: ActiveCast): CastProtocol {
    const previousDevice = activeCast?.device;
    activeCast = cast;
    if (previousDevice && !isSameDevice(previousDevice, cast.device)) {
      protocols[previousDevice.protocol].stopPlayback().catch(() => {
        // An unreachable previous receiver must neither delay nor fail the new cast.
      });
    }
    return protocols[cast.device.protocol];
  }

  function getActiveProtocol(): CastProtocol {
    if (!activeCast) {
      throw new ServiceError({ kind: 'connectionLost' }, 'No cast is active');
    }
    return protocols[activeCast.device.protocol];
  }

  return {
    subscribeToDevices(listener) {
      const devices: Record<keyof CastProtocols, CastDevice[]> = {
        googleCast: [],
        dlna: [],
      };
      return subscribeToEachProtocol(name =>
        protocols[name].subscribeToDevices(protocolDevices => {
          devices[name] = protocolDevices;
          listener([...devices.googleCast, ...devices.dlna]);
        }),
      );
    },

    subscribe: listener =>
      subscribeToEachProtocol(name =>
        protocols[name].subscribe(event => {
          if (activeCast?.device.protocol !== name) return;
          listener(
            event.type === 'failed'
              ? { ...event, failure: refineFailure(event.failure, activeCast) }
              : event,
          );
        }),
      ),

    async loadMedia(device, media) {
      const receiverMedia = prepareReceiverMedia(device, media);
      const cast = { device, streamUrl: media.url };
      try {
        await activateCast(cast).loadMedia(device, receiverMedia);
      } catch (error) {
        if (!(error instanceof ServiceError)) throw error;
        throw new ServiceError(
          refineFailure(error.failure, cast),
          error.message,
        );
      }
    },

    rejoinSession: (device, streamUrl) =>
      activateCast({ device, streamUrl }).rejoinSession(device, streamUrl),

    async stopPlayback() {
      const device = activeCast?.device;
      activeCast = undefined;
      if (device) await protocols[device.protocol].stopPlayback();
    },

    resumePlayback: async () => getActiveProtocol().resumePlayback(),
    pausePlayback: async () => getActiveProtocol().pausePlayback(),
    seekToPosition: async positionSec =>
      getActiveProtocol().seekToPosition(positionSec),
    setVolume: async volume => getActiveProtocol().setVolume(volume),
    showNativeDialog: () => protocols.googleCast.showNativeDialog(),
    subscribeToNativeSelection: listener =>
      protocols.googleCast.subscribeToNativeSelection(listener),
  };
}

function subscribeToEachProtocol(
  subscribe: (name: keyof CastProtocols) => Unsubscribe,
): Unsubscribe {
  const unsubscribers = PROTOCOL_NAMES.map(subscribe);
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}

function isSameDevice(first: CastDevice, second: CastDevice): boolean {
  return first.protocol === second.protocol && first.id === second.id;
}

/** A Google Cast receiver uses public DNS, and reports a failed lookup as a generic load error. */
function refineFailure(
  failure: Failure,
  { device, streamUrl }: ActiveCast,
): Failure {
  if (failure.kind !== 'receiverLoadFailed') return failure;
  const host = parseHttpUrl(streamUrl)?.hostname;
  return device.protocol === 'googleCast' && host && isLanOnlyHostName(host)
    ? { kind: 'receiverCannotResolveHost' }
    : failure;
}
