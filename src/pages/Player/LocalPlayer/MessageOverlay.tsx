import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Backdrop } from '@/components/Backdrop';
import { BarTitle } from '@/components/BarTitle';
import { PageContent } from '@/components/PageContent';
import { RoundButton } from '@/components/RoundButton';
import { StatusView } from '@/components/StatusView';
import { useAppDispatch } from '@/hooks/useAppStore';
import { transferPlayback } from '@/store/playback/session';
import type { PlaybackSession } from '@/store/playback/slice';
import { commonStyles } from '@/theme/commonStyles';
import { colors, spacing } from '@/theme/tokens';
import { PlaybackError } from './PlaybackError';

/** Replaces the picture and the controls once the film has ended or failed. */
export function MessageOverlay({
  session,
}: {
  session: PlaybackSession;
}): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { item, failure } = session;

  return (
    <>
      <Backdrop posterUri={item.posterUri} />
      <SafeAreaView style={styles.overlay}>
        <View style={commonStyles.header}>
          <RoundButton icon="close" label="Close" onPress={navigation.goBack} />
          <BarTitle title={item.title} subtitle={item.year} />
        </View>
        <PageContent>
          {failure ? (
            <PlaybackError item={item} failure={failure} />
          ) : (
            <StatusView
              icon="check-circle-outline"
              tone="success"
              title="The end"
              message={`You’ve finished ${item.title}.`}
              actions={[
                { label: 'Done', onPress: navigation.goBack },
                {
                  label: 'Watch again',
                  icon: 'replay',
                  onPress: () => dispatch(transferPlayback()),
                },
              ]}
            />
          )}
        </PageContent>
      </SafeAreaView>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, padding: spacing.sm, backgroundColor: colors.scrimDark },
});
