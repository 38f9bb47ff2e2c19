import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { Poster } from '@/components/Poster';
import { commonStyles } from '@/theme/commonStyles';
import { colors, iconSizes, radii, spacing } from '@/theme/tokens';

const WIDTH_PER_WINDOW_HEIGHT = 0.21;

export function FailedPoster({ url }: { url: string | undefined }): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View aria-hidden style={[commonStyles.centered, styles.frame]}>
      <View style={commonStyles.disabled}>
        <Poster url={url} width={height * WIDTH_PER_WINDOW_HEIGHT} />
      </View>
      <View style={styles.badge}>
        <Icon source="cast-off" size={iconSizes.xl} color={colors.warning} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginBottom: spacing.sm },
  badge: {
    position: 'absolute',
    padding: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.scrimDark,
  },
});
