import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { usePulseAnimation } from '@/hooks/usePulseAnimation';
import { colors, radii, spacing } from '@/theme/tokens';

interface SkeletonProps {
  /** Tells a screen reader what is loading. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses the placeholder shapes of content that is loading. */
export function Skeleton({ label, style, children }: SkeletonProps): ReactNode {
  const pulse = usePulseAnimation({ opacity: 0.55 });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[style, pulse]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonLines(): ReactNode {
  return (
    <View style={styles.lines}>
      <View style={[styles.line, styles.title]} />
      <View style={[styles.line, styles.caption]} />
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  line: {
    height: 11,
    borderRadius: radii.badge,
    backgroundColor: colors.field,
  },
  title: { width: '70%' },
  caption: { width: '35%' },
});
