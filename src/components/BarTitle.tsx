import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { commonStyles } from '@/theme/commonStyles';
import { iconSizes, MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens';

interface BarTitleProps {
  title: string;
  titleIcon?: string;
  subtitle?: string | number;
  variant?: 'headlineSmall' | 'titleMedium' | 'titleSmall';
}

/** A title over a caption, one line each, that fills the free width of a bar. */
export function BarTitle({
  title,
  titleIcon,
  subtitle,
  variant = 'titleMedium',
}: BarTitleProps): ReactNode {
  return (
    <View style={commonStyles.fill}>
      <View style={styles.titleRow}>
        <Text
          variant={variant}
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <Icon source={titleIcon} size={iconSizes.lg} />
      </View>
      {subtitle !== undefined && (
        <Text
          variant="bodySmall"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={commonStyles.secondaryText}
        >
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
