import PQueue from 'p-queue';
import type { CastSession } from 'react-native-google-cast';
import { ServiceError } from '@/domain/failure';
import { rejectOnAbort, throwIfAborted } from '@/services/cancellation';
import { type Cast, createCastHolder } from '@/services/cast/createCastHolder';
import type { GoogleCastProtocol } from '@/services/cast/types';
import { createEmitter } from '@/services/emitter';
import type { PlaybackEvent } from '@/services/playback/types';
import { createReceiverControls } from './createReceiverControls';
import { createSessionConnector } from './createSessionConnector';
import {
  showNativeDialog,
  startDiscovery,
  subscribeToDevices,
} from './discovery';
import { pollUntilTruthy } from './foregroundTimeout';
import { fetchReceiverStatus } from './mediaStatus';
import { monitorPlayback, RESUME_TIMEOUT_MS } from './monitorPlayback';
import { sendLoadRequest } from './sendLoadRequest';
import { stopOwnMedia } from './stopOwnMedia';

export function createGoogleCastProtocol(): GoogleCastProtocol {
  const events = createEmitter<PlaybackEvent>();
  const castHolder = createCastHolder();
  const connector = createSessionConnector();
  /** The SDK has one session, so starting and ending it must not overlap. */
  const sessionQueue = new PQueue({ concurrency: 1 });

  async function isConnected({ device }: Cast): Promise<boolean> {
    return (await connector.getSession(device.id)) !== undefined;
  }

  /** Waits for the SDK to resume. Starting a session instead would replace whatever the TV shows. */
  async function waitForSession({
    device,
    signal,
  }: Cast): Promise<CastSession> {
    const session = await pollUntilTruthy(
      () => connector.getSession(device.id),
      RESUME_TIMEOUT_MS,
      signal,
    );
    throwIfAborted(signal);
    if (session) return session;
    throw new ServiceError(
      { kind: 'connectionLost' },
      `The Cast session did not resume: deviceId=${device.id}`,
    );
  }

  function attachToReceiver(cast: Cast, session: CastSession): void {
    if (cast.isMonitored) return;
    const { streamUrl, signal } = cast;
    cast.isMonitored = true;
    cast.ownUrls = [streamUrl];
    cast.controls = createReceiverControls(() => waitForSession(cast), signal);
    monitorPlayback({
      session,
      streamUrl,
      signal,
      isConnected: () => isConnected(cast),
      onEvent: events.emit,
      onFinalEvent(event) {
        cast.isMonitored = false;
        if (event.type === 'stopped') detachFromReceiver();
        events.emit(event);
      },
    });
  }

  /** Disconnects and leaves the receiver as it is. */
  function detachFromReceiver(): void {
    castHolder.clearCast();
    void sessionQueue.add(() => connector.endSession({ stopReceiver: false }));
  }

  return {
    ...castHolder.commands,
    subscribe: events.subscribe,
    subscribeToDevices,
    showNativeDialog,
    subscribeToNativeSelection: connector.subscribeToNativeSelection,

    async loadMedia(device, media) {
      const cast = castHolder.replaceCast(device, media.url);
      const { signal } = cast;
      const session = await rejectOnAbort(
        sessionQueue.add(() => connector.connectDevice(device.id, signal)),
        signal,
      );
      try {
        await sendLoadRequest(session, media, signal);
      } catch (error) {
        // A suspension can reject the pending request while the receiver continues to load.
        if (await isConnected(cast)) throw error;
      }
      throwIfAborted(signal);
      attachToReceiver(cast, session);
    },

    async rejoinSession(device, streamUrl) {
      const cast = castHolder.ensureCast(device, streamUrl);
      await startDiscovery();
      const session = await waitForSession(cast);
      const status = await fetchReceiverStatus(session, streamUrl);
      throwIfAborted(cast.signal);
      if (status && status.state !== 'ended') attachToReceiver(cast, session);
      else detachFromReceiver();
      return status;
    },

    async stopPlayback() {
      const cast = castHolder.clearCast();
      if (cast) await sessionQueue.add(() => stopOwnMedia(connector, cast));
    },
  };
}
