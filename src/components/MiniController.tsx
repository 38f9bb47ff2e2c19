import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { getPlayedFraction } from '@/domain/watchProgress';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { stopPlayback } from '@/store/playback/session';
import {
  isControllable,
  type PlaybackState,
  selectCastSession,
} from '@/store/playback/slice';
import { commonStyles } from '@/theme/commonStyles';
import { colors, layout, radii, spacing } from '@/theme/tokens';
import { BarTitle } from './BarTitle';
import { PlayPauseButton, SkipButton } from './PlaybackButtons';
import { Poster } from './Poster';
import { ProgressBar } from './ProgressBar';
import { RoundButton } from './RoundButton';

const STATE_PREFIXES: Record<PlaybackState, string> = {
  connecting: 'Connecting to',
  playing: 'Casting to',
  paused: 'Paused on',
  buffering: 'Loading on',
  ended: 'Finished on',
  error: 'Problem with',
};

export function MiniController(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const session = useAppSelector(selectCastSession);
  if (!session) return null;

  const { item, state, device } = session;
  const status = `${STATE_PREFIXES[state]} ${device?.name}`;
  return (
    <View style={[commonStyles.contentColumn, styles.card]}>
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label={`Open the remote, ${item.title}, ${status}`}
          onPress={() => navigation.navigate('Player')}
          style={({ pressed }) => [
            styles.film,
            pressed && commonStyles.pressed,
          ]}
        >
          <Poster url={item.posterUri} width={30} />
          <BarTitle variant="titleSmall" title={item.title} subtitle={status} />
        </Pressable>
        {isControllable(session) ? (
          <>
            <SkipButton direction="back" />
            <PlayPauseButton isPaused={state === 'paused'} iconSize={30} />
          </>
        ) : (
          <RoundButton
            icon="close"
            label="Stop casting"
            onPress={() => dispatch(stopPlayback())}
          />
        )}
      </View>
      <ProgressBar progress={getPlayedFraction(session)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    height: layout.miniControllerHeight,
    borderRadius: radii.group,
    backgroundColor: colors.raised,
    boxShadow: `0 4px 24px ${colors.scrimDark}`,
    overflow: 'hidden',
  },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  film: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
