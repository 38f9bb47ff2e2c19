import { rejectOnAbort, throwIfAborted } from '../cancellation';
import { type Cast, createCastHolder } from '../cast/createCastHolder';
import type { CastProtocol } from '../cast/types';
import { createEmitter } from '../emitter';
import type { PlaybackEvent } from '../playback/types';
import type { UpnpTransport } from '../upnp/types';
import { createEndDetector } from './createEndDetector';
import {
  createRendererClient,
  type RendererClient,
} from './createRendererClient';
import { createRendererControls } from './createRendererControls';
import { subscribeToRenderers } from './discoverRenderers';
import { monitorPlayback } from './monitorPlayback';
import { retryQuery } from './rendererErrors';
import {
  fetchRendererServices,
  locateRendererServices,
} from './rendererServices';
import { startPlayback } from './startPlayback';
import { stopOwnMedia } from './stopOwnMedia';
import { hasOwnMedia, isNearEnd } from './transportStatus';

export function createDlnaRendererProtocol(
  transport: UpnpTransport,
): CastProtocol {
  const { httpClient } = transport;
  const events = createEmitter<PlaybackEvent>();
  const castHolder = createCastHolder();
  /** A load waits for these, since a late Stop would stop the new film. */
  const pendingStopsByDeviceId = new Map<string, Promise<unknown>>();

  function emitEvent(cast: Cast, event: PlaybackEvent): void {
    if (cast.signal.aborted) return;
    if (event.type === 'stopped') castHolder.clearCast();
    events.emit(event);
  }

  function attachToRenderer(cast: Cast, client: RendererClient): void {
    if (cast.isMonitored) return;
    const endDetector = createEndDetector(cast.streamUrl);
    const controls = createRendererControls(client, endDetector.recordSeek);
    cast.isMonitored = true;
    cast.ownUrls = [cast.streamUrl];
    cast.controls = controls;
    void monitorPlayback({
      client,
      controls,
      endDetector,
      onEvent: event => emitEvent(cast, event),
      signal: cast.signal,
    }).then(finalEvent => {
      if (cast.signal.aborted) return;
      cast.isMonitored = false;
      emitEvent(cast, finalEvent);
    });
  }

  return {
    ...castHolder.commands,
    subscribe: events.subscribe,
    subscribeToDevices: listener => subscribeToRenderers(transport, listener),

    async loadMedia(device, media) {
      const cast = castHolder.replaceCast(device, media.url);
      const { signal } = cast;
      const pendingStops = pendingStopsByDeviceId.get(device.id);
      if (pendingStops) await rejectOnAbort(pendingStops, signal);

      const services = await locateRendererServices(transport, device, signal);
      const client = createRendererClient(httpClient, services, signal);
      const result = await startPlayback(client, media, cast);
      throwIfAborted(signal);

      if (result === 'replacedByOtherSender') {
        emitEvent(cast, { type: 'stopped' });
        return;
      }
      if (result === 'startedWithoutSeek') {
        emitEvent(cast, {
          type: 'warning',
          failure: { kind: 'seekUnsupported' },
        });
      }
      attachToRenderer(cast, client);
    },

    async rejoinSession(device, streamUrl) {
      const cast = castHolder.ensureCast(device, streamUrl);
      const { signal } = cast;
      const services = await retryQuery(
        () => fetchRendererServices(httpClient, device, signal),
        signal,
      );
      const client = createRendererClient(httpClient, services, signal);
      const volume = await client.fetchVolume();
      const status = await retryQuery(client.fetchStatus, signal);
      throwIfAborted(signal);

      const isOwnMedia = hasOwnMedia(status, cast);
      const { state, positionSec = 0, durationSec } = status;
      if (isOwnMedia && state !== 'stopped') {
        attachToRenderer(cast, client);
        return { state, positionSec, durationSec, volume };
      }
      castHolder.clearCast();
      return isOwnMedia && isNearEnd(status)
        ? { state: 'ended', positionSec, durationSec }
        : undefined;
    },

    async stopPlayback() {
      const cast = castHolder.clearCast();
      if (!cast) return;
      const { id } = cast.device;
      const stopRequest = stopOwnMedia(httpClient, cast);
      pendingStopsByDeviceId.set(
        id,
        Promise.allSettled([pendingStopsByDeviceId.get(id), stopRequest]),
      );
      await stopRequest;
    },
  };
}
