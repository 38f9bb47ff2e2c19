import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { PlayPauseButton, SkipButton } from '@/components/PlaybackButtons';
import { RoundButton } from '@/components/RoundButton';
import { useAppDispatch } from '@/hooks/useAppStore';
import { transferPlayback } from '@/store/playback/session';
import { isControllable, type PlaybackSession } from '@/store/playback/slice';
import { commonStyles } from '@/theme/commonStyles';
import { colors, iconSizes } from '@/theme/tokens';

const MAIN_BUTTON = { diameter: 72, iconSize: iconSizes.xl };
const SKIP_BUTTON = { diameter: 60, iconSize: iconSizes.xl };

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
  const isLoading = state === 'connecting' || state === 'buffering';
  return (
    <View style={commonStyles.centered}>
      {isLoading && (
        <ActivityIndicator
          accessibilityLabel="Loading"
          size={MAIN_BUTTON.diameter}
          style={StyleSheet.absoluteFill}
        />
      )}
      <PlayPauseButton
        isPaused={state === 'paused'}
        disabled={state === 'connecting'}
        backgroundColor={isLoading ? colors.field : colors.accent}
        {...MAIN_BUTTON}
      />
    </View>
  );
}

const styles = StyleSheet.create({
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
