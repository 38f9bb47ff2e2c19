import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Text } from 'react-native-paper';
import { commonStyles } from '@/theme/commonStyles';
import { colors, layout, radii, spacing } from '@/theme/tokens';
import { Section } from './Section';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({
  label,
  error,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Section label={label}>
      <TextInput
        accessibilityLabel={label}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textPlaceholder}
        selectionColor={colors.accentText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          commonStyles.inputText,
          styles.input,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
        {...inputProps}
      />
      {error !== undefined && (
        <Text variant="bodyMedium" role="alert" style={styles.error}>
          {error}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: layout.controlHeight,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.transparent,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.error },
  error: { color: colors.error },
});
