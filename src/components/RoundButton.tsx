import type { ReactNode } from 'react';
import { IconButton } from 'react-native-paper';
import { colors, iconSizes, layout } from '@/theme/tokens';

interface RoundButtonProps {
  icon: string;
  label: string;
  onPress: () => void;
  diameter?: number;
  iconSize?: number;
  backgroundColor?: string;
  disabled?: boolean;
}

/** Paper's icon button with a required label and a full-size touch target. */
export function RoundButton({
  icon,
  label,
  onPress,
  diameter = layout.touchTarget,
  iconSize = iconSizes.lg,
  backgroundColor,
  disabled,
}: RoundButtonProps): ReactNode {
  return (
    <IconButton
      icon={icon}
      accessibilityLabel={label}
      onPress={() => onPress()}
      size={iconSize}
      iconColor={colors.text}
      disabled={disabled}
      style={{
        width: diameter,
        height: diameter,
        borderRadius: diameter / 2,
        margin: 0,
        backgroundColor,
      }}
    />
  );
}
