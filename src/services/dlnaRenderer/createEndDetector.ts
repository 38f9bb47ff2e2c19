import { LOAD_TIMEOUT_MS } from '../cast/timeouts';
import type { PlaybackEvent } from '../playback/types';
import {
  hasOtherMedia,
  isNearEnd,
  type TransportStatus,
} from './transportStatus';

export const POLL_INTERVAL_MS = 1000;
/** A TV can pass through STOPPED during a seek. */
const MAX_STOPPED_POLL_COUNT = 2;
/** The NAS can have entered standby during a pause. */
const MAX_STALLED_POLL_COUNT = LOAD_TIMEOUT_MS / POLL_INTERVAL_MS;

/** AVTransport reports STOPPED without a reason, so this infers it from the preceding polls. */
export interface EndDetector {
  /** Takes each polled status. Returns the final event once playback is over. */
  recordStatus(status: TransportStatus): PlaybackEvent | undefined;
  recordSeek(positionSec: number): void;
}

export function createEndDetector(streamUrl: string): EndDetector {
  let positionSec: number | undefined;
  let durationSec: number | undefined;
  let previous: TransportStatus | undefined;
  let stoppedPollCount = 0;
  let stalledPollCount = 0;

  return {
    recordSeek(targetSec) {
      positionSec = targetSec;
    },

    recordStatus(status) {
      if (hasOtherMedia(status, [streamUrl])) return { type: 'stopped' };

      stoppedPollCount = status.state === 'stopped' ? stoppedPollCount + 1 : 0;
      stalledPollCount = isStalled(previous, status) ? stalledPollCount + 1 : 0;
      previous = status;
      // A stopped renderer can report 0 for both.
      positionSec = status.positionSec || positionSec;
      durationSec = status.durationSec ?? durationSec;

      const hasStopped = stoppedPollCount >= MAX_STOPPED_POLL_COUNT;
      const hasStalled = stalledPollCount >= MAX_STALLED_POLL_COUNT;
      if (!hasStopped && !hasStalled) return undefined;
      if (isNearEnd({ positionSec, durationSec })) {
        return { type: 'state', state: 'ended' };
      }
      return hasStalled || status.hasError
        ? { type: 'failed', failure: { kind: 'playbackFailed' } }
        : { type: 'stopped' };
    },
  };
}

function isStalled(
  previous: TransportStatus | undefined,
  { state, positionSec }: TransportStatus,
): boolean {
  return (
    (state === 'playing' || state === 'buffering') &&
    positionSec !== undefined &&
    positionSec === previous?.positionSec
  );
}
