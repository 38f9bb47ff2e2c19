import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatPosition, joinCaptionParts } from '@/domain/formatting';
import { useAppDispatch } from '@/hooks/useAppStore';
import { seekToPosition, skipPlayback } from '@/store/playback/controls';
import { isControllable, type PlaybackSession } from '@/store/playback/slice';
import { commonStyles } from '@/theme/commonStyles';
import { colors, spacing } from '@/theme/tokens';
import { ControlSlider } from './ControlSlider';

interface SeekBarProps {
  session: PlaybackSession;
  /** Follows the remaining time. */
  caption?: string;
}

const STEP_SEC = 5;

export function SeekBar({ session, caption }: SeekBarProps): ReactNode {
  const dispatch = useAppDispatch();
  // While the viewer drags, the thumb follows the finger and not the player.
  const [draggedSec, setDraggedSec] = useState<number>();
  const { durationSec } = session;
  const positionSec = draggedSec ?? session.positionSec;
  const remainingSec = durationSec && durationSec - positionSec;

  return (
    <View>
      <ControlSlider
        label="Position"
        valueText={`${formatPosition(positionSec)} of ${formatPosition(durationSec ?? 0)}`}
        color={durationSec ? colors.accent : colors.transparent}
        disabled={!isControllable(session) || !durationSec}
        // Without a step, Android's slider has only 128 positions.
        step={STEP_SEC}
        maximumValue={durationSec || 1}
        value={durationSec ? positionSec : 0}
        onSlidingStart={setDraggedSec}
        onValueChange={value =>
          setDraggedSec(current => (current === undefined ? undefined : value))
        }
        onSlidingComplete={value => {
          void dispatch(seekToPosition(value));
          setDraggedSec(undefined);
        }}
        onAdjust={direction =>
          dispatch(skipPlayback(direction > 0 ? 'forward' : 'back'))
        }
      />
      <View style={styles.times}>
        <Text variant="bodySmall" style={commonStyles.tabularFigures}>
          {formatPosition(positionSec)}
        </Text>
        <Text variant="bodySmall" style={commonStyles.tabularFigures}>
          {joinCaptionParts([
            remainingSec && `−${formatPosition(remainingSec)}`,
            caption,
          ])}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    pointerEvents: 'none',
  },
});
