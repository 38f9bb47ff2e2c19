import { ServiceError } from '@/domain/failure';
import { SOURCE_TIMEOUT_MS } from '@/domain/limits';
import type { HttpClient } from '../http/types';
import type { PlaybackMedia } from '../playback/types';
import { formatDuration } from '../upnp/duration';
import {
  type ActionArguments,
  type ActionResult,
  getFaultCode,
  invokeAction,
} from '../upnp/soap';
import type { UpnpService } from '../upnp/types';
import { formatDidlMetadata } from './formatDidlMetadata';
import {
  parseTransportStatus,
  parseUri,
  type TransportStatus,
} from './transportStatus';

export const QUERY_TIMEOUT_MS = 4000;
/** Some TVs answer a command only after the NAS has delivered data. */
const COMMAND_TIMEOUT_MS = SOURCE_TIMEOUT_MS;
const MAX_VOLUME_LEVEL = 100;

export interface RendererServices {
  avTransport: UpnpService;
  renderingControl?: UpnpService;
}

/** The SOAP actions of one renderer. */
export interface RendererClient {
  fetchStatus(): Promise<TransportStatus>;
  /** Resolves with undefined after any failure, since volume control is optional. */
  fetchVolume(): Promise<number | undefined>;
  sendMedia(media: PlaybackMedia): Promise<void>;
  sendPlay(): Promise<void>;
  sendPause(): Promise<void>;
  sendStop(): Promise<void>;
  sendSeek(positionSec: number): Promise<void>;
  sendVolume(volume: number): Promise<void>;
}

export function createRendererClient(
  httpClient: HttpClient,
  { avTransport, renderingControl }: RendererServices,
  signal?: AbortSignal,
): RendererClient {
  function queryTransport(actionName: string): Promise<ActionResult> {
    return invokeAction(
      httpClient,
      avTransport,
      actionName,
      { InstanceID: 0 },
      { timeoutMs: QUERY_TIMEOUT_MS, signal },
    );
  }

  async function sendTransportCommand(
    actionName: string,
    actionArguments?: ActionArguments,
  ): Promise<void> {
    await invokeAction(
      httpClient,
      avTransport,
      actionName,
      { InstanceID: 0, ...actionArguments },
      { timeoutMs: COMMAND_TIMEOUT_MS, signal },
    );
  }

  async function invokeVolumeAction(
    actionName: string,
    actionArguments?: ActionArguments,
  ): Promise<ActionResult> {
    if (!renderingControl) {
      throw new ServiceError(
        { kind: 'volumeUnsupported' },
        'The renderer has no RenderingControl service',
      );
    }
    return invokeAction(
      httpClient,
      renderingControl,
      actionName,
      { InstanceID: 0, Channel: 'Master', ...actionArguments },
      { timeoutMs: QUERY_TIMEOUT_MS, signal },
    );
  }

  return {
    async fetchStatus() {
      const status = parseTransportStatus(
        await queryTransport('GetTransportInfo'),
        await queryTransport('GetPositionInfo').catch(ignoreFault),
      );
      if (status.uri || status.state === 'stopped') return status;
      const mediaInfo = await queryTransport('GetMediaInfo').catch(ignoreFault);
      return { ...status, uri: parseUri(mediaInfo.CurrentURI) };
    },
    async fetchVolume() {
      const result = await invokeVolumeAction('GetVolume').catch(
        () => undefined,
      );
      const level = Number.parseInt(result?.CurrentVolume ?? '', 10);
      return level >= 0 ? Math.min(level / MAX_VOLUME_LEVEL, 1) : undefined;
    },
    sendMedia: media =>
      sendTransportCommand('SetAVTransportURI', {
        CurrentURI: media.url,
        CurrentURIMetaData: formatDidlMetadata(media),
      }),
    sendPlay: () => sendTransportCommand('Play', { Speed: 1 }),
    sendPause: () => sendTransportCommand('Pause'),
    sendStop: () => sendTransportCommand('Stop'),
    sendSeek: positionSec =>
      sendTransportCommand('Seek', {
        Unit: 'REL_TIME',
        Target: formatDuration(positionSec),
      }),
    async sendVolume(volume) {
      await invokeVolumeAction('SetVolume', {
        DesiredVolume: Math.round(volume * MAX_VOLUME_LEVEL),
      });
    },
  };
}

/** Treats a SOAP fault as an empty result, and rethrows any other error. */
export function ignoreFault(error: unknown): ActionResult {
  if (getFaultCode(error) === undefined) throw error;
  return {};
}
