import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { PlayPauseButton, SkipButton } from '@/components/PlaybackButtons';
import { RoundButton } from '@/components/RoundButton';
import { useAppDispatch } from '@/hooks/useAppStore';
import { togglePlayback } from '@/store/playback/controls';
import { transferPlayback } from '@/store/playback/session';
import { isControllable, type PlaybackSession } from '@/store/playback/slice';
import { commonStyles } from '@/theme/commonStyles';
import { colors, iconSizes, radii } from '@/theme/tokens';

const MAIN_BUTTON = { diameter: 72, iconSize: iconSizes.xl };
const SKIP_BUTTON = {
  diameter: 60,
  iconSize: 36,
  backgroundColor: colors.scrimLight,
};

export function TransportControls({
  session,
}: {
  session: PlaybackSession;
}): ReactNode {
  const disabled = !isControllable(session);
  return (
    <View style={styles.row}>
      <SkipButton direction="back" disabled={disabled} {...SKIP_BUTTON} />
      <MainButton session={session} />
      <SkipButton direction="forward" disabled={disabled} {...SKIP_BUTTON} />
    </View>
  );
}

function MainButton({ session }: { session: PlaybackSession }): ReactNode {
  const dispatch = useAppDispatch();
  const { state, device } = session;

  if (state === 'ended') {
    return (
      <RoundButton
        icon="replay"
        label="Watch again"
        backgroundColor={colors.accent}
        onPress={() => dispatch(transferPlayback(device))}
        {...MAIN_BUTTON}
      />
    );
  }
  if (state === 'connecting' || state === 'buffering') {
    return (
      <Pressable
        role="button"
        aria-label="Pause"
        aria-busy
        disabled={state === 'connecting'}
        onPress={() => dispatch(togglePlayback())}
        style={styles.busyButton}
      >
        <ActivityIndicator size="large" color={colors.text} />
      </Pressable>
    );
  }
  return (
    <PlayPauseButton
      isPaused={state === 'paused'}
      backgroundColor={colors.accent}
      {...MAIN_BUTTON}
    />
  );
}

const styles = StyleSheet.create({
  busyButton: {
    ...commonStyles.centered,
    width: MAIN_BUTTON.diameter,
    height: MAIN_BUTTON.diameter,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  row: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    pointerEvents: 'box-none',
  },
});
