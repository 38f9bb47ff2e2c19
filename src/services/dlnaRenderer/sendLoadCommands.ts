import { waitForDelay } from '../cancellation';
import { LOAD_TIMEOUT_MS } from '../cast/timeouts';
import type { PlaybackMedia } from '../playback/types';
import { getFaultCode } from '../upnp/soap';
import { ignoreFault, type RendererClient } from './createRendererClient';
import { toReceiverError } from './rendererErrors';

const FAULT_TRANSITION_NOT_AVAILABLE = 701;
const FAULT_TRANSPORT_LOCKED = 705;
const RETRY_DELAY_MS = 1000;

export async function sendLoadCommands(
  client: RendererClient,
  media: PlaybackMedia,
  signal: AbortSignal,
): Promise<void> {
  try {
    // Some TVs accept a new URI only after Stop, and an idle one refuses Stop.
    await client.sendStop().catch(ignoreFault);
    await retryWhileBusy(() => client.sendMedia(media), signal);
    await retryWhileBusy(() => ensurePlaying(client), signal);
  } catch (error) {
    throw toReceiverError(error, { kind: 'receiverLoadFailed' });
  }
}

/** A TV that starts by itself after SetAVTransportURI can refuse Play. */
async function ensurePlaying(client: RendererClient): Promise<void> {
  try {
    await client.sendPlay();
  } catch (error) {
    if ((await client.fetchStatus()).state !== 'playing') throw error;
  }
}

/** A TV refuses commands during a transition, which lasts as long as the NAS takes to wake. */
async function retryWhileBusy(
  sendCommand: () => Promise<void>,
  signal: AbortSignal,
): Promise<void> {
  for (let waitedMs = 0; ; waitedMs += RETRY_DELAY_MS) {
    try {
      return await sendCommand();
    } catch (error) {
      if (!isBusyFault(error) || waitedMs >= LOAD_TIMEOUT_MS) throw error;
    }
    await waitForDelay(RETRY_DELAY_MS, signal);
  }
}

function isBusyFault(error: unknown): boolean {
  const faultCode = getFaultCode(error);
  return (
    faultCode === FAULT_TRANSITION_NOT_AVAILABLE ||
    faultCode === FAULT_TRANSPORT_LOCKED
  );
}
