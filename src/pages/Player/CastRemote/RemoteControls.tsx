import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '@/components/ActionButton';
import { joinCaptionParts } from '@/domain/formatting';
import { useAppDispatch } from '@/hooks/useAppStore';
import { stopPlayback, transferPlayback } from '@/store/playback/session';
import type { PlaybackSession } from '@/store/playback/slice';
import { commonStyles } from '@/theme/commonStyles';
import { spacing } from '@/theme/tokens';
import { SeekBar } from '../controls/SeekBar';
import { TransportControls } from '../controls/TransportControls';
import { useEndTimeText } from '../controls/useEndTimeText';
import { VolumeSlider } from '../controls/VolumeSlider';

export function RemoteControls({
  session,
}: {
  session: PlaybackSession;
}): ReactNode {
  const dispatch = useAppDispatch();
  const endTimeText = useEndTimeText(session);
  const { title, year } = session.item;

  return (
    <View style={styles.controls}>
      <View>
        <Text
          variant="headlineSmall"
          numberOfLines={2}
          style={commonStyles.centeredText}
        >
          {title}
        </Text>
        <Text
          variant="bodyMedium"
          style={[commonStyles.centeredText, commonStyles.secondaryText]}
        >
          {joinCaptionParts([year, endTimeText])}
        </Text>
        <SeekBar session={session} />
      </View>
      <TransportControls session={session} />
      <VolumeSlider session={session} />
      <View style={styles.buttons}>
        <ActionButton
          label="Play here"
          icon="cellphone-play"
          onPress={() => dispatch(transferPlayback())}
          style={commonStyles.fill}
        />
        <ActionButton
          label="Stop"
          icon="stop"
          onPress={() => dispatch(stopPlayback())}
          style={commonStyles.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.md },
});
