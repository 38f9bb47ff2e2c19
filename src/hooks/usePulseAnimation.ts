import type { ViewStyle } from 'react-native';
import {
  type CSSAnimationProperties,
  useReducedMotion,
} from 'react-native-reanimated';

/** Returns a style for an `Animated.View` that moves to `targetStyle` and back, repeatedly. */
export function usePulseAnimation(
  targetStyle: Pick<ViewStyle, 'opacity' | 'transform'>,
): CSSAnimationProperties | undefined {
  if (useReducedMotion()) return undefined;
  return {
    animationName: { to: targetStyle },
    animationDuration: '900ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  };
}
