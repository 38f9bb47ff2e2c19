import GoogleCast, {
  type CastSession,
  CastState,
} from 'react-native-google-cast';
import type { CastDevice } from '@/domain/cast';
import { ServiceError } from '@/domain/failure';
import { createEmitter, type Unsubscribe } from '@/services/emitter';
import { hasVideoOutput, startDiscovery, toCastDevice } from './discovery';
import { pollUntilTruthy } from './foregroundTimeout';

const DISCOVERY_TIMEOUT_MS = 10_000;
/** A TV in standby has to wake up and launch the receiver application. */
const START_TIMEOUT_MS = 30_000;
const TRANSITION_TIMEOUT_MS = 5000;

interface Connection {
  session: CastSession;
  deviceId: string;
}

/** Manages the SDK's single session. It knows nothing about media. */
export interface SessionConnector {
  /** Resolves with undefined unless `deviceId` is connected and not suspended. */
  getSession(deviceId: string): Promise<CastSession | undefined>;
  /** Lets a start or resume that is in progress finish, then returns the connection. */
  getSettledConnection(signal?: AbortSignal): Promise<Connection | undefined>;
  /** Reuses the session with `deviceId`, or starts one, which replaces the TV's current app. */
  connectDevice(deviceId: string, signal: AbortSignal): Promise<CastSession>;
  endSession(options: { stopReceiver: boolean }): Promise<void>;
  subscribeToNativeSelection(
    listener: (device: CastDevice) => void,
  ): Unsubscribe;
}

export function createSessionConnector(): SessionConnector {
  const sessionManager = GoogleCast.getSessionManager();
  const nativeSelections = createEmitter<CastDevice>();
  let isSuspended = false;
  /** Distinguishes the app's own `startSession` from a choice in Google's dialog. */
  let isStartRequested = false;

  sessionManager.onSessionSuspended(() => (isSuspended = true));
  sessionManager.onSessionResumed(() => (isSuspended = false));
  sessionManager.onSessionEnded(() => (isSuspended = false));
  sessionManager.onSessionStarted(session => {
    if (!isStartRequested) void reportNativeSelection(session);
    isStartRequested = false;
    isSuspended = false;
  });

  async function reportNativeSelection(session: CastSession): Promise<void> {
    const device = await session.getCastDevice().catch(() => null);
    if (device && hasVideoOutput(device)) {
      nativeSelections.emit(toCastDevice(device));
    }
  }

  // Android emits no event after a failed resume, so the cast state is checked too.
  async function getConnection(): Promise<Connection | undefined> {
    const castState = await GoogleCast.getCastState();
    if (isSuspended || castState !== CastState.CONNECTED) return undefined;
    const session = await sessionManager.getCurrentCastSession();
    const device = await session?.getCastDevice().catch(() => null);
    return session && device
      ? { session, deviceId: device.deviceId }
      : undefined;
  }

  async function getSession(
    deviceId: string,
  ): Promise<CastSession | undefined> {
    const connection = await getConnection();
    return connection?.deviceId === deviceId ? connection.session : undefined;
  }

  async function getSettledConnection(
    signal?: AbortSignal,
  ): Promise<Connection | undefined> {
    await pollUntilTruthy(
      async () =>
        !isSuspended &&
        (await GoogleCast.getCastState()) !== CastState.CONNECTING,
      TRANSITION_TIMEOUT_MS,
      signal,
    );
    return getConnection();
  }

  async function startSession(
    deviceId: string,
    signal: AbortSignal,
  ): Promise<CastSession> {
    let startError: string | undefined;
    const subscription = sessionManager.onSessionStartFailed((_, error) => {
      startError = error;
    });
    isStartRequested = true;
    try {
      await startDiscovery();
      // The result is falsy until the SDK has discovered the device.
      const isStarting = await pollUntilTruthy(
        () => sessionManager.startSession(deviceId),
        DISCOVERY_TIMEOUT_MS,
        signal,
      );
      if (!isStarting) throw createStartError(deviceId, 'not discovered');

      const session = await pollUntilTruthy(
        async () => {
          if (startError) throw createStartError(deviceId, startError);
          return isStartRequested ? undefined : getSession(deviceId);
        },
        START_TIMEOUT_MS,
        signal,
      );
      if (!session) throw createStartError(deviceId, 'timeout');
      return session;
    } catch (error) {
      await endSession({ stopReceiver: false });
      throw error;
    } finally {
      isStartRequested = false;
      subscription.remove();
    }
  }

  async function endSession({
    stopReceiver,
  }: {
    stopReceiver: boolean;
  }): Promise<void> {
    await sessionManager.endCurrentSession(stopReceiver);
    // That call resolves before the session has ended, and iOS starts no session until it has.
    await pollUntilTruthy(
      async () => !(await sessionManager.getCurrentCastSession()),
      TRANSITION_TIMEOUT_MS,
    );
    isSuspended = false;
  }

  return {
    getSession,
    getSettledConnection,
    async connectDevice(deviceId, signal) {
      const connection = await getSettledConnection(signal);
      if (connection?.deviceId === deviceId) return connection.session;
      await endSession({ stopReceiver: false });
      return startSession(deviceId, signal);
    },
    endSession,
    subscribeToNativeSelection: nativeSelections.subscribe,
  };
}

function createStartError(deviceId: string, cause: string): ServiceError {
  return new ServiceError(
    { kind: 'receiverUnreachable' },
    `The Cast session did not start: deviceId=${deviceId}, cause=${cause}`,
  );
}
