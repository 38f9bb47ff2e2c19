import {
  type Failure,
  getFailure,
  isConnectionFailure,
  ServiceError,
} from '@/domain/failure';
import { throwIfAborted, waitForDelay } from '../cancellation';
import { QUERY_TIMEOUT_MS } from './createRendererClient';

const RETRY_DELAY_MS = 1000;
/** Long enough for a phone to rejoin the Wi-Fi network after it wakes. */
const MAX_OUTAGE_MS = 12_000;

/** Converts a request's error, whose failure would describe a media server, to one about the TV. */
export function toReceiverError(error: unknown, refusal: Failure): unknown {
  const failure = getFailure(error);
  if (failure.kind === 'cancelled') return error;
  return new ServiceError(
    isConnectionFailure(failure) ? { kind: 'receiverUnreachable' } : refusal,
    `The renderer request failed: cause=${String(error)}`,
  );
}

/**
 * Repeats `sendQuery` until it succeeds, or rejects with `connectionLost`. The outage is
 * the sum of nominal delays, not a clock difference, so the time that the phone sleeps is excluded.
 */
export async function retryQuery<Result>(
  sendQuery: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  let outageMs = 0;
  while (outageMs < MAX_OUTAGE_MS) {
    try {
      return await sendQuery();
    } catch (error) {
      throwIfAborted(signal);
      if (getFailure(error).kind === 'timeout') outageMs += QUERY_TIMEOUT_MS;
    }
    await waitForDelay(RETRY_DELAY_MS, signal);
    outageMs += RETRY_DELAY_MS;
  }
  throw new ServiceError(
    { kind: 'connectionLost' },
    `The renderer stopped answering: outageMs=${outageMs}`,
  );
}
