import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { layout, MAX_BAR_FONT_SCALE, radii, spacing } from '@/theme/tokens';
import type { Action } from './ActionButton';

export function TextButton({ label, onPress }: Action): ReactNode {
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      onPress={() => onPress()}
      style={styles.button}
    >
      <Text variant="titleSmall" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
});
