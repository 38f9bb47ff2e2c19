import { useEffect, useState } from 'react';

const HIDE_DELAY_MS = 4000;

interface ControlsVisibility {
  areVisible: boolean;
  toggleControls: () => void;
  /** Shows the controls and stops hiding them, for a screen reader. */
  pinControls: () => void;
  /** The controls stay while a finger is on them. */
  setIsTouching: (isTouching: boolean) => void;
}

/** Hides the controls after a few seconds of undisturbed playback. */
export function useControlsVisibility(isPlaying: boolean): ControlsVisibility {
  const [areHidden, setAreHidden] = useState(false);
  const [arePinned, setArePinned] = useState(false);
  const [isTouching, setIsTouching] = useState(false);

  if (!isPlaying && areHidden) setAreHidden(false);

  useEffect(() => {
    if (!isPlaying || isTouching || areHidden) return undefined;
    const timer = setTimeout(() => setAreHidden(true), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPlaying, isTouching, areHidden]);

  return {
    areVisible: !areHidden || arePinned,
    toggleControls: () => setAreHidden(!areHidden),
    pinControls: () => setArePinned(true),
    setIsTouching,
  };
}
