import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from 'react-native-paper';
import { SKIP_ICONS } from '@/components/PlaybackButtons';
import { useAppDispatch } from '@/hooks/useAppStore';
import { type SkipDirection, skipPlayback } from '@/store/playback/controls';
import { colors, iconSizes, radii, spacing } from '@/theme/tokens';

interface TapSurfaceProps {
  onTap: () => void;
  onScreenReaderTap: () => void;
}

const DOUBLE_TAP_DELAY_MS = 250;
const FEEDBACK_DURATION_MS = 600;

/** Covers the picture. A double tap on its left or right half skips. */
export function TapSurface({
  onTap,
  onScreenReaderTap,
}: TapSurfaceProps): ReactNode {
  const dispatch = useAppDispatch();
  const { width } = useWindowDimensions();
  const [lastSkip, setLastSkip] = useState<{ direction: SkipDirection }>();

  useEffect(() => {
    if (!lastSkip) return undefined;
    const timer = setTimeout(
      () => setLastSkip(undefined),
      FEEDBACK_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [lastSkip]);

  const doubleTap = Gesture.Tap()
    .withTestId('double-tap')
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .runOnJS(true)
    .onStart(({ x }) => {
      const direction = x < width / 2 ? 'back' : 'forward';
      setLastSkip({ direction });
      void dispatch(skipPlayback(direction));
    });
  const singleTap = Gesture.Tap()
    .withTestId('single-tap')
    .runOnJS(true)
    .onStart(onTap);

  return (
    <GestureDetector gesture={Gesture.Exclusive(doubleTap, singleTap)}>
      <View
        accessible
        role="button"
        aria-label="Show the controls"
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onScreenReaderTap}
        onAccessibilityTap={onScreenReaderTap}
        style={styles.surface}
      >
        {lastSkip && (
          <View style={[styles.feedback, styles[lastSkip.direction]]}>
            <Icon source={SKIP_ICONS[lastSkip.direction]} size={iconSizes.xl} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    paddingHorizontal: '12%',
  },
  feedback: {
    padding: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  back: { alignSelf: 'flex-start' },
  forward: { alignSelf: 'flex-end' },
});
