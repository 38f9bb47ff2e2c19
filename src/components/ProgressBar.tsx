import type { ReactNode } from 'react';
import { Bar } from 'react-native-progress';
import { colors } from '@/theme/tokens';

/** `progress` ranges from 0 to 1. */
export function ProgressBar({ progress }: { progress: number }): ReactNode {
  return (
    <Bar
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      progress={progress}
      animated={false}
      width={null}
      height={3}
      borderWidth={0}
      borderRadius={0}
      color={colors.accent}
      unfilledColor={colors.track}
    />
  );
}
