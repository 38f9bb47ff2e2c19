import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { commonStyles } from '@/theme/commonStyles';
import { colors, iconSizes, layout, radii, spacing } from '@/theme/tokens';

interface PillProps {
  label: string;
  icon?: string;
  isSelected?: boolean;
  accessibilityLabel?: string;
  /** Without it, the pill is a plain label. */
  onPress?: () => void;
}

export function Pill({
  label,
  icon,
  isSelected = false,
  accessibilityLabel = label,
  onPress,
}: PillProps): ReactNode {
  const pill = (
    <View style={[styles.pill, isSelected && styles.selected]}>
      <Icon source={icon} size={iconSizes.sm} />
      <Text variant="bodyMedium" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return pill;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && commonStyles.pressed]}
    >
      {pill}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: spacing.xxl,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
});
