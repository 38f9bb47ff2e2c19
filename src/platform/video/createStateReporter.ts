import type { PlaybackEvent } from '@/services/playback/types';

/** Covers a NAS that needs 20 s to spin up, plus the transfer of the file's index. */
const BUFFERING_TIMEOUT_MS = 45_000;
/** Between buffering and playing, and just before the end, the player briefly appears paused. */
const PAUSE_DEBOUNCE_MS = 400;

export type PlayerState = Extract<PlaybackEvent, { type: 'state' }>['state'];

interface StateReporter {
  reportState(state: PlayerState): void;
  cancelTimer(): void;
}

/** Emits each lasting change of state, and calls `onTimeout` if buffering never ends. */
export function createStateReporter(
  emit: (event: PlaybackEvent) => void,
  onTimeout: () => void,
): StateReporter {
  let currentState: PlayerState | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    reportState(state) {
      if (state === currentState) return;
      currentState = state;
      clearTimeout(timer);

      const emitState = (): void => emit({ type: 'state', state });
      if (state === 'paused') {
        timer = setTimeout(emitState, PAUSE_DEBOUNCE_MS);
        return;
      }
      if (state === 'buffering') {
        timer = setTimeout(onTimeout, BUFFERING_TIMEOUT_MS);
      }
      emitState();
    },
    cancelTimer: () => clearTimeout(timer),
  };
}
