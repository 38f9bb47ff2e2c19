import PQueue from 'p-queue';
import type { Failure } from '@/domain/failure';
import { coalesceCommands } from '../cast/coalesceCommands';
import type { ReceiverControls } from '../cast/createCastHolder';
import { getFaultCode } from '../upnp/soap';
import type { RendererClient } from './createRendererClient';
import { toReceiverError } from './rendererErrors';

/** For this long after its response to a command, a TV can still report the old state. */
const SETTLE_DELAY_MS = 500;

export interface RendererControls extends ReceiverControls {
  /** Tells whether a status that was requested at `requestedAt` could predate a command. */
  isStatusStale(requestedAt: number): boolean;
}

export function createRendererControls(
  client: RendererClient,
  onSeek: (positionSec: number) => void,
): RendererControls {
  // Concurrent HTTP requests can arrive in any order.
  const transportQueue = new PQueue({ concurrency: 1 });
  let settledAt = 0;

  async function runTransportCommand(
    refusal: Failure,
    sendCommand: () => Promise<void>,
  ): Promise<void> {
    try {
      await transportQueue.add(sendCommand);
    } catch (error) {
      throw toReceiverError(error, refusal);
    } finally {
      settledAt = performance.now() + SETTLE_DELAY_MS;
    }
  }

  return {
    setPaused: coalesceCommands(isPaused =>
      runTransportCommand(
        { kind: 'commandRejected' },
        isPaused ? client.sendPause : client.sendPlay,
      ),
    ),
    seekToPosition: coalesceCommands(positionSec =>
      runTransportCommand({ kind: 'seekUnsupported' }, async () => {
        await seekInAnyState(client, positionSec);
        onSeek(positionSec);
      }),
    ),
    setVolume: coalesceCommands(volume =>
      client.sendVolume(volume).catch(error => {
        throw toReceiverError(error, { kind: 'volumeUnsupported' });
      }),
    ),
    isStatusStale: requestedAt =>
      transportQueue.pending > 0 || requestedAt < settledAt,
  };
}

/** AVTransport lets a renderer refuse Seek while paused, so it then plays for the duration of the seek. */
async function seekInAnyState(
  client: RendererClient,
  positionSec: number,
): Promise<void> {
  try {
    return await client.sendSeek(positionSec);
  } catch (error) {
    const isRefusedWhilePaused =
      getFaultCode(error) !== undefined &&
      (await client.fetchStatus()).state === 'paused';
    if (!isRefusedWhilePaused) throw error;
  }
  await client.sendPlay();
  try {
    await client.sendSeek(positionSec);
  } finally {
    await client.sendPause();
  }
}
