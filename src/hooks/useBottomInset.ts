import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectCastDevice } from '@/store/playback/slice';
import { layout, spacing } from '@/theme/tokens';
import { useAppSelector } from './useAppStore';

/** The height that the tab bar and the mini controller cover at the bottom of a tab. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isCasting = useAppSelector(selectCastDevice) !== undefined;
  const controllerHeight = isCasting
    ? layout.miniControllerHeight + spacing.sm
    : 0;
  return bottom + layout.tabBarHeight + controllerHeight;
}
