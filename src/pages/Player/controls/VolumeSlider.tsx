import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from 'react-native-paper';
import { useAppDispatch } from '@/hooks/useAppStore';
import { setVolume } from '@/store/playback/controls';
import { isControllable, type PlaybackSession } from '@/store/playback/slice';
import { commonStyles } from '@/theme/commonStyles';
import { colors, iconSizes, layout, spacing } from '@/theme/tokens';
import { ControlSlider } from './ControlSlider';

interface VolumeSliderProps {
  session: PlaybackSession;
  style?: StyleProp<ViewStyle>;
}

const DRAG_STEP = 0.02;
const SCREEN_READER_STEP = 0.05;

export function VolumeSlider({ session, style }: VolumeSliderProps): ReactNode {
  const dispatch = useAppDispatch();
  const { volume, device } = session;
  if (volume === undefined) return <View style={[styles.row, style]} />;

  return (
    <View style={[styles.row, style]}>
      <Icon source="volume-low" size={iconSizes.md} />
      <ControlSlider
        label={device ? 'TV volume' : 'Volume'}
        valueText={`${Math.round(volume * 100)}%`}
        color={colors.text}
        disabled={!isControllable(session)}
        step={DRAG_STEP}
        value={volume}
        onValueChange={value => dispatch(setVolume(value))}
        onAdjust={direction =>
          dispatch(setVolume(volume + direction * SCREEN_READER_STEP))
        }
        style={commonStyles.fill}
      />
      <Icon source="volume-high" size={iconSizes.md} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
