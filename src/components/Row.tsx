import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { colors, iconSizes, radii, spacing } from '@/theme/tokens';

interface RowProps {
  title: string;
  description?: string;
  icon?: string;
  /** Takes the place of `icon`. */
  leading?: ReactNode;
  trailingIcon?: string;
  /** Controls at the end of the row. A screen reader reaches them separately. */
  accessory?: ReactNode;
  /** Makes the row one of a set of options. */
  isSelected?: boolean;
  /** A film's row has a bold title. */
  isBold?: boolean;
  iconBackgroundColor?: string;
  color?: string;
  descriptionColor?: string;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function Row({
  title,
  description,
  icon,
  leading,
  trailingIcon,
  accessory,
  isSelected,
  isBold = false,
  iconBackgroundColor = colors.field,
  color = colors.text,
  descriptionColor = colors.textSecondary,
  onPress,
  onLongPress,
}: RowProps): ReactNode {
  const role = isSelected === undefined ? 'button' : 'radio';
  return (
    <View style={styles.row}>
      <Pressable
        role={onPress && role}
        aria-label={description ? `${title}, ${description}` : title}
        aria-checked={isSelected}
        onPress={onPress}
        onLongPress={onLongPress}
        style={({ pressed }) => [
          styles.content,
          accessory !== undefined && styles.contentBeforeAccessory,
          pressed && onPress && styles.pressed,
        ]}
      >
        {leading}
        {icon !== undefined && (
          <View
            style={[
              styles.iconCircle,
              { backgroundColor: iconBackgroundColor },
            ]}
          >
            <Icon source={icon} size={iconSizes.md} color={color} />
          </View>
        )}
        <View style={styles.texts}>
          <Text
            variant="bodyLarge"
            numberOfLines={2}
            style={[isBold && styles.bold, { color }]}
          >
            {title}
          </Text>
          {!!description && (
            <Text
              variant="bodySmall"
              numberOfLines={3}
              style={{ color: descriptionColor }}
            >
              {description}
            </Text>
          )}
        </View>
        <Icon
          source={isSelected ? 'check' : trailingIcon}
          size={iconSizes.lg}
          color={isSelected ? colors.accentText : colors.textSecondary}
        />
      </Pressable>
      {accessory !== undefined && (
        <View style={styles.accessory}>{accessory}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  contentBeforeAccessory: { paddingRight: spacing.xs },
  pressed: { backgroundColor: colors.pressed },
  iconCircle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  bold: { fontWeight: '700' },
  texts: { flex: 1 },
  accessory: { flexDirection: 'row', paddingRight: spacing.sm },
});
