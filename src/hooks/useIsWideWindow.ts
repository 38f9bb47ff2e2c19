import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WINDOW_WIDTH = 560;

/** True on a tablet, and on a phone in landscape. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
}
