import { useEffect } from 'react';
import { useServices } from '@/hooks/useServices';
import type { PlaybackState } from '@/store/playback/slice';

const KEEP_AWAKE_TAG = 'playback';
const IDLE_STATES: PlaybackState[] = ['paused', 'ended', 'error'];

/** Locks the landscape orientation while mounted, and keeps the screen on while the film runs. */
export function useFullScreen(state: PlaybackState): void {
  const { screenControl } = useServices();
  const isIdle = IDLE_STATES.includes(state);

  useEffect(() => {
    void screenControl.lockLandscape();
    return () => void screenControl.unlockOrientation();
  }, [screenControl]);

  useEffect(() => {
    if (isIdle) return undefined;
    void screenControl.activateKeepAwake(KEEP_AWAKE_TAG);
    return () => void screenControl.deactivateKeepAwake(KEEP_AWAKE_TAG);
  }, [screenControl, isIdle]);
}
