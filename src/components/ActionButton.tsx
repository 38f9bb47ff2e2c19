import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { commonStyles } from '@/theme/commonStyles';
import { colors, iconSizes, layout, radii, spacing } from '@/theme/tokens';

export interface Action {
  label: string;
  icon?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionButtonProps extends Action {
  isPrimary?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's Button, this one wraps its label at large text sizes. */
export function ActionButton({
  label,
  icon,
  onPress,
  isDestructive = false,
  isPrimary = false,
  isBusy = false,
  disabled = false,
  style,
}: ActionButtonProps): ReactNode {
  const enabledColor = isDestructive ? colors.error : colors.text;
  const color = disabled ? colors.textDisabled : enabledColor;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isPrimary && !disabled && styles.primary,
        pressed && commonStyles.pressed,

        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors.text} />}
      {!isBusy && <Icon source={icon} size={iconSizes.md} color={color} />}
      <Text variant="labelLarge" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  primary: { backgroundColor: colors.accent },
  label: { flexShrink: 1, textAlign: 'center' },
});
