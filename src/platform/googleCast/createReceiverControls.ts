import type { CastSession } from 'react-native-google-cast';
import { type Failure, ServiceError } from '@/domain/failure';
import { SOURCE_TIMEOUT_MS } from '@/domain/limits';
import { rejectOnAbort } from '@/services/cancellation';
import { coalesceCommands } from '@/services/cast/coalesceCommands';
import type { ReceiverControls } from '@/services/cast/createCastHolder';
import { rejectOnTimeout } from './foregroundTimeout';

/** The SDK rejects a pending request when a similar one follows, so each kind is coalesced. */
export function createReceiverControls(
  waitForSession: () => Promise<CastSession>,
  signal: AbortSignal,
): ReceiverControls {
  async function sendCommand(
    refusal: Failure,
    sendRequest: (session: CastSession) => Promise<void>,
  ): Promise<void> {
    const session = await waitForSession();
    try {
      // The receiver can delay its response until the NAS delivers data.
      await rejectOnTimeout(
        rejectOnAbort(sendRequest(session), signal),
        SOURCE_TIMEOUT_MS,
      );
    } catch (error) {
      if (error instanceof ServiceError) throw error;
      throw new ServiceError(
        refusal,
        `The Cast command failed: cause=${String(error)}`,
      );
    }
  }

  return {
    setPaused: coalesceCommands(isPaused =>
      sendCommand({ kind: 'commandRejected' }, ({ client }) =>
        isPaused ? client.pause() : client.play(),
      ),
    ),
    seekToPosition: coalesceCommands(positionSec =>
      // Without `resumeState`, a paused film stays paused.
      sendCommand({ kind: 'seekUnsupported' }, ({ client }) =>
        client.seek({ position: positionSec }),
      ),
    ),
    setVolume: coalesceCommands(volume =>
      // `setVolume` is typed as void, but returns a promise that can reject.
      sendCommand({ kind: 'volumeUnsupported' }, async session =>
        session.setVolume(volume),
      ),
    ),
  };
}
