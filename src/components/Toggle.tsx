import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Switch } from 'react-native-paper';
import { colors } from '@/theme/tokens';

interface ToggleProps {
  label: string;
  value: boolean;
  style?: StyleProp<ViewStyle>;
  onValueChange: (value: boolean) => void;
}

export function Toggle({ label, ...props }: ToggleProps): ReactNode {
  return (
    <Switch
      accessible
      accessibilityLabel={label}
      color={colors.text}
      thumbColor={colors.text}
      trackColor={{ false: colors.track, true: colors.accent }}
      {...props}
    />
  );
}
