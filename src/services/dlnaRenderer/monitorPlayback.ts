import { getFailure } from '@/domain/failure';
import { waitForDelay } from '../cancellation';
import type { PlaybackEvent } from '../playback/types';
import { type EndDetector, POLL_INTERVAL_MS } from './createEndDetector';
import type { RendererClient } from './createRendererClient';
import type { RendererControls } from './createRendererControls';
import { retryQuery } from './rendererErrors';
import type { TransportStatus } from './transportStatus';

const POLLS_PER_VOLUME_QUERY = 3;

interface MonitorOptions {
  client: RendererClient;
  controls: RendererControls;
  endDetector: EndDetector;
  onEvent: (event: PlaybackEvent) => void;
  signal: AbortSignal;
}

/** Polls the renderer, and resolves with the final event: `ended`, `stopped` or `failed`. */
export async function monitorPlayback({
  client,
  controls,
  endDetector,
  onEvent,
  signal,
}: MonitorOptions): Promise<PlaybackEvent> {
  try {
    for (let pollIndex = 0; ; pollIndex++) {
      const requestedAt = performance.now();
      const status = await retryQuery(client.fetchStatus, signal);
      if (!controls.isStatusStale(requestedAt)) {
        const finalEvent = endDetector.recordStatus(status);
        if (finalEvent) return finalEvent;
        for (const event of getStatusEvents(status)) onEvent(event);
      }

      if (pollIndex % POLLS_PER_VOLUME_QUERY === 0) {
        const volume = await client.fetchVolume();
        if (volume !== undefined) onEvent({ type: 'volume', volume });
      }
      await waitForDelay(POLL_INTERVAL_MS, signal);
    }
  } catch (error) {
    return { type: 'failed', failure: getFailure(error) };
  }
}

function getStatusEvents({
  state,
  positionSec,
  durationSec,
}: TransportStatus): PlaybackEvent[] {
  if (state === 'stopped') return [];
  const events: PlaybackEvent[] = [{ type: 'state', state }];
  if (state !== 'buffering' && positionSec) {
    events.push({ type: 'progress', positionSec, durationSec });
  }
  return events;
}
