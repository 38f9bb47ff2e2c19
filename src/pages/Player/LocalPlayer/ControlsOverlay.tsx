import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BarTitle } from '@/components/BarTitle';
import { CastIconButton } from '@/components/CastIconButton';
import { RoundButton } from '@/components/RoundButton';
import { useIsWideWindow } from '@/hooks/useIsWideWindow';
import { useServices } from '@/hooks/useServices';
import type { PlaybackSession, PlaybackState } from '@/store/playback/slice';
import { commonStyles } from '@/theme/commonStyles';
import { colors, durations, layout, spacing } from '@/theme/tokens';
import { SeekBar } from '../controls/SeekBar';
import { TransportControls } from '../controls/TransportControls';
import { useEndTimeText } from '../controls/useEndTimeText';
import { VolumeSlider } from '../controls/VolumeSlider';

interface ControlsOverlayProps {
  session: PlaybackSession;
  onTouchChange: (isTouching: boolean) => void;
  onPictureInPicture: () => void;
}

const STATE_TEXTS: Partial<Record<PlaybackState, string>> = {
  connecting: 'Loading…',
  buffering: 'Buffering…',
};

export function ControlsOverlay({
  session,
  onTouchChange,
  onPictureInPicture,
}: ControlsOverlayProps): ReactNode {
  const navigation = useNavigation();
  const { videoPlayer, components } = useServices();
  const insets = useSafeAreaInsets();
  // An iPad in Split View ignores the landscape lock.
  const isWide = useIsWideWindow();
  const endTimeText = useEndTimeText(session);
  const { item, state } = session;

  return (
    <Animated.View
      entering={FadeIn.duration(durations.fadeMs)}
      exiting={FadeOut.duration(durations.fadeMs)}
      onTouchStart={() => onTouchChange(true)}
      onTouchEnd={() => onTouchChange(false)}
      onTouchCancel={() => onTouchChange(false)}
      style={styles.overlay}
    >
      <LinearGradient
        colors={[colors.scrimDark, colors.scrimLight, colors.scrimDark]}
        style={styles.scrim}
      />
      <View style={[styles.controls, insets]}>
        <View style={commonStyles.header}>
          <RoundButton icon="close" label="Close" onPress={navigation.goBack} />
          <BarTitle
            title={item.title}
            subtitle={STATE_TEXTS[state] ?? item.year}
          />
          {isWide && <VolumeSlider session={session} style={styles.volume} />}
          {videoPlayer.supportsPictureInPicture() && (
            <RoundButton
              icon="picture-in-picture-bottom-right"
              label="Picture in picture"
              onPress={onPictureInPicture}
            />
          )}
          {components.AirPlayButton && (
            <components.AirPlayButton
              accessibilityLabel="AirPlay"
              tintColor={colors.text}
              style={styles.nativeButton}
            />
          )}
          {item.filmId !== undefined && <CastIconButton />}
        </View>
        <TransportControls session={session} />
        <View style={styles.footer}>
          {!isWide && <VolumeSlider session={session} />}
          <SeekBar session={session} caption={endTimeText} />
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  scrim: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  controls: {
    position: 'absolute',
    justifyContent: 'space-between',
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  volume: { width: 170, marginRight: spacing.sm },
  nativeButton: { width: layout.touchTarget, height: layout.touchTarget },
  footer: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
