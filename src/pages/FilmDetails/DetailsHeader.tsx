import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CastIconButton } from '@/components/CastIconButton';
import { RoundButton } from '@/components/RoundButton';
import { formatNumber } from '@/domain/formatting';
import { commonStyles } from '@/theme/commonStyles';
import { colors, radii, spacing } from '@/theme/tokens';

interface DetailsHeaderProps {
  filmId: string;
  filmIndex: number;
  filmCount: number;
}

/** Floats over the fan art. Its gradient keeps the status bar legible. */
export function DetailsHeader({
  filmId,
  filmIndex,
  filmCount,
}: DetailsHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.scrim, colors.transparent]}
      style={[
        styles.overlay,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={[commonStyles.header, styles.buttons]}>
        <RoundButton
          icon="arrow-left"
          label="Back"
          backgroundColor={colors.scrim}
          onPress={navigation.goBack}
        />
        <Text
          variant="labelSmall"
          style={[commonStyles.tabularFigures, styles.counter]}
        >
          {formatNumber(filmIndex + 1)} of {formatNumber(filmCount)}
        </Text>
        <CastIconButton filmId={filmId} backgroundColor={colors.scrim} />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  buttons: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  counter: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.group,
    backgroundColor: colors.scrim,
    overflow: 'hidden',
  },
});
