import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { Action } from '@/components/ActionButton';
import { BarTitle } from '@/components/BarTitle';
import { PageContent } from '@/components/PageContent';
import { RoundButton } from '@/components/RoundButton';
import { StatusView } from '@/components/StatusView';
import { describeFailure } from '@/domain/describeFailure';
import type { Failure } from '@/domain/failure';
import type { PlaybackItem } from '@/domain/playbackItem';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { castPromptOpened } from '@/store/cast/slice';
import { openInVlc } from '@/store/playback/openInVlc';
import { transferPlayback } from '@/store/playback/session';
import { commonStyles } from '@/theme/commonStyles';
import { colors, spacing } from '@/theme/tokens';

interface PlaybackErrorProps {
  item: PlaybackItem;
  failure: Failure;
}

export function PlaybackError({
  item,
  failure,
}: PlaybackErrorProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { videoPlayer } = useServices();
  const isUnsupported = failure.kind === 'unsupportedFormat';

  const actions: Action[] = [];
  if (!isUnsupported) {
    actions.push({
      label: 'Retry',
      icon: 'refresh',
      onPress: () => dispatch(transferPlayback()),
    });
  }
  if (isUnsupported && item.filmId) {
    actions.push({
      label: 'Cast to a TV',
      icon: 'cast',
      onPress: () =>
        dispatch(castPromptOpened({ step: 'chooseDevice', request: {} })),
    });
  }
  // This is Matroska on iOS, the only platform with VLC's URL scheme.
  if (!videoPlayer.canPlayMimeType(item.mimeType)) {
    actions.push({
      label: 'Open in VLC',
      icon: 'open-in-new',
      onPress: () => dispatch(openInVlc(item)),
    });
  }

  return (
    <SafeAreaView style={styles.overlay}>
      <View style={commonStyles.header}>
        <RoundButton icon="close" label="Close" onPress={navigation.goBack} />
        <BarTitle title={item.title} subtitle={item.year} />
      </View>
      <PageContent>
        <StatusView
          icon={isUnsupported ? 'file-cancel-outline' : 'alert-circle-outline'}
          title={
            isUnsupported ? 'This film can’t play here' : 'Playback stopped'
          }
          message={describeFailure(failure)}
          actions={actions}
        />
      </PageContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, padding: spacing.sm, backgroundColor: colors.scrimDark },
});
