import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Backdrop } from '@/components/Backdrop';
import { BarTitle } from '@/components/BarTitle';
import { CastIconButton } from '@/components/CastIconButton';
import { PageContent } from '@/components/PageContent';
import { RoundButton } from '@/components/RoundButton';
import type { CastDevice } from '@/domain/cast';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import type { PlaybackSession, PlaybackState } from '@/store/playback/slice';
import { commonStyles } from '@/theme/commonStyles';
import { colors, spacing } from '@/theme/tokens';
import { CastError } from './CastError';
import { FittedPoster } from './FittedPoster';
import { RemoteControls } from './RemoteControls';

interface CastRemoteProps {
  session: PlaybackSession;
  device: CastDevice;
}

const STATE_TEXTS: Record<PlaybackState, string> = {
  connecting: 'Connecting…',
  playing: 'Casting',
  paused: 'Paused',
  buffering: 'Buffering…',
  ended: 'Finished',
  error: 'Not casting',
};

export function CastRemote({ session, device }: CastRemoteProps): ReactNode {
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();
  const { item, state, failure } = session;

  return (
    <View style={commonStyles.fill}>
      <Backdrop posterUri={item.posterUri} />
      <LinearGradient
        colors={[colors.scrim, colors.scrimDark, colors.page]}
        locations={[0, 0.45, 0.8]}
        style={StyleSheet.absoluteFill}
      />
      <SafeAreaView style={commonStyles.fill}>
        <View style={commonStyles.header}>
          <RoundButton
            icon="chevron-down"
            label="Close the remote"
            onPress={navigation.goBack}
          />
          <BarTitle title={device.name} subtitle={STATE_TEXTS[state]} />
          <CastIconButton />
        </View>
        {failure ? (
          <PageContent>
            <CastError session={session} failure={failure} />
          </PageContent>
        ) : (
          <ScrollView
            contentContainerStyle={[
              styles.content,
              isLandscape ? styles.landscapeContent : styles.portraitContent,
            ]}
          >
            <FittedPoster url={item.posterUri} />
            <View style={isLandscape && styles.landscapeControls}>
              <RemoteControls session={session} />
            </View>
          </ScrollView>
        )}
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
  portraitContent: { maxWidth: 560, gap: spacing.lg, paddingBottom: '6%' },
  landscapeContent: {
    maxWidth: 1000,
    flexDirection: 'row',
    gap: spacing.xxxl,
    paddingBottom: spacing.sm,
  },
  landscapeControls: { flex: 1.3, justifyContent: 'center' },
});
