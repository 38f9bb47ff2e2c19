import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { commonStyles } from '@/theme/commonStyles';
import { colors, iconSizes, layout, radii, spacing } from '@/theme/tokens';
import { RoundButton } from './RoundButton';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps): ReactNode {
  return (
    <View style={styles.pill}>
      <Icon source="magnify" size={iconSizes.lg} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        accessibilityLabel={label}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accentText}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardAppearance="dark"
        enterKeyHint="search"
        style={[commonStyles.inputText, styles.input]}
      />
      {value !== '' && (
        <RoundButton
          icon="close-circle"
          iconSize={iconSizes.md}
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.field,
  },
  input: { flex: 1, minWidth: 0, minHeight: layout.touchTarget },
});
