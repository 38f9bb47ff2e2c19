import type { ComponentProps, ReactNode } from 'react';
import { useAppDispatch } from '@/hooks/useAppStore';
import {
  SKIP_SEC,
  type SkipDirection,
  skipPlayback,
  togglePlayback,
} from '@/store/playback/controls';
import { RoundButton } from './RoundButton';

type Appearance = Omit<
  ComponentProps<typeof RoundButton>,
  'icon' | 'label' | 'onPress'
>;

export const SKIP_ICONS: Record<SkipDirection, string> = {
  back: 'rewind-30',
  forward: 'fast-forward-30',
};

export function PlayPauseButton({
  isPaused,
  ...appearance
}: Appearance & { isPaused: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <RoundButton
      {...appearance}
      icon={isPaused ? 'play' : 'pause'}
      label={isPaused ? 'Play' : 'Pause'}
      onPress={() => dispatch(togglePlayback())}
    />
  );
}

export function SkipButton({
  direction,
  ...appearance
}: Appearance & { direction: SkipDirection }): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <RoundButton
      {...appearance}
      icon={SKIP_ICONS[direction]}
      label={`Skip ${direction} ${SKIP_SEC} seconds`}
      onPress={() => dispatch(skipPlayback(direction))}
    />
  );
}
