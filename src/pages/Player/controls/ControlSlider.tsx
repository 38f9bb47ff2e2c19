import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '@/theme/commonStyles';
import { colors, layout } from '@/theme/tokens';

interface ControlSliderProps extends Omit<SliderProps, 'ref'> {
  label: string;
  valueText: string;
  color: string;
  /** A screen reader's swipe up (1) or down (−1). */
  onAdjust: (direction: 1 | -1) => void;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A slider that a screen reader reads as `valueText` and adjusts in the caller's own steps. */
export function ControlSlider({
  label,
  valueText,
  color,
  onAdjust,
  style,
  ...sliderProps
}: ControlSliderProps): ReactNode {
  return (
    <View
      accessible
      // iOS gives role="slider" no adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      aria-disabled={sliderProps.disabled}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={[style, sliderProps.disabled && commonStyles.disabled]}
    >
      <Slider
        {...sliderProps}
        testID={`${label} slider`}
        importantForAccessibility="no"
        tapToSeek
        thumbSize={16}
        thumbTintColor={color}
        minimumTrackTintColor={color}
        maximumTrackTintColor={colors.track}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: layout.touchTarget },
});
